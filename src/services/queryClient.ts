import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode, isRejection } from './api';
import { serializeQueryCache } from './serializeQueryCache';

const STALE_TIME_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) =>
        retryCount < 1 && !isRejection(error) && !hasErrorCode(error, 'request_timeout'),
    },
    // An offline mutation fails at once; the default would queue it and send it later.
    mutations: { networkMode: 'always', gcTime: 0 },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** Spread into the options of a query with a bounded result, to keep it for offline use. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

/** Restores the persisted queries, then saves each later change. */
export async function startQueryPersistence(): Promise<void> {
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'tidewire.queries',
      throttleTime: 250,
      serialize: serializeQueryCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  // The library discards an unreadable cache; the server still has the data.
  await persistQueryClientRestore(options).catch((error: unknown) =>
    console.warn('query cache discarded', error),
  );
  persistQueryClientSubscribe(options);
  await queryClient.invalidateQueries();
}
