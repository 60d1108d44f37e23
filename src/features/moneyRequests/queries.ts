import { useMutation, useQuery } from '@tanstack/react-query';

import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

const PERSISTED_REQUEST_COUNT = 30;

export type MoneyRequest = Schemas['MoneyRequest'];

function fetchOpenRequests(query: { cursor?: string; limit?: number }) {
  return callApi((api) => api.GET('/money-requests', { params: { query } }));
}

export function invalidateOpenRequests(): void {
  void queryClient.invalidateQueries({ queryKey: ['moneyRequests'] });
}

/** Shows the user's own change even while the socket is disconnected. */
function invalidateRequestsAndChats(): void {
  invalidateOpenRequests();
  void queryClient.invalidateQueries({ queryKey: ['chats'] });
}

/** The newest open requests, kept for offline use. */
export function useRecentRequestsQuery() {
  return useQuery({
    queryKey: ['moneyRequests', 'recent'],
    queryFn: () => fetchOpenRequests({ limit: PERSISTED_REQUEST_COUNT }),
    select: (page) => page.items,
    ...persistedQueryOptions,
  });
}

export function useOpenRequestsQuery() {
  return usePaginatedQuery(['moneyRequests', 'open'], (cursor) => fetchOpenRequests({ cursor }));
}

export function useCreateRequestMutation() {
  return useMutation({
    mutationFn: (body: Schemas['MoneyRequestDraft']) =>
      callApi((api) => api.POST('/money-requests', { body })),
    onSuccess: invalidateRequestsAndChats,
  });
}

export function useCloseRequestMutation(requestId: string, action: 'decline' | 'cancel') {
  return useMutation({
    mutationFn: () =>
      callApi((api) =>
        api.POST(`/money-requests/{requestId}/${action}`, { params: { path: { requestId } } }),
      ),
    onSettled: invalidateRequestsAndChats,
  });
}
