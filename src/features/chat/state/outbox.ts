import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { discardLocalFile, uploadFile } from '@/features/files';
import { emitWithAck } from '@/services/realtime';
import { createPersistedUserStore } from '@/store/userStores';

import { Outbox, type OutboxEntry, type OutboxState } from '../delivery/Outbox';
import { receiveMessage } from './chatCache';
import { isSocketConnected } from './histories';

/** Keeps the AsyncStorage entry below 700 KB. It admits about 1,000 short texts. */
const MAX_OUTBOX_JSON_LENGTH = 200_000;

export const useOutboxStore = createPersistedUserStore<OutboxState>('outbox', { entries: [] });

export const outbox = new Outbox({
  store: useOutboxStore,
  isConnected: isSocketConnected,
  sendMessage: (event) => emitWithAck('message:send', event),
  uploadFile,
  discardFile: (file) => void discardLocalFile(file),
  onSent: receiveMessage,
});

export function sendMessage(
  content: Pick<OutboxEntry, 'chatId' | 'newChat' | 'body' | 'file' | 'replyToSequence'>,
): void {
  outbox.enqueueEntry({ ...content, id: randomUUID(), createdAtMs: Date.now() });
}

/** While this is true, the composer keeps its text and does not call `sendMessage`. */
export function useIsOutboxFull(): boolean {
  return useOutboxStore(({ entries }) => JSON.stringify(entries).length >= MAX_OUTBOX_JSON_LENGTH);
}

export function useOutboxEntries(chatId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.chatId === chatId)),
  );
}
