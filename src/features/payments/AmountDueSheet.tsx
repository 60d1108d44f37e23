import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/Action';
import { DetailRow } from '@/components/DetailList';
import { useDefaultSourceCurrency } from '@/features/wallet';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Money, Transaction } from '@/services/api';

import { PaymentSheet, type PaymentSheetProps } from './PaymentSheet';
import { SourceCurrencyChip } from './SourceCurrencyChip';
import type { AuthorizedRequest } from './authorization';
import { openShortfallTopUp } from './openShortfallTopUp';
import { usePrice } from './usePrice';

type Props = Pick<
  PaymentSheetProps,
  'isOpen' | 'onClose' | 'title' | 'details' | 'returnTarget'
> & {
  amountDue: Money;
  createRequest: (quoteId: string | undefined) => AuthorizedRequest<Transaction>;
};

/** The payment flow for a fixed amount that the user may pay from any balance. */
export function AmountDueSheet({ amountDue, createRequest, details, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatter();
  const defaultCurrency = useDefaultSourceCurrency(amountDue.currency, amountDue.amountMinor);
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  // The default is fixed at opening, so that a balance update cannot change it during review.
  if (sheetProps.isOpen && !selectedCurrency) setSelectedCurrency(defaultCurrency);
  if (!sheetProps.isOpen && selectedCurrency) setSelectedCurrency(undefined);
  const sourceCurrency = selectedCurrency ?? defaultCurrency;

  const { price, shortfall, quoteErrorMessage, ...pricing } = usePrice({
    sourceCurrency,
    targetCurrency: amountDue.currency,
    fixedSide: 'target',
    amountMinor: sheetProps.isOpen ? amountDue.amountMinor : undefined,
  });
  const conversionDetails = price?.quote
    ? [
        {
          label: t('payments.rate'),
          value: formatRate(sourceCurrency, amountDue.currency, price.quote.rate),
        },
        { label: t('payments.conversionFeeIncluded'), value: formatMoney(price.fee) },
      ]
    : [];

  function getRecoveryAction(): Action {
    if (quoteErrorMessage || !shortfall)
      return { label: t('common.tryAgain'), onPress: pricing.refreshQuote };
    return {
      label: t('payments.topUpShortfall', { amount: formatMoney(shortfall) }),
      onPress: () => {
        sheetProps.onClose();
        openShortfallTopUp(shortfall);
      },
    };
  }

  return (
    <PaymentSheet
      {...sheetProps}
      total={price?.total ?? amountDue}
      details={[...details, ...conversionDetails]}
      sendRequest={createRequest(price?.quote?.id)}
      isPricing={pricing.isPricing}
      blockedReason={quoteErrorMessage ?? pricing.shortfallMessage}
      recoveryAction={getRecoveryAction()}
      onRejected={pricing.handleRejection}
    >
      <DetailRow label={t('payments.payFrom')}>
        <SourceCurrencyChip value={sourceCurrency} onSelect={setSelectedCurrency} />
      </DetailRow>
    </PaymentSheet>
  );
}
