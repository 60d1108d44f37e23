import { randomUUID } from 'expo-crypto';

import { ApiError, isRejection, type Money, type Transaction } from '@/services/api';

import { type AuthorizedRequest, type PaymentProof, sendAuthorizedRequest } from './authorization';
import {
  clearPendingPayment,
  savePendingPayment,
  useUnresolvedPaymentStore,
} from './pendingPayment';

export type PaymentOrder = {
  title: string;
  total: Money;
  sendRequest: AuthorizedRequest<Transaction>;
};

type Submission = { status: 'accepted'; transaction: Transaction } | { status: 'unknown' };

let isSubmitting = false;

/**
 * Sends a payment once, unless the result of an earlier one is still unknown. It throws only when
 * the payment has certainly not been made.
 */
export async function submitPayment(order: PaymentOrder, proof: PaymentProof): Promise<Submission> {
  if (isSubmitting || useUnresolvedPaymentStore.getState().payment) {
    throw new ApiError('payment_in_progress', { detail: 'an earlier payment has no result yet' });
  }
  isSubmitting = true;
  try {
    return await sendPayment(order, proof);
  } finally {
    isSubmitting = false;
  }
}

async function sendPayment(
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
    if (isRejection(error)) {
      await clearPendingPayment();
      throw error;
    }
    useUnresolvedPaymentStore.setState({ payment });
    return { status: 'unknown' };
  }
}
