import { queryOptions, useQuery } from '@tanstack/react-query';

import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { callApi, type CurrencyCode, type Schemas } from '@/services/api';
import { persistedQueryOptions } from '@/services/queryClient';

const PAGE_SIZE = 30;

export type TransactionFilter = {
  currency?: CurrencyCode;
  type?: Schemas['TransactionType'];
  search?: string;
};

function fetchTransactionPage(filter: TransactionFilter, cursor?: string) {
  return callApi((api) =>
    api.GET('/transactions', { params: { query: { ...filter, cursor, limit: PAGE_SIZE } } }),
  );
}

/** The first page of the history, kept for offline use. */
export function useRecentTransactionsQuery(currency?: CurrencyCode) {
  return useQuery({
    queryKey: ['transactions', 'recent', currency],
    queryFn: () => fetchTransactionPage({ currency }),
    select: (page) => page.items,
    ...persistedQueryOptions,
  });
}

export function useTransactionHistoryQuery(filter: TransactionFilter) {
  return usePaginatedQuery(['transactions', 'history', filter], (cursor) =>
    fetchTransactionPage(filter, cursor),
  );
}

export function createTransactionQuery(transactionId: string) {
  return queryOptions({
    queryKey: ['transactions', 'detail', transactionId],
    queryFn: () =>
      callApi((api) =>
        api.GET('/transactions/{transactionId}', { params: { path: { transactionId } } }),
      ),
  });
}
