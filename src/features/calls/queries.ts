import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { callApi, hasErrorCode, type Money, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export type CallRate = Schemas['CallRate'];

/** The call credit, the linked number and the rate of the last dialled number. */
export function useCallAccountQuery() {
  return useQuery({
    queryKey: ['callAccount'],
    queryFn: () => callApi((api) => api.GET('/call-account')),
    ...persistedQueryOptions,
  });
}

export function storePhoneLink(phoneLink: Schemas['PhoneLink'] | undefined): void {
  queryClient.setQueryData<Schemas['CallAccount']>(
    ['callAccount'],
    (account) => account && { ...account, phoneLink },
  );
}

async function fetchCallRate(phoneNumber: string): Promise<CallRate | null> {
  try {
    return await callApi((api) => api.POST('/call-rates/lookup', { body: { phoneNumber } }));
  } catch (error) {
    if (hasErrorCode(error, 'call_rate_not_found')) return null;
    throw error;
  }
}

/** The rate of a complete or partial international number. The data is null if it has none. */
export function useCallRateQuery(phoneNumber: string | undefined) {
  return useQuery({
    queryKey: ['callRates', 'lookup', phoneNumber],
    queryFn: phoneNumber ? () => fetchCallRate(phoneNumber) : skipToken,
    placeholderData: phoneNumber ? keepPreviousData : undefined,
  });
}

export function useCallRateSearchQuery(query: string) {
  return usePaginatedQuery(['callRates', 'search', query], (cursor) =>
    callApi((api) =>
      api.GET('/call-rates', { params: { query: { query: query || undefined, cursor } } }),
    ),
  );
}

function fetchCallPage(cursor?: string) {
  return callApi((api) => api.GET('/calls', { params: { query: { cursor } } }));
}

/** The first page of the call history, kept for offline use. */
export function useRecentCallsQuery() {
  return useQuery({
    queryKey: ['calls', 'recent'],
    queryFn: () => fetchCallPage(),
    select: (page) => page.items,
    ...persistedQueryOptions,
  });
}

export function useCallHistoryQuery() {
  return usePaginatedQuery(['calls', 'history'], fetchCallPage);
}

export function invalidateCallQueries(): void {
  void queryClient.invalidateQueries({ queryKey: ['calls'] });
  void queryClient.invalidateQueries({ queryKey: ['callAccount'] });
}

export function getMinutePrice({ currency, perMinuteMinor }: CallRate): Money {
  return { currency, amountMinor: perMinuteMinor };
}

export function countAffordableMinutes(credit: Money, { perMinuteMinor }: CallRate): number {
  return (credit.amountMinor - (credit.amountMinor % perMinuteMinor)) / perMinuteMinor;
}
