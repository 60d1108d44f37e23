import { Platform } from 'react-native';

import { pushGateway } from '@/services/device/pushGateway';

import { stubServer } from '../../support/fixtures';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof import('expo-notifications'), jest.Mock>>(
    'expo-notifications',
  );
const data = { kind: 'messages', route: '/chats/1' };

function createNotification(trigger: { type: string } | null) {
  return { request: { trigger, content: { data, title: null, body: 'New message' } } };
}

afterEach(() => library.getLastNotificationResponse.mockReset());

test('registers the native device token for the session', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
  const requests = stubServer(() => new Response(null, { status: 204 }));

  await pushGateway.register('session-token');

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer session-token');
  expect(await requests[0]?.json()).toEqual({ platform: Platform.OS, token: 'device-token' });
});

test('rejects without a device token, so that the registration is repeated', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(pushGateway.register('session-token')).rejects.toThrow('SERVICE_NOT_AVAILABLE');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (status, expected) => {
  library.requestPermissionsAsync.mockResolvedValue(status);

  await expect(pushGateway.requestPermission()).resolves.toBe(expected);
});

test('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: createNotification(null) });
  const callback = jest.fn();

  pushGateway.onReceive(callback);

  expect(callback.mock.calls).toEqual([[{ type: 'tap', data, text: 'New message' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ type: 'push' }, 'push'],
  [{ type: 'date' }, 'scheduled'],
  [null, 'scheduled'],
])('reports a notification with trigger %j as %s', (trigger, expectedType) => {
  library.addNotificationReceivedListener.mockImplementationOnce(
    (listener: (notification: unknown) => void) => listener(createNotification(trigger)),
  );
  const callback = jest.fn();

  pushGateway.onReceive(callback);

  expect(callback.mock.calls).toEqual([[{ type: expectedType, data, text: 'New message' }]]);
});
