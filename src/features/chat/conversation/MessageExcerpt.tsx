import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';

import { fetchMessagePage } from '../state/histories';
import type { ChatMessage } from '../types';
import { type ConversationProps, MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { PageStatus } from './PageStatus';

/** The page size of `GET /chats/{chatId}/messages`. */
const MESSAGE_PAGE_SIZE = 50;

function flattenPages({ pages }: InfiniteData<ChatMessage[]>): ChatMessage[] {
  return pages.flat();
}

type Props = ConversationProps & { centerSequence: number; firstSequence: number };

/** The messages around an old one, without loading everything between it and the latest. */
export function MessageExcerpt({ centerSequence, firstSequence, ...props }: Props) {
  const { t } = useTranslation();
  const { id: chatId, lastMessage } = props.chat;
  const query = useInfiniteQuery({
    queryKey: ['chats', chatId, 'pages', 'excerpt', centerSequence],
    async queryFn({ pageParam: beforeSequence }) {
      // Past the chat's end, the server fills the page with messages of the previous one.
      const page = await fetchMessagePage(chatId, beforeSequence);
      return page.filter(({ sequence }) => sequence >= beforeSequence - MESSAGE_PAGE_SIZE);
    },
    initialPageParam: centerSequence + MESSAGE_PAGE_SIZE / 2,
    getPreviousPageParam: ([oldest]) =>
      oldest && oldest.sequence > firstSequence ? oldest.sequence : undefined,
    getNextPageParam(page) {
      const newestSequence = page.at(-1)?.sequence ?? Infinity;
      return newestSequence < (lastMessage?.sequence ?? 0)
        ? newestSequence + 1 + MESSAGE_PAGE_SIZE
        : undefined;
    },
    select: flattenPages,
    gcTime: 0,
  });
  const canFetch = !query.isFetching && !query.isError;
  const status = <PageStatus error={query.error} onRetry={() => void query.refetch()} />;

  function showNewerMessages() {
    if (!query.hasNextPage) props.onFocusSequence();
    else if (canFetch) void query.fetchNextPage();
  }

  return (
    <QueryView
      query={query}
      errorTitle={t('chat.loadFailed')}
      skeleton={<MessageSkeleton hasScreenInset />}
    >
      {(messages) => (
        <MessageList
          {...props}
          isExcerpt
          items={messages}
          header={query.hasPreviousPage ? status : undefined}
          footer={query.hasNextPage ? status : undefined}
          onStartReached={() => {
            if (query.hasPreviousPage && canFetch) void query.fetchPreviousPage();
          }}
          onEndReached={showNewerMessages}
        />
      )}
    </QueryView>
  );
}
