import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export function useSecurityStatusQuery() {
  return useQuery({
    queryKey: ['security', 'status'],
    queryFn: () => callApi((api) => api.GET('/me/security')),
    ...persistedQueryOptions,
  });
}

export function useDeviceSessionsQuery() {
  return useQuery({
    queryKey: ['security', 'sessions'],
    queryFn: async () => (await callApi((api) => api.GET('/me/sessions'))).items,
    // No event reports another device's activity or sign-out.
    staleTime: 0,
  });
}

export function useSupportQuery() {
  return useQuery({
    queryKey: ['support'],
    queryFn: () => callApi((api) => api.GET('/support')),
    ...persistedQueryOptions,
  });
}

export function invalidateSecurityQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['security'] });
}
