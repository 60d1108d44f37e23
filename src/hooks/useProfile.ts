import { queryOptions, useMutation } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { callApi, type Profile, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => callApi((api) => api.GET('/me')),
  ...persistedQueryOptions,
});

export const ProfileContext = createContext<Profile | undefined>(undefined);

/** Returns the signed-in user. Available to every screen of the (main) group. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

export function useUpdateProfileMutation() {
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => callApi((api) => api.PATCH('/me', { body })),
    onSuccess: (profile) => {
      queryClient.setQueryData(profileQuery.queryKey, profile);
      // Totals, limits and reminders depend on the display currency and the time zone.
      void queryClient.invalidateQueries();
    },
  });
}
