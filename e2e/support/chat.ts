import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';

import { ApiError, type Schemas } from '@/services/api';

import { getButton, pressButton } from './actions';
import type { DevServer, TestUser } from './DevServer';
import { requireData } from './staff';

const LONG_PRESS_DURATION_MS = 700;

export async function createDirectChat(
  server: DevServer,
  user: TestUser,
  peer: TestUser,
): Promise<string> {
  const body = { userId: peer.profile.id };
  return (await requireData(server.createApiClient(user).POST('/direct-chats', { body }))).id;
}

export async function createGroupChat(
  server: DevServer,
  owner: TestUser,
  members: TestUser[],
): Promise<string> {
  const body = {
    id: randomUUID(),
    title: 'Flat 3B',
    userIds: members.map(({ profile }) => profile.id),
  };
  return (await requireData(server.createApiClient(owner).POST('/group-chats', { body }))).id;
}

export async function blockUser(
  server: DevServer,
  blocker: TestUser,
  blocked: TestUser,
): Promise<void> {
  const params = { path: { userId: blocked.profile.id } };
  const { error } = await server
    .createApiClient(blocker)
    .PUT('/blocked-users/{userId}', { params });
  if (error) throw ApiError.fromProblem(error);
}

/** Sends texts without the app. One call stays within a socket's burst of 200 events. */
export async function sendTexts(
  server: DevServer,
  { token }: TestUser,
  chatId: string,
  bodies: string[],
): Promise<void> {
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
  try {
    for (const body of bodies) {
      const { problem } = (await socket.emitWithAck('message:send', {
        id: randomUUID(),
        chatId,
        body,
      })) as Schemas['EventAcknowledgement'];
      if (problem) throw ApiError.fromProblem(problem);
    }
  } finally {
    socket.disconnect();
  }
}

export async function pickMember(page: Page, { profile }: TestUser): Promise<void> {
  await page.getByLabel('Name, @handle or phone').fill(profile.handle);
  await pressButton(page, /^Find @/);
  await getButton(page, `Remove ${profile.displayName}`).waitFor();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getMessage(page: Page, text: string | RegExp): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export function getStatus(
  message: Locator,
  name: 'Sending' | 'Sent' | 'Read' | 'Not sent',
): Locator {
  return message.getByRole('img', { name, exact: true });
}

export async function submitText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export function openMessageActions(message: Locator): Promise<void> {
  return message.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function chooseMessageAction(message: Locator, name: string): Promise<void> {
  await openMessageActions(message);
  await pressButton(message.page().getByRole('dialog'), name);
}

export function createNumberedTexts(prefix: string, textCount: number): string[] {
  return Array.from({ length: textCount }, (_, index) => `${prefix} ${index + 1}`);
}
