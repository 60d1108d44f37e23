import {
  buildCalendarEvents,
  startCalendarErasure,
  syncCalendar,
} from '@/features/assistant/calendar/syncCalendar';
import type { Reminder } from '@/features/assistant/reminders/queries';
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { resetUserStores } from '@/store/userStores';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { signIn } from '../../support/fixtures';
import { createReminder } from './createReminder';

const passport = createReminder();

function syncReminders(reminders: Reminder[], calendarId = 'personal') {
  return syncCalendar(buildCalendarEvents(reminders, calendarId, i18n.t));
}

function signOutWithErasure() {
  const stopErasure = startCalendarErasure();
  resetUserStores();
  stopErasure();
}

beforeEach(signIn);

test('replaces the event that an earlier session left', async () => {
  await syncReminders([passport]);
  resetUserStores();
  await signIn();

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

test('deletes the session’s events at sign-out', async () => {
  await syncReminders([passport]);

  signOutWithErasure();

  expect(fakeDevice.calendarEvents).toEqual([]);
});

test('keeps at sign-out an event that another device has replaced', async () => {
  await syncReminders([passport]);
  const otherMarker = `tidewire://reminders?id=${passport.id}&writer=other`;
  fakeDevice.calendarEvents = fakeDevice.calendarEvents.map((event) => ({
    ...event,
    marker: otherMarker,
  }));

  signOutWithErasure();

  expect(fakeDevice.calendarEvents).toMatchObject([{ marker: otherMarker }]);
});
