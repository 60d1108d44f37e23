import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/theme';

import type { DatePicker, DatePickerDialogProps } from '../adapters/datePicker';

function AndroidDialog({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DatePickerDialogProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedDate) => onClose(selectedDate),
      onDismiss: () => onClose(),
      onError: () => onClose(),
    }),
  );
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);
  return null;
}

function IosPicker({ mode, value, minimumDate, maximumDate, onClose }: DatePickerDialogProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { locale } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={locale}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onClose(selectedDate)} />
    </>
  );
}

/** iOS has no picker dialog, so its inline picker is shown in a sheet. */
function IosDialog(props: DatePickerDialogProps) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={() => props.onClose()}>
      <IosPicker {...props} />
    </Sheet>
  );
}

export const datePicker: DatePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
