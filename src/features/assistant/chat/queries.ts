import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { callApi, type Schemas } from '@/services/api';
import { persistedQueryOptions, queryClient } from '@/services/queryClient';

const MESSAGES_KEY = ['assistant', 'messages'];

const RECENT_PAGE_SIZE = 30;
const HISTORY_PAGE_SIZE = 100;

function fetchMessagePage(limit: number, cursor?: string) {
  return callApi((api) => api.GET('/assistant/messages', { params: { query: { cursor, limit } } }));
}

/** The newest page, kept for offline use. */
export function useRecentMessagesQuery() {
  return useQuery({
    queryKey: [...MESSAGES_KEY, 'recent'],
    queryFn: () => fetchMessagePage(RECENT_PAGE_SIZE),
    ...persistedQueryOptions,
  });
}

/** Every loaded page, newest first. It loads only once the user has scrolled past the newest page. */
export function useMessageHistoryQuery(isEnabled: boolean) {
  return useInfiniteQuery({
    queryKey: [...MESSAGES_KEY, 'history'],
    queryFn: ({ pageParam }) => fetchMessagePage(HISTORY_PAGE_SIZE, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export async function saveMessage(
  messageId: string,
  body: Schemas['AssistantMessageInput'],
): Promise<void> {
  await callApi((api) =>
    api.PUT('/assistant/messages/{messageId}', { params: { path: { messageId } }, body }),
  );
  await queryClient.invalidateQueries({ queryKey: MESSAGES_KEY });
}

/** Marks the messages of `page` as read while the screen is visible. */
export function useReadMarker(page: Schemas['AssistantMessagePage'] | undefined): void {
  const sequence = useIsScreenVisible() && page?.unreadCount ? page.items[0]?.sequence : undefined;
  useEffect(() => {
    if (sequence === undefined) return;
    callApi((api) => api.PUT('/assistant/read-marker', { body: { sequence } })).then(
      () => queryClient.invalidateQueries({ queryKey: MESSAGES_KEY }),
      // The messages stay unread, and the next visit sends the marker again.
      () => undefined,
    );
  }, [sequence]);
}
