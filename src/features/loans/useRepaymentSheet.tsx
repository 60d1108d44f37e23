import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Detail } from '@/components/DetailList';
import { AmountDueSheet, type ReturnTarget } from '@/features/payments';

import type { Loan } from './queries';
import { getRemainingMinor } from './rules';
import { useLoanFormatter } from './useLoanFormatter';

/** The figures are fixed when the sheet opens, so a live update cannot change them during review. */
export function useRepaymentSheet(loan: Loan, returnTarget: ReturnTarget) {
  const { t } = useTranslation();
  const { formatMinor } = useLoanFormatter(loan.currency);
  const [isOpen, setIsOpen] = useState(false);
  const [{ amountMinor, reviewedLoan }, setRepayment] = useState({
    amountMinor: 0,
    reviewedLoan: loan,
  });
  const isPayoff = amountMinor === reviewedLoan.payoffMinor;

  const details: Detail[] = [{ label: t('loans.repayment'), value: formatMinor(amountMinor) }];
  const scheduledMinor = reviewedLoan.instalments.reduce(
    (sumMinor, instalment) => sumMinor + getRemainingMinor(instalment),
    0,
  );
  if (isPayoff && scheduledMinor > amountMinor) {
    details.push({
      label: t('loans.interestSaved'),
      value: formatMinor(scheduledMinor - amountMinor),
    });
  }

  function reviewRepayment(repaymentMinor: number) {
    setRepayment({ amountMinor: repaymentMinor, reviewedLoan: loan });
    setIsOpen(true);
  }

  const repaymentSheet = (
    <AmountDueSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      returnTarget={returnTarget}
      title={t(isPayoff ? 'loans.payoffTitle' : 'loans.repaymentTitle')}
      amountDue={{ currency: loan.currency, amountMinor }}
      details={details}
      createRequest={(quoteId) => (api, header) =>
        api.POST('/loans/{loanId}/repayments', {
          params: { header, path: { loanId: loan.id } },
          body: { amountMinor, isPayoff, quoteId },
        })
      }
    />
  );
  return { reviewRepayment, repaymentSheet };
}
