import type { LocalFile, StoredFile } from '@/features/files';
import type { Schemas } from '@/services/api';

export type Chat = Schemas['Chat'];
export type ChatMessage = Schemas['ChatMessage'];

/** What a stored message and an outbox entry have in common. */
export type MessageContent = Pick<ChatMessage, 'id' | 'chatId' | 'body' | 'replyToSequence'> & {
  file?: StoredFile | LocalFile;
};
