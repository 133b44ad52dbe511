/** Searches that run once and are not persisted: they try out criteria that the chef has not saved. */
import { skipToken, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../domain/core/durations';
import { pickMatchPreferences, type FeedCriteria } from '../../domain/matching/feed/feed';
import { DEFAULT_JOB_FILTERS } from '../../domain/matching/feed/filters';
import { collectJobs } from '../../domain/matching/feed/paging';
import { suggestFeedChange, type JobSearch } from '../../domain/matching/feed/suggestion';
import { MAX_EXACT_COUNT } from '../../domain/matching/match-count';
import type { MatchPreferences } from '../../domain/matching/matching';
import { useGateways } from '../../lib/gateways/context';
import { fetchFeedWindow } from '../../lib/queries/matching';
import { useDebouncedValue } from '../ui/use-debounced-value';

const MATCHES_ONLY_FILTERS = { ...DEFAULT_JOB_FILTERS, isMatchesOnly: true };
/** The suggestion has no listener, so it is repeated to follow jobs that are posted or filled. */
const SUGGESTION_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

function useJobSearch(): JobSearch {
  const { db } = useGateways();
  return (criteria, requiredCount) =>
    collectJobs(criteria, requiredCount, (windowSize) => fetchFeedWindow(db, criteria, windowSize));
}

/** Counts the matches of a memoized `chef`, exactly up to `MAX_EXACT_COUNT`. Undefined until it is known. */
export function useMatchCount(chef: MatchPreferences | null): number | undefined {
  const { getCurrentTime } = useGateways();
  const searchJobs = useJobSearch();
  const debouncedChef = useDebouncedValue(chef);
  async function countMatches(preferences: MatchPreferences): Promise<number> {
    const criteria = { chef: preferences, filters: MATCHES_ONLY_FILTERS, now: getCurrentTime() };
    return (await searchJobs(criteria, MAX_EXACT_COUNT + 1)).length;
  }
  const { data } = useQuery({
    queryKey: ['matchCount', debouncedChef],
    queryFn: debouncedChef ? () => countMatches(debouncedChef) : skipToken,
    gcTime: 0,
  });
  return debouncedChef === chef ? data : undefined;
}

/** `data` is null when no change would list a job. */
export function useFeedSuggestion({ chef, filters, now }: FeedCriteria) {
  const searchJobs = useJobSearch();
  const preferences = pickMatchPreferences(chef);
  return useQuery({
    queryKey: ['feedSuggestion', preferences, filters],
    queryFn: () => suggestFeedChange({ chef: preferences, filters, now }, searchJobs),
    refetchInterval: SUGGESTION_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}
