import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton, getText, pressButton } from './support/actions';
import { createDirectChat } from './support/chat';
import type { DevServer } from './support/DevServer';
import { attachFile, SAMPLE_PHOTO_PATH } from './support/files';
import { expect, test } from './support/fixtures';

async function createChat(server: DevServer) {
  const maya = await server.createUser();
  const leo = await server.createUser({ displayName: 'Leo Novak' });
  return { maya, leo, path: `/chats/${await createDirectChat(server, maya, leo)}` };
}

async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('a document opens at the recipient with the same name and bytes', async ({
  openApp,
  server,
}) => {
  const { maya, leo, path } = await createChat(server);
  const buffer = randomBytes(2_000_000);
  const senderPage = await openApp({ user: maya, path });

  await pressButton(senderPage, 'Attach a file');
  await attachFile(senderPage, 'Document', {
    name: 'Счёт 50%.pdf',
    mimeType: 'application/pdf',
    buffer,
  });

  const received = await readSharedFile(await openApp({ user: leo, path }), 'Open Счёт 50%.pdf');
  expect(received.name).toBe('Счёт 50%.pdf');
  expect(received.content.equals(buffer)).toBe(true);
});

test('the viewer shares the original of a sent photo', async ({ openApp, server }) => {
  const { maya, path } = await createChat(server);
  const page = await openApp({ user: maya, path });
  await pressButton(page, 'Attach a file');

  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  await pressButton(page, 'View photo icon.png');

  await expect(page.getByRole('img', { name: 'icon.png' })).toHaveJSProperty('naturalWidth', 1024);
  const shared = await readSharedFile(page, 'Share');
  expect(shared.content.equals(await readFile(SAMPLE_PHOTO_PATH))).toBe(true);
});

test('a loaded photo stays visible offline', async ({ openApp, server }) => {
  const { maya, path } = await createChat(server);
  const page = await openApp({ user: maya, path });
  await pressButton(page, 'Attach a file');
  await attachFile(page, 'Photo library', SAMPLE_PHOTO_PATH);
  const thumbnail = getButton(page, 'View photo icon.png').locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);

  await page.context().setOffline(true);

  await expect(getText(page, 'You’re offline')).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});
