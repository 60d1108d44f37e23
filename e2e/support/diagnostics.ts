import type { Page, TestInfo } from '@playwright/test';

/** Writes to stdout, because CI keeps no file from `test-results`. */
export function printDiagnostic(testInfo: TestInfo, name: string, text: string): void {
  process.stdout.write(`--- ${name} of "${testInfo.title}"\n${text}\n`);
}

/** Prints the accessibility tree, and the browser's console, which includes each failed request. */
export async function printPageDiagnostics(testInfo: TestInfo, page: Page): Promise<void> {
  const messages = await page.consoleMessages();
  printDiagnostic(testInfo, 'console', messages.map((message) => message.text()).join('\n'));
  printDiagnostic(testInfo, 'screen', await page.locator('body').ariaSnapshot());
}

/** Replaces `screenshot: 'only-on-failure'`, which also captures the pages that a passed test closes. */
export async function attachScreenshot(testInfo: TestInfo, page: Page): Promise<void> {
  const path = testInfo.outputPath(`screenshot-${testInfo.attachments.length}.png`);
  await page.screenshot({ path });
  await testInfo.attach('screenshot', { path });
}
