import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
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
