import { useShallow } from 'zustand/react/shallow';

import type { Schemas } from '@/services/api';
import { createUserStore } from '@/store/userStores';

/** How often a typing user's app repeats the event. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

type TypingEvent = Schemas['TypingEvent'];

const useTypingStore = createUserStore<{ events: TypingEvent[] }>({ events: [] });

function removeEvents(shouldRemove: (event: TypingEvent) => boolean): void {
  useTypingStore.setState(({ events }) => ({
    events: events.filter((event) => !shouldRemove(event)),
  }));
}

export function clearTyping({ chatId, userId }: TypingEvent): void {
  removeEvents((event) => event.chatId === chatId && event.userId === userId);
}

export function receiveTyping(event: TypingEvent): void {
  useTypingStore.setState(({ events }) => ({ events: [...events, event] }));
  setTimeout(() => removeEvents((candidate) => candidate === event), TYPING_TIMEOUT_MS);
}

export function useTypingUserIds(chatId: string): string[] {
  return useTypingStore(
    useShallow(({ events }) => [
      ...new Set(events.filter((event) => event.chatId === chatId).map(({ userId }) => userId)),
    ]),
  );
}
