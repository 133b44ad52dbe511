import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { pickMatchPreferences, type FeedCriteria, type FeedJob } from '../domain/jobs/feed';
import {
  buildFeedPage,
  chooseNextWindowSize,
  FIRST_PAGE_JOB_COUNT,
  getInitialWindowSize,
  type FeedPage,
} from '../domain/jobs/paging';
import { useGateways } from '../lib/gateways/context';
import { buildJobFeedQuery } from '../lib/queries/jobs';
import { useLiveQuery, type PagedData } from './use-live-query';

const EMPTY_FEED: PagedData<FeedJob> = {
  data: [],
  isSynced: true,
  isError: false,
  hasMore: false,
  retry: () => undefined,
  loadMore: () => undefined,
};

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
  // The key has no date, so that yesterday's copy is still found offline.
  const key = ['jobFeed', pickMatchPreferences(criteria.chef), criteria.filters];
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

  const isPageCurrent = page !== undefined && status.isSynced && windowSize === paging.windowSize;
  const nextWindowSize = isPageCurrent ? chooseNextWindowSize(page, paging.requiredCount) : null;
  if (nextWindowSize !== null) setPaging({ ...paging, windowSize: nextWindowSize });

  if (!query) return EMPTY_FEED;
  return {
    ...status,
    data: jobs,
    hasMore: jobs !== undefined && page?.nextWindowSize !== null,
    loadMore() {
      const requiredCount = (jobs?.length ?? 0) + 1;
      if (requiredCount > paging.requiredCount) setPaging({ ...paging, requiredCount });
    },
  };
}
