import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

const ALERTS_KEY = ['assistant', 'alerts'];

/** Alerts depend on many features, so they are fetched whenever the screen comes into focus. */
export function useAlerts(): Schemas['Alert'][] {
  const { data } = useQuery({
    queryKey: ALERTS_KEY,
    queryFn: () => callApi((api) => api.GET('/assistant/alerts')),
    enabled: useIsFocused(),
    staleTime: 0,
    ...persistedQueryOptions,
  });
  return data?.items ?? [];
}

export function invalidateAlerts(): void {
  void queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
}
