import { usePrice } from '@/features/payments';

import type { FundingForm } from './useFundingForm';

/** Separate from the form, so that its quote is dropped while the beneficiary is being entered. */
export function useCashOutPrice({ direction, total, sourceCurrency, isOverLimit }: FundingForm) {
  const isPayable = direction === 'cashout' && total.amountMinor > 0 && !isOverLimit;
  return usePrice({
    sourceCurrency,
    targetCurrency: total.currency,
    fixedSide: 'target',
    amountMinor: isPayable ? total.amountMinor : undefined,
  });
}
