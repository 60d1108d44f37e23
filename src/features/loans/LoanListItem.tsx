import { router } from 'expo-router';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';

import { describeLoanStatus } from './describeLoanStatus';
import type { Loan } from './queries';
import { getRemainingMinor } from './rules';
import { useLoanFormatter } from './useLoanFormatter';

export function LoanListItem({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatMinor, formatLoanDate } = useLoanFormatter(loan.currency);
  const { nextInstalment } = loan;
  const text = nextInstalment
    ? {
        title: t('loans.amountLeft', { amount: formatMinor(loan.outstandingMinor) }),
        subtitle: t('loans.amountDueOn', {
          amount: formatMinor(getRemainingMinor(nextInstalment)),
          date: formatLoanDate(nextInstalment.dueDate),
        }),
      }
    : {
        title: formatMinor(loan.principalMinor),
        subtitle: `${t('loans.months', { count: loan.termMonths })} · ${formatLoanDate(loan.createdAt)}`,
      };
  return (
    <ListItem
      {...text}
      leading={<IconBadge icon={LandmarkIcon} />}
      badge={describeLoanStatus(loan, t)}
      onPress={() => router.push(`/loans/${loan.id}`)}
    />
  );
}
