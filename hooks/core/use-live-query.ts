import { hashKey, type QueryKey } from '@tanstack/react-query';
import {
  onSnapshot,
  queryEqual,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import { useMemo, useState } from 'react';

import type { PersistPriority } from '../../lib/query-cache';
import { useLiveData, useStableValue, type LiveData, type LiveSource } from './use-live-data';

const DEFAULT_PAGE_SIZE = 30;

interface LiveQueryOptions<Stored, Item> {
  persistPriority?: PersistPriority;
  /** A module-level function. It defaults to the document's data. */
  readItem?: (document: QueryDocumentSnapshot<Stored>) => Item;
  /** The limit or radius of a query that grows under one key. It is returned with the data that it produced. */
  windowSize?: number;
}

interface QueryResult<Item> {
  items: Item[];
  windowSize: number | null;
}

export interface PagedData<Item> extends LiveData<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

function isSameQuery<Stored>(first: Query<Stored> | null, second: Query<Stored> | null): boolean {
  return first && second ? queryEqual(first, second) : first === second;
}

/** Returns the live results of a bounded `query`. `key` identifies them in the cache; null subscribes to nothing. */
export function useLiveQuery<Stored, Item = Stored>(
  key: QueryKey,
  query: Query<Stored> | null,
  { persistPriority, readItem, windowSize }: LiveQueryOptions<Stored, Item> = {},
): LiveData<Item[]> & { windowSize: number | null } {
  const stableQuery = useStableValue(query, isSameQuery);
  const source = useMemo(
    (): LiveSource<QuerySnapshot<Stored>, QueryResult<Item>> | null =>
      stableQuery && {
        listen: (observer) => onSnapshot(stableQuery, { includeMetadataChanges: true }, observer),
        readData: ({ docs }) => ({
          items: docs.map((document) =>
            readItem ? readItem(document) : (document.data() as unknown as Item),
          ),
          windowSize: windowSize ?? null,
        }),
      },
    [stableQuery, readItem, windowSize],
  );
  const liveData = useLiveData(key, source, persistPriority);
  return { ...liveData, data: liveData.data?.items, windowSize: liveData.data?.windowSize ?? null };
}

/**
 * Pages a live query by doubling its limit. One listener covers all pages, because a listener per
 * cursor page loses and duplicates rows when documents change.
 */
export function usePagedQuery<Stored, Item = Stored>(
  key: QueryKey,
  buildQuery: (limitCount: number) => Query<Stored> | null,
  {
    pageSize = DEFAULT_PAGE_SIZE,
    ...options
  }: Omit<LiveQueryOptions<Stored, Item>, 'windowSize'> & { pageSize?: number } = {},
): PagedData<Item> {
  const keyHash = hashKey(key);
  const [paging, setPaging] = useState({ keyHash, limitCount: pageSize });
  const limitCount = paging.keyHash === keyHash ? paging.limitCount : pageSize;
  const { windowSize, ...liveData } = useLiveQuery(key, buildQuery(limitCount), {
    ...options,
    windowSize: limitCount,
  });
  const hasMore = windowSize !== null && liveData.data?.length === windowSize;
  return {
    ...liveData,
    hasMore,
    loadMore() {
      if (hasMore && windowSize === limitCount) setPaging({ keyHash, limitCount: limitCount * 2 });
    },
  };
}
