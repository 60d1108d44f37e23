import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from '@/services/device/localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notification = {
  id: 'reminder:1',
  title: 'Rent',
  body: 'Mon 1 Feb',
  date: new Date('2027-01-29T08:00Z'),
  route: '/assistant',
};

afterEach(() => jest.clearAllMocks());

test('schedules under a stable ID, with the route in its data', async () => {
  await localNotifications.scheduleNotification(notification);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    {
      identifier: 'reminder:1',
      content: { data: { kind: 'reminders', route: '/assistant' } },
      trigger: { type: 'date', date: notification.date, channelId: 'reminders' },
    },
  ]);
});

test('creates the channel only on Android', async () => {
  await localNotifications.scheduleNotification(notification);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('passes on a failure to schedule', async () => {
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockRejectedValueOnce(new Error('not authorized'));

  await expect(localNotifications.scheduleNotification(notification)).rejects.toThrow(
    'not authorized',
  );
});
