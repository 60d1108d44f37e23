import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useProfile } from '@/hooks/useProfile';

import { type ChatHistory, getContiguousSequence } from '../delivery/history';
import { historySync, useHistoryStore } from '../state/histories';
import { markChatRead } from '../state/readReceipts';
import type { Chat } from '../types';

/** The most pages that are loaded to reach the first unread message. */
const MAX_UNREAD_PAGE_COUNT = 4;
const READ_RECEIPT_INTERVAL_MS = 500;

/** Resolves to the last sequence of the synced history. */
async function loadHistory(chatId: string, readSequence: number): Promise<number> {
  const getHistory = () => useHistoryStore.getState()[chatId];
  await historySync.syncChat(chatId);
  for (let pageCount = 0; pageCount < MAX_UNREAD_PAGE_COUNT; pageCount += 1) {
    if ((getHistory()?.startSequence ?? 0) > readSequence + 1)
      await historySync.loadOlderPage(chatId);
  }
  return getHistory()?.messages.at(-1)?.sequence ?? 0;
}

function useReadReceipts(chat: Chat, history: ChatHistory | undefined): void {
  const userId = useProfile().id;
  const isVisible = useIsScreenVisible();
  const markRead = useThrottledCallback(markChatRead, READ_RECEIPT_INTERVAL_MS, {
    flushOnExit: true,
  });
  const shownSequence = history ? getContiguousSequence(history) : 0;
  useEffect(() => {
    if (isVisible && shownSequence > chat.readSequence) markRead(chat.id, userId, shownSequence);
  }, [chat.id, chat.readSequence, isVisible, markRead, shownSequence, userId]);
}

/** Syncs an open chat, marks it read while it is visible, and positions the unread marker. */
export function useChatHistory(chat: Chat) {
  const userId = useProfile().id;
  const history = useHistoryStore((histories) => histories[chat.id]);
  const {
    data: syncedSequence,
    error,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: ['chats', chat.id, 'sync'],
    queryFn: () => loadHistory(chat.id, chat.readSequence),
    staleTime: 0,
    gcTime: 0,
  });
  useReadReceipts(chat, history);

  // A message that arrives while the chat is open gets no marker.
  const [initialReadSequence] = useState(chat.readSequence);
  const [initialLastSequence, setInitialLastSequence] = useState(Infinity);
  if (initialLastSequence === Infinity && syncedSequence !== undefined)
    setInitialLastSequence(syncedSequence);
  const firstUnread = history?.messages.find(
    ({ sequence, sender, kind }) =>
      sequence > initialReadSequence &&
      sequence <= initialLastSequence &&
      sender.id !== userId &&
      kind !== 'system',
  );

  return {
    historyQuery: { data: history, error, isPaused, refetch },
    firstUnreadSequence: firstUnread?.sequence,
  };
}
