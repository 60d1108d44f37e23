import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api';
import { queryClient } from '@/services/queryClient';

function refetchChats() {
  return queryClient.invalidateQueries({ queryKey: ['chats'] });
}

export function useBlockedUsersQuery() {
  return useQuery({
    queryKey: ['chats', 'blockedUsers'],
    queryFn: () => callApi((api) => api.GET('/blocked-users')),
    select: (list) => list.items,
  });
}

export function useBlockUserMutation() {
  return useMutation({
    mutationFn: (userId: string) =>
      callApi((api) => api.PUT('/blocked-users/{userId}', { params: { path: { userId } } })),
    onSuccess: refetchChats,
  });
}

export function useUnblockUserMutation() {
  return useMutation({
    mutationFn: (userId: string) =>
      callApi((api) => api.DELETE('/blocked-users/{userId}', { params: { path: { userId } } })),
    onSuccess: refetchChats,
  });
}
