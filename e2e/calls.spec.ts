import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  openTab,
  pressButton,
  readFakeDevice,
  restartApp,
  typeOneTimeCode,
  typePin,
} from './support/actions';
import {
  ANSWERING_NUMBER,
  dialNumber,
  expectCallText,
  expectCallTimer,
  expectReceivedAudio,
  getCallScreen,
  interruptConnection,
  listCandidateAddresses,
  prepareCallAccount,
} from './support/calls';
import { createDirectChat, createGroupChat } from './support/chat';
import { expect, test } from './support/fixtures';

const appCallTest = test.extend<{ pages: { caller: Page; callee: Page } }>({
  pages: async ({ openApp, server }, use) => {
    const maya = await server.createUser();
    const leo = await server.createUser({ displayName: 'Leo Novak' });
    const chatId = await createDirectChat(server, maya, leo);
    const caller = await openApp({ user: maya, path: `/chats/${chatId}` });
    const callee = await openApp({ user: leo });
    await pressButton(caller, 'Call Leo Novak');
    await pressButton(callee, 'Answer');
    await expectCallTimer(caller);
    expect(await listCandidateAddresses(caller)).toEqual(['127.0.0.1']);
    await use({ caller, callee });
  },
});

appCallTest('mute silences one direction only', async ({ pages: { caller, callee } }) => {
  await caller.getByRole('switch', { name: 'Mute' }).click();

  await Promise.all([expectReceivedAudio(callee, 'silence'), expectReceivedAudio(caller, 'sound')]);
});

appCallTest('a minimized call continues on another tab', async ({ pages: { callee } }) => {
  await pressButton(callee, 'Minimise call');
  await openTab(callee, 'Wallet');

  await expectReceivedAudio(callee, 'sound');
  await pressButton(callee, 'Return to call with Maya Santos');
  await expectCallTimer(callee);
});

appCallTest(
  'a hang-up ends the call on the other device',
  async ({ pages: { caller, callee } }) => {
    await pressButton(callee, 'End');

    await expect(getCallScreen(caller)).toBeHidden();
    await expect(getText(caller, 'Voice call')).toBeVisible();
    expect((await readFakeDevice(caller)).callAudio.isMicrophoneOpen).toBe(false);
  },
);

test('all devices ring, also a locked one, until one answers', async ({ openApp, server }) => {
  const maya = await server.createUser();
  const leo = await server.createUser({ displayName: 'Leo Novak' });
  const chatId = await createGroupChat(server, maya, [leo]);
  const mayaPage = await openApp({ user: maya, path: `/chats/${chatId}` });
  const tablet = await openApp({ user: leo });
  const phone = await openApp({ user: await server.createSession(leo.profile.handle) });

  await pressButton(mayaPage, 'Call a member');
  await pressButton(mayaPage.getByRole('dialog'), /^Leo Novak/);
  await expectCallText(tablet, 'Incoming call');
  await restartApp(phone);
  await pressButton(phone, 'Answer');

  await expect(getCallScreen(tablet)).toBeHidden();
  expect((await readFakeDevice(tablet)).callAudio.isRingtonePlaying).toBe(false);
  await expectCallTimer(mayaPage);
});

test('acceptance check 8: a phone call is cut when the credit runs out', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  await prepareCallAccount(server, user, { isLinked: true, creditMinor: 24 });
  const page = await openApp({ user, path: '/calls' });
  await dialNumber(page, ANSWERING_NUMBER);
  await expectCallTimer(page);
  await expectReceivedAudio(page, 'sound');
  expect(await listCandidateAddresses(page)).toEqual(['127.0.0.1']);

  await server.advanceClock(60);
  await expectCallText(page, /^Your credit runs out in 00:\d\d$/);
  await server.advanceClock(70);

  await expect(getCallScreen(page)).toContainText(/Your credit ran out.*Duration2 min.*Cost€0\.24/);
  await pressButton(page, 'Close');
  await openTab(page, 'Recent');
  await expect(getText(page, 'Credit €0.00')).toBeVisible();
  await expect(getButton(page, /Philippines · 2 min €0\.24/)).toBeVisible();
});

test('a phone call reconnects after a network change', async ({ openApp, server }) => {
  const user = await server.createUser();
  await prepareCallAccount(server, user);
  const page = await openApp({ user, path: '/calls' });
  await dialNumber(page, ANSWERING_NUMBER);
  await expectCallTimer(page);

  await page.context().setOffline(true);
  await Promise.all([page.waitForEvent('websocket'), page.context().setOffline(false)]);
  await interruptConnection(page);

  await expectCallTimer(page);
  await expectReceivedAudio(page, 'sound');
  await pressButton(page, 'End');
  await expect(getCallScreen(page)).toContainText(/Call ended.*Cost€0\.12/);
});

test('dialling without a linked number leads to linking one', async ({ openApp, server }) => {
  const user = await server.createUser();
  await prepareCallAccount(server, user, { isLinked: false, creditMinor: 0 });
  const page = await openApp({ user, path: '/calls' });

  await dialNumber(page, ANSWERING_NUMBER);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+44 (0)20 7946 0123');
  await pressButton(page, 'Send me a code');
  await typeOneTimeCode(page, server);
  await expect(getText(page, 'They’ll see your number +44 20 7946 0123')).toBeVisible();
});

test('dialling without credit leads to buying it, also from another currency', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser({ balances: [{ currency: 'USD', amountMinor: 5000 }] });
  await prepareCallAccount(server, user, { isLinked: true, creditMinor: 0 });
  const page = await openApp({ user, path: '/calls' });

  await page.getByRole('textbox', { name: 'Phone number' }).fill(ANSWERING_NUMBER);
  await expect(getText(page, 'Philippines · €0.12/min · 0 min')).toBeVisible();
  await pressButton(page, 'Call');
  await expect(getText(page, 'You need credit for at least one minute.')).toBeVisible();
  await pressButton(page, '€10');
  await pressButton(page, 'Review');
  await expect(page.getByRole('dialog')).toContainText('10.88');
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'Philippines · €0.12/min · 83 min')).toBeVisible();
});

test('a rate from the list starts a number on the keypad', async ({ openApp, server }) => {
  const user = await server.createUser();
  await prepareCallAccount(server, user);
  const page = await openApp({ user, path: '/calls?number=%2B6421123456' });
  const numberField = page.getByRole('textbox', { name: 'Phone number' });
  await expect(numberField).toHaveValue('+64 21 123 456');

  await openTab(page, 'Rates');
  await page.getByRole('textbox', { name: 'Country or code' }).fill('philip');
  // The unfiltered list has the same row, which moves when the results arrive.
  await expect(page.getByRole('button', { name: /per min$/ })).toHaveCount(2);
  await pressButton(page, /^Philippines mobile/);
  for (const digit of '917') await pressButton(page, digit);

  await expect(numberField).toHaveValue('+63 917');
  await expect(getText(page, 'Philippines mobile · €0.15/min · 56 min')).toBeVisible();
});
