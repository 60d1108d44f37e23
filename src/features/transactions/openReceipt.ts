import { router } from 'expo-router';

import type { Transaction } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import { createTransactionQuery } from './queries';

/** Opens a receipt from data at hand, so that it shows at once and offline. */
export function openReceipt(transaction: Transaction, { isNew = false } = {}): void {
  queryClient.setQueryData(createTransactionQuery(transaction.id).queryKey, transaction);
  router.push(`/transactions/${transaction.id}${isNew ? '?isNew=true' : ''}`);
}
