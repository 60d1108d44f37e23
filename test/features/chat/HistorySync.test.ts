import { createStore } from 'zustand/vanilla';

import { applySync, getContiguousSequence, trimHistory } from '@/features/chat/delivery/history';
import { type HistoriesByChatId, HistorySync } from '@/features/chat/delivery/HistorySync';
import type { ChatMessage } from '@/features/chat/types';
import { ApiError } from '@/services/api';

import { CHAT_ID, createChanges, createMessage, createMessages } from './fixtures';

function createSync(messages: ChatMessage[]) {
  const store = createStore<HistoriesByChatId>(() => ({
    [CHAT_ID]: applySync(undefined, createChanges(messages)),
  }));
  const fetchChanges = jest.fn();
  const fetchPage = jest.fn();
  const sync = new HistorySync({ store, fetchChanges, fetchPage, isConnected: () => true });
  return { sync, fetchChanges, fetchPage, getMessages: () => store.getState()[CHAT_ID]?.messages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('150 missed messages and a new one during the catch-up leave no gap and no duplicate', async () => {
  const { sync, fetchChanges, getMessages } = createSync(createMessages(1, 5));
  fetchChanges
    .mockImplementationOnce(async () => {
      sync.receiveMessage(createMessage(156));
      return createChanges(createMessages(6, 155));
    })
    .mockResolvedValueOnce(createChanges([createMessage(156)]));

  sync.syncInBackground(CHAT_ID);
  await jest.runAllTimersAsync();

  expect(getMessages()).toEqual(createMessages(1, 156));
});

test('messages follow the sequence, also when a later one is dated two days earlier', () => {
  const { sync, getMessages } = createSync(createMessages(1, 1));

  sync.receiveMessage(createMessage(2, { sentAt: '2027-01-06T09:41:00Z' }));

  expect(getMessages()?.map(({ body }) => body)).toEqual(['Text 1', 'Text 2']);
});

test('the next event in order needs no request', async () => {
  const { sync, fetchChanges } = createSync(createMessages(1, 5));

  sync.receiveMessage(createMessage(6));
  await jest.runAllTimersAsync();

  expect(fetchChanges).not.toHaveBeenCalled();
});

test('a gap is filled although the first request for it fails', async () => {
  const { sync, fetchChanges, getMessages } = createSync(createMessages(1, 5));
  fetchChanges
    .mockRejectedValueOnce(new ApiError('request_timeout', { detail: '' }))
    .mockResolvedValueOnce(createChanges(createMessages(6, 8)));

  sync.receiveMessage(createMessage(8));
  await jest.runAllTimersAsync();

  expect(fetchChanges).toHaveBeenLastCalledWith(CHAT_ID, 5);
  expect(getMessages()).toEqual(createMessages(1, 8));
});

test('a late event does not undo an edit', () => {
  const edited = createMessage(1, { revision: 2, body: 'edited' });
  const { sync, getMessages } = createSync([edited]);

  sync.receiveMessage(createMessage(1));

  expect(getMessages()).toEqual([edited]);
});

test('an edit that overtakes the page of its message is applied', async () => {
  const { sync, fetchChanges, fetchPage, getMessages } = createSync(createMessages(2, 3));
  const edited = createMessage(1, { revision: 4, body: 'edited' });
  fetchChanges.mockImplementation(async (_, afterRevision) =>
    createChanges(afterRevision < 4 ? [edited] : [], { revision: 4 }),
  );
  fetchPage.mockImplementation(async () => {
    sync.receiveMessage(edited);
    return [createMessage(1)];
  });

  await sync.loadOlderPage(CHAT_ID);
  await jest.runAllTimersAsync();

  expect(getMessages()?.[0]).toEqual(edited);
});

test.each([
  ['a snapshot replaces the history', { isSnapshot: true }],
  ['joining a group again drops the earlier messages', { firstSequence: 900 }],
])('%s', async (_, overrides) => {
  const { sync, fetchChanges, getMessages } = createSync(createMessages(1, 5));
  fetchChanges.mockResolvedValue(createChanges(createMessages(900, 902), overrides));

  await sync.syncChat(CHAT_ID);

  expect(getMessages()).toEqual(createMessages(900, 902));
});

test('a removed member loses the history', async () => {
  const { sync, fetchChanges, getMessages } = createSync(createMessages(1, 5));
  fetchChanges.mockRejectedValue(new ApiError('not_found', { detail: '', status: 404 }));

  await expect(sync.syncChat(CHAT_ID)).rejects.toThrow('not_found');

  expect(getMessages()).toBeUndefined();
});

test('the read position stops before a gap', () => {
  const history = applySync(undefined, createChanges([...createMessages(3, 5), createMessage(8)]));

  expect(getContiguousSequence(history)).toBe(5);
});

test.each([
  ['texts', { body: 'a'.repeat(10_000) }],
  ['cards', { payload: { note: 'a'.repeat(10_000) } }],
])('a saved history keeps the latest %s that fit its size limit', (_kind, content) => {
  const messages = createMessages(1, 9).map((message) => ({ ...message, ...content }));
  const history = applySync(undefined, createChanges(messages));

  expect(trimHistory(history, 5, 25_000)).toMatchObject({
    startSequence: 8,
    messages: messages.slice(-2),
  });
});
