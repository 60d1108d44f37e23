// version1.json is what release 1.0.0 leaves on a device. It never changes: add a migration instead.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { unlockWithPin } from '@/features/lock/unlockWithPin';
import {
  resumePendingPayment,
  useUnresolvedPaymentStore,
} from '@/features/payments/pendingPayment';
import { getAdapters } from '@/services/adapters';
import { restoreCredentials } from '@/services/session';
import { useSessionStore } from '@/store/sessionStore';
import { waitForStoreHydration } from '@/store/userStores';

import { asyncStorage, keychain } from './version1.json';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

beforeEach(async () => {
  await getAdapters().credentialStorage.writeCredentials(JSON.stringify(keychain));
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
});

test('the PIN unlocks the stored session', async () => {
  await restoreCredentials();

  await unlockWithPin('246810', 0);

  expect(useSessionStore.getState().isLocked).toBe(false);
});

test('a pending payment resumes with its idempotency key', async () => {
  await resumePendingPayment();

  expect(useUnresolvedPaymentStore.getState().payment?.idempotencyKey).toBe(
    '01940000-0000-7000-8000-000000000003',
  );
});

// A store reads its entry when its module loads, so these tests load it after the entry is written.
test('a queued message is still in the outbox', async () => {
  const { useOutboxStore } = jest.requireActual('@/features/chat/state/outbox');
  await waitForStoreHydration();

  expect(useOutboxStore.getState().entries).toMatchObject([
    { id: 'message-1', chatId: 'chat-1', body: 'On my way' },
  ]);
});

test('a draft is still in its chat', async () => {
  const { useDraft } = jest.requireActual('@/features/chat/state/drafts');
  await waitForStoreHydration();

  const { result } = renderHook(() => useDraft('chat-1'));

  expect(result.current).toMatchObject({ text: 'See you at', replyToSequence: 4 });
});
