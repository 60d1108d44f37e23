import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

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
  return useInfiniteQuery({
    queryKey: ['transactions', 'history', filter],
    queryFn: ({ pageParam }) => fetchTransactionPage(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // A cached history would refetch every loaded page when the screen opens again.
    gcTime: 0,
  });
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
