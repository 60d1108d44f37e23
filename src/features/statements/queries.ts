import { useQuery } from '@tanstack/react-query';

import { shareGeneratedFile } from '@/features/files';
import { callApi, type CurrencyCode } from '@/services/api';

import type { Period } from './periods';

const BYTE_ORDER_MARK = '\uFEFF';

export type StatementRequest = Period & { currency: CurrencyCode };

export function useStatementSummaryQuery(query: StatementRequest) {
  return useQuery({
    queryKey: ['transactions', 'statement', query],
    queryFn: () => callApi((api) => api.GET('/statement', { params: { query } })),
  });
}

export function useSpendingQuery(query: { currency: CurrencyCode; lastMonth: string }) {
  return useQuery({
    queryKey: ['transactions', 'spending', query],
    queryFn: () => callApi((api) => api.GET('/spending', { params: { query } })),
  });
}

export async function shareStatement(query: StatementRequest): Promise<void> {
  const text = await callApi((api) =>
    api.GET('/statement/csv', { params: { query }, parseAs: 'text' }),
  );
  await shareGeneratedFile({
    name: `Tidewire-${query.currency}-${query.firstDate}-${query.lastDate}.csv`,
    contentType: 'text/csv',
    // Decoding the response can remove the mark, without which Excel misreads UTF-8.
    content: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
  });
}
