import type { Schemas } from '@/services/api';

import type { ChatMessage } from '../types';

/** The device's copy of one chat, from `startSequence` to the latest message. */
export type ChatHistory = {
  /** Ordered by sequence. One that arrived early follows a gap until the next sync. */
  messages: ChatMessage[];
  /** Every change up to this revision is applied. */
  revision: number;
  startSequence: number;
  /** The lowest sequence that the user may read. */
  firstSequence: number;
};

/** Keeps the newer revision of each message, and the identity of the unchanged ones. */
function mergeMessages(history: ChatHistory, incomingMessages: ChatMessage[]): ChatHistory {
  const messages = [...history.messages];
  for (const incoming of incomingMessages) {
    if (incoming.sequence < history.startSequence) continue;
    const index = messages.findLastIndex(({ sequence }) => sequence <= incoming.sequence);
    const current = messages[index];
    if (current?.sequence !== incoming.sequence) messages.splice(index + 1, 0, incoming);
    else if (current.revision < incoming.revision) messages[index] = incoming;
  }
  return { ...history, messages };
}

export function applyMessage(history: ChatHistory, message: ChatMessage): ChatHistory {
  const isNextRevision = message.revision === history.revision + 1;
  return mergeMessages(isNextRevision ? { ...history, revision: message.revision } : history, [
    message,
  ]);
}

export function applySync(
  history: ChatHistory | undefined,
  { items, revision, firstSequence, isSnapshot }: Schemas['ChatSync'],
): ChatHistory {
  if (!history || isSnapshot) {
    return {
      messages: items,
      revision,
      firstSequence,
      startSequence: items[0]?.sequence ?? firstSequence,
    };
  }
  // `firstSequence` rises when the user is removed from a group and added again.
  const messages = history.messages.filter(({ sequence }) => sequence >= firstSequence);
  const startSequence = Math.max(history.startSequence, firstSequence);
  return mergeMessages({ messages, revision, firstSequence, startSequence }, items);
}

export function prependPage(history: ChatHistory, page: ChatMessage[]): ChatHistory {
  const startSequence = page[0]?.sequence ?? history.firstSequence;
  return { ...history, startSequence, messages: [...page, ...history.messages] };
}

export function hasOlderMessages(history: ChatHistory): boolean {
  return history.startSequence > history.firstSequence;
}

/** Returns the last sequence before the first gap. */
export function getContiguousSequence({ messages, startSequence }: ChatHistory): number {
  return (
    startSequence +
    messages.findLastIndex(({ sequence }, index) => sequence === startSequence + index)
  );
}

export function findMessage({ messages, startSequence }: ChatHistory, sequence: number) {
  const message = messages[sequence - startSequence];
  return message?.sequence === sequence ? message : undefined;
}

/** Keeps the latest messages that fit both limits, and at least one. */
export function trimHistory(
  history: ChatHistory,
  maxMessageCount: number,
  maxJsonLength: number,
): ChatHistory {
  const messages: ChatMessage[] = [];
  let jsonLength = 0;
  for (const message of history.messages.slice(-maxMessageCount).reverse()) {
    jsonLength += JSON.stringify(message).length;
    if (jsonLength > maxJsonLength && messages.length > 0) break;
    messages.unshift(message);
  }
  return { ...history, messages, startSequence: messages[0]?.sequence ?? history.startSequence };
}
