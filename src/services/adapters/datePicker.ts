import type { ComponentType } from 'react';

export type DatePickerDialogProps = {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives the user's choice, or undefined if the user cancelled. */
  onClose: (selectedDate?: Date) => void;
};

export interface DatePicker {
  Dialog: ComponentType<DatePickerDialogProps>;
}
