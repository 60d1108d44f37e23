import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencyChip } from '@/components/CurrencyChip';
import { PickerSheet } from '@/components/PickerSheet';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { CURRENCY_CODES } from '@/config/currencies';
import { useSavedBillersQuery } from '@/features/bills';
import type { AmountInput } from '@/hooks/useAmountInput';
import { spacing } from '@/theme';

import type { FactFormValues } from './factForm';

type Props = { control: Control<FactFormValues>; amountInput: AmountInput };

export function BillFields({ control, amountInput }: Props) {
  const { t } = useTranslation();
  const { data: savedBillers = [] } = useSavedBillersQuery();
  const { field: currencyField } = useController({ control, name: 'currency' });
  const { field: billerField } = useController({ control, name: 'savedBillerId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSavedBiller(savedBillerId: string) {
    billerField.onChange(savedBillerId);
    const savedBiller = savedBillers.find(({ id }) => id === savedBillerId);
    if (savedBiller && amountInput.text === '') currencyField.onChange(savedBiller.biller.currency);
  }

  return (
    <>
      {savedBillers.length > 0 && (
        <SelectField
          label={t('facts.savedBiller')}
          valueText={savedBillers.find(({ id }) => id === billerField.value)?.nickname}
          placeholder={t('facts.noSavedBiller')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TextField
        label={t('facts.amount')}
        inputMode="decimal"
        value={amountInput.text}
        onChangeText={amountInput.setText}
        errorMessage={amountInput.errorMessage}
        trailing={
          <View style={styles.currency}>
            <CurrencyChip
              label={t('common.currency')}
              value={currencyField.value}
              options={CURRENCY_CODES.map((currency) => ({ currency }))}
              onSelect={currencyField.onChange}
            />
          </View>
        }
      />
      <PickerSheet
        title={t('facts.savedBiller')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={billerField.value}
        onSelect={selectSavedBiller}
        options={[
          { value: '', title: t('facts.noSavedBiller') },
          ...savedBillers.map(({ id, nickname, biller }) => ({
            value: id,
            title: nickname,
            subtitle: biller.name,
          })),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ currency: { marginRight: spacing.xs } });
