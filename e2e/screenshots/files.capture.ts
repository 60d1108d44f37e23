import { getText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { createDirectChat } from '../support/chat';
import { attachFile, SAMPLE_PHOTO_PATH } from '../support/files';
import { expect, test } from '../support/fixtures';

test('attachments', async ({ openApp, server }) => {
  const user = await server.createUser();
  const chatId = await createDirectChat(
    server,
    user,
    await server.createUser({ displayName: 'Leo Novak' }),
  );
  const page = await openApp({
    user,
    path: `/chats/${chatId}`,
    device: { isCameraAllowed: false },
  });
  await pressButton(page, 'Attach a file');
  await pressButton(page, 'Camera');
  await captureScreen(page, 'file-picker-camera-denied');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await pressButton(page, 'View photo icon.png');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Back');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1_000_000,
  });
  await pressButton(page, 'Attach a file');
  await attachFile(page, 'Document', {
    name: 'Rental-agreement-Musterstrasse-12-signed.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(12_000_000),
  });
  await captureScreen(page, 'file-uploading');
});

test('profile photo', async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser(), path: '/settings/profile' });
  await pressButton(page, 'Add photo');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await expect(getText(page, 'Change photo')).toBeVisible();
  await captureScreen(page, 'avatar-photo');
});
