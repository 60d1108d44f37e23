import type { Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/store/sessionStore';

import {
  createChatMembersQuery,
  createChatQuery,
  findRecentChat,
  recentChatsQuery,
} from '../queries';
import type { Chat, ChatMessage } from '../types';
import { historySync } from './histories';

const REFETCH_DELAY_MS = 200;

const outdatedChatIds = new Set<string>();

function isCurrentUser(userId: string): boolean {
  return userId === useSessionStore.getState().credentials?.profile.id;
}

function refetchOutdatedChats(): void {
  void queryClient.invalidateQueries({ queryKey: ['chats', 'list'] });
  for (const chatId of outdatedChatIds) {
    void queryClient.invalidateQueries({ queryKey: createChatQuery(chatId).queryKey });
  }
  outdatedChatIds.clear();
}

/** Refetches a chat and the list, once for a burst of events. */
function scheduleRefetch(chatId: string): void {
  if (outdatedChatIds.size === 0) setTimeout(refetchOutdatedChats, REFETCH_DELAY_MS);
  outdatedChatIds.add(chatId);
}

function getActivityMs({ lastMessage }: Chat): number {
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

/** Applies `update` to both cached copies of a chat. */
function updateCachedChat(chatId: string, update: (chat: Chat) => Chat): void {
  const detailKey = createChatQuery(chatId).queryKey;
  const listKey = recentChatsQuery.queryKey;
  // The response to a running fetch may be older than this update.
  const isFetching = [detailKey, listKey].some(
    (queryKey) => queryClient.isFetching({ queryKey }) > 0,
  );
  if (isFetching || !findRecentChat(chatId)) scheduleRefetch(chatId);

  queryClient.setQueryData(detailKey, (chat) => chat && update(chat));
  queryClient.setQueryData(listKey, (page) => {
    if (!page) return undefined;
    const items = page.items.map((chat) => (chat.id === chatId ? update(chat) : chat));
    return {
      ...page,
      items: items.sort((first, second) => getActivityMs(second) - getActivityMs(first)),
    };
  });
}

function applyMessageToChat(chat: Chat, message: ChatMessage): Chat {
  const { lastMessage } = chat;
  // After a gap or a deletion, only the server can count the unread messages.
  if (!lastMessage || message.sequence > lastMessage.sequence + 1 || message.deletedAt) {
    scheduleRefetch(chat.id);
  }
  if (lastMessage && message.sequence <= lastMessage.sequence) {
    const isNewerVersion = message.id === lastMessage.id && message.revision > lastMessage.revision;
    return isNewerVersion ? { ...chat, lastMessage: message } : chat;
  }
  if (isCurrentUser(message.sender.id))
    return { ...chat, lastMessage: message, isPeerUnknown: false };
  const unreadCount = chat.unreadCount + (message.kind === 'system' ? 0 : 1);
  return { ...chat, lastMessage: message, unreadCount };
}

/** A message of the current user can clear `isUnknown`. */
function refetchUnknownMembers(chatId: string): void {
  const { queryKey } = createChatMembersQuery(chatId);
  if (queryClient.getQueryData(queryKey)?.items.some(({ isUnknown }) => isUnknown)) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Applies a new or changed message to its history and to the list. */
export function receiveMessage(message: ChatMessage): void {
  historySync.receiveMessage(message);
  updateCachedChat(message.chatId, (chat) => applyMessageToChat(chat, message));
  if (isCurrentUser(message.sender.id)) refetchUnknownMembers(message.chatId);
}

export function receiveReadStatus({
  chatId,
  userId,
  readSequence,
}: Schemas['MessageStatusEvent']): void {
  updateCachedChat(chatId, (chat) => {
    if (!isCurrentUser(userId)) {
      return { ...chat, peerReadSequence: Math.max(chat.peerReadSequence, readSequence) };
    }
    if (readSequence <= chat.readSequence) return chat;
    const laterMessageCount = Math.max((chat.lastMessage?.sequence ?? 0) - readSequence, 0);
    return { ...chat, readSequence, unreadCount: Math.min(chat.unreadCount, laterMessageCount) };
  });
}

/** Stores a chat from a mutation's response. */
export function receiveChat(chat: Chat): void {
  queryClient.setQueryData(createChatQuery(chat.id).queryKey, chat);
  scheduleRefetch(chat.id);
}

/** Refetches the list, and the chat with its members and messages. */
export function refetchChat(chatId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['chats', 'list'] });
  void queryClient.invalidateQueries({ queryKey: ['chats', chatId] });
}
