import { router } from 'expo-router';

import type { Transaction } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import { createTransactionQuery } from './queries';

/** Seeds the query cache with `transaction`, so that its receipt opens without a request. */
export function openReceipt(transaction: Transaction, { isNew = false } = {}): void {
  queryClient.setQueryData(createTransactionQuery(transaction.id).queryKey, transaction);
  router.push(`/transactions/${transaction.id}${isNew ? '?isNew=true' : ''}`);
}
