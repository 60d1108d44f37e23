import '../../support/flashList';

import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { ChatList } from '@/features/chat/list/ChatList';
import { updateDraft } from '@/features/chat/state/drafts';
import { useOutboxStore } from '@/features/chat/state/outbox';
import { UnavailableChatView } from '@/features/chat/UnavailableChatView';

import { CHAT_ID } from './fixtures';
import { pressButton, renderWithProviders } from './renderWithProviders';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true);
  const failure = { code: 'not_found', parameters: {} } as const;
  useOutboxStore.setState({
    entries: [{ id: 'entry-1', chatId: CHAT_ID, body: 'Queued text', createdAtMs: 0, failure }],
  });
  updateDraft(CHAT_ID, { text: 'Draft text' });
});
afterEach(() => jest.useRealTimers());

test('the list has a row for the unsent messages of an unavailable chat', async () => {
  await renderWithProviders(<ChatList firstPage={{ items: [] }} />);

  expect(screen.getByRole('button')).toHaveTextContent(/Unsent messages.*Queued text/);
});

test('Copy copies the unsent messages and the draft', async () => {
  await renderWithProviders(<UnavailableChatView chatId={CHAT_ID} />);

  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Queued text\n\nDraft text');
});

test('a confirmed deletion removes the unsent messages and the draft', async () => {
  await renderWithProviders(<UnavailableChatView chatId={CHAT_ID} />);
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.queryByText('Unsent messages')).toBeNull();
});
