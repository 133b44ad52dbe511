import ChefHat from 'lucide-react-native/icons/chef-hat';

import { buildMatchPreferenceValues } from '../../domain/callables/matching';
import type { FeedCriteria } from '../../domain/jobs/feed';
import {
  describeNoOpenJobs,
  describeSuggestion,
  UNKNOWN_CAUSE_TEXT,
} from '../../domain/jobs/format-suggestion';
import { changesPreferences, type FeedSuggestion } from '../../domain/jobs/suggestion';
import type { ChefProfile } from '../../domain/models/chef-profile';
import { useJobFilters } from '../../hooks/use-job-filters';
import { useFeedSuggestion } from '../../hooks/use-job-search';
import { useUpdateMatchPreferences } from '../../hooks/use-match-preferences';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Skeleton } from '../shared/Skeleton';

interface EmptyFeedProps {
  profile: ChefProfile;
  criteria: FeedCriteria;
  onEditPreferences: () => void;
}

export function EmptyFeed({ profile, criteria, onEditPreferences }: EmptyFeedProps) {
  const { data: suggestion, isLoading } = useFeedSuggestion(criteria);
  const { updateFilters } = useJobFilters();
  const updatePreferences = useUpdateMatchPreferences('toast');

  function applySuggestion(change: FeedSuggestion) {
    updateFilters(change.filters);
    if (!changesPreferences(change)) return;
    updatePreferences.mutate(buildMatchPreferenceValues({ ...change.chef, postcode: profile.postcode }));
  }

  if (isLoading) return <Skeleton />;
  const editLabel = 'Change what I’m looking for';
  if (!suggestion) {
    return (
      <EmptyState
        icon={ChefHat}
        {...(suggestion === null ? describeNoOpenJobs(profile) : UNKNOWN_CAUSE_TEXT)}
      >
        <Button label={editLabel} variant="secondary" onPress={onEditPreferences} />
      </EmptyState>
    );
  }
  const { title, description, actionLabel } = describeSuggestion(suggestion);
  const isPreferenceChange = changesPreferences(suggestion);
  return (
    <EmptyState icon={ChefHat} title={title} description={description} dotCount={suggestion.jobCount}>
      <Button
        label={actionLabel}
        isLoading={updatePreferences.isPending}
        offlineLabel={isPreferenceChange ? 'Can’t change this offline' : undefined}
        onPress={() => applySuggestion(suggestion)}
      />
      {isPreferenceChange && (
        <Button label={editLabel} variant="text" isCompact onPress={onEditPreferences} />
      )}
    </EmptyState>
  );
}
