import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export type Biller = Schemas['Biller'];
export type BillerCategory = Schemas['BillerCategory'];
export type BillerSummary = Schemas['BillerSummary'];
export type SavedBiller = Schemas['SavedBiller'];
export type BillerFilter = { search?: string; category?: BillerCategory; country?: string };

export const MAX_NICKNAME_LENGTH = 40;

// A payment that completes changes a saved biller, so the key starts with "transactions".
const savedBillersKey = ['transactions', 'savedBillers'];

export function useBillerCatalogueQuery(query: BillerFilter) {
  return useQuery({
    queryKey: ['billers', 'catalogue', query],
    queryFn: () => callApi((api) => api.GET('/billers', { params: { query } })),
    placeholderData: keepPreviousData,
  });
}

export function useBillerQuery(billerId: string) {
  return useQuery({
    queryKey: ['billers', 'detail', billerId],
    queryFn: () =>
      callApi((api) => api.GET('/billers/{billerId}', { params: { path: { billerId } } })),
  });
}

export function useSavedBillersQuery() {
  return useQuery({
    queryKey: savedBillersKey,
    queryFn: () => callApi((api) => api.GET('/saved-billers')),
    select: ({ items }) => items,
    ...persistedQueryOptions,
  });
}

export function useRenameSavedBillerMutation(savedBillerId: string) {
  return useMutation({
    mutationFn: (nickname: string) =>
      callApi((api) =>
        api.PATCH('/saved-billers/{savedBillerId}', {
          params: { path: { savedBillerId } },
          body: { nickname },
        }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedBillersKey }),
  });
}

export function useDeleteSavedBillerMutation(savedBillerId: string) {
  return useMutation({
    mutationFn: () =>
      callApi((api) =>
        api.DELETE('/saved-billers/{savedBillerId}', { params: { path: { savedBillerId } } }),
      ),
    // A reminder can refer to the saved biller.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
