import { dehydrate } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { queryClient } from '@/services/queryClient';
import { serializeQueryCache } from '@/services/serializeQueryCache';

/** Caches the entries of `dataByKey`, oldest first, and returns the keys that are serialized. */
function listSerializedKeys(dataByKey: Record<string, string>): unknown[] {
  Object.entries(dataByKey).forEach(([key, data], index) =>
    queryClient.setQueryData([key], data, { updatedAt: index + 1 }),
  );
  const json = serializeQueryCache({
    buster: '',
    timestamp: 0,
    clientState: dehydrate(queryClient),
  });
  const { queries } = (JSON.parse(json) as PersistedClient).clientState;
  return queries.map(({ queryKey }) => queryKey[0]).sort();
}

test('keeps every query of a small cache', () => {
  expect(listSerializedKeys({ chats: 'a', wallet: 'b' })).toEqual(['chats', 'wallet']);
});

test('drops the oldest query of a cache above 1.5 MB', () => {
  const data = 'a'.repeat(600_000);

  expect(listSerializedKeys({ first: data, second: data, third: data })).toEqual([
    'second',
    'third',
  ]);
});

test('keeps older queries when a newer one exceeds the limit alone', () => {
  expect(listSerializedKeys({ wallet: 'a', chats: 'a'.repeat(2_000_000) })).toEqual(['wallet']);
});

test('counts UTF-8 bytes, not characters', () => {
  expect(listSerializedKeys({ chats: '円'.repeat(600_000) })).toEqual([]);
});
