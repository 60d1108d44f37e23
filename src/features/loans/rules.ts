import type { CurrencyCode } from '@/services/api';

import type { Instalment, Loan, LoanOffer } from './queries';

const USUAL_TERMS_MONTHS = [3, 6, 9, 12, 18, 24, 36, 48];

export function isRepayable({ status }: Pick<Loan, 'status'>): boolean {
  return status === 'active' || status === 'overdue';
}

export function isOpenLoan(loan: Pick<Loan, 'status'>): boolean {
  return loan.status === 'applied' || isRepayable(loan);
}

export function selectOffer(
  offers: LoanOffer[],
  preferredCurrency: CurrencyCode | undefined,
): LoanOffer | undefined {
  return offers.find(({ currency }) => currency === preferredCurrency) ?? offers[0];
}

/** Returns the offer's shortest and longest term, and the usual terms between them. */
export function listTermOptions({
  minTermMonths,
  maxTermMonths,
}: Pick<LoanOffer, 'minTermMonths' | 'maxTermMonths'>): number[] {
  const usualTerms = USUAL_TERMS_MONTHS.filter(
    (months) => months > minTermMonths && months < maxTermMonths,
  );
  return [...new Set([minTermMonths, ...usualTerms, maxTermMonths])];
}

export function getRemainingMinor({ amountMinor, paidMinor }: Instalment): number {
  return amountMinor - paidMinor;
}

/** Returns all late instalments, or else the next one, but never more than the payoff amount. */
export function getSuggestedRepaymentMinor({
  instalments,
  payoffMinor,
}: Pick<Loan, 'instalments' | 'payoffMinor'>): number {
  const dueMinor = instalments
    .filter(({ status }) => status !== 'paid')
    .filter(({ status }, index) => status === 'late' || index === 0)
    .reduce((sumMinor, instalment) => sumMinor + getRemainingMinor(instalment), 0);
  return Math.min(dueMinor, payoffMinor);
}
