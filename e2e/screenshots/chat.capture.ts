import { getText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import {
  blockUser,
  chooseMessageAction,
  createDirectChat,
  createGroupChat,
  getComposer,
  getMessage,
  getStatus,
  openMessageActions,
  sendTexts,
  submitText,
} from '../support/chat';
import { attachFile, createSparseFile, SAMPLE_PHOTO_PATH } from '../support/files';
import { expect, test } from '../support/fixtures';
import { closeAccount } from '../support/security';

test.use({ isSeeded: true });

test('chats', async ({ openApp, server }, testInfo) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/chats' });
  await captureScreen(page, 'chats');
  await page.getByRole('textbox', { name: 'Search' }).fill('le');
  await captureScreen(page, 'chats-search');
  await page.getByRole('textbox', { name: 'Search' }).fill('zeppelin');
  await expect(getText(page, 'Nothing found')).toBeVisible();
  await captureScreen(page, 'chats-search-empty');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Leo Novak/);
  await captureScreen(page, 'chat');
  await openMessageActions(getMessage(page, 'Perfect, what'));
  await captureScreen(page, 'chat-message-actions');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'chat-edit');
  await pressButton(page, 'Cancel editing');
  await chooseMessageAction(getMessage(page, 'I booked the train'), 'Reply');
  await getComposer(page).fill(
    'Is it the early one? The timetable is at https://example.com/lisbon.',
  );
  await captureScreen(page, 'chat-reply');
  await pressButton(page, 'Send');
  await pressButton(page, 'Attach a file');
  await attachFile(
    page,
    'Document',
    await createSparseFile(testInfo.outputPath('video.mp4'), 60_000_000),
  );
  await captureScreen(page, 'chat-file-too-large');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await expect(
    page.getByRole('button', { name: /^View photo/ }).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await captureScreen(page, 'chat-photo');
  await page.context().setOffline(true);
  await submitText(page, 'See you at the station');
  await captureScreen(page, 'chat-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-offline');
});

test('groups', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createSession('maya'), path: '/chats' });
  await pressButton(page, /^Santos family/);
  await captureScreen(page, 'chat-group');
  await pressButton(page, /^Santos family/);
  await captureScreen(page, 'group-settings');
  await pressButton(page, /^Leo Novak/);
  await captureScreen(page, 'group-member');
  await pressButton(page, 'Remove from group');
  await captureScreen(page, 'group-remove-member');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Leave group');
  await captureScreen(page, 'group-leave');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add members');
  await captureScreen(page, 'group-add-members');
  for (let screenCount = 0; screenCount < 3; screenCount += 1) await pressButton(page, 'Back');
  await pressButton(page, 'New group');
  await page.getByLabel('Group name').fill('Lisbon trip');
  await pressButton(page, /^Leo Novak/);
  await pressButton(page, /^Aiko Kimura/);
  await captureScreen(page, 'new-group');
});

test('first contact', async ({ openApp, server }) => {
  const user = await server.createUser();
  const peer = await server.createUser({ displayName: 'Maximilian Alexander von Hohenstein-Berg' });
  const page = await openApp({ user, path: '/chats' });
  await captureScreen(page, 'chats-empty');
  await pressButton(page, 'New chat');
  await page.getByLabel('Name, @handle or phone').fill(peer.profile.handle);
  await captureScreen(page, 'new-chat');
  await pressButton(page, /^Find @/);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');
  await sendTexts(server, peer, await createDirectChat(server, peer, user), ['Hi, is this Maya?']);
  await expect(getText(page, 'Unknown sender')).toBeVisible();
  await captureScreen(page, 'chat-unknown-sender');
  await blockUser(server, peer, user);
  await submitText(page, 'Who is this?');
  await expect(getStatus(getMessage(page, 'Who is this?'), 'Not sent')).toBeVisible();
  await pressButton(page, 'Block');
  await pressButton(page.getByRole('dialog'), 'Block');
  await captureScreen(page, 'chat-blocked');
  await pressButton(page, /^Maximilian/);
  await captureScreen(page, 'chat-details');
  const settingsPage = await openApp({ user, path: '/blocked-users' });
  await captureScreen(settingsPage, 'blocked-users');
  await pressButton(settingsPage, 'Unblock');
  await captureScreen(settingsPage, 'blocked-users-empty');
  await captureScreen(
    await openApp({ user, path: `/chats/${user.profile.id}` }),
    'chat-unavailable',
  );
});

test('storage limits', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/chats' });
  await pressButton(page, 'New chat');
  await page.getByLabel('Name, @handle or phone').fill('leo');
  await pressButton(page, /^Find @/);
  const createText = (length: number) => ''.padEnd(length, 'See you at the station. ');
  await getComposer(page).fill(createText(100_001));
  await captureScreen(page, 'chat-draft-too-long');
  await page.context().setOffline(true);
  const limitMessage = getText(page, /^Too many unsent messages/);
  while (await limitMessage.isHidden()) await submitText(page, createText(4000));
  await getComposer(page).fill('Are you there?');
  await captureScreen(page, 'chat-outbox-full');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-unsent-chat');
});

test('former member', async ({ openApp, server }) => {
  const user = await server.createUser();
  const owner = await server.createUser({ displayName: 'Leo Novak' });
  const chatId = await createGroupChat(server, owner, [user]);
  const page = await openApp({ user, path: `/chats/${chatId}` });
  await expect(getText(page, /created/)).toBeVisible();
  await page.context().setOffline(true);
  await submitText(page, 'I left the keys with Rosa');
  await getComposer(page).fill('The door code is 4821');
  await server.createApiClient(owner).DELETE('/chats/{chatId}/members/{userId}', {
    params: { path: { chatId, userId: user.profile.id } },
  });
  await page.context().setOffline(false);
  await expect(getText(page, 'Unsent messages')).toBeVisible();
  await captureScreen(page, 'chat-unavailable-unsent');
  await pressButton(page, 'Go to Chats');
  await captureScreen(page, 'chats-unavailable-chat');
  await pressButton(page, /^Unsent messages/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'chat-unavailable-delete');
});

test('closed account', async ({ openApp, server }) => {
  const user = await server.createUser();
  const peer = await server.createUser();
  const chatId = await createDirectChat(server, user, peer);
  await sendTexts(server, user, chatId, ['Safe trip home!']);
  await sendTexts(server, peer, chatId, ['Thank you']);
  await closeAccount(server, peer);
  await captureScreen(await openApp({ user, path: `/chats/${chatId}` }), 'chat-closed-account');
});
