import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/api';

import { getResponseData } from './chat';
import type { DevServer, TestUser } from './DevServer';

export function createFundedUser(server: DevServer, displayName: string): Promise<TestUser> {
  return server.createUser({ displayName, balances: [{ currency: 'EUR', amountMinor: 100_00 }] });
}

/** Asks `payer` for 15.00 EUR in the direct chat. */
export async function createMoneyRequest(
  server: DevServer,
  requester: TestUser,
  payer: TestUser,
  overrides: Partial<Schemas['MoneyRequestDraft']> = {},
) {
  const shares = [{ payerId: payer.profile.id, amountMinor: 15_00 }];
  const result = await server.createApiClient(requester).POST('/money-requests', {
    body: { id: randomUUID(), currency: 'EUR', shares, note: 'Dinner', ...overrides },
  });
  return getResponseData(result);
}

export async function payMoneyRequest(server: DevServer, payer: TestUser, requestId: string) {
  const result = await server.createApiClient(payer).POST('/money-requests/{requestId}/pay', {
    params: { path: { requestId }, header: { 'Idempotency-Key': randomUUID() } },
    body: {},
  });
  return getResponseData(result);
}
