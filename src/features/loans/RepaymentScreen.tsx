import { useTranslation } from 'react-i18next';

import { AmountEntryCard } from '@/components/AmountEntryCard';
import { AmountKeypad } from '@/components/AmountKeypad';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { PaymentScreen } from '@/features/payments';
import { useAmountInput } from '@/hooks/useAmountInput';

import { LoanLoader } from './LoanLoader';
import type { Loan } from './queries';
import { isRepayable } from './rules';
import { useLoanFormatter } from './useLoanFormatter';
import { useRepaymentSheet } from './useRepaymentSheet';

export function RepaymentScreen() {
  const { t } = useTranslation();
  return (
    <LoanLoader title={t('loans.repayTitle')}>{(loan) => <RepaymentForm loan={loan} />}</LoanLoader>
  );
}

function RepaymentForm({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatMinor } = useLoanFormatter(loan.currency);
  const { reviewRepayment, repaymentSheet } = useRepaymentSheet(loan, 'previousScreen');
  const amountInput = useAmountInput(loan.currency);
  const amountMinor = amountInput.amountMinor ?? 0;
  const payoff = formatMinor(loan.payoffMinor);

  function getDisabledReason(): string | undefined {
    if (!isRepayable(loan)) return t('loans.nothingToRepay');
    if (amountMinor === 0) return t('payments.enterAmount');
    return amountMinor > loan.payoffMinor ? t('loans.atMost', { amount: payoff }) : undefined;
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('loans.repayTitle')} />}
        footer={
          <>
            <AmountKeypad input={amountInput} />
            <Button
              label={disabledReason ?? t('pay.payAmount', { amount: formatMinor(amountMinor) })}
              isDisabled={disabledReason !== undefined}
              onPress={() => reviewRepayment(amountMinor)}
            />
          </>
        }
      >
        <AmountEntryCard label={t('pay.amount', { currency: loan.currency })} input={amountInput}>
          {isRepayable(loan) && (
            <Button
              isSmall
              variant="secondary"
              label={t('loans.payOff', { amount: payoff })}
              onPress={() => reviewRepayment(loan.payoffMinor)}
            />
          )}
        </AmountEntryCard>
        <Text variant="caption" color="textMuted" align="center">
          {t('loans.repayHint')}
        </Text>
      </PaymentScreen>
      {repaymentSheet}
    </>
  );
}
