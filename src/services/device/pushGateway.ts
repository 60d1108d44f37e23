import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import type { PushEvent, PushGateway, PushPermission } from '@/services/adapters/push';
import { callApi } from '@/services/api';

const ANDROID_CHANNEL_ID = 'default';

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function createEvent(type: PushEvent['type'], { request }: Notifications.Notification): PushEvent {
  const { data, title, body } = request.content;
  return { type, data: data ?? {}, title: title ?? undefined, text: body ?? undefined };
}

function isPush({ request: { trigger } }: Notifications.Notification): boolean {
  return Boolean(trigger && 'type' in trigger && trigger.type === 'push');
}

/** Android shows neither its permission prompt nor a notification without a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushGateway: PushGateway = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async register(accessToken) {
    await createAndroidChannel();
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const body = { platform, token: String(deviceToken.data) } as const;
    await callApi((api) => api.PUT('/notifications/push-token', { body }), { accessToken });
  },

  onReceive(callback) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      callback(createEvent('tap', notification));
    }
    // Without a notification handler, the system shows nothing while the app is open.
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(reportTap),
      Notifications.addNotificationReceivedListener((notification) =>
        callback(createEvent(isPush(notification) ? 'push' : 'scheduled', notification)),
      ),
    ];
    const earlierTap = Notifications.getLastNotificationResponse();
    if (earlierTap) reportTap(earlierTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
