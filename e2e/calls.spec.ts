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
  BUSY_NUMBER,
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

test('two users hear each other, and mute silences one direction', async ({ openApp, server }) => {
  const maya = await server.createUser();
  const leo = await server.createUser({ displayName: 'Leo Novak' });
  const mayaPage = await openApp({
    user: maya,
    path: `/chats/${await createDirectChat(server, maya, leo)}`,
  });
  const leoPage = await openApp({ user: leo });

  await pressButton(mayaPage, 'Call Leo Novak');
  await expectCallText(mayaPage, 'Ringing…');
  await pressButton(leoPage, 'Answer');
  await Promise.all([mayaPage, leoPage].map((page) => expectReceivedAudio(page, 'sound')));
  expect(await listCandidateAddresses(mayaPage)).toEqual(['127.0.0.1']);

  await mayaPage.getByRole('switch', { name: 'Mute' }).click();
  await pressButton(leoPage, 'Minimise call');
  await openTab(leoPage, 'Wallet');
  await Promise.all([
    expectReceivedAudio(leoPage, 'silence'),
    expectReceivedAudio(mayaPage, 'sound'),
  ]);

  await pressButton(leoPage, 'Return to call with Maya Santos');
  await pressButton(leoPage, 'End');
  await expect(getCallScreen(mayaPage)).toBeHidden();
  await expect(getText(mayaPage, 'Voice call')).toBeVisible();
  expect((await readFakeDevice(mayaPage)).callAudio.isMicrophoneOpen).toBe(false);
});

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

test('a phone call survives a lost socket and an ICE restart', async ({ openApp, server }) => {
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
  await pressButton(page, '€10.00');
  await pressButton(page, 'Review');
  await expect(page.getByRole('dialog')).toContainText('10.88');
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'Philippines · €0.12/min · 83 min')).toBeVisible();
});

const diallerTest = test.extend({
  page: async ({ openApp, server }, use) => {
    const user = await server.createUser();
    await prepareCallAccount(server, user);
    await use(await openApp({ user, path: '/calls?number=%2B6421123456' }));
  },
});

diallerTest('the dialler shows the rate of its current number', async ({ page }) => {
  await expect(getText(page, 'We can’t call this destination yet.')).toBeVisible();

  await openTab(page, 'Rates');
  await page.getByRole('textbox', { name: 'Country or dialling code' }).fill('philip');
  await pressButton(page, /^Philippines mobile/);
  for (const digit of '1755') await pressButton(page, digit);

  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('+63 917 55');
  await expect(getText(page, 'Philippines mobile · €0.15/min · 56 min')).toBeVisible();
});

diallerTest('the contact picker fills the dialler', async ({ page }) => {
  await pressButton(page, 'Choose a contact');

  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('+49 171 3920012');
});

diallerTest('an emergency number opens the system dialler', async ({ page }) => {
  await dialNumber(page, '112');

  await expect.poll(async () => (await readFakeDevice(page)).systemDiallerNumbers).toEqual(['112']);
});

diallerTest('a call to a busy number is free', async ({ page }) => {
  await dialNumber(page, BUSY_NUMBER);

  await expectCallText(page, 'Busy');
  await expectCallText(page, 'You weren’t charged.');
});
