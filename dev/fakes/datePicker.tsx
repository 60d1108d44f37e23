import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { TextField } from '@/components/TextField';
import type { DatePicker, DatePickerDialogProps } from '@/services/adapters/datePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field in place of the system's picker. Enter confirms; empty text cancels. */
function FakeDialog({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DatePickerDialogProps) {
  const [errorMessage, setErrorMessage] = useState<string>();
  if (!isOpen) return null;

  function submitText(text: string) {
    if (text === '') return onClose();
    const date = parse(text, PATTERNS[mode], value);
    const isSelectable =
      isValid(date) && date >= (minimumDate ?? date) && date <= (maximumDate ?? date);
    setErrorMessage(
      isSelectable ? undefined : `Expected ${PATTERNS[mode]} within the allowed range`,
    );
    if (isSelectable) onClose(date);
  }

  return (
    <TextField
      autoFocus
      label="Fake date picker"
      placeholder={PATTERNS[mode]}
      errorMessage={errorMessage}
      onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
    />
  );
}

export const fakeDatePicker: DatePicker = { Dialog: FakeDialog };
