import { randomUUID } from 'expo-crypto';

import { isRejection, type Money, type Transaction } from '@/services/api';

import { type AuthorizedRequest, type PaymentProof, sendAuthorizedRequest } from './authorization';
import { clearPendingPayment, type PendingPayment, savePendingPayment } from './pendingPayment';

export type PaymentOrder = {
  title: string;
  total: Money;
  sendRequest: AuthorizedRequest<Transaction>;
};

type Submission =
  { status: 'accepted'; transaction: Transaction } | { status: 'unknown'; payment: PendingPayment };

/** Sends a payment once. It throws only when the payment has certainly not been made. */
export async function submitPayment(
  { title, total, sendRequest }: PaymentOrder,
  proof: PaymentProof,
): Promise<Submission> {
  const payment = { idempotencyKey: randomUUID(), title, total };
  // The key is stored first, so that the result can be resolved even if the app is killed.
  await savePendingPayment(payment);
  try {
    const transaction = await sendAuthorizedRequest(sendRequest, payment.idempotencyKey, proof);
    await clearPendingPayment();
    return { status: 'accepted', transaction };
  } catch (error) {
    if (!isRejection(error)) return { status: 'unknown', payment };
    await clearPendingPayment();
    throw error;
  }
}
