import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { ProgressSteps } from '@/components/ProgressSteps';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { LabelledAmount } from './LabelledAmount';
import { ScheduleSection } from './ScheduleSection';
import { describeLoanStatus } from './describeLoanStatus';
import type { Loan } from './queries';
import { useLoanFormatter } from './useLoanFormatter';

const MAX_STEP_COUNT = 24;

/** A loan that is being repaid. */
export function LoanProgressView({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { currency, instalments } = loan;
  const { formatMinor, formatPercent } = useLoanFormatter(currency);
  const paidCount = instalments.filter(({ status }) => status === 'paid').length;
  const progressText = t('loans.progress', { paidCount, count: instalments.length });
  const stepCount = Math.min(instalments.length, MAX_STEP_COUNT);
  return (
    <>
      <LabelledAmount
        label={t('loans.outstanding')}
        currency={currency}
        amountMinor={loan.outstandingMinor}
      />
      <Card>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.progressText}>
            {progressText}
          </Text>
          <StatusBadge {...describeLoanStatus(loan, t)} />
        </View>
        <ProgressSteps
          label={progressText}
          stepCount={stepCount}
          completedCount={Math.floor((paidCount * stepCount) / instalments.length)}
        />
        <DetailList
          details={[
            { label: t('loans.borrowed'), value: formatMinor(loan.principalMinor) },
            { label: t('loans.rate'), value: formatPercent(loan.aprPercent) },
            { label: t('loans.payoffToday'), value: formatMinor(loan.payoffMinor) },
          ]}
        />
      </Card>
      <ScheduleSection currency={currency} instalments={instalments} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  progressText: { flexGrow: 1 },
});
