import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Transaction } from '@/services/api';

import { useExternalPaymentQuery } from './externalPayment';

type Props = { transaction: Transaction; isNew: boolean };

/** Reopens the form of an earlier bill, or of a failed payment, with the same values. */
export function RepeatPaymentButton({ transaction, isNew }: Props) {
  const { t } = useTranslation();
  const { data: payment } = useExternalPaymentQuery(transaction);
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
