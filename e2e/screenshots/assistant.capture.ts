import { getButton, getText, pressButton, restartApp, unlockApp } from '../support/actions';
import { askAssistant } from '../support/assistant';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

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
  await pressButton(page, 'See all');
  await captureScreen(page, 'reminders');
  await getButton(page, 'In your calendar').first().click();
  await captureScreen(page, 'settings-calendar');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Personal details');
  await captureScreen(page, 'personal-details');
  await pressButton(page, /^Mum’s electricity/);
  await captureScreen(page, 'fact-bill');
});

test('assistant of a new account', async ({ openApp, server }) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/assistant',
    device: { isCalendarAllowed: false },
  });
  await captureScreen(page, 'assistant-empty');
  await pressButton(page, 'Personal details');
  await captureScreen(page, 'personal-details-empty');
  await pressButton(page, 'Add a date');
  await pressButton(page, 'Save');
  await captureScreen(page, 'fact-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await askAssistant(page, 'My passport expires on 15 June 2040');
  await getButton(page, 'Add to calendar').last().click();
  await captureScreen(page, 'assistant-calendar-denied');
  await page.context().setOffline(true);
  await pressButton(page, 'Where is my parcel?');
  await captureScreen(page, 'assistant-offline');
});
