import { createStore } from 'zustand/vanilla';

import { Outbox, type OutboxEntry, type OutboxState } from '@/features/chat/delivery/Outbox';
import { ApiError } from '@/services/api';

import { CHAT_ID, createMessage } from './fixtures';

const TIMEOUT_ERROR = new ApiError('request_timeout', { detail: '' });
const REJECTION_ERROR = new ApiError('message_too_long', { detail: '', status: 422 });
const file = {
  uri: 'file:///contract.pdf',
  name: 'contract.pdf',
  contentType: 'application/pdf',
  sizeBytes: 4,
};

function createOutbox() {
  const dependencies = {
    store: createStore<OutboxState>(() => ({ entries: [] })),
    isConnected: () => true,
    sendMessage: jest.fn().mockResolvedValue(createMessage(1)),
    uploadFile: jest.fn().mockResolvedValue({ id: 'file-1' }),
    discardFile: jest.fn(),
    onSent: jest.fn(),
  };
  const outbox = new Outbox(dependencies);
  return {
    ...dependencies,
    outbox,
    listSentIds: () => dependencies.sendMessage.mock.calls.map(([{ id }]) => id),
    async sendEntries(...entries: (Partial<OutboxEntry> & { id: string })[]) {
      for (const entry of entries)
        outbox.enqueueEntry({ chatId: CHAT_ID, createdAtMs: 0, ...entry });
      await jest.runAllTimersAsync();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an unacknowledged entry is repeated under its ID before the next one is sent', async () => {
  const { sendMessage, sendEntries, listSentIds } = createOutbox();
  sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);

  await sendEntries({ id: 'first', body: 'ok' }, { id: 'second', body: 'ok' });

  expect(listSentIds()).toEqual(['first', 'first', 'second']);
});

test('a rejected entry keeps its reason', async () => {
  const { store, sendMessage, sendEntries } = createOutbox();
  sendMessage.mockRejectedValueOnce(REJECTION_ERROR);

  await sendEntries({ id: 'first' });

  expect(store.getState().entries).toMatchObject([
    { id: 'first', failure: { code: 'message_too_long' } },
  ]);
});

test('a rejected entry does not block the next one', async () => {
  const { sendMessage, sendEntries, listSentIds } = createOutbox();
  sendMessage.mockRejectedValueOnce(REJECTION_ERROR);

  await sendEntries({ id: 'first' }, { id: 'second' });

  expect(listSentIds()).toEqual(['first', 'second']);
});

test('an entry of a former member is kept as failed', async () => {
  const { store, sendMessage, sendEntries } = createOutbox();
  sendMessage.mockRejectedValue(new ApiError('not_found', { detail: '', status: 404 }));

  await sendEntries({ id: 'first' });

  expect(store.getState().entries).toMatchObject([{ id: 'first', failure: { code: 'not_found' } }]);
});

test('an upload blocks its own chat only', async () => {
  const { uploadFile, sendEntries, listSentIds } = createOutbox();
  uploadFile.mockReturnValue(new Promise(() => undefined));

  await sendEntries(
    { id: 'upload', file },
    { id: 'same chat' },
    { id: 'other chat', chatId: 'other' },
  );

  expect(listSentIds()).toEqual(['other chat']);
});

test('a file is uploaded once although its message is repeated', async () => {
  const { sendMessage, uploadFile, sendEntries } = createOutbox();
  sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);

  await sendEntries({ id: 'upload', file });

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('the copy of a sent file is deleted', async () => {
  const { discardFile, sendEntries } = createOutbox();

  await sendEntries({ id: 'upload', file });

  expect(discardFile.mock.calls).toEqual([[file]]);
});

test('an upload fails after three attempts', async () => {
  const { store, uploadFile, sendEntries } = createOutbox();
  uploadFile.mockRejectedValue(TIMEOUT_ERROR);

  await sendEntries({ id: 'upload', file });

  expect(uploadFile).toHaveBeenCalledTimes(3);
  expect(store.getState().entries[0]?.failure?.code).toBe('request_timeout');
});

test('an entry that is removed during its upload is not sent', async () => {
  const { outbox, uploadFile, sendEntries, listSentIds } = createOutbox();
  uploadFile.mockImplementation(async () => {
    outbox.removeEntry('upload');
    return { id: 'file-1' };
  });

  await sendEntries({ id: 'upload', file });

  expect(listSentIds()).toEqual([]);
});
