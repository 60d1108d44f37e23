import type { Page } from '@playwright/test';

import { getText, pressButton, typePin } from './actions';
import type { DevServer, TestUser } from './DevServer';
import { expect } from './fixtures';
import { sendEuros } from './transfers';

export const NEW_PIN = '802461';
export const RECOVERY_CODE_PATTERN = /^(\w{4}-){3}\w{4}$/;

export async function chooseNewPin(page: Page): Promise<void> {
  await expect(getText(page, 'Choose a new PIN')).toBeVisible();
  await typePin(page, NEW_PIN);
  await typePin(page, NEW_PIN);
}

/** Turns fingerprint unlock on from the Settings screen. */
export async function enableFingerprint(page: Page): Promise<void> {
  const fingerprintSwitch = page.getByRole('switch', { name: 'Fingerprint unlock' });
  await fingerprintSwitch.click();
  await typePin(page);
  await expect(fingerprintSwitch).toBeChecked();
}

/** Sends the request from the method step of a PIN reset, and returns its reference. */
export async function requestStaffReset(page: Page): Promise<string> {
  await pressButton(page, /^Ask support/);
  await pressButton(page, 'Request a reset');
  return getText(page, /^\w{4}-\w{4}$/).innerText();
}

export async function createRecoveryCode(server: DevServer, user: TestUser): Promise<string> {
  const { data, error } = await server.createApiClient(user).POST('/me/recovery-code');
  if (error) throw new Error(`POST /me/recovery-code failed: code=${error.code}`);
  return data.code;
}

/** Completes a PIN reset from its method step, and declines a new recovery code. */
export async function submitRecoveryCode(page: Page, recoveryCode: string): Promise<void> {
  await pressButton(page, /^Use recovery code/);
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Reset PIN');
  await pressButton(page, 'Not now');
}

export async function closeAccount(server: DevServer, user: TestUser): Promise<void> {
  const { error } = await server.createApiClient(user).POST('/me/closure');
  expect(error).toBeUndefined();
}

/** Sends 1.00 EUR to a new user through the API, and returns the error code if it is refused. */
export async function sendOneEuro(
  server: DevServer,
  sender: TestUser,
): Promise<string | undefined> {
  const recipient = await server.createUser();
  const { error } = await sendEuros(server, sender, recipient, 100);
  return error?.code;
}
