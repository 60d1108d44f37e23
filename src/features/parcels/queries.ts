import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

import type { Parcel, ParcelStatus } from './types';

const createPathParams = (parcelId: string) => ({ params: { path: { parcelId } } });

function fetchParcelPage(status?: ParcelStatus, cursor?: string) {
  return callApi((api) => api.GET('/parcels', { params: { query: { status, cursor } } }));
}

/** The first page of parcels, held ones first and delivered ones last. It is kept for offline use. */
export function useParcelsQuery() {
  return useQuery({
    queryKey: ['parcels', 'recent'],
    queryFn: async () => (await fetchParcelPage()).items,
    ...persistedQueryOptions,
  });
}

export function useParcelHistoryQuery(status: ParcelStatus | undefined) {
  return usePaginatedQuery(['parcels', 'history', status], (cursor) =>
    fetchParcelPage(status, cursor),
  );
}

export function createParcelQuery(parcelId: string) {
  return queryOptions({
    queryKey: ['parcels', 'detail', parcelId],
    queryFn: () => callApi((api) => api.GET('/parcels/{parcelId}', createPathParams(parcelId))),
  });
}

export const shippingAddressQuery = queryOptions({
  queryKey: ['parcels', 'address'],
  queryFn: () => callApi((api) => api.GET('/shipping-address')),
  ...persistedQueryOptions,
});

export const tariffsQuery = queryOptions({
  queryKey: ['parcels', 'tariffs'],
  queryFn: async () => (await callApi((api) => api.GET('/parcel-tariffs'))).items,
  ...persistedQueryOptions,
});

export function cacheParcel(parcel: Parcel): void {
  queryClient.setQueryData(createParcelQuery(parcel.id).queryKey, parcel);
}

export function invalidateParcelQueries(): void {
  void queryClient.invalidateQueries({ queryKey: ['parcels'] });
}

/** Edits the parcel `parcelId`, or adds a parcel if it is undefined. */
export function useSaveParcelMutation(parcelId: string | undefined) {
  return useMutation({
    mutationFn: (body: Schemas['ParcelDetails']) =>
      callApi((api) =>
        parcelId
          ? api.PUT('/parcels/{parcelId}', { ...createPathParams(parcelId), body })
          : api.POST('/parcels', { body }),
      ),
    onSuccess: cacheParcel,
    onSettled: invalidateParcelQueries,
  });
}

export function useAcceptParcelMutation(parcelId: string) {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/parcels/{parcelId}/accept', createPathParams(parcelId))),
    onSuccess: cacheParcel,
    onSettled: invalidateParcelQueries,
  });
}

/** Removes an expected parcel, or declines one that arrived without being added. */
export function useDiscardParcelMutation({ id, status }: Parcel) {
  return useMutation({
    mutationFn: () =>
      callApi((api) =>
        status === 'expected'
          ? api.DELETE('/parcels/{parcelId}', createPathParams(id))
          : api.POST('/parcels/{parcelId}/decline', createPathParams(id)),
      ),
    onSettled: invalidateParcelQueries,
  });
}
