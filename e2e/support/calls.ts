import { expect, type Locator, type Page } from '@playwright/test';

import { getText, pressButton } from './actions';
import type { DevServer, TestUser } from './DevServer';

/** Costs 0.12 EUR a minute, and answers with an echo. */
export const ANSWERING_NUMBER = '+63 2 5550 0142';
export const BUSY_NUMBER = '+63 2 5550 0001';
export const UNANSWERED_NUMBER = '+63 2 5550 0002';

/** Chromium's fake microphone beeps at least once in this time. */
const AUDIO_WINDOW_MS = 1200;
const AUDIBLE_ENERGY = 1e-3;
const SILENT_ENERGY = 1e-6;

/** Loads the sample rates and gives `user` a caller ID and credit. */
export function prepareCallAccount(
  server: DevServer,
  user: TestUser,
  account = { isLinked: true, creditMinor: 840 },
) {
  return server.callControl('/call-accounts', { handle: user.profile.handle, ...account });
}

export function getCallScreen(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Voice call' });
}

export function expectCallText(page: Page, text: string | RegExp): Promise<void> {
  return expect(getText(getCallScreen(page), text)).toBeVisible();
}

export function expectCallTimer(page: Page): Promise<void> {
  return expectCallText(page, /^\d\d:\d\d$/);
}

export async function dialNumber(page: Page, number: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(number);
  await pressButton(page, 'Call');
}

type StatsEntry = {
  type: string;
  address?: string;
  packetsReceived?: number;
  totalAudioEnergy?: number;
};

async function readStats(page: Page): Promise<StatsEntry[]> {
  return page.evaluate(async () => {
    const entries: StatsEntry[] = [];
    (await window.tidewirePeerConnection?.getStats())?.forEach((entry: StatsEntry) =>
      entries.push(entry),
    );
    return entries;
  });
}

async function classifyReceivedAudio(page: Page) {
  const readInbound = async () =>
    (await readStats(page)).find(({ type }) => type === 'inbound-rtp');
  const before = await readInbound();
  await page.waitForTimeout(AUDIO_WINDOW_MS);
  const after = await readInbound();
  if (!before || after?.packetsReceived === before.packetsReceived) return 'no packets';
  const energy = (after?.totalAudioEnergy ?? 0) - (before.totalAudioEnergy ?? 0);
  if (energy > AUDIBLE_ENERGY) return 'sound';
  return energy < SILENT_ENERGY ? 'silence' : `energy=${energy}`;
}

/** Waits until the WebRTC statistics show arriving packets that hold `expectedAudio`. */
export function expectReceivedAudio(page: Page, expectedAudio: 'sound' | 'silence'): Promise<void> {
  return expect.poll(() => classifyReceivedAudio(page)).toBe(expectedAudio);
}

export async function listCandidateAddresses(page: Page) {
  const candidates = (await readStats(page)).filter(({ type }) => type.endsWith('-candidate'));
  return [...new Set(candidates.map(({ address }) => address))];
}

function readRemoteIceUsername(page: Page): Promise<string | undefined> {
  return page.evaluate(
    () => window.tidewirePeerConnection?.remoteDescription?.sdp.match(/ice-ufrag:\S+/)?.[0],
  );
}

/** Makes the connection report `state`, or its real state again if `state` is undefined. */
function overrideConnectionState(
  page: Page,
  state: RTCPeerConnectionState | undefined,
): Promise<void> {
  return page.evaluate((value) => {
    const connection = window.tidewirePeerConnection;
    if (!connection) throw new Error('the page has no peer connection');
    if (value) Object.defineProperty(connection, 'connectionState', { value, configurable: true });
    else Reflect.deleteProperty(connection, 'connectionState');
    connection.dispatchEvent(new Event('connectionstatechange'));
  }, state);
}

/** Reports an interruption to the caller's app until it has completed a real ICE restart. */
export async function interruptConnection(page: Page): Promise<void> {
  const previousUsername = await readRemoteIceUsername(page);
  await overrideConnectionState(page, 'disconnected');
  await expectCallText(page, 'Reconnecting…');
  await expect.poll(() => readRemoteIceUsername(page)).not.toBe(previousUsername);
  await overrideConnectionState(page, undefined);
}
