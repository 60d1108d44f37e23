import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import sirv from 'sirv';

import type { Credentials } from '@/store/sessionStore';
import { derivePinHash } from '@/utils/pin';

import type { LaunchOptions } from '../../dev/browser/controls';
import { unlockApp } from './actions';
import { WEB_DIRECTORY } from './buildArtifacts';
import { DevServer, PIN, type TestUser } from './DevServer';
import { attachScreenshot, printDiagnostic, printPageDiagnostics } from './diagnostics';

type AppOptions = {
  user?: TestUser;
  path?: string;
  device?: LaunchOptions['device'];
  isLocked?: boolean;
};

type TestFixtures = {
  isSeeded: boolean;
  server: DevServer;
  /** Opens the app on a new device. With `user`, it is signed in, and unlocked unless `isLocked`. */
  openApp: (options?: AppOptions) => Promise<Page>;
};

/** Stores the credentials for this load only. `storageState` would start a second renderer for them. */
async function loadSignedInApp(
  page: Page,
  path: string,
  { token, profile }: TestUser,
): Promise<void> {
  const credentials: Credentials = {
    version: 1,
    token,
    profile,
    pinSalt: 'salt',
    pinHash: derivePinHash(PIN, 'salt'),
    failedPinCount: 0,
    pinLockedUntilMs: 0,
    biometricStatus: 'disabled',
  };
  const script = await page.addInitScript(
    (json) => localStorage.setItem('fake.credentials', json),
    JSON.stringify(credentials),
  );
  await page.goto(path);
  await script.dispose();
}

function collectErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // The browser logs each failed request itself; such a message has no arguments.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, { appUrl: string }>({
  isSeeded: [false, { option: true }],

  appUrl: [
    async ({}, use) => {
      const webServer = http
        .createServer(sirv(WEB_DIRECTORY, { single: true }))
        .listen(0, '127.0.0.1');
      await once(webServer, 'listening');
      await use(`http://127.0.0.1:${(webServer.address() as AddressInfo).port}`);
      webServer.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ isSeeded }, use, testInfo) => {
    const server = await DevServer.start(isSeeded);
    await use(server);
    await server.stop();
    if (testInfo.status !== 'passed') printDiagnostic(testInfo, 'server output', server.output);
  },

  openApp: async ({ browser, appUrl, server }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ user, path = '/', device, isLocked } = {}) => {
      const context = await browser.newContext({ baseURL: appUrl });
      contexts.push(context);
      await context.addInitScript(
        (options) => {
          window.tidewireLaunchOptions = options;
        },
        { serverUrl: server.url, device },
      );
      const page = await context.newPage();
      collectErrors(page, errors);
      if (user) await loadSignedInApp(page, path, user);
      else await page.goto(path);
      if (user && !isLocked) await unlockApp(page);
      return page;
    });
    if (testInfo.status !== 'passed') {
      for (const page of contexts.flatMap((context) => context.pages())) {
        await printPageDiagnostics(testInfo, page);
        await attachScreenshot(testInfo, page);
      }
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors logged by the app').toEqual([]);
  },
});

export { expect };
