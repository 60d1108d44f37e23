import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { LocalNotifications } from '../adapters/reminders';

const ANDROID_CHANNEL_ID = 'reminders';

export const localNotifications: LocalNotifications = {
  async listScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
  },

  async scheduleNotification({ id, title, body, date, route }) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { kind: 'reminders', route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
