import {
  getButton,
  getText,
  openTab,
  pressButton,
  typeOneTimeCode,
  typePin,
} from '../support/actions';
import {
  ANSWERING_NUMBER,
  BUSY_NUMBER,
  dialNumber,
  expectCallText,
  expectCallTimer,
  getCallScreen,
  prepareCallAccount,
  UNANSWERED_NUMBER,
} from '../support/calls';
import { captureFormErrors, captureScreen } from '../support/capture';
import { createDirectChat } from '../support/chat';
import { expect, test } from '../support/fixtures';

test.use({ isSeeded: true });

test('calls tab', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/calls' });
  const numberField = page.getByRole('textbox', { name: 'Phone number' });
  await numberField.fill(ANSWERING_NUMBER);
  await expect(getText(page, /^Philippines/)).toBeVisible();
  await captureScreen(page, 'calls-keypad');
  await numberField.fill('112');
  await captureScreen(page, 'calls-emergency');
  await openTab(page, 'Rates');
  await captureScreen(page, 'calls-rates');
  await page.getByRole('textbox', { name: 'Country or code' }).fill('Atlantis');
  await expect(getText(page, 'No rates found')).toBeVisible();
  await captureScreen(page, 'calls-rates-empty');
  await openTab(page, 'Recent');
  await captureScreen(page, 'calls-recent');

  await pressButton(page, /Add credit$/);
  await pressButton(page, '€10');
  await captureScreen(page, 'call-credit');
  await pressButton(page, 'Review');
  await captureScreen(page, 'call-credit-review');
  await typePin(page);
  await pressButton(page, 'Done');

  await openTab(page, 'Keypad');
  await page.context().setOffline(true);
  await numberField.fill(ANSWERING_NUMBER);
  await captureScreen(page, 'calls-offline');
  await page.context().setOffline(false);
  await pressButton(page, /^They’ll see your number/);
  await captureScreen(page, 'phone-link-linked');
  await pressButton(page, 'Unlink this number');
  await captureScreen(page, 'phone-link-unlink');
});

test('first phone call', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/calls' });
  await dialNumber(page, ANSWERING_NUMBER);
  await captureScreen(page, 'phone-link');
  const numberField = page.getByRole('textbox', { name: 'Phone number' });
  await numberField.fill('171');
  await captureFormErrors(getButton(page, 'Send me a code'), 'phone-link-invalid');
  await numberField.fill('171 3920099');
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'phone-link-code');
  await typeOneTimeCode(page, server);
  await pressButton(page, 'Call');
  await expect(getText(page, 'Your number is linked')).toBeHidden();
  await captureScreen(page, 'call-credit-required');
});

test('phone call', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/calls' });
  await captureScreen(page, 'calls-new-user');
  await openTab(page, 'Recent');
  await captureScreen(page, 'calls-recent-empty');
  await prepareCallAccount(server, user, { isLinked: true, creditMinor: 24 });
  await pressButton(page, 'Dev inbox');
  await expect(getButton(page, /^Credit €0\.24/)).toBeVisible();
  await openTab(page, 'Keypad');

  await dialNumber(page, BUSY_NUMBER);
  await expectCallText(page, 'Busy');
  await captureScreen(page, 'call-busy');
  await pressButton(page, 'Close');
  await dialNumber(page, UNANSWERED_NUMBER);
  await expectCallText(page, 'Ringing…');
  await captureScreen(page, 'call-phone-ringing');
  await pressButton(page, 'End');

  await dialNumber(page, ANSWERING_NUMBER);
  await expectCallTimer(page);
  await page.getByRole('switch', { name: 'Keypad' }).click();
  for (const digit of '12#') await pressButton(getCallScreen(page), digit);
  await captureScreen(page, 'call-dtmf');
  await page.getByRole('switch', { name: 'Keypad' }).click();
  await server.advanceClock(60);
  await captureScreen(page, 'call-credit-warning');
  await server.advanceClock(60);
  await expectCallText(page, 'Your credit ran out');
  await captureScreen(page, 'call-credit-exhausted');
});

test('app call', async ({ openApp, server }) => {
  const maya = await server.createSession('maya');
  const leo = await server.createSession('leo');
  const path = `/chats/${await createDirectChat(server, maya, leo)}`;
  const page = await openApp({ user: maya, path, device: { isMicrophoneAllowed: false } });
  await pressButton(page, 'Call Leo Novak');
  await captureScreen(page, 'call-microphone-denied');
  await page.evaluate(() => (window.tidewireControls.fakeDevice.isMicrophoneAllowed = true));
  await pressButton(page, 'Call again');
  await captureScreen(page, 'call-calling');
  await server.advanceClock(45);
  await expectCallText(page, 'No answer');
  await captureScreen(page, 'call-missed');

  const leoPage = await openApp({ user: leo, path });
  await pressButton(page, 'Call again');
  await expectCallText(leoPage, 'Incoming call');
  await captureScreen(leoPage, 'call-incoming');
  await pressButton(leoPage, 'Decline');
  await expectCallText(page, 'Declined');
  await captureScreen(page, 'call-declined');

  await pressButton(page, 'Call again');
  await pressButton(leoPage, 'Answer');
  await expectCallTimer(page);
  await page.getByRole('switch', { name: 'Speaker' }).click();
  await captureScreen(page, 'call');
  await pressButton(leoPage, 'Minimise call');
  await captureScreen(leoPage, 'call-bar');
  await leoPage.evaluate(() => window.tidewirePeerConnection?.close());
  await expectCallText(page, 'Reconnecting…');
  await captureScreen(page, 'call-reconnecting');
});
