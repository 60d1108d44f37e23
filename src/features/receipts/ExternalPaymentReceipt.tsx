import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BillerAccountCard } from '@/features/bills';
import {
  createExternalPaymentQuery,
  FundingReceiptDetails,
  PaymentInstructionsCard,
} from '@/features/funding';
import { ReceiptView } from '@/features/transactions';
import type { Money, Transaction } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

type Props = { transaction: Transaction };

export function isExternalPayment({ type, subjectId }: Transaction): boolean {
  return subjectId !== undefined && ['topup', 'cashout', 'bill'].includes(type);
}

/** Returns the amount without the fee, which a converted transaction's target includes. */
export function getLoadedPaymentAmount({ subjectId }: Transaction): Money | undefined {
  return queryClient.getQueryData(createExternalPaymentQuery(subjectId).queryKey)?.amount;
}

function usePaymentQuery({ subjectId, status }: Transaction) {
  return useQuery({
    ...createExternalPaymentQuery(subjectId),
    // A code must be readable at an agent's counter without a connection.
    ...(status === 'pending' && persistedQueryOptions),
  });
}

/** The receipt of a top-up, a cash-out or a bill. */
export function ExternalPaymentReceipt({ transaction }: Props) {
  const { t } = useTranslation();
  const { data: payment, isError, refetch } = usePaymentQuery(transaction);
  const isPending = transaction.status === 'pending';

  function renderNextStep() {
    if (!payment) {
      const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
      return (
        isError && <Banner tone="error" message={t('funding.detailsLoadFailed')} action={action} />
      );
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

/** Reopens the form of an earlier bill, or of a failed payment, with the same values. */
export function RepeatPaymentButton({ transaction, isNew }: Props & { isNew: boolean }) {
  const { t } = useTranslation();
  const { data: payment } = usePaymentQuery(transaction);
  const { type, status } = transaction;
  const isEarlierBill = type === 'bill' && status !== 'pending' && !isNew;
  if (!payment || (status !== 'failed' && !isEarlierBill)) return null;

  const href: Href = payment.billerId
    ? `/bills/${payment.billerId}?paymentId=${payment.id}`
    : {
        pathname: type === 'topup' ? '/top-up' : '/cash-out',
        params: { ...payment.amount, country: payment.country, channel: payment.channel },
      };
  return (
    <Button
      variant="secondary"
      label={t(status === 'failed' ? 'common.tryAgain' : 'bills.payAgain')}
      onPress={() => router.push(href)}
    />
  );
}
