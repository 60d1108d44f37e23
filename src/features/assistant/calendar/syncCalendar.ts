import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';

import { getAdapters } from '@/services/adapters';
import type { Unsubscribe } from '@/services/adapters/core';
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

/** The result matches only the copy of `event` that `writerId` wrote; `event` matches any copy. */
function addWriterId(event: CalendarEvent, writerId: string): CalendarEvent {
  return { ...event, marker: `${event.marker}&writer=${writerId}` };
}

/** Makes the calendar hold `expectedEvents`, by reminder ID. Events of past days stay as history. */
export async function syncCalendar(expectedEvents: CalendarEvents): Promise<void> {
  const { calendar } = getAdapters();
  const accessToken = getAccessToken();
  if (!accessToken) return;
  const { events: storedEvents, writerId = randomUUID() } = useCalendarStore.getState();

  for (const reminderId of Object.keys({ ...storedEvents, ...expectedEvents })) {
    const storedEvent = storedEvents[reminderId];
    const expectedEvent = expectedEvents[reminderId];
    if (JSON.stringify(storedEvent) === JSON.stringify(expectedEvent)) continue;

    if (storedEvent && getDayOffset(storedEvent.date) >= 0) await calendar.deleteEvent(storedEvent);
    if (expectedEvent) {
      // Another device, an earlier session or an interrupted run may have created it.
      await calendar.deleteEvent(expectedEvent);
      await calendar.createEvent(addWriterId(expectedEvent, writerId));
    }
    // Sign-out has erased the store, and it must stay empty.
    if (getAccessToken() !== accessToken) {
      if (expectedEvent) await calendar.deleteEvent(addWriterId(expectedEvent, writerId));
      return;
    }
    useCalendarStore.setState(({ events }) => ({
      writerId,
      events: { ...events, [reminderId]: expectedEvent },
    }));
  }
}

/**
 * Deletes the session's events when sign-out erases the store. An event that another device has
 * since replaced in a shared calendar stays, because that device would not write it again.
 */
export function startCalendarErasure(): Unsubscribe {
  return useCalendarStore.subscribe((state, { events, writerId }) => {
    if (!writerId || state.writerId) return;
    for (const event of Object.values(events)) {
      if (!event) continue;
      getAdapters()
        .calendar.deleteEvent(addWriterId(event, writerId))
        .catch((error: unknown) =>
          console.warn(`deleting calendar event marker=${event.marker} failed`, error),
        );
    }
  });
}
