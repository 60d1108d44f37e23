import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Card } from '@/components/Card';
import { CurrencyChip } from '@/components/CurrencyChip';
import { type Detail, DetailList } from '@/components/DetailList';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { CURRENCY_CODES } from '@/config/currencies';
import { openShortfallTopUp, SourceCurrencyChip } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { Schemas } from '@/services/api';
import { spacing } from '@/theme';

import { useExchangeRateQuery } from './queries';
import { SourceBalanceButton } from './SourceBalanceButton';
import type { ConversionForm } from './useConversionForm';

const TARGET_OPTIONS = CURRENCY_CODES.map((currency) => ({ currency }));

type Props = {
  form: ConversionForm;
  labels: Record<Schemas['FixedSide'], string>;
  onChangeCurrencies: (currencies: ConversionForm['currencies']) => void;
};

export function ConversionCard({ form, labels, onChangeCurrencies }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatRate, formatDecimal, formatError } = useFormatter();
  const {
    currencies: { source, target },
    fixedSide,
    amountInput,
    price,
    shortfall,
  } = form;
  const isCompact = useIsCompactScreen();
  const { data: currentRate, error: rateError } = useExchangeRateQuery(source, target);
  const rateErrorMessage = rateError && !price ? formatError(rateError) : undefined;

  function getDetails(): Detail[] {
    if (source === target) return [{ label: t('payments.fee'), value: t('payments.free') }];
    const rate = price?.quote?.rate ?? currentRate?.rate;
    const feePercent = currentRate
      ? t('payments.feePercent', { percent: formatDecimal(currentRate.feePercent) })
      : '…';
    return [
      { label: t('payments.fee'), value: price ? formatMoney(price.fee) : feePercent },
      { label: t('payments.rate'), value: rate ? formatRate(source, target, rate) : '…' },
    ];
  }

  function selectSourceAmount(amountMinor: number) {
    // Blurs the target field, which needs a new focus event to become the fixed side again.
    if (fixedSide === 'target') Keyboard.dismiss();
    form.setSourceAmountMinor(amountMinor);
  }

  function renderAmount(side: Schemas['FixedSide'], currencyChip: ReactNode) {
    const isFixed = side === fixedSide;
    const pricedText = price ? formatMoney(price[side]) : '';
    return (
      <>
        <View style={styles.row}>
          <View style={styles.fill}>
            <AmountField
              label={labels[side]}
              value={isFixed ? amountInput.text : pricedText}
              variant={isFixed ? 'amountInput' : 'screenTitle'}
              autoFocus={isFixed}
              onFocus={() => form.selectSide(side)}
              onChangeText={amountInput.setText}
            />
          </View>
          {currencyChip}
        </View>
        {isFixed && (
          <FieldError
            message={amountInput.errorMessage ?? form.quoteErrorMessage ?? rateErrorMessage}
          />
        )}
      </>
    );
  }

  // A compact screen shows the details last, so that both amounts stay above the keypad.
  const detailList = <DetailList isInset details={getDetails()} />;

  return (
    <Card>
      <View>
        <View style={styles.labelRow}>
          <Text variant="caption" color="textMuted">
            {labels.source}
          </Text>
          <SourceBalanceButton
            currency={source}
            feePercent={source === target ? '0' : currentRate?.feePercent}
            onSelect={selectSourceAmount}
          />
        </View>
        {renderAmount(
          'source',
          <SourceCurrencyChip
            value={source}
            onSelect={(currency) => onChangeCurrencies({ source: currency, target })}
          />,
        )}
      </View>
      {!isCompact && detailList}
      <View>
        <Text variant="caption" color="textMuted">
          {labels.target}
        </Text>
        {renderAmount(
          'target',
          <CurrencyChip
            label={t('transfers.targetCurrency')}
            value={target}
            options={TARGET_OPTIONS}
            onSelect={(currency) => onChangeCurrencies({ source, target: currency })}
          />,
        )}
      </View>
      {shortfall && !form.isReviewOpen && (
        <TextButton
          label={t('payments.topUpShortfall', { amount: formatMoney(shortfall) })}
          onPress={() => openShortfallTopUp(shortfall)}
        />
      )}
      {isCompact && detailList}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  fill: { flex: 1 },
});
