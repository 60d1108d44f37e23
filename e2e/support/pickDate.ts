import type { Page } from '@playwright/test';

import { pressButton } from './actions';

/** Sets the `DateField` or `TimeField` with `label` to YYYY-MM-DD or HH:MM. */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByLabel('Fake date picker').fill(value);
  await page.keyboard.press('Enter');
}
