import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CenteredAmountField } from '@/components/CenteredAmountField';
import { Chip } from '@/components/Chip';
import { CurrencyChip } from '@/components/CurrencyChip';
import { DetailList, DetailRow } from '@/components/DetailList';
import { FieldError } from '@/components/FieldError';
import { CURRENCY_CODES } from '@/config/currencies';
import { useBalanceMinor } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';
import { formatMoneyParts } from '@/utils/money';

import { listPresetAmountsMinor } from './amounts';
import { useCashOutPrice } from './useCashOutPrice';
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

  const currencyChip = form.canSelectCurrency && (
    <CurrencyChip
      label={t('common.currency')}
      value={currency}
      options={CURRENCY_CODES.map((code) => ({ currency: code }))}
      onSelect={form.selectCurrency}
    />
  );
  const presetsMinor = listPresetAmountsMinor(currency);
  const chips = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {currencyChip}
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
  const { price, shortfall, isPricing } = useCashOutPrice(form);
  if (isPricing || (price?.quote && !shortfall)) {
    details.push({ label: t('funding.cost'), value: price ? formatMoney(price.total) : '…' });
  } else if (form.direction === 'cashout' && balanceMinor !== undefined) {
    details.push({
      label: t('funding.balance'),
      value: formatMoney({ currency: form.sourceCurrency, amountMinor: balanceMinor }),
    });
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <CenteredAmountField label={t('funding.amount')} input={amountInput} />
      <FieldError align="center" message={getErrorMessage()} />
      {!isCompact && chips}
      <DetailList isInset={!isCompact} details={details} />
      {isCompact && currencyChip && (
        <DetailRow label={t('common.currency')}>{currencyChip}</DetailRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  compactCard: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  chipRow: { marginHorizontal: -spacing.lg },
  chips: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
