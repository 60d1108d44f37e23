import type { Page } from '@playwright/test';

import { getButton, getText, openTab, pressButton, readFakeDevice } from './support/actions';
import {
  askAssistant,
  createFact,
  getRelativeDate,
  readCalendarEvents,
  readNotificationTimes,
} from './support/assistant';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { pickDate } from './support/pickDate';

async function createUserWithPassport(server: DevServer) {
  const user = await server.createUser();
  await createFact(server, user, {
    kind: 'document_expiry',
    title: 'Passport',
    date: getRelativeDate(40),
  });
  return user;
}

async function createUserWithDueRent(server: DevServer) {
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 100_00 }] });
  await createFact(server, user, {
    kind: 'bill_due',
    title: 'Rent',
    date: getRelativeDate(1),
    amount: { currency: 'EUR', amountMinor: 850_00 },
  });
  return user;
}

async function connectCalendar(page: Page) {
  await pressButton(page, 'Add to calendar');
  await expect(getButton(page, 'In your calendar')).toBeVisible();
}

test('acceptance check 7: a passport that expires in 40 days gets a reminder 30 days before and a calendar event', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await server.createUser(), path: '/reminders' });

  await pressButton(page, 'Add a date');
  await pressButton(page, 'Document');
  await page.getByRole('textbox', { name: 'Title' }).fill('Passport');
  await pickDate(page, 'Expiry date', getRelativeDate(40));
  await pressButton(page, 'Save');
  await pressButton(page, 'Add to calendar');

  await expect(getButton(page, /^Passport .* reminder on /)).toBeVisible();
  await expect.poll(() => readNotificationTimes(page)).toEqual([`${getRelativeDate(10)} 09:00:00`]);
  await expect
    .poll(() => readCalendarEvents(page))
    .toMatchObject([{ title: 'Passport', date: getRelativeDate(40) }]);
});

test('a new date moves the notification and the calendar event', async ({ openApp, server }) => {
  const page = await openApp({ user: await createUserWithPassport(server), path: '/reminders' });
  await connectCalendar(page);

  await pressButton(page, /^Passport/);
  await pickDate(page, 'Expiry date', getRelativeDate(50));
  await pressButton(page, 'Save');

  await expect.poll(() => readNotificationTimes(page)).toEqual([`${getRelativeDate(20)} 09:00:00`]);
  await expect.poll(() => readCalendarEvents(page)).toMatchObject([{ date: getRelativeDate(50) }]);
});

test('deleting a date removes the notification and the calendar event', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ user: await createUserWithPassport(server), path: '/reminders' });
  await connectCalendar(page);

  await pressButton(page, /^Passport/);
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getText(page, 'Nothing coming up')).toBeVisible();
  await expect
    .poll(() => readFakeDevice(page))
    .toMatchObject({ calendarEvents: [], scheduledNotifications: [] });
});

test('the end of a session cancels its notifications', async ({ openApp, server }) => {
  const user = await createUserWithPassport(server);
  const page = await openApp({ user });
  await expect.poll(() => readNotificationTimes(page)).toHaveLength(1);

  await server.createApiClient(user).DELETE('/auth/session');

  await expect.poll(() => readNotificationTimes(page)).toEqual([]);
});

for (const timezoneId of ['Asia/Manila', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an expiry on 15 June is one all-day event on 15 June', async ({ openApp, server }) => {
      const year = new Date().getFullYear() + 1;
      const page = await openApp({ user: await server.createUser(), path: '/assistant' });

      await askAssistant(page, `My passport expires on ${year}-06-15`);
      await getButton(page, 'Add to calendar').last().click();

      await expect(getText(page, new RegExp(`^Saved for 15 June ${year}`))).toBeVisible();
      await expect
        .poll(() => readCalendarEvents(page))
        .toMatchObject([{ date: `${year}-06-15`, time: undefined }]);
    });
  });
}

test('without calendar access, a reminder stays in the app', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/assistant', device: { isCalendarAllowed: false } });

  await askAssistant(page, 'Remind me to renew my visa');
  await askAssistant(page, 'tomorrow at 5');
  await getButton(page, 'Add to calendar').last().click();

  await expect(
    getText(page, 'Calendar access is off, so your reminders stay in the app.'),
  ).toBeVisible();
  await expect(getButton(page, 'Renew my visa Tomorrow, 17:00')).toBeVisible();
  expect(await readFakeDevice(page)).toMatchObject({
    calendarEvents: [],
    scheduledNotifications: [{ title: 'Renew my visa' }],
  });
});

test('a due bill is snoozed in the assistant’s chat', async ({ openApp, server }) => {
  const page = await openApp({ user: await createUserWithDueRent(server) });

  await openTab(page, 'Chats');
  await pressButton(page, /^Assistant .*Rent · Tomorrow/);
  await pressButton(page, 'Snooze');
  await pressButton(page, 'Tomorrow morning');

  await expect(getText(page, 'Snoozed: reminder tomorrow at 09:00')).toBeVisible();
});

test('a low-balance alert tops up what is missing after incoming money', async ({
  openApp,
  server,
}) => {
  const user = await createUserWithDueRent(server);
  const page = await openApp({ user, path: '/assistant' });
  await expect(getText(page, /you’re €750.00 short/)).toBeVisible();

  await server.callControl('/deposits', {
    handle: user.profile.handle,
    currency: 'EUR',
    amountMinor: 50_00,
  });
  await expect(getText(page, /you’re €700.00 short/)).toBeVisible();
  await pressButton(page, 'Top up');

  await expect(page).toHaveURL('/top-up?currency=EUR&amountMinor=70000');
});

test.describe('with sample data', () => {
  test.use({ isSeeded: true });

  test('answers use the user’s data', async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createSession('maya'), path: '/assistant' });

    for (const [question, expectedAnswer] of [
      ['how many yen do I have?', 'You have ¥54,300.'],
      ['10 Euro in Yen', '€10.00 gets you ¥1,600 right now.'],
      ['how much did I send to Rosa in the last 7 days', /^You spent €251.00 from /],
      ['what does it cost to call +63 2 5550 0142', '€0.12'],
      ['where are my running shoes?', /^Running shoes: /],
      ['Wann ist die nächste Rate fällig?', /^Your next instalment is €/],
      ['when does my passport expire', 'You have 1 date coming up.'],
      ['sing me a song', /^Sorry, I didn’t understand that/],
    ] as const) {
      await askAssistant(page, question);
      await expect(getText(page, expectedAnswer)).toBeVisible();
    }
  });
});
