import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeDevice } from '../../dev/fakes/fakeDevice';
import { type DevServer, PIN } from './DevServer';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds text on the screen on top; the screens below it stay in the page, hidden. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope
    .getByText(text, { exact: true })
    .and(scope.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function typePin(page: Page, pin = PIN): Promise<void> {
  const pad = page.getByRole('group', { name: 'Enter your PIN' });
  for (const digit of pin) await pressButton(pad, digit);
}

export async function unlockApp(page: Page): Promise<void> {
  await typePin(page);
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeHidden();
}

/** Restarts the app, which leaves it locked. */
export async function restartApp(page: Page, device?: Partial<FakeDevice>): Promise<void> {
  const options = await page.evaluate(() => window.tidewireLaunchOptions);
  await page.context().addInitScript(
    (launchOptions) => {
      window.tidewireLaunchOptions = launchOptions;
    },
    { ...options, device: { ...options?.device, ...device } },
  );
  await page.reload();
}

export function readFakeDevice(page: Page): Promise<FakeDevice> {
  return page.evaluate(() => window.tidewireControls.fakeDevice);
}

/** Dismisses the dev inbox banner and types the code that it shows. */
export async function typeOneTimeCode(page: Page, server: DevServer): Promise<void> {
  await pressButton(page, 'Dev inbox');
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await server.readLatestCode());
}

export async function verifyPhone(
  page: Page,
  server: DevServer,
  phone = '+44 7400 123456',
): Promise<void> {
  await page.getByLabel('Phone number').fill(phone);
  await pressButton(page, 'Send me a code');
  await typeOneTimeCode(page, server);
}

export async function submitProfile(page: Page, handle: string): Promise<void> {
  await page.getByLabel('Full name').fill('Nina Berg');
  await page.getByLabel('Handle').fill(handle);
  await pressButton(page, 'Continue');
}
