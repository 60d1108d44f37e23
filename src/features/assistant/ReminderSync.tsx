import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPreferencesQuery, usePushPermissionQuery } from '@/features/notifications';
import { useFormatter } from '@/hooks/useFormatter';
import { callApi } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useRealtimeEvent } from '@/services/realtime';
import { getAccessToken } from '@/store/sessionStore';

import { invalidateAlerts } from './alerts/queries';
import { useCalendarStore } from './calendar/calendarStore';
import { buildCalendarEvents, startCalendarErasure, syncCalendar } from './calendar/syncCalendar';
import { useCalendarConnection } from './calendar/useCalendarConnection';
import { type Reminder, remindersQuery } from './reminders/queries';
import { syncNotifications } from './reminders/syncNotifications';

const ALERT_SOURCE_ROOTS = ['wallet', 'reminders', 'parcels', 'linkedMethods'];

/** Alerts derive from other features' data, and a payment can settle a bill's reminder. */
function useDerivedQueryInvalidation() {
  useRealtimeEvent('request:update', invalidateAlerts);
  useRealtimeEvent('queries:invalidate', ({ roots }) => {
    if (roots.some((root) => ALERT_SOURCE_ROOTS.includes(root))) invalidateAlerts();
    if (roots.includes('wallet')) void queryClient.invalidateQueries({ queryKey: ['reminders'] });
  });
}

function useNotificationSync(reminders: Reminder[] | undefined) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: permission } = usePushPermissionQuery();
  const isEnabled = useNotificationPreferencesQuery().data?.reminders ?? true;

  const confirmation = useMutation({
    mutationFn: (scheduled: Reminder[]) =>
      callApi((api) =>
        api.PUT('/reminders/device-schedule', {
          body: { items: scheduled.map(({ id, remindAt }) => ({ id, remindAt })) },
        }),
      ),
    networkMode: 'online',
    retry: 2,
  });
  const { mutate: scheduleReminders } = useMutation({
    // Mutations of one scope run one after another.
    scope: { id: 'localNotifications' },
    mutationFn: (expected: Reminder[]) => syncNotifications(expected, t, formatter),
    onSuccess: (scheduled) => {
      if (scheduled.some((reminder) => !reminder.isScheduledOnDevice))
        confirmation.mutate(scheduled);
    },
    // Without a confirmation, the server sends a push instead.
    onError: (error) => console.warn('scheduling local notifications failed', error),
  });

  useEffect(() => {
    if (reminders && permission)
      scheduleReminders(isEnabled && permission === 'granted' ? reminders : []);
  }, [reminders, isEnabled, permission, formatter, scheduleReminders]);

  useEffect(
    () => () => {
      const isSignedOut = getAccessToken() === undefined;
      if (isSignedOut) scheduleReminders([]);
    },
    [scheduleReminders],
  );
}

function useCalendarSync(reminders: Reminder[] | undefined) {
  const { t } = useTranslation();
  const { isAllowed, calendar, checkedAtMs } = useCalendarConnection();
  const { mutate: writeEvents } = useMutation({
    scope: { id: 'calendar' },
    mutationFn: syncCalendar,
    onSettled: (_result, error) => useCalendarStore.setState({ hasSyncFailed: error !== null }),
  });

  useEffect(() => startCalendarErasure(), []);

  // `checkedAtMs` changes on a retry and on each return to the foreground.
  useEffect(() => {
    if (reminders && isAllowed)
      writeEvents(calendar ? buildCalendarEvents(reminders, calendar.id, t) : {});
  }, [reminders, isAllowed, calendar, checkedAtMs, t, writeEvents]);
}

/** Keeps the device's notifications and calendar events in sync with the reminders. */
export function ReminderSync() {
  const { data: reminders } = useQuery(remindersQuery);
  useDerivedQueryInvalidation();
  useNotificationSync(reminders);
  useCalendarSync(reminders);
  return null;
}
