import type { Page } from '@playwright/test';

import { pressButton } from './actions';
import type { DevServer, TestUser } from './DevServer';

export const VISA_CARD = '4242424242424242';
export const CARD_WITHOUT_FUNDS = '4000000000009995';
export const DECLINED_CARD = '4000000000000002';

/** Loads the sample country rules and billers. */
export function importCatalogue(server: DevServer): Promise<void> {
  return server.callControl('/provider/catalogue', {});
}

export function linkCard(
  server: DevServer,
  { profile }: TestUser,
  cardNumber: string,
): Promise<void> {
  return server.callControl('/provider/cards', { handle: profile.handle, cardNumber });
}

export function setLatestPaymentStatus(server: DevServer, status: string): Promise<void> {
  return server.callControl('/provider/payment-status', { status });
}

export async function submitCardForm(page: Page, cardNumber: string): Promise<void> {
  await pressButton(page, 'Add a card');
  const form = page.frameLocator('iframe[title="Hosted form"]');
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByRole('button', { name: 'Save card' }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the picker behind `opener`, chooses `option`, and waits until the picker has closed. */
export async function pickOption(page: Page, opener: RegExp, option: RegExp): Promise<void> {
  await pressButton(page, opener);
  await pressButton(page.getByRole('dialog'), option);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
