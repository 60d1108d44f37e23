import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { LoanLoader } from './LoanLoader';
import { LoanProgressView } from './LoanProgressView';
import { LoanStatusView } from './LoanStatusView';
import { WithdrawalSheet } from './WithdrawalSheet';
import type { Loan } from './queries';
import { getSuggestedRepaymentMinor, isRepayable } from './rules';
import { useLoanFormatter } from './useLoanFormatter';
import { useRepaymentSheet } from './useRepaymentSheet';

export function LoanScreen() {
  const { t } = useTranslation();
  return (
    <LoanLoader title={t('loans.loanTitle')}>
      {(loan, updatedAtMs) => <LoadedLoanScreen loan={loan} updatedAtMs={updatedAtMs} />}
    </LoanLoader>
  );
}

function LoadedLoanScreen({ loan, updatedAtMs }: { loan: Loan; updatedAtMs: number }) {
  const { t } = useTranslation();
  const { formatMinor } = useLoanFormatter(loan.currency);
  const { reviewRepayment, repaymentSheet } = useRepaymentSheet(loan, 'currentScreen');
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { status } = loan;

  function renderFooter() {
    if (status === 'applied') {
      return (
        <Button
          variant="secondary"
          label={t('loans.withdrawal.open')}
          onPress={() => setIsWithdrawing(true)}
        />
      );
    }
    if (!isRepayable(loan)) return undefined;
    const suggestedMinor = getSuggestedRepaymentMinor(loan);
    return (
      <>
        <Button
          variant="secondary"
          label={t('loans.repayOther')}
          onPress={() => router.push(`/loans/${loan.id}/repay`)}
        />
        <Button
          label={t('pay.payAmount', { amount: formatMinor(suggestedMinor) })}
          onPress={() => reviewRepayment(suggestedMinor)}
        />
      </>
    );
  }

  return (
    <>
      <Screen
        isRefreshable
        header={<ScreenHeader title={t('loans.loanTitle')} />}
        footer={renderFooter()}
      >
        <ConnectivityBanner updatedAtMs={updatedAtMs} />
        {status === 'active' || status === 'overdue' ? (
          <LoanProgressView loan={loan} />
        ) : (
          <LoanStatusView loan={loan} status={status} />
        )}
      </Screen>
      {repaymentSheet}
      <WithdrawalSheet
        loanId={loan.id}
        isOpen={isWithdrawing}
        onClose={() => setIsWithdrawing(false)}
      />
    </>
  );
}
