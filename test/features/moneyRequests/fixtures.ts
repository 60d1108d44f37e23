import type { MoneyRequest } from '@/features/moneyRequests/queries';
import type { UserSummary } from '@/services/api';

import { CHAT_ID } from '../chat/fixtures';

export function createRequest(
  requester: UserSummary,
  payer: UserSummary,
  status: MoneyRequest['status'] = 'open',
): MoneyRequest {
  return {
    id: 'request-1',
    chatId: CHAT_ID,
    requester,
    total: { currency: 'EUR', amountMinor: 15_00 },
    shares: [{ payer, amountMinor: 15_00, status }],
    note: 'Dinner',
    status,
    createdAt: '2027-01-08T09:41:00Z',
    expiresAt: '2027-01-15T09:41:00Z',
  };
}
