import { createStore } from 'zustand/vanilla';

import { Outbox, type OutboxEntry, type OutboxState } from '@/features/chat/delivery/Outbox';
import { ApiError } from '@/services/api';

import { CHAT_ID, createMessage } from './fixtures';

const TIMEOUT_ERROR = new ApiError('request_timeout', { detail: '' });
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

test('a rejected entry keeps its reason and does not hold up the next one', async () => {
  const { store, sendMessage, sendEntries } = createOutbox();
  sendMessage.mockRejectedValueOnce(new ApiError('message_too_long', { detail: '', status: 422 }));

  await sendEntries({ id: 'first' }, { id: 'second' });

  expect(store.getState().entries).toMatchObject([
    { id: 'first', failure: { code: 'message_too_long' } },
  ]);
});

test('an upload holds up its own chat only', async () => {
  const { uploadFile, sendEntries, listSentIds } = createOutbox();
  uploadFile.mockReturnValue(new Promise(() => undefined));

  await sendEntries(
    { id: 'upload', file },
    { id: 'same chat' },
    { id: 'other chat', chatId: 'other' },
  );

  expect(listSentIds()).toEqual(['other chat']);
});

test('a file is uploaded once although its message is repeated, and its copy is then deleted', async () => {
  const { sendMessage, uploadFile, discardFile, sendEntries } = createOutbox();
  sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);

  await sendEntries({ id: 'upload', file });

  expect(uploadFile).toHaveBeenCalledTimes(1);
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
