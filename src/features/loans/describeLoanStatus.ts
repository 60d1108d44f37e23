import type { TFunction } from 'i18next';

import type { Tone } from '@/theme';

import type { Loan } from './queries';

const STATUS_TONES: Record<Loan['status'], Tone> = {
  applied: 'warning',
  active: 'success',
  overdue: 'error',
  repaid: 'primary',
  rejected: 'neutral',
  withdrawn: 'neutral',
};

export function describeLoanStatus({ status }: Loan, t: TFunction) {
  return { label: t(`loans.statuses.${status}`), tone: STATUS_TONES[status] };
}
