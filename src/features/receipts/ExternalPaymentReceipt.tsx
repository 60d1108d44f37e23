import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { BillerAccountCard } from '@/features/bills';
import { FundingReceiptDetails, PaymentInstructionsCard } from '@/features/funding';
import { ReceiptView } from '@/features/transactions';
import type { Transaction } from '@/services/api';

import { useExternalPaymentQuery } from './externalPayment';

/** The receipt of a top-up, a cash-out or a bill. */
export function ExternalPaymentReceipt({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { data: payment, isError, refetch } = useExternalPaymentQuery(transaction);
  const isPending = transaction.status === 'pending';

  function renderNextStep() {
    if (!payment) {
      if (!isError) return <ConnectivityBanner />;
      const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
      return <Banner tone="error" message={t('funding.detailsLoadFailed')} action={action} />;
    }
    if (!isPending) return null;
    if (!payment.instructions) return <Banner message={t('funding.pendingMessage')} />;
    return <PaymentInstructionsCard payment={payment} instructions={payment.instructions} />;
  }

  return (
    <>
      <ReceiptView transaction={transaction} amount={payment?.amount}>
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
