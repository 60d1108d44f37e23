import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions } from '@/services/queryClient';

export function useRecentRecipientsQuery() {
  return useQuery({
    queryKey: ['recipients', 'recent'],
    queryFn: () => callApi((api) => api.GET('/transfers/recipients')),
    select: (list) => list.items,
    ...persistedQueryOptions,
  });
}

export function useUserLookupMutation() {
  return useMutation({
    mutationFn: (body: Schemas['UserLookup']) =>
      callApi((api) => api.POST('/users/lookup', { body })),
  });
}
