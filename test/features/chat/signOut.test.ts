import AsyncStorage from '@react-native-async-storage/async-storage';

import { updateDraft } from '@/features/chat/state/drafts';
import { historySync, useHistoryStore } from '@/features/chat/state/histories';
import { sendMessage, useOutboxStore } from '@/features/chat/state/outbox';
import { eraseLocalData, signOut, startSession } from '@/services/session';

import { PIN, profile, signIn, stubServer } from '../../support/fixtures';
import { CHAT_ID, createChanges, createMessages } from './fixtures';

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => signIn());

test('the next user inherits no queued message and no draft after an offline sign-out', async () => {
  stubServer(() => Promise.reject(new Error('offline')));
  sendMessage({ chatId: CHAT_ID, body: 'private message' });
  updateDraft(CHAT_ID, { text: 'private draft' });
  expect(await readStorage()).toContain('private message');

  await signOut();
  await startSession('other-token', { ...profile, id: 'other-user' }, PIN);

  expect(useOutboxStore.getState().entries).toEqual([]);
  expect(await readStorage()).not.toContain('private');
});

test('a sync response that arrives after sign-out is discarded', async () => {
  stubServer(async () => {
    await eraseLocalData();
    return Response.json(createChanges(createMessages(1, 3)));
  });

  await expect(historySync.syncChat(CHAT_ID)).rejects.toThrow('unauthenticated');

  expect(useHistoryStore.getState()).toEqual({});
});
