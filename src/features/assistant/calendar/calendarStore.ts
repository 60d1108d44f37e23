import type { CalendarEvent } from '@/services/adapters/reminders';
import { createPersistedUserStore } from '@/store/userStores';

type CalendarState = {
  /** The user's choice, which access may not allow. */
  isEnabled: boolean;
  /** Undefined selects the device's default calendar. */
  calendarId?: string;
  hasSyncFailed: boolean;
  /** Marks the events that this session has written. It is set by the first sync. */
  writerId?: string;
  /** The events that this device has written, by reminder ID. */
  events: Record<string, CalendarEvent | undefined>;
};

export const useCalendarStore = createPersistedUserStore<CalendarState>('calendar', {
  isEnabled: false,
  hasSyncFailed: false,
  events: {},
});
