import type { Calendar, LocalNotifications } from '@/services/adapters/reminders';

import { fakeDevice } from './fakeDevice';

export const fakeCalendar: Calendar = {
  hasPermission: () => Promise.resolve(fakeDevice.isCalendarAllowed),
  requestPermission: () => Promise.resolve(fakeDevice.isCalendarAllowed),
  listCalendars: () =>
    Promise.resolve([
      { id: 'personal', title: 'Personal', accountName: 'This phone' },
      { id: 'family', title: 'Family', accountName: 'This phone' },
    ]),
  createEvent(event) {
    fakeDevice.calendarEvents.push(event);
    return Promise.resolve();
  },
  deleteEvent({ calendarId, marker, date }) {
    fakeDevice.calendarEvents = fakeDevice.calendarEvents.filter(
      (event) =>
        event.calendarId !== calendarId || !event.marker.includes(marker) || event.date !== date,
    );
    return Promise.resolve();
  },
};

export const fakeLocalNotifications: LocalNotifications = {
  listScheduledIds: () => Promise.resolve(fakeDevice.scheduledNotifications.map(({ id }) => id)),
  async scheduleNotification(notification) {
    await this.cancelNotification(notification.id);
    fakeDevice.scheduledNotifications.push(notification);
  },
  cancelNotification(cancelledId) {
    fakeDevice.scheduledNotifications = fakeDevice.scheduledNotifications.filter(
      ({ id }) => id !== cancelledId,
    );
    return Promise.resolve();
  },
};
