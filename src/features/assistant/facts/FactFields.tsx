import { useState } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { DateField, TimeField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { PickerSheet } from '@/components/PickerSheet';
import { SelectField } from '@/components/SelectField';
import type { AmountInput } from '@/hooks/useAmountInput';
import { spacing } from '@/theme';

import { KIND_ICONS } from '../reminders/presentation';
import type { Fact } from '../reminders/queries';
import { BillFields } from './BillFields';
import { DEFAULT_RECURRENCES, type FactFormValues, MAX_TITLE_LENGTH } from './factForm';

const KINDS = Object.keys(DEFAULT_RECURRENCES) as Fact['kind'][];
const RECURRENCES: Fact['recurrence'][] = ['none', 'daily', 'weekly', 'monthly', 'yearly'];

type Props = { form: UseFormReturn<FactFormValues>; amountInput: AmountInput };

export function FactFields({ form: { control, setValue }, amountInput }: Props) {
  const { t } = useTranslation();
  const [kind, recurrence, time] = useWatch({ control, name: ['kind', 'recurrence', 'time'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectKind(nextKind: Fact['kind']) {
    if (nextKind === kind) return;
    setValue('kind', nextKind, { shouldDirty: true });
    setValue('recurrence', DEFAULT_RECURRENCES[nextKind], { shouldDirty: true });
  }

  return (
    <>
      <View style={styles.kinds}>
        {KINDS.map((option) => (
          <Chip
            key={option}
            label={t(`facts.kinds.${option}.name`)}
            isSelected={option === kind}
            onPress={() => selectKind(option)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="title"
        label={t('facts.titleLabel')}
        placeholder={t(`facts.kinds.${kind}.example`)}
        maxLength={MAX_TITLE_LENGTH}
        validate={(title) => (title.trim() === '' ? t('facts.titleMissing') : undefined)}
      />
      <Controller
        control={control}
        name="date"
        rules={{ required: true }}
        render={({ field, fieldState }) => (
          <DateField
            label={t(`facts.kinds.${kind}.date`)}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error && t('facts.dateMissing')}
          />
        )}
      />
      {kind === 'custom' && (
        <TimeField
          label={t('facts.time')}
          value={time}
          onChange={(value) => setValue('time', value, { shouldDirty: true })}
        />
      )}
      {(kind === 'bill_due' || kind === 'custom') && (
        <SelectField
          label={t('facts.recurrence')}
          valueText={t(`facts.recurrences.${recurrence}`)}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {kind === 'bill_due' && <BillFields control={control} amountInput={amountInput} />}
      <Banner tone="primary" icon={KIND_ICONS[kind]} message={t(`facts.kinds.${kind}.hint`)} />
      <PickerSheet
        title={t('facts.recurrence')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={recurrence}
        onSelect={(value) => setValue('recurrence', value, { shouldDirty: true })}
        options={RECURRENCES.map((value) => ({ value, title: t(`facts.recurrences.${value}`) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
