import '../../support/flashList';

import { screen } from '@testing-library/react-native';

import { MessageList } from '@/features/chat/conversation/MessageList';
import { ChatExtensionsContext, type MessageCardProps } from '@/features/chat/extensions';
import type { MessageItem } from '@/features/chat/messageItem';
import { createChatQuery } from '@/features/chat/queries';
import { sendMessage, useOutboxStore } from '@/features/chat/state/outbox';
import { getAdapters } from '@/services/adapters';
import { queryClient } from '@/services/queryClient';
import { useRealtimeStore } from '@/services/realtime';

import { CHAT_ID, createChat, createMessages } from './fixtures';
import { flushUpdates, pressButton, renderWithProviders } from './renderWithProviders';

const Card = jest.fn((_props: MessageCardProps) => null);
const extensions = [{ cards: { transfer: { Card, getPreview: () => ({ text: '' }) } } }];
const callbacks = { onFocusSequence: jest.fn(), onSelect: jest.fn(), onStartReached: jest.fn() };

function createList(messages: MessageItem[]) {
  const chat = createChat(messages.length);
  queryClient.setQueryData(createChatQuery(CHAT_ID).queryKey, chat);
  return (
    <ChatExtensionsContext value={extensions}>
      <MessageList chat={chat} items={messages} focus={undefined} {...callbacks} />
    </ChatExtensionsContext>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a chat of 10,000 messages mounts only those near its end', async () => {
  await renderWithProviders(createList(createMessages(1, 10_000)));

  expect(screen.getByText('Text 10000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Text \d+$/).length).toBeLessThan(30);
});

test('a new message renders no earlier message again', async () => {
  const messages = createMessages(1, 4).map((message) => ({
    ...message,
    kind: 'transfer' as const,
  }));
  await renderWithProviders(createList(messages.slice(0, 3)));
  Card.mockClear();

  screen.rerender(createList(messages));
  await flushUpdates();

  expect(Card.mock.calls.map(([{ message }]) => message.sequence)).toEqual([4]);
});

test('a cancelled upload leaves no outbox entry', async () => {
  const { storage } = getAdapters().files;
  const uri = await storage.importFile('file:///picked');
  jest.spyOn(storage, 'uploadFile').mockReturnValue(new Promise(() => undefined));
  useRealtimeStore.setState({ isConnected: true });
  sendMessage({
    chatId: CHAT_ID,
    file: { uri, name: 'Draft.pdf', contentType: 'application/pdf', sizeBytes: 4 },
  });
  await renderWithProviders(createList(useOutboxStore.getState().entries));

  await pressButton('Cancel upload');

  expect(useOutboxStore.getState().entries).toEqual([]);
});
