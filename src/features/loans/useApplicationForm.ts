import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountInput } from '@/hooks/useAmountInput';

import { type LoanOffer, useLoanPreviewQuery } from './queries';
import { useLoanFormatter } from './useLoanFormatter';

export type ApplicationForm = ReturnType<typeof useApplicationForm>;

export function useApplicationForm(offer: LoanOffer) {
  const { t } = useTranslation();
  const { currency, aprPercent, minMinor, availableMinor } = offer;
  const { formatMinor } = useLoanFormatter(currency);
  const amountInput = useAmountInput(currency);
  const [termMonths, setTermMonths] = useState(offer.minTermMonths);
  const terms = { currency, aprPercent, termMonths, principalMinor: amountInput.amountMinor ?? 0 };

  function getDisabledReason(): string | undefined {
    if (terms.principalMinor === 0) return t('payments.enterAmount');
    if (terms.principalMinor < minMinor)
      return t('loans.atLeast', { amount: formatMinor(minMinor) });
    return terms.principalMinor > availableMinor
      ? t('loans.atMost', { amount: formatMinor(availableMinor) })
      : undefined;
  }

  const disabledReason = getDisabledReason();
  const previewQuery = useLoanPreviewQuery(disabledReason ? undefined : terms);
  return { offer, amountInput, terms, setTermMonths, disabledReason, previewQuery };
}
