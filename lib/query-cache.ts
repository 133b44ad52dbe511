import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '../domain/core/durations';

/** The cache's maximum age covers the 14 days for which offline clocking must work. */
const CACHE_LIFETIME_MS = 14 * DAY_MS;
/** Increment `CACHE_VERSION` when a cached shape changes: the old copy is then discarded and fetched again. */
const CACHE_VERSION = '2';
/** Android allows about 2 MB per AsyncStorage entry and 6 MB in total, which the clock queue shares. */
const MAX_PERSISTED_CHARACTER_COUNT = 750_000;

/** A query is persisted only if its `meta` has a priority. `essential` data is the last to be dropped. */
export type PersistPriority = 'normal' | 'essential';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: CACHE_LIFETIME_MS, retry: false },
      // An offline mutation fails at once; by default it would be paused and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function compareByRetention(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = ({ meta }: PersistedQuery) => (meta?.persistPriority === 'essential' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes essential queries, then the most recently updated, up to the size limit. */
export function serializeWithinLimit(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of [...client.clientState.queries].sort(compareByRetention)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_PERSISTED_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the user's cache and saves it on every change, until the returned function is called. */
export function persistUserCache(
  queryClient: QueryClient,
  userId: string,
  isSignedIn: () => boolean,
): () => void {
  const persister = createAsyncStoragePersister({
    key: getCacheKey(userId),
    serialize: serializeWithinLimit,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come due after sign-out has removed the cache.
      setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const [stopPersisting] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persistPriority !== undefined && state.data !== undefined,
    },
  });
  return stopPersisting;
}

export function clearUserCache(queryClient: QueryClient, userId: string): Promise<void> {
  queryClient.clear();
  return AsyncStorage.removeItem(getCacheKey(userId));
}

function getCacheKey(userId: string): string {
  return `hotpass.cache.${userId}`;
}
