import { appendFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

export const SCREENSHOTS_DIRECTORY = 'screenshots';
export const CAPTURED_PATHS_FILE = `${SCREENSHOTS_DIRECTORY}/paths.txt`;

const LAYOUT_DELAY_MS = 400;

const LIGHT_VARIANT = {
  name: 'light',
  colorScheme: 'light',
  language: 'system',
  viewport: { width: 390, height: 844 },
} as const;
const VARIANTS = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  { ...LIGHT_VARIANT, name: 'german-small', language: 'de', viewport: { width: 320, height: 568 } },
] as const;

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate(
    (language) => window.tidewireControls.setLanguage(language),
    variant.language,
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Saves the current screen in light, in dark on a large phone, and in German on a small one. */
export async function saveScreenshots(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await prepareVariant?.();
    await page.screenshot({
      path: `${SCREENSHOTS_DIRECTORY}/${variant.name}/${name}.png`,
      style: '#dev-inbox { display: none }',
    });
  }
  await applyVariant(page, LIGHT_VARIANT);
}

/** Saves the screenshots, and counts the current route as captured. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveScreenshots(page, name);
  await appendFile(CAPTURED_PATHS_FILE, `${new URL(page.url()).pathname}\n`);
}

/** Submits an invalid form in each variant, because its errors keep the language of the submission. */
export async function captureFormErrors(submitButton: Locator, name: string): Promise<void> {
  const page = submitButton.page();
  const buttonHandle = await submitButton.elementHandle();
  await saveScreenshots(page, name, async () => {
    await buttonHandle?.click();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  });
}
