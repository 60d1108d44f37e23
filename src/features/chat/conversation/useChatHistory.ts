import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useProfile } from '@/hooks/useProfile';

import { type ChatHistory, getContiguousSequence } from '../delivery/history';
import { historySync, useHistoryStore } from '../state/histories';
import { useOutboxEntries } from '../state/outbox';
import { markChatRead } from '../state/readReceipts';
import type { Chat } from '../types';

/** The most pages that are loaded to reach the first unread message. */
const MAX_UNREAD_PAGE_COUNT = 4;
const READ_RECEIPT_INTERVAL_MS = 500;

const EMPTY_HISTORY: ChatHistory = {
  messages: [],
  revision: 0,
  startSequence: 1,
  firstSequence: 1,
};

type SequenceRange = { start: number; end: number };

/** Syncs a chat, loads pages back to `readSequence`, and resolves to the loaded range. */
async function loadHistory(chatId: string, readSequence: number): Promise<SequenceRange> {
  function getLoadedRange() {
    const history = useHistoryStore.getState()[chatId];
    return { start: history?.startSequence ?? 0, end: history?.messages.at(-1)?.sequence ?? 0 };
  }
  await historySync.syncChat(chatId);
  for (let pageCount = 0; pageCount < MAX_UNREAD_PAGE_COUNT; pageCount += 1) {
    if (getLoadedRange().start > readSequence + 1) await historySync.loadOlderPage(chatId);
  }
  return getLoadedRange();
}

/** Positions the marker within the first synced range, so that later messages and pages leave it. */
function useFirstUnreadSequence(chat: Chat, history?: ChatHistory, syncedRange?: SequenceRange) {
  const userId = useProfile().id;
  const [readSequence] = useState(chat.readSequence);
  const [initialRange, setInitialRange] = useState(syncedRange);
  if (!initialRange && syncedRange) setInitialRange(syncedRange);
  if (!history || (!initialRange && history.startSequence > readSequence + 1)) return undefined;

  const { start, end } = initialRange ?? { start: 0, end: Infinity };
  return history.messages.find(
    ({ sequence, sender, kind, deletedAt }) =>
      sequence >= Math.max(start, readSequence + 1) &&
      sequence <= end &&
      sender.id !== userId &&
      kind !== 'system' &&
      !deletedAt,
  )?.sequence;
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

/** Syncs an open chat, and marks it read while it is visible. */
export function useChatHistory(chat: Chat) {
  const history = useHistoryStore((histories) => histories[chat.id]);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: ['chats', chat.id, 'sync'],
    queryFn: () => loadHistory(chat.id, chat.readSequence),
    staleTime: 0,
    gcTime: 0,
  });
  const firstUnreadSequence = useFirstUnreadSequence(chat, history, data);
  useReadReceipts(chat, history);
  // Offline and without a saved history, the outbox entries must still be visible.
  const hasOutboxEntries = useOutboxEntries(chat.id).length > 0;
  const shownHistory = history ?? (isPaused && hasOutboxEntries ? EMPTY_HISTORY : undefined);
  return { historyQuery: { data: shownHistory, error, isPaused, refetch }, firstUnreadSequence };
}
