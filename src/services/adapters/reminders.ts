export type DeviceCalendar = { id: string; title: string; accountName: string };

export type CalendarEvent = {
  calendarId: string;
  /** Unique text in the event's notes, by which it is found again on any device. */
  marker: string;
  title: string;
  /** YYYY-MM-DD. */
  date: string;
  /** HH:MM in the device's time zone. Without it, the event lasts all day. */
  time?: string;
};

export interface Calendar {
  /** Resolves to whether access is granted, without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Lists the writable calendars, the default one first. */
  listCalendars(): Promise<DeviceCalendar[]>;
  createEvent(event: CalendarEvent): Promise<void>;
  /** Deletes every event with the calendar and date of `event` whose notes contain its marker. */
  deleteEvent(event: CalendarEvent): Promise<void>;
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  date: Date;
  route: string;
};

export interface LocalNotifications {
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification with the same ID. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
