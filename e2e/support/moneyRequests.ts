import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/api';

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
  const { data, error } = await server.createApiClient(requester).POST('/money-requests', {
    body: { id: randomUUID(), currency: 'EUR', shares, note: 'Dinner', ...overrides },
  });
  if (!data) throw new Error(`POST /money-requests failed: ${error.detail}`);
  return data;
}

export async function payMoneyRequest(server: DevServer, payer: TestUser, requestId: string) {
  const { error } = await server.createApiClient(payer).POST('/money-requests/{requestId}/pay', {
    params: { path: { requestId }, header: { 'Idempotency-Key': randomUUID() } },
    body: {},
  });
  if (error) throw new Error(`payment of requestId=${requestId} failed: ${error.detail}`);
}

export async function createGroupChat(server: DevServer, owner: TestUser, members: TestUser[]) {
  const { data, error } = await server.createApiClient(owner).POST('/group-chats', {
    body: {
      id: randomUUID(),
      title: 'Lisbon trip',
      userIds: members.map(({ profile }) => profile.id),
    },
  });
  if (!data) throw new Error(`POST /group-chats failed: ${error.detail}`);
  return data;
}
