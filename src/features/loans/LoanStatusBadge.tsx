import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/StatusBadge';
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

export function LoanStatusBadge({ status }: Pick<Loan, 'status'>) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`loans.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
