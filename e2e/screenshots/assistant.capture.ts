import { getButton, getText, pressButton, restartApp, unlockApp } from '../support/actions';
import { askAssistant, createFact, getRelativeDate } from '../support/assistant';
import { captureFormErrors, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createMoneyRequest, payMoneyRequest } from '../support/moneyRequests';

test.use({ isSeeded: true });

test('home', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya') });
  await expect(getButton(page, /Last 30 days/)).toBeVisible();
  await captureScreen(page, 'home');
  await pressButton(page, 'Edit widgets');
  await captureScreen(page, 'widget-editor');
  await pressButton(page, /^Recent transfers/);
  await pressButton(page, 'Remove Balances');
  await pressButton(page, 'Remove Parcels');
  await pressButton(page, 'Done');
  await captureScreen(page, 'home-transfers');
});

test('home of a new account', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });
  await captureScreen(page, 'home-empty');
  await pressButton(page, 'Choose widgets');
  await captureScreen(page, 'widget-editor-empty');
  for (const name of [/^Balances/, /^Upcoming/, /^Call credit/, /^Parcels/, /^Recent/])
    await pressButton(page, name);
  await pressButton(page, 'Done');
  await captureScreen(page, 'home-widgets-empty');

  await page.route(/\/(reminders|parcels|call-account)(\?|$)/, (route) => route.abort());
  await page.addInitScript(() => localStorage.removeItem('tidewire.queries'));
  await restartApp(page);
  await unlockApp(page);
  await expect(getText(page, 'We couldn’t load your parcels.')).toBeVisible();
  await captureScreen(page, 'home-widgets-error');
});

test('assistant', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/assistant' });
  await captureScreen(page, 'assistant-due');
  await askAssistant(page, 'Remind me to renew my visa on 3 March');
  await captureScreen(page, 'assistant');
  await getButton(page, 'Add to calendar').last().click();
  await pressButton(page, 'Spent this month');
  await captureScreen(page, 'assistant-spending');
  await pressButton(page, /^(See all|Reminders.*)$/);
  await captureScreen(page, 'reminders');
  await getButton(page, 'In your calendar').first().click();
  await captureScreen(page, 'settings-calendar');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Personal details');
  await captureScreen(page, 'personal-details');
  await pressButton(page, /^Mum’s electricity/);
  await captureScreen(page, 'fact-bill');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'fact-deletion');
});

test('assistant of a new account', async ({ openApp, server }) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/assistant',
    device: { isCalendarAllowed: false },
  });
  await captureScreen(page, 'assistant-empty');
  await pressButton(page, /^(See all|Reminders.*)$/);
  await captureScreen(page, 'reminders-empty');
  await pressButton(page, 'Back');
  await askAssistant(page, 'Hello');
  await askAssistant(page, 'How do I top up?');
  await captureScreen(page, 'assistant-small-talk');
  await pressButton(page, 'Personal details');
  await captureScreen(page, 'personal-details-empty');
  await pressButton(page, 'Add a date');
  await captureScreen(page, 'fact-new');
  await captureFormErrors(getButton(page, 'Save'), 'fact-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await askAssistant(page, 'My passport expires on 15 June 2040');
  await getButton(page, 'Add to calendar').last().click();
  await captureScreen(page, 'assistant-calendar-denied');
  await page.context().setOffline(true);
  await pressButton(page, 'Where is my parcel?');
  await captureScreen(page, 'assistant-offline');
});

test('long titles and large amounts', async ({ openApp, server }) => {
  const amount = { currency: 'EUR', amountMinor: 12_345_678_90 } as const;
  const user = await server.createUser();
  const payer = await server.createUser({
    displayName: 'Maximiliane Wolfeschlegel-Steinhausen Jr',
    balances: [amount],
  });
  const shares = [{ payerId: payer.profile.id, amountMinor: amount.amountMinor }];
  const request = await createMoneyRequest(server, user, payer, { shares });
  await payMoneyRequest(server, payer, request.id);
  await createFact(server, user, {
    kind: 'bill_due',
    title: 'School fees for Rosa’s children in Cebu',
    date: getRelativeDate(2),
    amount: { currency: 'EUR', amountMinor: 23_456_789_01 },
  });
  const widgets = (['transfers', 'events', 'call_credit', 'balances'] as const).map((type) => ({
    type,
    color: 'blue' as const,
  }));
  await server.createApiClient(user).PUT('/widgets', { body: { widgets } });
  const page = await openApp({ user });
  await captureScreen(page, 'home-long-values');
  await pressButton(page, /^Assistant/);
  await captureScreen(page, 'assistant-low-balance');
  await pressButton(page, 'Snooze');
  await captureScreen(page, 'assistant-snooze');
});
