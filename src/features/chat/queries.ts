import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callApi, type UserSummary } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

import { isChatWritable } from './presentation';

const CHAT_PAGE_SIZE = 100;

function fetchChatPage(cursor?: string) {
  return callApi((api) =>
    api.GET('/chats', { params: { query: { cursor, limit: CHAT_PAGE_SIZE } } }),
  );
}

/** The first page of the list, kept for offline use and updated by events. */
export const recentChatsQuery = queryOptions({
  queryKey: ['chats', 'list', 'recent'],
  queryFn: () => fetchChatPage(),
  ...persistedQueryOptions,
});

/** The pages from `firstCursor` on. Without a cursor, it fetches nothing. */
export function useOlderChatsQuery(firstCursor: string | undefined) {
  return useInfiniteQuery({
    queryKey: ['chats', 'list', 'older', firstCursor],
    queryFn: ({ pageParam }) => fetchChatPage(pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: firstCursor !== undefined,
    gcTime: 0,
  });
}

/** Counts the unread messages of the chats that are not muted. */
export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    ...recentChatsQuery,
    select: ({ items }) =>
      items.reduce((sum, chat) => sum + (chat.isMuted ? 0 : chat.unreadCount), 0),
  });
  return data ?? 0;
}

export function findRecentChat(chatId: string) {
  return queryClient.getQueryData(recentChatsQuery.queryKey)?.items.find(({ id }) => id === chatId);
}

export function createChatQuery(chatId: string) {
  return queryOptions({
    queryKey: ['chats', chatId, 'detail'],
    queryFn: () => callApi((api) => api.GET('/chats/{chatId}', { params: { path: { chatId } } })),
    initialData: () => findRecentChat(chatId),
    initialDataUpdatedAt: 0,
  });
}

export function useChatQuery(chatId: string) {
  return useQuery(createChatQuery(chatId));
}

export function createChatMembersQuery(chatId: string) {
  return queryOptions({
    queryKey: ['chats', chatId, 'members'],
    queryFn: () =>
      callApi((api) => api.GET('/chats/{chatId}/members', { params: { path: { chatId } } })),
  });
}

export function useChatMembersQuery(chatId: string) {
  return useQuery({ ...createChatMembersQuery(chatId), select: (list) => list.items });
}

export function useChatSearchQuery(search: string) {
  return useQuery({
    queryKey: ['chats', 'search', search],
    queryFn: () => callApi((api) => api.GET('/chat-search', { params: { query: { search } } })),
    gcTime: 0,
  });
}

/** Returns the peers of the recent direct chats, except unknown, blocked and closed ones. */
export function useChatPartners(): UserSummary[] {
  const { data } = useQuery({
    ...recentChatsQuery,
    select: ({ items }) =>
      items.flatMap((chat) =>
        chat.peer && !chat.isPeerUnknown && isChatWritable(chat) ? chat.peer : [],
      ),
  });
  return data ?? [];
}
