import { getText, pressButton, readFakeDevice, restartApp, unlockApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { createFundedUser, createMoneyRequest, payMoneyRequest } from './support/moneyRequests';

test('the banner of incoming money opens the receipt', async ({ openApp, server }) => {
  const maya = await createFundedUser(server, 'Maya Santos');
  const leo = await createFundedUser(server, 'Leo Novak');
  const request = await createMoneyRequest(server, maya, leo);
  const page = await openApp({ user: maya, path: '/wallet' });
  await expect(getText(page, '€100.00').first()).toBeVisible();

  await payMoneyRequest(server, leo, request.id);
  await pressButton(page, /Leo Novak.*Sent you €15\.00/);

  await expect(page).toHaveURL(/\/transactions\/[\w-]+$/);
  await expect(getText(page, 'Completed')).toBeVisible();
});

test('a tapped push opens its chat after the unlock', async ({ openApp, server }) => {
  const maya = await server.createUser();
  const page = await openApp({ user: maya });
  await page.waitForFunction(() => window.tidewireControls.fakeDevice.pushToken);
  const { pushToken } = await readFakeDevice(page);
  const listPushes = () =>
    server.callControl<{ data: Record<string, string> }[]>(`/push/${pushToken}`);
  await restartApp(page);
  await createMoneyRequest(server, await createFundedUser(server, 'Leo Novak'), maya);
  await expect.poll(listPushes).toHaveLength(1);

  for (const { data } of await listPushes()) {
    await page.evaluate((event) => window.tidewireControls.firePushEvent(event), {
      type: 'tap',
      data,
    } as const);
  }
  await expect(getText(page, 'Leo requests')).toBeHidden();
  await unlockApp(page);

  await expect(getText(page, 'Leo requests')).toBeVisible();
});

test('money that arrives while the socket is disconnected shows after the reconnect', async ({
  openApp,
  server,
}) => {
  const maya = await createFundedUser(server, 'Maya Santos');
  const page = await openApp({ user: maya, path: '/wallet' });
  let isSocketReachable = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer();
    if (!isSocketReachable) socket.onMessage(() => void socket.close());
  });
  await restartApp(page);
  await unlockApp(page);
  await expect(getText(page, '€100.00').first()).toBeVisible();

  await server.callControl('/deposits', {
    handle: maya.profile.handle,
    currency: 'EUR',
    amountMinor: 20_00,
  });
  isSocketReachable = true;

  await expect(getText(page, '€120.00').first()).toBeVisible({ timeout: 20_000 });
});
