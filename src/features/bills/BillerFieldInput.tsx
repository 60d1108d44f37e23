import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { getLanguage } from '@/i18n';

import { type BillerField, type FieldValues, isValidFieldValue } from './billerFields';

export type BillFormValues = { fieldValues: FieldValues; nickname: string };

type Props = { control: Control<BillFormValues>; field: BillerField };

export function BillerFieldInput({ control, field }: Props) {
  const { t } = useTranslation();
  const { format, maxLength } = field;
  const label = field.labels[getLanguage()];
  const minLength = Math.max(field.minLength, 1);
  const length =
    minLength === maxLength ? String(maxLength) : t('bills.lengthRange', { minLength, maxLength });
  const rule = t(`bills.fieldRules.${format}`, { length });
  return (
    <FormTextField
      control={control}
      name={`fieldValues.${field.key}`}
      label={field.minLength === 0 ? t('bills.optionalField', { label }) : label}
      placeholder={format === 'text' ? undefined : rule}
      validate={(text) =>
        isValidFieldValue(field, text) ? undefined : t('bills.fieldInvalid', { rule })
      }
      inputMode={format === 'digits' ? 'numeric' : 'text'}
      autoCapitalize={format === 'code' ? 'characters' : 'words'}
      autoCorrect={false}
    />
  );
}
