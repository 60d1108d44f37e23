import { getButton, getText, pressButton, restartApp, unlockApp } from './support/actions';
import {
  blockUser,
  chooseMessageAction,
  createDirectChat,
  createGroupChat,
  createNumberedTexts,
  getComposer,
  getMessage,
  getStatus,
  pickMember,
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

test('an edit reaches the recipient', async ({ openApp, page, leo, chatId }) => {
  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });
  await submitText(page, 'Dinner at 7?');

  await chooseMessageAction(getMessage(page, 'Dinner at 7?'), 'Edit');
  await getComposer(page).fill('Dinner at www.example.com/cafe?');
  await pressButton(page, 'Save');

  await expect(getMessage(leoPage, /^Dinner at .*edited/).getByRole('link')).toHaveText(
    'www.example.com/cafe',
  );
});

test('a deletion also removes the text from a reply', async ({ openApp, page, leo, chatId }) => {
  const leoPage = await openApp({ user: leo, path: `/chats/${chatId}` });
  await submitText(page, 'Dinner at 7?');
  await chooseMessageAction(getMessage(leoPage, 'Dinner at 7?'), 'Reply');
  await submitText(leoPage, 'Yes');

  await chooseMessageAction(getMessage(page, /^Dinner at 7/), 'Delete');
  await pressButton(page, 'Delete for everyone');

  await expect(getMessage(leoPage, /^Message deleted/)).toBeVisible();
  await expect(getMessage(leoPage, /^Maya SantosMessage deletedYes/)).toBeVisible();
});

test('an offline restart restores the conversation', async ({ page, server, leo, chatId }) => {
  await sendTexts(server, leo, chatId, ['Are you there?']);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tidewire.chatHistories')))
    .toContain('Are you there?');
  await page.addInitScript(simulateConnectivity, false);
  await page.evaluate(simulateConnectivity, false);
  await submitText(page, 'queued');
  await getComposer(page).fill('unfinished');

  await restartApp(page);
  await unlockApp(page);

  await expect(getMessage(page, 'Are you there?')).toBeVisible();
  await expect(getStatus(getMessage(page, 'queued'), 'Sending')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('unfinished');
});

test('messages written offline are sent in order after a reconnect', async ({
  page,
  server,
  leo,
  chatId,
}) => {
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await page.evaluate(simulateConnectivity, false);
  await submitText(page, 'first');
  await submitText(page, 'second');
  await expect(getStatus(page.getByRole('article'), 'Sending')).toHaveCount(2);

  await page.evaluate(simulateConnectivity, true);

  await expect(getStatus(page.getByRole('article'), 'Sent')).toHaveCount(2);
  const { data } = await server
    .createApiClient(leo)
    .GET('/chats/{chatId}/sync', { params: { path: { chatId } } });
  expect(data?.items.map(({ body }) => body)).toEqual(['first', 'second']);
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

test('a member’s header follows the group’s settings', async ({ openApp, server, maya, leo }) => {
  const rosa = await server.createUser({ displayName: 'Rosa Santos' });
  const groupId = await createGroupChat(server, maya, [leo]);
  const page = await openApp({ user: maya, path: `/chats/${groupId}/details` });
  const leoPage = await openApp({ user: leo, path: `/chats/${groupId}` });

  await page.getByLabel('Group name').fill('Flat 4A');
  await pressButton(page, 'Save name');
  await pressButton(page, 'Add members');
  await pickMember(page, rosa);
  await pressButton(page, 'Add 1 member');

  await expect(getButton(leoPage, 'Flat 4A 3 members')).toBeVisible();
});

test('a removed member’s open group closes', async ({ openApp, server, maya, leo }) => {
  const groupId = await createGroupChat(server, maya, [leo]);
  const page = await openApp({ user: maya, path: `/chats/${groupId}/details` });
  const leoPage = await openApp({ user: leo, path: `/chats/${groupId}` });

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

test('an unknown sender can be blocked from the chat', async ({ page, server, leo, chatId }) => {
  await sendTexts(server, leo, chatId, ['Hello']);

  await pressButton(page, 'Block');
  await pressButton(page.getByRole('dialog'), 'Block');

  await expect(getText(page, 'You’ve blocked Leo.')).toBeVisible();
});

test('a rejected message can be retried after an unblock', async ({
  openApp,
  page,
  server,
  maya,
  leo,
}) => {
  await blockUser(server, leo, maya);
  await submitText(page, 'It’s Maya');
  await expect(getStatus(getMessage(page, 'It’s Maya'), 'Not sent')).toBeVisible();
  const leoPage = await openApp({ user: leo, path: '/blocked-users' });

  await pressButton(leoPage, 'Unblock');
  await expect(getText(leoPage, 'Nobody is blocked')).toBeVisible();
  await pressButton(page, 'Retry');

  await expect(getStatus(getMessage(page, 'It’s Maya'), 'Sent')).toBeVisible();
});

test('a chat with a closed account is read-only', async ({
  openApp,
  server,
  maya,
  leo,
  chatId,
}) => {
  await sendTexts(server, maya, chatId, ['Hello']);
  await closeAccount(server, leo);
  const page = await openApp({ user: maya, path: `/chats/${chatId}` });

  await expect(getText(page, 'Closed account')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
