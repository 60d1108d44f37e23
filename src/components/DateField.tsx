import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import { formatIsoDate, formatIsoTime } from '@/utils/isoDates';

import { SelectField } from './SelectField';

type FieldProps = { label: string; onChange: (value: string) => void; errorMessage?: string };
type DateFieldProps = FieldProps & {
  value: string | undefined;
  minimumDate?: string;
  maximumDate?: string;
};

/** A calendar day, chosen in the system's picker. All dates are YYYY-MM-DD. */
export function DateField({
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2100-12-31',
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { Dialog } = getAdapters().datePicker;
  const range = { start: parseISO(minimumDate), end: parseISO(maximumDate) };
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={CalendarIcon}
        valueText={value ? formatDate(value, 'longDate') : undefined}
        placeholder={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        mode="date"
        isOpen={isOpen}
        title={fieldProps.label}
        value={clamp(value ? parseISO(value) : new Date(), range)}
        minimumDate={range.start}
        maximumDate={range.end}
        onClose={(selectedDate) => {
          setIsOpen(false);
          if (selectedDate) onChange(formatIsoDate(selectedDate));
        }}
      />
    </>
  );
}

/** A time of day as HH:MM, chosen in the system's picker. */
export function TimeField({ value, onChange, ...fieldProps }: FieldProps & { value: string }) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { Dialog } = getAdapters().datePicker;
  const time = parseISO(`${formatIsoDate(new Date())}T${value}`);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={ClockIcon}
        valueText={formatDate(time, 'time')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        mode="time"
        isOpen={isOpen}
        title={fieldProps.label}
        value={time}
        onClose={(selectedDate) => {
          setIsOpen(false);
          if (selectedDate) onChange(formatIsoTime(selectedDate));
        }}
      />
    </>
  );
}
