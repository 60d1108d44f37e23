import { useState } from 'react';

import { usePrice } from '@/features/payments';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Schemas } from '@/services/api';
import { formatAmountInput } from '@/utils/money';

type Currencies = Record<Schemas['FixedSide'], CurrencyCode>;

export type ConversionForm = ReturnType<typeof useConversionForm>;

/** Two currencies and one typed amount, on either side; the other amount comes from the price. */
export function useConversionForm(
  defaultCurrencies: Currencies,
  initialAmountMinor?: number,
  initialSide: Schemas['FixedSide'] = 'source',
) {
  const { locale } = useFormatter();
  const [selectedCurrencies, setCurrencies] = useState<Currencies>();
  const [fixedSide, setFixedSide] = useState(initialSide);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const currencies = selectedCurrencies ?? defaultCurrencies;

  const amountInput = useAmountInput(currencies[fixedSide], initialAmountMinor);
  const pricing = usePrice({
    sourceCurrency: currencies.source,
    targetCurrency: currencies.target,
    fixedSide,
    amountMinor: amountInput.amountMinor,
  });

  function selectSide(side: Schemas['FixedSide']) {
    if (side === fixedSide) return;
    setFixedSide(side);
    amountInput.setText(pricing.price ? formatAmountInput(pricing.price[side], locale) : '');
  }

  function setSourceAmountMinor(amountMinor: number) {
    setFixedSide('source');
    amountInput.setText(formatAmountInput({ currency: currencies.source, amountMinor }, locale));
  }

  function openReview() {
    // The defaults follow the balances, which can change while the review is open.
    setCurrencies(currencies);
    pricing.refreshExpiringQuote();
    setIsReviewOpen(true);
  }

  return {
    ...pricing,
    currencies,
    setCurrencies,
    fixedSide,
    selectSide,
    amountInput,
    setSourceAmountMinor,
    isReviewOpen,
    openReview,
    closeReview: () => setIsReviewOpen(false),
  };
}
