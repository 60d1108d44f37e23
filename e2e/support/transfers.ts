import { randomUUID } from 'node:crypto';

import type { DevServer, TestUser } from './DevServer';

export function sendEuros(
  server: DevServer,
  sender: TestUser,
  recipient: TestUser,
  amountMinor: number,
) {
  return server.createApiClient(sender).POST('/transfers', {
    params: { header: { 'Idempotency-Key': randomUUID() } },
    body: { recipientId: recipient.profile.id, currency: 'EUR', amountMinor },
  });
}
