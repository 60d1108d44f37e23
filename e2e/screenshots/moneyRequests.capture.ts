import { getText, openTab, pressButton, typePin } from '../support/actions';
import { captureScreen } from '../support/capture';
import { createGroupChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createFundedUser, createMoneyRequest, payMoneyRequest } from '../support/moneyRequests';

test.use({ isSeeded: true });

test('open requests', async ({ openApp, server }) => {
  const maya = await server.createSession('maya');
  await createMoneyRequest(server, maya, await server.createSession('omar'));
  await createMoneyRequest(server, await createFundedUser(server, 'Nina Berg'), maya);
  const page = await openApp({ user: maya, path: '/wallet' });
  await captureScreen(page, 'wallet-requests');
  await pressButton(page, /Leo Novak.*To pay/);
  await captureScreen(page, 'requests');
  await page.getByRole('button', { name: 'Open chat' }).last().click();
  await captureScreen(page, 'request-cards');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'request-decline');
  await pressButton(page, 'Keep it open');
  await pressButton(page, 'Pay');
  await captureScreen(page, 'request-pay');
  await typePin(page);
  await expect(getText(page, 'Message Leo')).toBeVisible();
  await captureScreen(page, 'request-receipt');
  await pressButton(page, 'Done');
  await pressButton(page, 'Request or send money');
  await captureScreen(page, 'chat-money-menu');
  await pressButton(page, 'Request money');
  await page.getByRole('textbox', { name: 'You request' }).fill('15');
  await captureScreen(page, 'request');
});

test('split bill', async ({ openApp, server }) => {
  const maya = await server.createSession('maya');
  const leo = await server.createSession('leo');
  const longNameUser = await createFundedUser(server, 'Maximiliane Wolfeschlegel-Steinhausen Jr');
  const groupId = await createGroupChat(server, maya, [leo, longNameUser]);
  await createMoneyRequest(server, longNameUser, maya, {
    chatId: groupId,
    shares: [{ payerId: maya.profile.id, amountMinor: 1_234_567_890_00 }],
  });
  const page = await openApp({ user: maya, path: `/chats/${groupId}` });
  await pressButton(page, 'Request money');
  await captureScreen(page, 'request-payer');
  await openTab(page, 'Split a bill');
  await captureScreen(page, 'request-split-members');
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Bill total' }).fill('100');
  await page.getByLabel('What’s it for?').fill('Tram passes');
  await captureScreen(page, 'request-split');
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Split bill')).toBeVisible();
  const { data } = await server.createApiClient(leo).GET('/money-requests');
  await payMoneyRequest(server, leo, data?.items[0]?.id ?? '');
  await captureScreen(page, 'request-split-card-and-banner');
});

test('closed requests', async ({ openApp, server }) => {
  const user = await server.createUser();
  const leo = await server.createSession('leo');
  const { chatId } = await createMoneyRequest(server, user, leo);
  await createMoneyRequest(server, leo, user, { note: 'Taxi' });
  const page = await openApp({ user, path: `/chats/${chatId}` });
  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'request-cancel');
  await pressButton(page.getByRole('dialog'), 'Cancel request');
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline request');
  await expect(getText(page, 'Declined')).toBeVisible();
  await captureScreen(page, 'request-cards-closed');
});

test('request above the balance', async ({ openApp, server }) => {
  const user = await server.createUser();
  await createMoneyRequest(server, await server.createSession('leo'), user);
  const page = await openApp({ user, path: '/requests' });
  await pressButton(page, 'Pay');
  await captureScreen(page, 'request-pay-shortfall');
});

test('request of an unknown group member', async ({ openApp, server }) => {
  const user = await createFundedUser(server, 'Maya Santos');
  const requester = await server.createUser({ displayName: 'Sam Weber' });
  const chatId = await createGroupChat(server, requester, [user]);
  await createMoneyRequest(server, requester, user, { chatId });
  const page = await openApp({ user, path: `/chats/${chatId}` });
  await expect(getText(page, 'Unknown sender')).toBeVisible();
  await captureScreen(page, 'request-unknown-member');
  await pressButton(page, 'Block');
  await captureScreen(page, 'request-unknown-member-block');
});

test('request outside a chat', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/request' });
  await captureScreen(page, 'request-recipient');
});

test('open requests offline', async ({ openApp, server }) => {
  const user = await server.createUser();
  const leo = await server.createSession('leo');
  for (const note of ['Rent', 'Taxi', 'Tickets', 'Dinner']) {
    await createMoneyRequest(server, leo, user, { note });
  }
  const page = await openApp({ user, path: '/wallet' });
  await expect(getText(page, 'Dinner')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /Leo Novak.*Dinner/);
  await getText(page, 'Rent').scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests-cached');
});

test('no requests', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/requests' });
  await captureScreen(page, 'requests-empty');
});

test('notification settings', async ({ openApp, server }) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/settings/notifications',
    device: { pushPermission: 'denied' },
  });
  await page.getByRole('switch', { name: 'Payments' }).click();
  await captureScreen(page, 'notification-settings');
});
