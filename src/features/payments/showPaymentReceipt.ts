import { openReceipt } from '@/features/transactions';
import type { Transaction } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

export function showPaymentReceipt(transaction: Transaction): void {
  if (transaction.status === 'failed') playErrorHaptic();
  else playSuccessHaptic();
  openReceipt(transaction, { isNew: true });
  void queryClient.invalidateQueries();
}
