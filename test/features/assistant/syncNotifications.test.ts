import type { Reminder } from '@/features/assistant/reminders/queries';
import { syncNotifications } from '@/features/assistant/reminders/syncNotifications';
import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';
import { resetUserStores } from '@/store/userStores';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { signIn } from '../../support/fixtures';
import { createReminder } from './createReminder';

function syncReminders(reminders: Reminder[]) {
  return syncNotifications(reminders, i18n.t, createFormatter('en', i18n.t));
}

beforeEach(signIn);
afterEach(() => jest.restoreAllMocks());

test('schedules a reminder once, however often it runs', async () => {
  await syncReminders([createReminder()]);
  await syncReminders([createReminder()]);

  expect(fakeDevice.scheduledNotifications).toMatchObject([
    { title: 'Passport', date: new Date('2099-05-16T07:00:00Z') },
  ]);
});

test('does not announce a reminder that is already due', async () => {
  await syncReminders([createReminder({ remindAt: '2020-01-01T08:00:00Z' })]);

  expect(fakeDevice.scheduledNotifications).toEqual([]);
});

test('keeps a due notification that the system has not fired yet', async () => {
  await syncReminders([createReminder()]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-05-16T07:05:00Z'));

  await syncReminders([createReminder({ status: 'sent' })]);

  expect(fakeDevice.scheduledNotifications).toHaveLength(1);
});

test('cancels the notification of a dismissed reminder', async () => {
  await syncReminders([createReminder()]);

  await syncReminders([createReminder({ status: 'dismissed' })]);

  expect(fakeDevice.scheduledNotifications).toEqual([]);
});

test('schedules only the 60 earliest reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    createReminder({ id: String(index), remindAt: `${2200 - index}-01-01T08:00:00Z` }),
  );

  await syncReminders(reminders);

  expect(fakeDevice.scheduledNotifications).toHaveLength(60);
  expect(fakeDevice.scheduledNotifications.at(-1)?.date).toEqual(new Date('2190-01-01T08:00:00Z'));
});

test('leaves nothing scheduled if the user signs out meanwhile', async () => {
  const result = syncReminders([createReminder()]);
  resetUserStores();
  await result;

  expect(fakeDevice.scheduledNotifications).toEqual([]);
});
