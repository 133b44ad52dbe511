import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';

import type { Booking } from '../../domain/bookings/booking';
import {
  evaluateJobs,
  isJobHiddenAsBusy,
  isJobListed,
  type FeedCriteria,
  type FeedJob,
} from '../../domain/matching/feed/feed';
import {
  evaluateWindow,
  getNextWindowSize,
  listClosedJobIds,
  type FeedWindow,
} from '../../domain/matching/feed/feed-window';
import { reduceFeedPaging, resolveFeedPaging } from '../../domain/matching/feed/paging';
import { useGateways } from '../../lib/gateways/context';
import { buildJobFeedQuery } from '../../lib/queries/matching';
import { useIsOnline } from '../core/use-connectivity';
import { useLiveQuery, type PagedData } from '../core/use-live-query';
import { listSeenJobs, markSeenJobsClosed, saveSeenJobs } from './seen-jobs';

export interface JobFeed extends PagedData<FeedJob> {
  /** The loaded jobs that only "I'm free" excludes. */
  hiddenJobs: FeedJob[];
  /** True while `data` comes from the seen jobs, which cannot show that no other job exists. */
  isFromCache: boolean;
}

/** Listens to one window of the feed. `window` is null until the server has answered for `criteria`. */
function useLiveWindow(criteria: FeedCriteria, size: number) {
  const { db } = useGateways();
  const queryClient = useQueryClient();
  const query = buildJobFeedQuery(db, criteria, size);
  const hasQuery = query !== null;
  // One key serves every filter, because the seen jobs are the offline copy.
  const { data, windowSize, isSynced, isError, retry } = useLiveQuery(['jobFeed'], query, {
    windowSize: size,
  });
  const bookings = isSynced && windowSize === size ? data : undefined;
  const window = useMemo((): FeedWindow | null => {
    if (!hasQuery) return { bookings: [], size };
    return bookings ? { bookings, size } : null;
  }, [hasQuery, bookings, size]);

  useEffect(() => {
    if (window) saveSeenJobs(queryClient, window.bookings);
  }, [queryClient, window]);
  useEffect(() => {
    if (window)
      markSeenJobsClosed(queryClient, listClosedJobIds(listSeenJobs(queryClient), window, criteria));
  }, [queryClient, window, criteria]);

  return { window, isError, retry };
}

/** Returns the feed for memoized `criteria`. Offline, and until the server answers, it lists the seen jobs. */
export function useJobFeed(criteria: FeedCriteria, invitedBookings: readonly Booking[]): JobFeed {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [pagingState, dispatch] = useReducer(reduceFeedPaging, null);
  const paging = resolveFeedPaging(pagingState, criteria);
  const { window, isError, retry } = useLiveWindow(criteria, paging.windowSize);
  useEffect(() => {
    if (window) dispatch({ type: 'windowLoaded', criteria, window });
  }, [criteria, window]);

  const visibleWindow = isOnline ? paging.visibleWindow : null;
  const { jobs, hiddenJobs } = useMemo(() => {
    const evaluatedJobs = visibleWindow
      ? evaluateWindow(visibleWindow, criteria, invitedBookings)
      : evaluateJobs(listSeenJobs(queryClient), criteria);
    return { jobs: evaluatedJobs.filter(isJobListed), hiddenJobs: evaluatedJobs.filter(isJobHiddenAsBusy) };
  }, [visibleWindow, criteria, invitedBookings, queryClient]);

  const isLoading = isOnline && visibleWindow === null && jobs.length === 0;
  return {
    data: isLoading ? undefined : jobs,
    hiddenJobs,
    isFromCache: visibleWindow === null,
    isSynced: window !== null,
    isError,
    retry,
    hasMore: visibleWindow !== null && getNextWindowSize(visibleWindow, criteria) !== null,
    loadMore: () => dispatch({ type: 'endReached', criteria, listedCount: jobs.length }),
  };
}
