import type { Unsubscribe } from '@/services/adapters/core';
import { queryClient } from '@/services/queryClient';
import { subscribeToConnect, subscribeToEvent } from '@/services/realtime';

import { receiveMessage, receiveReadStatus, refetchChat } from './chatCache';
import { startOfflineHistories } from './offlineHistories';
import { outbox } from './outbox';
import { flushReadReceipts } from './readReceipts';
import { clearTyping, receiveTyping } from './typing';

/** Applies the server's chat events and sends what is queued, until the result is called. */
export function startChatSession(): Unsubscribe {
  const unsubscribeFunctions = [
    startOfflineHistories(),
    subscribeToConnect(() => {
      outbox.flushEntries();
      flushReadReceipts();
    }),
    subscribeToEvent('message:new', (message) => {
      clearTyping({ chatId: message.chatId, userId: message.sender.id });
      receiveMessage(message);
    }),
    subscribeToEvent('message:update', (message) => {
      receiveMessage(message);
      void queryClient.invalidateQueries({ queryKey: ['chats', message.chatId, 'pages'] });
    }),
    subscribeToEvent('message:status', receiveReadStatus),
    subscribeToEvent('typing', receiveTyping),
    subscribeToEvent('chat:update', ({ chatId }) => refetchChat(chatId)),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
