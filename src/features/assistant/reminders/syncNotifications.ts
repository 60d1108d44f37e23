import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import { getAdapters } from '@/services/adapters';
import { getAccessToken } from '@/store/sessionStore';

import { describeEvent, getEventTitle } from './presentation';
import type { Reminder } from './queries';

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones fire. */
const MAX_SCHEDULED_COUNT = 60;
const ID_PREFIX = 'reminder:';

function getNotificationId({ id, remindAt }: Reminder): string {
  return `${ID_PREFIX}${id}:${Date.parse(remindAt)}`;
}

/** Makes the device's pending notifications match `reminders`, and returns those that it scheduled. */
export async function syncNotifications(
  reminders: Reminder[],
  t: TFunction,
  formatter: Formatter,
): Promise<Reminder[]> {
  const activeReminders = reminders.filter(({ status }) => status !== 'dismissed');
  const isFuture = ({ remindAt, status }: Reminder) =>
    status === 'scheduled' && Date.parse(remindAt) > Date.now();
  const scheduledReminders = activeReminders
    .filter(isFuture)
    .sort((first, second) => Date.parse(first.remindAt) - Date.parse(second.remindAt))
    .slice(0, MAX_SCHEDULED_COUNT);
  // Android can fire an alarm late, so the pending notification of a due reminder stays.
  await cancelNotificationsExcept([
    ...scheduledReminders,
    ...activeReminders.filter((reminder) => !isFuture(reminder)),
  ]);

  for (const reminder of scheduledReminders) {
    const { date, time } = reminder.event;
    await getAdapters().localNotifications.scheduleNotification({
      id: getNotificationId(reminder),
      title: getEventTitle(reminder.event, t),
      // The lock screen shows this text on a later day, so it has no amount and no "Tomorrow".
      body: describeEvent({ date, time }, formatter, formatter.formatDate(date, 'weekdayDayMonth')),
      date: new Date(reminder.remindAt),
      route: '/assistant',
    });
  }
  if (getAccessToken() !== undefined) return scheduledReminders;
  // The user signed out while this ran.
  await cancelNotificationsExcept([]);
  return [];
}

async function cancelNotificationsExcept(exceptions: Reminder[]): Promise<void> {
  const { localNotifications } = getAdapters();
  const retainedIds = new Set(exceptions.map(getNotificationId));
  for (const id of await localNotifications.listScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !retainedIds.has(id))
      await localNotifications.cancelNotification(id);
  }
}
