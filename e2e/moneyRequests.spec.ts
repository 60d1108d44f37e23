import { getButton, getText, openTab, pressButton, typePin } from './support/actions';
import { createGroupChat } from './support/chat';
import { expect, test } from './support/fixtures';
import { createFundedUser, createMoneyRequest, payMoneyRequest } from './support/moneyRequests';

test('acceptance check 5: a paid request shows Paid for both users and moves the money', async ({
  openApp,
  server,
}) => {
  const maya = await createFundedUser(server, 'Maya Santos');
  const leo = await createFundedUser(server, 'Leo Novak');
  const mayaPage = await openApp({ user: maya, path: `/chats/new?userId=${leo.profile.id}` });
  const leoPage = await openApp({ user: leo, path: '/chats' });

  await pressButton(mayaPage, 'Request or send money');
  await pressButton(mayaPage, 'Request money');
  await mayaPage.getByRole('textbox', { name: 'You request' }).fill('15.00');
  await pressButton(mayaPage, 'Send request');
  await pressButton(leoPage, /Requests €15\.00/);
  await pressButton(leoPage, 'Pay');
  await typePin(leoPage);
  await pressButton(mayaPage, 'Dismiss notification');
  await pressButton(leoPage, 'Done');

  for (const [page, expectedBalance] of [
    [mayaPage, /Euro.*€115\.00/],
    [leoPage, /Euro.*€85\.00/],
  ] as const) {
    await expect(getText(page, 'Paid')).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Wallet');
    await expect(getButton(page, expectedBalance)).toBeVisible();
  }
});

test('an unknown user’s request appears in the wallet, and is paid from another currency', async ({
  openApp,
  server,
}) => {
  const aiko = await server.createUser({ balances: [{ currency: 'JPY', amountMinor: 10_000 }] });
  const page = await openApp({ user: aiko, path: '/wallet' });

  await createMoneyRequest(server, await createFundedUser(server, 'Leo Novak'), aiko);
  await pressButton(page, /Leo Novak.*To pay/);
  await expect(getButton(page.getByRole('alert'), 'Block')).toBeVisible();
  await pressButton(page, 'Pay');
  await expect(getText(page, '¥2,410')).toBeVisible();
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'No open requests')).toBeVisible();
});

test('cards show a declined, a cancelled and an expired request', async ({ openApp, server }) => {
  const maya = await server.createUser();
  const leo = await createFundedUser(server, 'Leo Novak');
  const { chatId } = await createMoneyRequest(server, leo, maya);
  await createMoneyRequest(server, maya, leo);
  const page = await openApp({ user: maya, path: `/chats/${chatId}` });

  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline request');
  await pressButton(page, 'Cancel request');
  await pressButton(page.getByRole('dialog'), 'Cancel request');
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await createMoneyRequest(server, leo, maya);
  await server.advanceClock(7 * 86_400);
  await server.callControl('/jobs/run', { name: 'expire_money_requests' });

  await expect(getText(page, 'Declined')).toBeVisible();
  await expect(getText(page, 'Expired')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeHidden();
});

test('a split bill adds up exactly and shows who has paid', async ({ openApp, server }) => {
  const maya = await server.createUser();
  const leo = await createFundedUser(server, 'Leo Novak');
  const groupId = await createGroupChat(server, maya, [
    leo,
    await createFundedUser(server, 'Omar Haddad'),
  ]);
  const page = await openApp({ user: maya, path: `/chats/${groupId}` });

  await pressButton(page, 'Request money');
  await openTab(page, 'Split a bill');
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Bill total' }).fill('100');
  await pressButton(page, 'Send request');
  await expect(page.getByLabel('You, €33.34, Paid')).toBeVisible();
  const { data } = await server.createApiClient(leo).GET('/money-requests');
  await payMoneyRequest(server, leo, data?.items[0]?.id ?? '');

  await expect(page.getByLabel('Leo Novak, €33.33, Paid')).toBeVisible();
  await expect(page.getByLabel('Omar Haddad, €33.33, Not paid yet')).toBeVisible();
});

test('a request whose response is lost is created once', async ({ openApp, server }) => {
  const leo = await createFundedUser(server, 'Leo Novak');
  const page = await openApp({
    user: await server.createUser(),
    path: `/request?handle=${leo.profile.handle}&amountMinor=1500`,
  });
  await page.route(
    '**/money-requests',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Send request');
  await expect(getText(page, /We can’t reach Tidewire/)).toBeVisible();
  await pressButton(page, 'Send request');

  await expect(getText(page, 'You requested')).toBeVisible();
  expect((await server.createApiClient(leo).GET('/money-requests')).data?.items).toHaveLength(1);
});

test('money sent from a chat appears there, and links to the receipt and back', async ({
  openApp,
  server,
}) => {
  const rosa = await server.createUser({ displayName: 'Rosa Santos' });
  const page = await openApp({
    user: await createFundedUser(server, 'Maya Santos'),
    path: `/chats/new?userId=${rosa.profile.id}`,
  });

  await pressButton(page, 'Request or send money');
  await pressButton(page, 'Send money');
  await page.getByRole('textbox', { name: 'You send' }).fill('30');
  await pressButton(page, 'Review');
  await typePin(page);
  await pressButton(page, 'Done');
  await pressButton(page, /You sent.*€30\.00/);
  await expect(getText(page, 'Sent to Rosa')).toBeVisible();
  await pressButton(page, 'Message Rosa');

  await expect(getButton(page, 'Request or send money')).toBeVisible();
});
