import type { Page } from '@playwright/test';

import { getButton, getText, openTab, pressButton, typePin } from './support/actions';
import { pickMember } from './support/chat';
import { expect, test } from './support/fixtures';
import { createFundedUser, createMoneyRequest } from './support/moneyRequests';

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

test('a request in the wallet is paid from another currency', async ({ openApp, server }) => {
  const aiko = await server.createUser({ balances: [{ currency: 'JPY', amountMinor: 10_000 }] });
  const page = await openApp({ user: aiko, path: '/wallet' });

  await createMoneyRequest(server, await createFundedUser(server, 'Leo Novak'), aiko);
  await pressButton(page, /Leo Novak.*To pay/);
  await pressButton(page, 'Pay');
  await expect(getText(page, '¥2,410')).toBeVisible();
  await typePin(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'No open requests')).toBeVisible();
});

test('a bill is split exactly among the members of a new group', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/request' });

  await pressButton(page, /^New group/);
  await page.getByLabel('Group name').fill('Friday dinner');
  await pickMember(page, await server.createUser({ displayName: 'Leo Novak' }));
  await pickMember(page, await server.createUser({ displayName: 'Omar Haddad' }));
  await pressButton(page, 'Create group');
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Bill total' }).fill('100');
  await pressButton(page, 'Send request');

  await expect(page.getByLabel('You, €33.34, Paid')).toBeVisible();
  await expect(page.getByLabel('Leo Novak, €33.33, Not paid yet')).toBeVisible();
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

test.describe('money sent from a chat', () => {
  let page: Page;

  test.beforeEach(async ({ openApp, server }) => {
    const rosa = await server.createUser({ displayName: 'Rosa Santos' });
    page = await openApp({
      user: await createFundedUser(server, 'Maya Santos'),
      path: `/chats/new?userId=${rosa.profile.id}`,
    });
    await pressButton(page, 'Request or send money');
    await pressButton(page, 'Send money');
    await page.getByRole('textbox', { name: 'You send' }).fill('30');
    await pressButton(page, 'Review');
    await typePin(page);
  });

  test('has a card that opens the receipt', async () => {
    await pressButton(page, 'Done');

    await pressButton(page, /You sent.*€30\.00/);

    await expect(getText(page, 'Sent to Rosa')).toBeVisible();
  });

  test('has a receipt that opens the chat', async () => {
    await pressButton(page, 'Message Rosa');

    await expect(getButton(page, 'Request or send money')).toBeVisible();
  });
});
