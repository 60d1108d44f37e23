import { callApi, isRejection } from '@/services/api';
import { createPersistedUserStore } from '@/store/userStores';

import { receiveReadStatus } from './chatCache';

/** The read sequences, by chat ID, that the server has not confirmed. */
const useUnsentReceiptStore = createPersistedUserStore<Record<string, number | undefined>>(
  'readReceipts',
  {},
);

async function sendReadReceipt(chatId: string, sequence: number): Promise<void> {
  try {
    await callApi((api) =>
      api.PUT('/chats/{chatId}/read-sequence', {
        params: { path: { chatId } },
        body: { sequence },
      }),
    );
  } catch (error) {
    if (!isRejection(error)) return;
  }
  if (useUnsentReceiptStore.getState()[chatId] === sequence) {
    useUnsentReceiptStore.setState({ [chatId]: undefined });
  }
}

/** Marks a chat read on the device at once, and on the server as soon as it is reachable. */
export function markChatRead(chatId: string, userId: string, readSequence: number): void {
  receiveReadStatus({ chatId, userId, readSequence });
  useUnsentReceiptStore.setState({ [chatId]: readSequence });
  void sendReadReceipt(chatId, readSequence);
}

export function flushReadReceipts(): void {
  for (const [chatId, sequence] of Object.entries(useUnsentReceiptStore.getState())) {
    if (sequence !== undefined) void sendReadReceipt(chatId, sequence);
  }
}
