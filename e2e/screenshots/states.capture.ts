import type { Page, Route } from '@playwright/test';

import { unlockApp } from '../support/actions';
import { saveScreenshots } from '../support/capture';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

const QUERY_RETRY_DELAY_MS = 1000;
/** No object has this ID. */
const ID = '01940000-0000-7000-8000-000000000001';

const DATA_ROUTES = {
  home: '/',
  widgets: '/widgets',
  wallet: '/wallet',
  balance: '/balances/EUR',
  'open-currency': '/open-currency',
  transactions: '/transactions',
  receipt: `/transactions/${ID}`,
  spending: '/spending',
  statement: '/statement',
  send: '/send',
  exchange: '/exchange',
  request: '/request',
  requests: '/requests',
  'top-up': '/top-up',
  'cash-out': '/cash-out',
  methods: '/methods',
  bills: '/bills',
  bill: `/bills/${ID}`,
  'saved-biller': `/saved-billers/${ID}`,
  loans: '/loans',
  'loan-application': '/loans/apply',
  loan: `/loans/${ID}`,
  'loan-repayment': `/loans/${ID}/repay`,
  parcels: '/parcels',
  parcel: `/parcels/${ID}`,
  'parcel-form': `/parcels/${ID}/edit`,
  'us-address': '/us-address',
  'delivery-address': '/delivery-address',
  chats: '/chats',
  'new-chat': '/chats/new',
  'new-group': '/chats/new-group',
  chat: `/chats/${ID}`,
  'chat-details': `/chats/${ID}/details`,
  'add-members': `/chats/${ID}/add-members`,
  photo: `/photos/${ID}`,
  'blocked-users': '/blocked-users',
  calls: '/calls',
  'call-credit': '/call-credit',
  'phone-link': '/phone-link',
  assistant: '/assistant',
  reminders: '/reminders',
  'personal-details': '/personal-details',
  fact: `/personal-details/${ID}`,
  settings: '/settings',
  devices: '/settings/devices',
  notifications: '/settings/notifications',
  freeze: '/settings/freeze',
  'recovery-code': '/settings/recovery-code',
  'pin-reset': '/settings/pin-reset',
  'close-account': '/settings/close-account',
};

function failRequest(route: Route): Promise<void> {
  const status = 503;
  return route.fulfill({ status, json: { status, code: 'service_unavailable' } });
}

/** Leaves API requests pending. The returned function fails them, and all later ones. */
async function suspendRequests(page: Page, server: DevServer): Promise<() => Promise<void>> {
  const isApiUrl = ({ origin, pathname }: URL) =>
    origin === server.url && !pathname.startsWith('/health');
  const pendingRoutes: Route[] = [];
  await page.route(isApiUrl, (route) => pendingRoutes.push(route));
  return async () => {
    await page.route(isApiUrl, failRequest);
    await Promise.all(pendingRoutes.map(failRequest));
  };
}

for (const [name, path] of Object.entries(DATA_ROUTES)) {
  test(`${name} without data`, async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createUser(), path, isLocked: true });
    const failRequests = await suspendRequests(page, server);
    await unlockApp(page);
    await saveScreenshots(page, `states/${name}-loading`);

    await page.context().setOffline(true);
    await failRequests();
    await page.waitForTimeout(QUERY_RETRY_DELAY_MS);
    await saveScreenshots(page, `states/${name}-offline`);

    await page.context().setOffline(false);
    await page.waitForTimeout(QUERY_RETRY_DELAY_MS);
    await saveScreenshots(page, `states/${name}-error`);
  });
}

test('unknown route', async ({ openApp }) => {
  const page = await openApp({ path: '/unknown' });
  await expect(page.getByRole('heading')).toBeVisible();
  await saveScreenshots(page, 'states/not-found');
});

test('unknown object', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: `/loans/${ID}` });
  await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
  await saveScreenshots(page, 'states/object-not-found');
});
