import type { Chat, ChatMessage } from '@/features/chat/types';
import type { Schemas, UserSummary } from '@/services/api';

export const CHAT_ID = '01940000-0000-7000-8000-0000000000c1';

export const peer: UserSummary = {
  id: '01940000-0000-7000-8000-0000000000a2',
  displayName: 'Leo Novak',
  handle: 'leo',
  homeCountry: 'DE',
};

export function createMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    sequence,
    revision: sequence,
    kind: 'text',
    sender: peer,
    body: `Text ${sequence}`,
    sentAt: '2027-01-08T09:41:00Z',
    ...overrides,
  };
}

export function createMessages(firstSequence: number, lastSequence: number): ChatMessage[] {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    createMessage(firstSequence + index),
  );
}

export function createChanges(
  items: ChatMessage[],
  overrides: Partial<Schemas['ChatSync']> = {},
): Schemas['ChatSync'] {
  return {
    items,
    revision: items.at(-1)?.revision ?? 0,
    firstSequence: 1,
    isSnapshot: false,
    ...overrides,
  };
}

export function createChat(lastSequence: number): Chat {
  return {
    id: CHAT_ID,
    kind: 'direct',
    title: peer.displayName,
    peer,
    role: 'member',
    memberCount: 2,
    revision: lastSequence,
    readSequence: lastSequence,
    peerReadSequence: lastSequence,
    unreadCount: 0,
    isMuted: false,
    isPeerBlocked: false,
    isPeerUnknown: false,
    lastMessage: createMessage(lastSequence),
  };
}
