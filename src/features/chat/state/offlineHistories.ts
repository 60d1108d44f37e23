import { QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/adapters/core';
import { queryClient } from '@/services/queryClient';
import { createPersistedUserStore } from '@/store/userStores';

import { trimHistory } from '../delivery/history';
import type { HistoriesByChatId } from '../delivery/HistorySync';
import { recentChatsQuery } from '../queries';
import { historySync, isSocketConnected, useHistoryStore } from './histories';

// Together these keep the AsyncStorage entry below 1.5 MB. The last two apply to each chat.
const SAVED_CHAT_COUNT = 15;
const SAVED_MESSAGE_COUNT = 50;
const SAVED_JSON_LENGTH = 32_000;
const SAVE_DELAY_MS = 300;

const useSavedHistoryStore = createPersistedUserStore<HistoriesByChatId>('chatHistories', {});

function listOfflineChats() {
  return queryClient.getQueryData(recentChatsQuery.queryKey)?.items.slice(0, SAVED_CHAT_COUNT);
}

function saveHistories(): void {
  const chats = listOfflineChats();
  if (!chats) return;
  const entries = chats.map(({ id }) => {
    const history = useHistoryStore.getState()[id];
    return [id, history && trimHistory(history, SAVED_MESSAGE_COUNT, SAVED_JSON_LENGTH)] as const;
  });
  useSavedHistoryStore.setState(Object.fromEntries(entries), true);
}

function syncOutdatedHistories(): void {
  if (!isSocketConnected()) return;
  for (const { id, revision } of listOfflineChats() ?? []) {
    if ((useHistoryStore.getState()[id]?.revision ?? 0) < revision)
      historySync.syncInBackground(id);
  }
}

/** Keeps the latest messages of the most recent chats on the device, also if they are not opened. */
export function startOfflineHistories(): Unsubscribe {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSave() {
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      saveHistories();
    }, SAVE_DELAY_MS);
  }

  useHistoryStore.setState((histories) => ({ ...useSavedHistoryStore.getState(), ...histories }));
  const unsubscribeFromHistories = useHistoryStore.subscribe(scheduleSave);
  const unsubscribeFromChats = new QueryObserver(queryClient, recentChatsQuery).subscribe(
    ({ isFetching }) => {
      if (isFetching) return;
      syncOutdatedHistories();
      scheduleSave();
    },
  );
  return () => {
    unsubscribeFromHistories();
    unsubscribeFromChats();
    clearTimeout(saveTimer);
  };
}
