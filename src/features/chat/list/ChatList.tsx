import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListGroup } from '@/components/ListGroup';
import type { Schemas } from '@/services/api';

import { useChatExtensions } from '../extensions';
import { useOlderChatsQuery } from '../queries';
import type { Chat } from '../types';
import { ChatListItem } from './ChatListItem';

export function renderChatItems(chats: Chat[]): ReactElement[] {
  return chats.flatMap((chat) =>
    chat.lastMessage ? (
      <ChatListItem key={chat.id} chat={chat} lastMessage={chat.lastMessage} />
    ) : (
      []
    ),
  );
}

export function ChatList({ firstPage }: { firstPage: Schemas['ChatPage'] }) {
  const { t } = useTranslation();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const olderQuery = useOlderChatsQuery(hasReachedEnd ? firstPage.nextCursor : undefined);
  const pinnedRows = useChatExtensions().flatMap(({ PinnedRow }, index) =>
    PinnedRow ? <PinnedRow key={index} /> : [],
  );

  const recentChatIds = new Set(firstPage.items.map(({ id }) => id));
  const olderChats = (olderQuery.data ?? []).filter(({ id }) => !recentChatIds.has(id));
  const chatRows = renderChatItems([...firstPage.items, ...olderChats]);
  const isEmpty = chatRows.length === 0;

  function loadOlderChats() {
    setHasReachedEnd(true);
    if (olderQuery.hasNextPage && !olderQuery.isError)
      void olderQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <GroupedList
      items={isEmpty ? [] : [...pinnedRows, ...chatRows]}
      getKey={({ key }) => String(key)}
      renderItem={(row) => row}
      header={
        isEmpty ? <ListGroup>{pinnedRows}</ListGroup> : <ErrorBanner error={olderQuery.error} />
      }
      emptyView={
        <EmptyView
          icon={MessageCircleIcon}
          title={t('chats.emptyTitle')}
          message={t('chats.emptyMessage')}
        />
      }
      isLoadingMore={olderQuery.isLoading || olderQuery.isFetchingNextPage}
      onEndReached={loadOlderChats}
    />
  );
}
