import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** AsyncStorage on Android cannot read an entry above 2 MB, and holds 6 MB in all. */
const MAX_CACHE_BYTES = 1_500_000;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Above `MAX_CACHE_BYTES`, keeps the most recently updated queries that fit. */
export function serializeQueryCache(client: PersistedClient): string {
  const json = JSON.stringify(client);
  if (countBytes(json) <= MAX_CACHE_BYTES) return json;

  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of newestFirst) {
    const queryBytes = countBytes(JSON.stringify(query));
    if (queryBytes > remainingBytes) continue;
    remainingBytes -= queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
