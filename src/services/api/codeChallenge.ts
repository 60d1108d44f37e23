import { callApi } from './client';
import type { Schemas } from './types';

/** A one-time code that was sent. `resendAtMs` is on this device's clock. */
export type CodeChallenge = { id: string; resendAtMs: number };

/** Calls an operation that sends a one-time code. */
export async function requestCodeChallenge(
  ...request: Parameters<typeof callApi<Schemas['CodeChallenge']>>
): Promise<CodeChallenge> {
  const { challengeId, resendAfterSeconds } = await callApi(...request);
  return { id: challengeId, resendAtMs: Date.now() + resendAfterSeconds * 1000 };
}
