import { queryOptions, useQuery } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/store/toastStore';

import { useCalendarStore } from './calendarStore';

// It is read again whenever the app returns to the foreground, as from the system's settings.
const calendarAccessQuery = queryOptions({
  queryKey: ['calendarAccess'],
  queryFn: async () => {
    const { calendar } = getAdapters();
    const isAllowed = await calendar.hasPermission();
    return { isAllowed, calendars: isAllowed ? await calendar.listCalendars() : [] };
  },
  networkMode: 'always',
  refetchOnWindowFocus: 'always',
});

/** Asks for access and turns the calendar on. After a refusal it starts as soon as access is given. */
export async function connectCalendar(): Promise<void> {
  const isAllowed = await getAdapters()
    .calendar.requestPermission()
    .catch((error: unknown) => console.warn('calendar permission request failed', error));
  await queryClient.prefetchQuery({ ...calendarAccessQuery, staleTime: 0 });
  useCalendarStore.setState({ isEnabled: true, hasSyncFailed: false });
  if (!isAllowed) showToast(i18n.t('calendar.noAccess'));
}

export function useCalendarConnection() {
  const isEnabled = useCalendarStore((state) => state.isEnabled);
  const calendarId = useCalendarStore((state) => state.calendarId);
  const hasSyncFailed = useCalendarStore((state) => state.hasSyncFailed);
  const { data: access, isError, dataUpdatedAt } = useQuery(calendarAccessQuery);
  const calendars = access?.calendars ?? [];
  const calendar = isEnabled
    ? (calendars.find(({ id }) => id === calendarId) ?? calendars[0])
    : undefined;

  function getProblem() {
    if (isError) return 'failed';
    if (!access) return undefined;
    if (!access.isAllowed) return 'denied';
    if (!calendar) return 'noCalendar';
    return hasSyncFailed ? 'failed' : undefined;
  }

  return {
    isEnabled,
    isAllowed: access?.isAllowed ?? false,
    checkedAtMs: dataUpdatedAt,
    calendars,
    calendar,
    problem: isEnabled ? getProblem() : undefined,
  } as const;
}

/** Returns the name of the calendar that receives the events, if any. */
export function useCalendarName(): string | undefined {
  return useCalendarConnection().calendar?.title;
}
