import ClockIcon from 'lucide-react-native/icons/clock';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { EmptyView } from '@/components/EmptyView';

import type { Loan } from './queries';
import { useLoanFormatter } from './useLoanFormatter';

type Props = { loan: Loan; status: 'applied' | 'rejected' | 'withdrawn' };

/** A loan that has not been paid out. */
export function ApplicationStatusView({ loan, status }: Props) {
  const { t } = useTranslation();
  const { formatMinor, formatPercent, formatLoanDate } = useLoanFormatter(loan.currency);
  return (
    <>
      <EmptyView
        icon={status === 'applied' ? ClockIcon : XIcon}
        tone={status === 'applied' ? 'warning' : 'neutral'}
        title={t(`loans.${status}.title`)}
        message={loan.rejectionReason ?? t(`loans.${status}.message`)}
      />
      <Card>
        <DetailList
          details={[
            { label: t('transactions.receipt.amount'), value: formatMinor(loan.principalMinor) },
            { label: t('loans.term'), value: t('loans.months', { count: loan.termMonths }) },
            { label: t('loans.rate'), value: formatPercent(loan.aprPercent) },
            { label: t('loans.appliedOn'), value: formatLoanDate(loan.createdAt) },
          ]}
        />
      </Card>
    </>
  );
}
