import '../../support/flashList';

import { screen } from '@testing-library/react-native';

import { ChatList } from '@/features/chat/list/ChatList';
import { sendMessage } from '@/features/chat/state/outbox';

import { CHAT_ID, createChat } from './fixtures';
import { renderWithProviders } from './renderWithProviders';

beforeEach(() => {
  jest.useFakeTimers();
  const newChat = { ...createChat(0), lastMessage: undefined };
  for (const body of ['first', 'second']) sendMessage({ chatId: CHAT_ID, newChat, body });
});
afterEach(() => jest.useRealTimers());

test('a new chat is listed with its last unsent message', async () => {
  await renderWithProviders(<ChatList firstPage={{ items: [] }} />);

  expect(screen.getByRole('button')).toHaveTextContent(/Leo Novak.*Sending: second/);
});

test('a new chat has one row once the server lists it', async () => {
  await renderWithProviders(<ChatList firstPage={{ items: [createChat(1)] }} />);

  expect(screen.getAllByText('Leo Novak')).toHaveLength(1);
});
