import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { AmountField } from '@/components/AmountField';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { CurrencyChip } from '@/components/CurrencyChip';
import { DetailList } from '@/components/DetailList';
import { FieldError } from '@/components/FieldError';
import { CURRENCY_CODES } from '@/config/currencies';
import { useBalanceMinor } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';
import { formatMoneyParts } from '@/utils/money';

import { listPresetAmountsMinor } from './amounts';
import type { FundingForm } from './useFundingForm';

export function FundingAmountCard({ form }: { form: FundingForm }) {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal, formatError, formatErrorCode, locale } = useFormatter();
  const { amount, amountInput, fee, remaining, rule } = form;
  const { currency } = amount;
  const balanceMinor = useBalanceMinor(form.sourceCurrency);
  const isCompact = useIsCompactScreen();

  function getErrorMessage() {
    if (form.isOverLimit) return formatErrorCode('daily_limit_exceeded', { remaining });
    return form.allowanceError ? formatError(form.allowanceError) : amountInput.errorMessage;
  }

  function renderPreset(amountMinor: number) {
    const { prefix, integer, suffix } = formatMoneyParts({ currency, amountMinor }, locale);
    return (
      <Chip
        key={amountMinor}
        label={prefix + integer + suffix}
        isSelected={amountMinor === amount.amountMinor}
        onPress={() => amountInput.setAmountMinor(amountMinor)}
      />
    );
  }

  const presetsMinor = listPresetAmountsMinor(currency);
  const chips = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {form.canSelectCurrency && (
        <CurrencyChip
          label={t('common.currency')}
          value={currency}
          options={CURRENCY_CODES.map((code) => ({ currency: code }))}
          onSelect={form.selectCurrency}
        />
      )}
      {(form.canSelectCurrency ? presetsMinor.slice(0, -1) : presetsMinor).map(renderPreset)}
    </ScrollView>
  );
  const details = [
    {
      label: t('funding.fee', { percent: formatDecimal(rule.feePercent) }),
      value: formatMoney(fee),
    },
    { label: t('funding.remaining'), value: remaining ? formatMoney(remaining) : '…' },
  ];
  if (form.direction === 'cashout' && balanceMinor !== undefined) {
    details.push({
      label: t('funding.balance'),
      value: formatMoney({ currency: form.sourceCurrency, amountMinor: balanceMinor }),
    });
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View>
        <AmountDisplay money={amount} />
        <AmountField
          caretHidden
          label={t('funding.amount')}
          value={amountInput.text}
          onChangeText={amountInput.setText}
          style={styles.pasteTarget}
        />
      </View>
      <FieldError align="center" message={getErrorMessage()} />
      {!isCompact && chips}
      <DetailList isInset details={details} />
      {isCompact && chips}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  compactCard: { gap: 0, paddingTop: spacing.xs },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  pasteTarget: {
    position: 'absolute',
    inset: 0,
    color: 'transparent',
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  chipRow: { marginHorizontal: -spacing.lg },
  chips: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
