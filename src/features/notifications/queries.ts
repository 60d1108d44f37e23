import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { getAdapters } from '@/services/adapters';
import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

const preferencesQuery = queryOptions({
  queryKey: ['notifications', 'preferences'],
  queryFn: () => callApi((api) => api.GET('/notifications/preferences')),
  ...persistedQueryOptions,
});

// It is always stale, so that it is read again on the return from the system's settings.
const permissionQuery = queryOptions({
  queryKey: ['notifications', 'permission'],
  queryFn: () => getAdapters().pushGateway.getPermission(),
  networkMode: 'always',
  staleTime: 0,
});

export function useNotificationPreferencesQuery() {
  return useQuery(preferencesQuery);
}

export function useSetPreferenceMutation(kind: Schemas['OptionalNotificationKind']) {
  return useMutation({
    // Changes of one switch reach the server in order.
    scope: { id: `notificationPreference.${kind}` },
    mutationFn: (isEnabled: boolean) =>
      callApi((api) =>
        api.PUT('/notifications/preferences/{kind}', {
          params: { path: { kind } },
          body: { isEnabled },
        }),
      ),
    onSuccess: (_result, isEnabled) =>
      queryClient.setQueryData(
        preferencesQuery.queryKey,
        (preferences) => preferences && { ...preferences, [kind]: isEnabled },
      ),
  });
}

export function usePushPermissionQuery() {
  return useQuery(permissionQuery);
}

export function useRequestPermissionMutation() {
  return useMutation({
    mutationFn: () => getAdapters().pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(permissionQuery.queryKey, permission),
  });
}
