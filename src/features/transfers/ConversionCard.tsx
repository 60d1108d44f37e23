import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Card } from '@/components/Card';
import { CurrencyChip } from '@/components/CurrencyChip';
import { type Detail, DetailList } from '@/components/DetailList';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { CURRENCY_CODES } from '@/config/currencies';
import { openShortfallTopUp, SourceCurrencyChip } from '@/features/payments';
import { useBalanceMinor } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { Schemas } from '@/services/api';
import { spacing } from '@/theme';

import { useExchangeRateQuery } from './queries';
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
  const balanceMinor = useBalanceMinor(source);
  const { data: currentRate, error: rateError } = useExchangeRateQuery(source, target);
  const rateErrorMessage = rateError && !price ? formatError(rateError) : undefined;

  function getDetails(): Detail[] {
    if (source === target) return [{ label: t('payments.fee'), value: t('payments.free') }];
    const rate = price?.quote?.rate ?? currentRate?.rate;
    const feePercent = currentRate ? `${formatDecimal(currentRate.feePercent)}%` : '…';
    return [
      { label: t('payments.fee'), value: price ? formatMoney(price.fee) : feePercent },
      { label: t('payments.rate'), value: rate ? formatRate(source, target, rate) : '…' },
    ];
  }

  function renderAmount(side: Schemas['FixedSide']) {
    const pricedText = price ? formatMoney(price[side]) : '';
    return (
      <View style={styles.fill}>
        <AmountField
          label={labels[side]}
          value={side === fixedSide ? amountInput.text : pricedText}
          variant={side === fixedSide ? 'amountInput' : 'screenTitle'}
          autoFocus={side === fixedSide}
          onFocus={() => form.selectSide(side)}
          onChangeText={amountInput.setText}
        />
        {side === fixedSide && (
          <FieldError
            message={amountInput.errorMessage ?? form.quoteErrorMessage ?? rateErrorMessage}
          />
        )}
      </View>
    );
  }

  // A short phone shows the details last, so that both amounts stay above the keypad.
  const detailList = <DetailList isInset details={getDetails()} />;

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {labels.source}
          </Text>
          {balanceMinor !== undefined && (
            <Text variant="caption" color="textMuted">
              {t('transfers.balance', {
                amount: formatMoney({ currency: source, amountMinor: balanceMinor }),
              })}
            </Text>
          )}
        </View>
        <View style={styles.row}>
          {renderAmount('source')}
          <SourceCurrencyChip
            value={source}
            onSelect={(currency) => onChangeCurrencies({ source: currency, target })}
          />
        </View>
      </View>
      {!isCompact && detailList}
      <View>
        <Text variant="caption" color="textMuted">
          {labels.target}
        </Text>
        <View style={styles.row}>
          {renderAmount('target')}
          <CurrencyChip
            label={t('transfers.targetCurrency')}
            value={target}
            options={TARGET_OPTIONS}
            onSelect={(currency) => onChangeCurrencies({ source, target: currency })}
          />
        </View>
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
  fill: { flex: 1 },
});
