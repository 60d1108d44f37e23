import { buildCalendarEvents, syncCalendar } from '@/features/assistant/calendar/syncCalendar';
import type { Reminder } from '@/features/assistant/reminders/queries';
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { resetUserStores } from '@/store/userStores';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { createReminder } from './createReminder';

const passport = createReminder();

function syncReminders(reminders: Reminder[], calendarId = 'personal') {
  return syncCalendar(buildCalendarEvents(reminders, calendarId, i18n.t));
}

test('adds no second event after signing in again', async () => {
  await syncReminders([passport]);
  resetUserStores();

  await syncReminders([passport]);

  expect(fakeDevice.calendarEvents).toMatchObject([{ title: 'Passport', date: '2099-06-15' }]);
});

test('updates the event of a renamed fact', async () => {
  await syncReminders([passport]);

  await syncReminders([createReminder({ event: { ...passport.event, title: 'Visa' } })]);

  expect(fakeDevice.calendarEvents).toMatchObject([{ title: 'Visa' }]);
});

test('moves events to another calendar', async () => {
  await syncReminders([passport]);

  await syncReminders([passport], 'family');

  expect(fakeDevice.calendarEvents).toMatchObject([{ calendarId: 'family' }]);
});

test('removes coming events and keeps past ones', async () => {
  await syncReminders([
    passport,
    createReminder({ id: 'past', event: { ...passport.event, date: '2020-01-01' } }),
  ]);

  await syncReminders([]);

  expect(fakeDevice.calendarEvents).toMatchObject([{ date: '2020-01-01' }]);
});

test('creates an event on the run after a failure', async () => {
  jest
    .spyOn(getAdapters().calendar, 'createEvent')
    .mockRejectedValueOnce(new Error('calendar is read-only'));
  await expect(syncReminders([passport])).rejects.toThrow('read-only');

  await syncReminders([passport]);

  expect(fakeDevice.calendarEvents).toHaveLength(1);
});
