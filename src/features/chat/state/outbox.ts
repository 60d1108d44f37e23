import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { discardLocalFile, uploadFile } from '@/features/files';
import { emitWithAck } from '@/services/realtime';
import { createPersistedUserStore } from '@/store/userStores';

import { Outbox, type OutboxEntry, type OutboxState } from '../delivery/Outbox';
import { receiveMessage } from './chatCache';
import { isSocketConnected } from './histories';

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
  content: Pick<OutboxEntry, 'chatId' | 'body' | 'file' | 'replyToSequence'>,
): void {
  outbox.enqueueEntry({ ...content, id: randomUUID(), createdAtMs: Date.now() });
}

export function useOutboxEntries(chatId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.chatId === chatId)),
  );
}
