import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/api';

import type { DevServer, TestUser } from './DevServer';
import { requireData } from './staff';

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
  const request = server.createApiClient(requester).POST('/money-requests', {
    body: { id: randomUUID(), currency: 'EUR', shares, note: 'Dinner', ...overrides },
  });
  return requireData(request);
}

export async function payMoneyRequest(server: DevServer, payer: TestUser, requestId: string) {
  const request = server.createApiClient(payer).POST('/money-requests/{requestId}/pay', {
    params: { path: { requestId }, header: { 'Idempotency-Key': randomUUID() } },
    body: {},
  });
  return requireData(request);
}
