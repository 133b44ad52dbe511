import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Booking } from '../../domain/bookings/booking';
import { getFeedKey, selectJobs, type FeedCriteria } from '../../domain/matching/feed/feed';
import { collectJobs } from '../../domain/matching/feed/feed-window';
import { MAX_EXACT_JOB_COUNT } from '../../domain/matching/format-match';
import { useGateways } from '../../lib/gateways/context';
import { createWindowFetcher } from '../../lib/queries/matching';
import { useIsOnline } from '../core/use-connectivity';
import { useDebouncedValue } from '../ui/use-debounced-value';
import { listSeenJobs } from './seen-jobs';

/**
 * Counts the jobs that a feed would list for `criteria`, exactly up to `MAX_EXACT_JOB_COUNT`.
 * Offline it counts the seen jobs, as the feed does. Returns undefined until the count is known.
 */
export function useJobCount(
  criteria: FeedCriteria | null,
  invitedBookings: readonly Booking[] = [],
): number | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { db } = useGateways();
  // The sort does not affect the count, and the distance sort would need several queries.
  const search: FeedCriteria | null = criteria && {
    ...criteria,
    filters: { ...criteria.filters, sortKey: 'startTime' },
  };
  const feedKey = search && getFeedKey(search);
  const isSettled = useDebouncedValue(feedKey) === feedKey;
  const { data: jobs } = useQuery({
    queryKey: ['jobCount', feedKey],
    queryFn:
      search && isSettled
        ? () => collectJobs(search, MAX_EXACT_JOB_COUNT + 1, createWindowFetcher(db))
        : skipToken,
    gcTime: 0,
  });
  if (!search) return undefined;
  const bookings = isOnline ? jobs && [...jobs, ...invitedBookings] : listSeenJobs(queryClient);
  return bookings && selectJobs(bookings, search).length;
}
