import type { TFunction } from 'i18next';

import { getAdapters } from '@/services/adapters';
import type { CalendarEvent } from '@/services/adapters/reminders';
import { getAccessToken } from '@/store/sessionStore';
import { getDayOffset } from '@/utils/dates';

import { getEventTitle } from '../reminders/presentation';
import type { Reminder } from '../reminders/queries';
import { useCalendarStore } from './calendarStore';

export type CalendarEvents = Record<string, CalendarEvent>;

export function buildCalendarEvents(
  reminders: Reminder[],
  calendarId: string,
  t: TFunction,
): CalendarEvents {
  return Object.fromEntries(
    reminders.map(({ id, event }) => [
      id,
      {
        calendarId,
        marker: `tidewire://reminders?id=${id}`,
        title: getEventTitle(event, t),
        date: event.date,
        time: event.time,
      },
    ]),
  );
}

/** Makes the calendar hold `expectedEvents`, by reminder ID. Events of past days stay as history. */
export async function syncCalendar(expectedEvents: CalendarEvents): Promise<void> {
  const { calendar } = getAdapters();
  const accessToken = getAccessToken();
  const storedEvents = useCalendarStore.getState().events;

  for (const reminderId of Object.keys({ ...storedEvents, ...expectedEvents })) {
    const storedEvent = storedEvents[reminderId];
    const expectedEvent = expectedEvents[reminderId];
    if (JSON.stringify(storedEvent) === JSON.stringify(expectedEvent)) continue;

    if (storedEvent && getDayOffset(storedEvent.date) >= 0) await calendar.deleteEvent(storedEvent);
    if (expectedEvent) {
      // Another device, an earlier session or an interrupted run may have created it.
      await calendar.deleteEvent(expectedEvent);
      await calendar.createEvent(expectedEvent);
    }
    // Sign-out has erased the store, and it must stay empty.
    if (getAccessToken() !== accessToken) return;
    useCalendarStore.setState(({ events }) => ({
      events: { ...events, [reminderId]: expectedEvent },
    }));
  }
}
