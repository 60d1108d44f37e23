import { getButton, getText, pressButton, restartApp, unlockApp } from './support/actions';
import {
  chooseMessageAction,
  createDirectChat,
  createGroupChat,
  createNumberedTexts,
  getComposer,
  getMessage,
  getStatus,
  sendTexts,
  submitText,
} from './support/chat';
import type { TestUser } from './support/DevServer';
import { attachFile, createSparseFile, SAMPLE_PHOTO_PATH } from './support/files';
import { test as baseTest, expect } from './support/fixtures';
import { closeAccount } from './support/security';

const test = baseTest.extend<{ maya: TestUser; leo: TestUser; chatId: string }>({
  maya: async ({ server }, use) => use(await server.createUser()),
  leo: async ({ server }, use) => use(await server.createUser({ displayName: 'Leo Novak' })),
  chatId: async ({ server, maya, leo }, use) => use(await createDirectChat(server, maya, leo)),
  page: async ({ openApp, maya, chatId }, use) =>
    use(await openApp({ user: maya, path: `/chats/${chatId}` })),
});

/** Runs in the page. The browser's offline mode would also stop the app from loading again. */
function simulateConnectivity(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

test('acceptance check 4: a 60 MB file is refused with a size message and nothing is uploaded', async ({
  page,
}, testInfo) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await pressButton(page, 'Attach a file');
  await attachFile(
    page,
    'Document',
    await createSparseFile(testInfo.outputPath('video.mp4'), 60 * 1024 * 1024),
  );

  await expect(page.getByRole('alert')).toContainText('up to 50 MB');
  await expect(page.getByRole('article')).toHaveCount(0);
  expect(requestUrls.filter((url) => url.endsWith('/files'))).toEqual([]);
});

test('a message counts as unread until the recipient opens the chat', async ({
  openApp,
  page,
  leo,
}) => {
  const leoPage = await openApp({ user: leo, path: '/chats' });

  await submitText(page, 'Dinner at 7?');

  await expect(getStatus(getMessage(page, 'Dinner at 7?'), 'Sent')).toBeVisible();
  await expect(leoPage.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await pressButton(leoPage, /^Maya Santos.*Dinner at 7\? 1 unread$/);
  await expect(getStatus(getMessage(page, 'Dinner at 7?'), 'Read')).toBeVisible();
});

test('the header shows the peer’s activity', async ({ openApp, page, leo, chatId }) => {
  await submitText(page, 'Dinner at 7?');
  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });

  await getComposer(leoPage).fill('Yes');

  await expect(getText(page, 'typing…')).toBeVisible();
  await pressButton(leoPage, 'Send');
  await expect(getText(page, 'online')).toBeVisible();
});

test('each change of a quoted message reaches the recipient', async ({
  openApp,
  page,
  leo,
  chatId,
}) => {
  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });
  await submitText(page, 'Dinner at 7?');
  await chooseMessageAction(getMessage(leoPage, 'Dinner at 7?'), 'Reply');
  await submitText(leoPage, 'Yes');

  await chooseMessageAction(getMessage(page, /^Dinner at 7/), 'Edit');
  await getComposer(page).fill('Dinner at www.example.com/cafe?');
  await pressButton(page, 'Save');

  await expect(getMessage(leoPage, /^Dinner at .*edited/).getByRole('link')).toHaveText(
    'www.example.com/cafe',
  );
  await chooseMessageAction(getText(getMessage(page, /^Dinner at/), /^edited/), 'Delete');
  await pressButton(page, 'Delete for everyone');
  await expect(leoPage.getByRole('article')).toHaveText([
    /^Message deleted/,
    /^Maya SantosMessage deletedYes/,
  ]);
});

test('an offline restart keeps the history, outbox and draft, and the outbox then sends in order', async ({
  openApp,
  server,
  maya,
  leo,
  chatId,
}) => {
  await sendTexts(server, leo, chatId, ['Are you there?']);
  const page = await openApp({ user: maya, path: `/chats/${chatId}` });
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tidewire.chatHistories')))
    .toContain('Are you there?');
  await page.addInitScript(simulateConnectivity, false);
  await page.evaluate(simulateConnectivity, false);
  await submitText(page, 'first');
  await submitText(page, 'second');
  await getComposer(page).fill('unfinished');

  await restartApp(page);
  await unlockApp(page);
  await expect(getComposer(page)).toHaveValue('unfinished');
  await expect(getMessage(page, 'Are you there?')).toBeVisible();
  await expect(getStatus(page.getByRole('article'), 'Sending')).toHaveCount(2);
  await page.evaluate(simulateConnectivity, true);

  await expect(getStatus(page.getByRole('article'), 'Sent')).toHaveCount(2);
  const { data } = await server
    .createApiClient(leo)
    .GET('/chats/{chatId}/sync', { params: { path: { chatId } } });
  expect(data?.items.map(({ body }) => body)).toEqual(['Are you there?', 'first', 'second']);
});

test('a cancelled upload leaves no message', async ({ page }) => {
  await page.route('**/files', () => undefined, { times: 1 });
  await pressButton(page, 'Attach a file');
  await attachFile(page, 'Document', {
    name: 'Draft.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });

  await pressButton(page, 'Cancel upload');

  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a failed upload reaches the recipient after a retry', async ({
  openApp,
  page,
  leo,
  chatId,
}) => {
  const problem = {
    title: 'Internal Server Error',
    status: 500,
    code: 'internal_error',
    detail: '',
  };
  await page.route('**/files', (route) => route.fulfill({ status: 500, json: problem }), {
    times: 1,
  });
  await pressButton(page, 'Attach a file');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await pressButton(page, 'Retry');

  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });
  await expect(getButton(leoPage, /^View photo/).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(leoPage.getByRole('article')).toHaveCount(1);
});

test.describe('a long chat', () => {
  test.beforeEach(async ({ server, maya, chatId }) => {
    await sendTexts(server, maya, chatId, [
      'The gate code is 4821',
      ...createNumberedTexts('Old', 150),
    ]);
    const params = { path: { chatId } };
    await server
      .createApiClient(maya)
      .PUT('/chats/{chatId}/read-sequence', { params, body: { sequence: 151 } });
  });

  test('opens at the unread marker', async ({ openApp, server, maya, leo, chatId }) => {
    await sendTexts(server, leo, chatId, createNumberedTexts('New', 70));
    const page = await openApp({ user: maya, path: '/chats' });

    await pressButton(page, /^Leo Novak.*70 unread$/);

    await expect(getText(page, 'Unread messages')).toBeInViewport();
    await expect(getText(page, 'New 1')).toBeInViewport();
    expect(await page.getByRole('article').count()).toBeLessThan(60);
  });

  test('opens at a search result, with a way to its end', async ({ openApp, maya }) => {
    const page = await openApp({ user: maya, path: '/chats' });

    await page.getByLabel('Search chats and messages').fill('gate code');
    await pressButton(page, /^Leo Novak.*4821$/);

    await expect(getText(page, 'The gate code is 4821')).toBeInViewport();
    await pressButton(page, 'Go to the latest message');
    await expect(getText(page, 'Old 150')).toBeInViewport();
  });

  test('keeps its latest message in view when the composer grows', async ({ page }) => {
    await expect(getText(page, 'Old 150')).toBeInViewport();

    await getComposer(page).fill('1\n2\n3\n4\n5');

    await expect(getText(page, 'Old 150')).toBeInViewport({ ratio: 1 });
  });

  test('loads older pages on scroll', async ({ page }) => {
    await getText(page, 'Old 150').hover();

    await expect(async () => {
      await page.mouse.wheel(0, -3000);
      await expect(getText(page, 'The gate code is 4821')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50], timeout: 20_000 });
  });
});

test('a member follows the changes of a new group live', async ({ openApp, server, maya, leo }) => {
  const rosa = await server.createUser({ displayName: 'Rosa Santos' });
  const page = await openApp({ user: maya, path: '/chats' });
  async function pickUser({ profile }: TestUser) {
    await page.getByLabel('Name, @handle or phone').fill(profile.handle);
    await pressButton(page, /^Find @/);
  }
  await pressButton(page, 'New group');
  await page.getByLabel('Group name').fill('Flat 3B');
  await pickUser(leo);
  await pressButton(page, 'Create group');
  const leoPage = await openApp({ user: leo, path: '/chats' });
  await pressButton(leoPage, /^Flat 3B/);

  await pressButton(page, /^Flat 3B/);
  await page.getByLabel('Group name').fill('Flat 4A');
  await pressButton(page, 'Save name');
  await pressButton(page, 'Add members');
  await pickUser(rosa);
  await pressButton(page, 'Add 1 member');

  await expect(getText(leoPage, 'Maya Santos added Rosa Santos')).toBeVisible();
  await expect(getButton(leoPage, 'Flat 4A 3 members')).toBeVisible();
  await pressButton(page, /^Leo Novak/);
  await pressButton(page, 'Remove from group');
  await pressButton(page, 'Remove');
  await expect(getText(leoPage, 'You’re not in this chat')).toBeVisible();
});

test('leaving a group removes it from the list', async ({ openApp, server, maya, leo }) => {
  const groupId = await createGroupChat(server, maya, [leo]);
  const page = await openApp({ user: maya, path: `/chats/${groupId}/details` });

  await pressButton(page, 'Leave group');
  await pressButton(page.getByRole('dialog'), 'Leave group');

  await expect(getText(page, 'No chats yet')).toBeVisible();
});

test('a blocked unknown sender cannot write until unblocked', async ({
  openApp,
  page,
  maya,
  leo,
  chatId,
}) => {
  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });
  await submitText(leoPage, 'Hello');
  await expect(getText(page, 'Unknown sender')).toBeVisible();
  await pressButton(page, 'Block');
  await pressButton(page.getByRole('dialog'), 'Block');
  await expect(getText(page, 'You’ve blocked Leo Novak.')).toBeVisible();

  await submitText(leoPage, 'It’s Leo');
  await expect(getStatus(getMessage(leoPage, 'It’s Leo'), 'Not sent')).toBeVisible();
  const settingsPage = await openApp({ user: maya, path: '/blocked-users' });
  await pressButton(settingsPage, 'Unblock');
  await expect(getText(settingsPage, 'Nobody is blocked')).toBeVisible();
  await pressButton(leoPage, 'Retry');

  await expect(getMessage(page, 'It’s Leo')).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
});

test('a chat with a closed account is read-only and named in the user’s language', async ({
  openApp,
  server,
  maya,
  leo,
  chatId,
}) => {
  await sendTexts(server, maya, chatId, ['Hello']);
  await closeAccount(server, leo);
  const page = await openApp({ user: maya, path: `/chats/${chatId}` });

  await page.evaluate(() => window.tidewireControls.setLanguage('de'));

  await expect(getText(page, 'Geschlossenes Konto')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
