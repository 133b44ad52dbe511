import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Booking } from '../../domain/bookings/booking';
import {
  pickMatchPreferences,
  selectJobs,
  type FeedCriteria,
  type FeedJob,
} from '../../domain/matching/feed/feed';
import { DEFAULT_JOB_FILTERS } from '../../domain/matching/feed/filters';
import {
  buildFeedPage,
  chooseNextWindowSize,
  FIRST_PAGE_JOB_COUNT,
  getInitialWindowSize,
  type FeedPage,
} from '../../domain/matching/feed/paging';
import { useGateways } from '../../lib/gateways/context';
import { buildJobFeedQuery } from '../../lib/queries/matching';
import { useIsOnline } from '../core/use-connectivity';
import { getDocumentKey } from '../core/use-live-document';
import { useLiveQuery, type PagedData } from '../core/use-live-query';

const EMPTY_FEED: PagedData<FeedJob> = {
  data: [],
  isSynced: true,
  isError: false,
  hasMore: false,
  retry: () => undefined,
  loadMore: () => undefined,
};

/** The key has no date, so that yesterday's copy is still found offline. */
function getFeedKey({ chef, filters }: Pick<FeedCriteria, 'chef' | 'filters'>) {
  return ['jobFeed', pickMatchPreferences(chef), filters];
}

/** Offline, applies the filters to the cached unfiltered feed. That copy is partial, so it cannot show that a feed is empty. */
function useOfflineJobs(criteria: FeedCriteria): FeedJob[] | undefined {
  const isOnline = useIsOnline();
  const unfilteredKey = getFeedKey({ chef: criteria.chef, filters: DEFAULT_JOB_FILTERS });
  const { data: bookings } = useLiveQuery<Booking>(unfilteredKey, null);
  return useMemo(() => {
    const jobs = bookings && !isOnline ? selectJobs(bookings, criteria) : [];
    return jobs.length > 0 ? jobs : undefined;
  }, [bookings, criteria, isOnline]);
}

/**
 * Returns the jobs to show. A feed restarts from its smallest window, so the last full page stays
 * until the window has grown back. An empty window that can still grow counts as loading.
 */
function useVisibleJobs(keyHash: string, page: FeedPage | undefined): FeedJob[] | undefined {
  const [lastFull, setLastFull] = useState<{ keyHash: string; page: FeedPage } | null>(null);
  if (!page) return undefined;
  if (chooseNextWindowSize(page, FIRST_PAGE_JOB_COUNT) === null) {
    if (lastFull?.page !== page) setLastFull({ keyHash, page });
    return page.jobs;
  }
  if (lastFull?.keyHash === keyHash) return lastFull.page.jobs;
  return page.jobs.length > 0 ? page.jobs : undefined;
}

/** Returns the live feed for memoized `criteria`: one listener, whose window doubles while the list is too short. */
export function useJobFeed(criteria: FeedCriteria): PagedData<FeedJob> {
  const { db } = useGateways();
  const key = getFeedKey(criteria);
  const keyHash = hashKey(key);
  const initialPaging = {
    keyHash,
    windowSize: getInitialWindowSize(criteria),
    requiredCount: FIRST_PAGE_JOB_COUNT,
  };
  const [paging, setPaging] = useState(initialPaging);
  if (paging.keyHash !== keyHash) setPaging(initialPaging);

  const query = buildJobFeedQuery(db, criteria, paging.windowSize);
  const {
    data: bookings,
    windowSize,
    ...status
  } = useLiveQuery(key, query, { windowSize: paging.windowSize });
  const page = useMemo(
    () => (bookings && windowSize !== null ? buildFeedPage(bookings, criteria, windowSize) : undefined),
    [bookings, criteria, windowSize],
  );
  const jobs = useVisibleJobs(keyHash, page);
  const offlineJobs = useOfflineJobs(criteria);

  const isPageCurrent = page !== undefined && status.isSynced && windowSize === paging.windowSize;
  const nextWindowSize = isPageCurrent ? chooseNextWindowSize(page, paging.requiredCount) : null;
  if (nextWindowSize !== null) setPaging({ ...paging, windowSize: nextWindowSize });

  if (!query) return EMPTY_FEED;
  return {
    ...status,
    data: jobs ?? offlineJobs,
    hasMore: jobs !== undefined && page?.nextWindowSize !== null,
    loadMore() {
      const requiredCount = (jobs?.length ?? 0) + 1;
      if (requiredCount > paging.requiredCount) setPaging({ ...paging, requiredCount });
    },
  };
}

/** Returns a function that caches a listed job for Job detail, which then opens without a skeleton, and offline. */
export function useCacheJob(): (job: FeedJob) => void {
  const queryClient = useQueryClient();
  return (job) => void queryClient.setQueryData<Booking>(getDocumentKey('bookings', job.id), job);
}
