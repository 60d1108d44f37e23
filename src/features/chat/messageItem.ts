import type { OutboxEntry } from './delivery/Outbox';
import type { ChatMessage } from './types';

/** One row of a chat: a message that the server has stored, or one in the outbox. */
export type MessageItem = ChatMessage | OutboxEntry;

export function isStoredMessage(item: MessageItem): item is ChatMessage {
  return 'sequence' in item;
}

export function getSentAt(item: MessageItem): string | number {
  return isStoredMessage(item) ? item.sentAt : item.createdAtMs;
}
