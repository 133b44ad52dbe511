import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { buildMatchPreferenceValues, updateMatchPreferencesContract } from '../../domain/matching/contracts';
import { getFeedKey, type FeedCriteria } from '../../domain/matching/feed/feed';
import {
  changesPreferences,
  isSuggestionCurrent,
  suggestFeedChange,
  type FeedSuggestion,
  type SuggestionScope,
} from '../../domain/matching/feed/suggestion';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { createWindowFetcher } from '../../lib/queries/matching';
import { showToast } from '../../stores/toast-store';
import { useAction } from '../core/use-callable';
import { useJobFilters } from './use-job-filters';

const SUGGESTION_KEY = 'feedSuggestion';

/** Searches once for each `getFeedKey`. `data` is null when no change would list a job. */
export function useFeedSuggestion(criteria: FeedCriteria, scope: SuggestionScope) {
  const { db } = useGateways();
  return useQuery({
    queryKey: [SUGGESTION_KEY, getFeedKey(criteria), scope],
    queryFn: () => suggestFeedChange(criteria, scope, createWindowFetcher(db)),
    gcTime: 0,
  });
}

/** A suggestion that changes the profile is checked first. If its jobs have closed, a new search replaces it. */
export function useApplySuggestion({ postcode }: ChefProfile) {
  const { db, functions, getCurrentTime } = useGateways();
  const queryClient = useQueryClient();
  const { filters, updateFilters } = useJobFilters();
  return useAction(async (suggestion: FeedSuggestion) => {
    if (changesPreferences(suggestion)) {
      if (!(await isSuggestionCurrent(suggestion, getCurrentTime(), createWindowFetcher(db)))) {
        showToast('That work has just gone, so we’ve changed nothing.', 'danger');
        return queryClient.invalidateQueries({ queryKey: [SUGGESTION_KEY] });
      }
      const values = buildMatchPreferenceValues({ ...suggestion.criteria.chef, postcode });
      await invokeCallable(functions, updateMatchPreferencesContract, values);
      showToast('Preferences saved');
    }
    updateFilters({ ...suggestion.criteria.filters, isMatchesOnly: filters.isMatchesOnly });
  });
}
