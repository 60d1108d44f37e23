import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { EmptyView } from '@/components/EmptyView';
import { spacing } from '@/theme';

import type { Loan } from './queries';
import { useLoanFormatter } from './useLoanFormatter';

const STATUS_STYLES = {
  applied: { icon: ClockIcon, tone: 'warning' },
  rejected: { icon: XIcon, tone: 'neutral' },
  withdrawn: { icon: XIcon, tone: 'neutral' },
  repaid: { icon: CheckIcon, tone: 'success' },
} as const;

type Props = { loan: Loan; status: keyof typeof STATUS_STYLES };

/** A loan with nothing to repay. */
export function LoanStatusView({ loan, status }: Props) {
  const { t } = useTranslation();
  const { formatMinor, formatPercent, formatLoanDate } = useLoanFormatter(loan.currency);
  return (
    <>
      <View style={styles.status}>
        <EmptyView
          {...STATUS_STYLES[status]}
          title={t(`loans.${status}.title`)}
          message={loan.rejectionReason ?? t(`loans.${status}.message`)}
        />
      </View>
      <Card>
        <DetailList
          details={[
            { label: t('transactions.receipt.amount'), value: formatMinor(loan.principalMinor) },
            status === 'repaid'
              ? { label: t('loans.interestPaid'), value: formatMinor(loan.interestMinor) }
              : { label: t('loans.term'), value: t('loans.months', { count: loan.termMonths }) },
            { label: t('loans.rate'), value: formatPercent(loan.aprPercent) },
            { label: t('loans.appliedOn'), value: formatLoanDate(loan.createdAt) },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
});
