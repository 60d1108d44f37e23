import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas, type Transaction } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export type Widget = Schemas['Widget'];

const widgetsQuery = queryOptions({
  queryKey: ['widgets'],
  queryFn: async () => (await callApi((api) => api.GET('/widgets'))).widgets,
  ...persistedQueryOptions,
});

export function useWidgetsQuery() {
  return useQuery(widgetsQuery);
}

export function useSaveWidgetsMutation() {
  return useMutation({
    mutationFn: (widgets: Widget[]) => callApi((api) => api.PUT('/widgets', { body: { widgets } })),
    onSuccess: ({ widgets }) => queryClient.setQueryData(widgetsQuery.queryKey, widgets),
  });
}

export function useBalanceHistoryQuery() {
  return useQuery({
    // Under the wallet's key, it is refetched with every change of a balance.
    queryKey: ['wallet', 'history'],
    queryFn: () => callApi((api) => api.GET('/widgets/balance-history')),
    ...persistedQueryOptions,
  });
}

const TRANSFER_COUNT = 3;
const TRANSFER_TYPES = ['transfer_in', 'transfer_out'] as const;

async function fetchRecentTransfers(): Promise<Transaction[]> {
  const pages = await Promise.all(
    TRANSFER_TYPES.map((type) =>
      callApi((api) =>
        api.GET('/transactions', { params: { query: { type, limit: TRANSFER_COUNT } } }),
      ),
    ),
  );
  return pages
    .flatMap((page) => page.items)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, TRANSFER_COUNT);
}

export function useRecentTransfersQuery() {
  return useQuery({
    queryKey: ['transactions', 'recentTransfers'],
    queryFn: fetchRecentTransfers,
    ...persistedQueryOptions,
  });
}
