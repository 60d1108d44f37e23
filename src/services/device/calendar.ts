import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { getDeviceTimeZone } from '@/config/device';

import type { Calendar, CalendarEvent } from '../adapters/reminders';

const TIMED_EVENT_MINUTES = 30;
/** Covers an event that was created in any other time zone. */
const SEARCH_MARGIN_DAYS = 3;

function getEventTimes({ date, time }: CalendarEvent) {
  if (time) {
    const startDate = parseISO(`${date}T${time}`);
    return {
      allDay: false,
      startDate,
      endDate: addMinutes(startDate, TIMED_EVENT_MINUTES),
      timeZone: getDeviceTimeZone(),
    };
  }
  // Android stores an all-day event from one UTC midnight to the next. iOS uses local days, end included.
  if (Platform.OS === 'android') {
    const startDate = parseISO(`${date}T00:00Z`);
    return { allDay: true, startDate, endDate: addHours(startDate, 24), timeZone: 'UTC' };
  }
  return { allDay: true, startDate: parseISO(date), endDate: parseISO(`${date}T23:59:59`) };
}

function getEventCalendars() {
  return ExpoCalendar.getCalendars(ExpoCalendar.EntityTypes.EVENT);
}

function findDefaultCalendarId(calendars: ExpoCalendar.ExpoCalendar[]): string | undefined {
  if (Platform.OS === 'android') return calendars.find(({ isPrimary }) => isPrimary)?.id;
  try {
    return ExpoCalendar.getDefaultCalendarSync().id;
  } catch {
    // It throws if iOS has no default calendar.
    return undefined;
  }
}

/** Contrary to its type, `source` is null for an Android calendar without an account. */
function getAccountName(source: { name: string } | null): string {
  return source?.name ?? '';
}

export const calendar: Calendar = {
  hasPermission: async () => (await ExpoCalendar.getCalendarPermissions()).granted,
  requestPermission: async () => (await ExpoCalendar.requestCalendarPermissions()).granted,

  async listCalendars() {
    // Android lists no events of a hidden calendar, so they could never be updated or deleted.
    const calendars = (await getEventCalendars()).filter(
      ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
    );
    const defaultId = findDefaultCalendarId(calendars);
    return calendars
      .map(({ id, title, source }) => ({ id, title, accountName: getAccountName(source) }))
      .sort((first, second) => Number(second.id === defaultId) - Number(first.id === defaultId));
  },

  async createEvent(event) {
    const target = await ExpoCalendar.ExpoCalendar.get(event.calendarId);
    // The app's notification announces the event, so the calendar adds no alarm of its own.
    await target.createEvent({
      title: event.title,
      notes: event.marker,
      alarms: [],
      ...getEventTimes(event),
    });
  },

  async deleteEvent({ calendarId, marker, date }) {
    // The user may have removed the calendar itself.
    const target = (await getEventCalendars()).find(({ id }) => id === calendarId);
    const day = parseISO(date);
    const events =
      (await target?.listEvents(
        addDays(day, -SEARCH_MARGIN_DAYS),
        addDays(day, SEARCH_MARGIN_DAYS),
      )) ?? [];
    for (const event of events) {
      if (event.notes?.includes(marker)) await event.delete();
    }
  },
};
