import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import type { Money } from '@/services/api';
import { createUserStore } from '@/store/userStores';

import type { ReturnTarget } from './returnTarget';

const STORAGE_KEY = 'tidewire.pendingPayment';

/** A payment whose result has not arrived. */
export type PendingPayment = { idempotencyKey: string; title: string; total: Money };

/** Holds a pending payment once its request is over. No other payment starts until it resolves. */
export const useUnresolvedPaymentStore = createUserStore<{ payment?: PendingPayment }>({});

export function savePendingPayment(payment: PendingPayment): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(payment));
}

export async function clearPendingPayment(): Promise<void> {
  useUnresolvedPaymentStore.setState({ payment: undefined });
  await AsyncStorage.removeItem(STORAGE_KEY);
}

/** Only the screen that started the payment passes `returnTarget`. */
export function openPaymentStatus(returnTarget?: ReturnTarget): void {
  router.navigate({ pathname: '/payment-status', params: { returnTarget } });
}

/** Shows the payment that was pending when the app last stopped, if there is one. */
export async function resumePendingPayment(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (!json) return;
  useUnresolvedPaymentStore.setState({ payment: JSON.parse(json) as PendingPayment });
  openPaymentStatus();
}
