import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BillerAccountCard } from '@/features/bills';
import { FundingReceiptDetails, PaymentInstructionsCard } from '@/features/funding';
import { ReceiptView } from '@/features/transactions';
import type { Transaction } from '@/services/api';

import { useExternalPaymentQuery } from './externalPayment';

/** The receipt of a top-up, a cash-out or a bill. */
export function ExternalPaymentReceipt({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { data: payment, isPaused, isError, refetch } = useExternalPaymentQuery(transaction);
  const isPending = transaction.status === 'pending';
  // The target amount of a converted cash-out includes the fee, so it is not what the payee gets.
  const fallbackAmount =
    transaction.type === 'cashout' && transaction.conversion
      ? { currency: transaction.currency, amountMinor: transaction.totalMinor }
      : undefined;

  function renderNextStep() {
    if (!payment) {
      if (isPaused) return <Banner icon={WifiOffIcon} message={t('funding.detailsOffline')} />;
      if (!isError) return null;
      const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
      return <Banner tone="error" message={t('funding.detailsLoadFailed')} action={action} />;
    }
    if (!isPending) return null;
    if (!payment.instructions) return <Banner message={t('funding.pendingMessage')} />;
    return <PaymentInstructionsCard payment={payment} instructions={payment.instructions} />;
  }

  return (
    <>
      <ReceiptView transaction={transaction} amount={payment?.amount ?? fallbackAmount}>
        {renderNextStep()}
      </ReceiptView>
      {payment?.billerId ? (
        <BillerAccountCard billerId={payment.billerId} fieldValues={payment.fieldValues} />
      ) : (
        payment && <FundingReceiptDetails transaction={transaction} payment={payment} />
      )}
    </>
  );
}
