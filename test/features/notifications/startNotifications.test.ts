import { waitFor } from '@testing-library/react-native';

import { isTargetVisible } from '@/features/notifications/describeBanner';
import { useNotificationStore } from '@/features/notifications/notificationStore';
import { startNotifications } from '@/features/notifications/startNotifications';
import { useRealtimeStore } from '@/services/realtime';
import { lockSession } from '@/store/sessionStore';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { firePushEvent } from '../../../dev/fakes/pushGateway';
import { createProblemResponse, signIn, stubServer } from '../../support/fixtures';

const data = { kind: 'messages', route: '/chats/1' } as const;

let stopNotifications: () => void;

beforeEach(async () => {
  await signIn();
  const requests = stubServer(() => createProblemResponse(503, 'service_unavailable'));
  stopNotifications = startNotifications();
  await waitFor(() => expect(requests).toHaveLength(1));
});
afterEach(() => stopNotifications());

test('repeats a failed registration on the next connect', async () => {
  stubServer(() => new Response(null, { status: 204 }));

  useRealtimeStore.setState({ isConnected: true });

  await waitFor(() => expect(fakeDevice.pushToken).not.toBe(''));
});

test.each([
  ['push', false, data],
  ['push', true, undefined],
  ['scheduled', true, data],
] as const)(
  'a %s notification with isConnected=%s sets the banner to %j',
  (type, isConnected, expected) => {
    useRealtimeStore.setState({ isConnected });

    firePushEvent({ type, data });

    expect(useNotificationStore.getState().banner).toEqual(expected);
  },
);

test('shows no banner while the app is locked', () => {
  lockSession();

  firePushEvent({ type: 'scheduled', data });

  expect(useNotificationStore.getState().banner).toBeUndefined();
});

test.each([
  ['/chats/1', '/chats/1'],
  ['http://127.0.0.1', undefined],
  ['//localhost', undefined],
  [7, undefined],
])('a tap with route=%j opens %j', (route, expected) => {
  firePushEvent({ type: 'tap', data: { ...data, route } });

  expect(useNotificationStore.getState().pendingRoute).toBe(expected);
});

test.each([
  ['/chats/1', true],
  ['/chats', true],
  ['/chats/2', false],
  ['/', false],
])('isTargetVisible at pathname=%s is %s', (pathname, expected) => {
  expect(isTargetVisible(data, pathname)).toBe(expected);
});
