import { useQuery } from '@tanstack/react-query';

import { createExternalPaymentQuery } from '@/features/funding';
import type { Money, Transaction } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export function isExternalPayment({ type, subjectId }: Transaction): boolean {
  return subjectId !== undefined && ['topup', 'cashout', 'bill'].includes(type);
}

/** Returns the amount without the fee, which a converted transaction's target includes. */
export function getCachedPaymentAmount({ subjectId }: Transaction): Money | undefined {
  return queryClient.getQueryData(createExternalPaymentQuery(subjectId).queryKey)?.amount;
}

export function useExternalPaymentQuery({ subjectId, type, status }: Transaction) {
  return useQuery({
    ...createExternalPaymentQuery(subjectId),
    // A deposit code must be readable offline. A pickup code is a bearer secret and is not stored.
    ...(type === 'topup' && status === 'pending' && persistedQueryOptions),
  });
}
