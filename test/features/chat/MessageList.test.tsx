import '../../support/flashList';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { MessageList } from '@/features/chat/conversation/MessageList';
import { ChatExtensionsContext, type MessageCardProps } from '@/features/chat/extensions';
import { createChatQuery } from '@/features/chat/queries';
import type { ChatMessage } from '@/features/chat/types';
import { ProfileContext } from '@/hooks/useProfile';
import { queryClient } from '@/services/queryClient';

import { profile } from '../../support/fixtures';
import { CHAT_ID, createChat, createMessages } from './fixtures';

const Card = jest.fn((_props: MessageCardProps) => null);
const extensions = [{ cards: { transfer: { Card, getPreview: () => ({ text: '' }) } } }];
const callbacks = { onFocusSequence: jest.fn(), onSelect: jest.fn(), onStartReached: jest.fn() };

function createList(messages: ChatMessage[]) {
  const chat = createChat(messages.length);
  queryClient.setQueryData(createChatQuery(CHAT_ID).queryKey, chat);
  return (
    <QueryClientProvider client={queryClient}>
      <ProfileContext value={profile}>
        <ChatExtensionsContext value={extensions}>
          <MessageList chat={chat} items={messages} focus={undefined} {...callbacks} />
        </ChatExtensionsContext>
      </ProfileContext>
    </QueryClientProvider>
  );
}

function finishLayout() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a chat of 10,000 messages mounts only those near its end', async () => {
  render(createList(createMessages(1, 10_000)));
  await finishLayout();

  expect(screen.getByText('Text 10000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Text \d+$/).length).toBeLessThan(30);
});

test('a new message renders no earlier message again', async () => {
  const messages = createMessages(1, 4).map((message) => ({
    ...message,
    kind: 'transfer' as const,
  }));
  render(createList(messages.slice(0, 3)));
  await finishLayout();
  Card.mockClear();

  screen.rerender(createList(messages));
  await finishLayout();

  expect(Card.mock.calls.map(([{ message }]) => message.sequence)).toEqual([4]);
});
