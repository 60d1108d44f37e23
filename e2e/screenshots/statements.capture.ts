import { getText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test.use({ isSeeded: true });

test('statement and spending', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/statement' });
  await captureScreen(page, 'statement');
  await pressButton(page, 'Spending');
  await captureScreen(page, 'spending');
  for (let monthCount = 0; monthCount < 11; monthCount++) await pressButton(page, 'Previous month');
  await captureScreen(page, 'spending-empty');
  await page.route('**/spending?*', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Previous month');
  await expect(getText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'spending-error');
});
