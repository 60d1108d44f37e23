import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/services/api/types';

import { pressButton, readFakeDevice } from './actions';
import type { DevServer, TestUser } from './DevServer';

/** Returns the day that is `dayOffset` days from today in Berlin, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number): string {
  const date = new Date(new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

export async function createFact(
  server: DevServer,
  user: TestUser,
  fact: Omit<Schemas['FactInput'], 'recurrence'>,
): Promise<void> {
  const { error } = await server.createApiClient(user).PUT('/facts/{factId}', {
    params: { path: { factId: randomUUID() } },
    body: { ...fact, recurrence: 'none' },
  });
  expect(error).toBeUndefined();
}

export async function askAssistant(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask or set a reminder' }).fill(question);
  await Promise.all([
    page.waitForResponse(
      (response) =>
        response.request().method() === 'PUT' && response.url().includes('/assistant/messages/'),
    ),
    pressButton(page, 'Send'),
  ]);
}

export async function readCalendarEvents(page: Page) {
  return (await readFakeDevice(page)).calendarEvents;
}

/** Returns the times of the scheduled notifications in Berlin, as YYYY-MM-DD HH:MM:SS. */
export async function readNotificationTimes(page: Page): Promise<string[]> {
  return (await readFakeDevice(page)).scheduledNotifications.map(({ date }) =>
    date.toLocaleString('sv', { timeZone: 'Europe/Berlin' }),
  );
}
