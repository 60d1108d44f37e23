import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListGroup } from '@/components/ListGroup';
import type { Schemas } from '@/services/api';

import type { OutboxEntry } from '../delivery/Outbox';
import { useChatExtensions } from '../extensions';
import { useOlderChatsQuery } from '../queries';
import { useOutboxStore } from '../state/outbox';
import type { Chat } from '../types';
import { ChatListItem } from './ChatListItem';
import { NewChatListItem } from './NewChatListItem';
import { UnavailableChatListItem } from './UnavailableChatListItem';

export function renderChatItems(chats: Chat[]): ReactElement[] {
  return chats.flatMap((chat) =>
    chat.lastMessage ? (
      <ChatListItem key={chat.id} chat={chat} lastMessage={chat.lastMessage} />
    ) : (
      []
    ),
  );
}

function renderUnlistedChatItems(entries: OutboxEntry[]): ReactElement[] {
  const lastEntriesByChatId = new Map(entries.map((entry) => [entry.chatId, entry]));
  return [...lastEntriesByChatId.values()].flatMap((entry) => {
    const { chatId, newChat, failure } = entry;
    if (newChat) return <NewChatListItem key={chatId} chat={newChat} lastEntry={entry} />;
    if (failure?.code !== 'not_found') return [];
    return <UnavailableChatListItem key={chatId} lastEntry={entry} />;
  });
}

export function ChatList({ firstPage }: { firstPage: Schemas['ChatPage'] }) {
  const { t } = useTranslation();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const olderQuery = useOlderChatsQuery(hasReachedEnd ? firstPage.nextCursor : undefined);
  const outboxEntries = useOutboxStore(({ entries }) => entries);
  const pinnedRows = useChatExtensions().flatMap(({ PinnedRow }, index) =>
    PinnedRow ? <PinnedRow key={index} /> : [],
  );

  const recentChatIds = new Set(firstPage.items.map(({ id }) => id));
  const olderChats = (olderQuery.data ?? []).filter(({ id }) => !recentChatIds.has(id));
  const listedChats = [...firstPage.items, ...olderChats];
  const listedChatIds = new Set(listedChats.map(({ id }) => id));
  const chatRows = [
    ...renderUnlistedChatItems(outboxEntries.filter(({ chatId }) => !listedChatIds.has(chatId))),
    ...renderChatItems(listedChats),
  ];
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
