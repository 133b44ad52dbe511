import ChefHat from 'lucide-react-native/icons/chef-hat';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { buildMatchPreferenceValues } from '../../../domain/matching/contracts';
import type { FeedCriteria } from '../../../domain/matching/feed/feed';
import {
  describeNoOpenJobs,
  describeSuggestion,
  UNKNOWN_CAUSE_TEXT,
} from '../../../domain/matching/feed/format-suggestion';
import { changesPreferences, type FeedSuggestion } from '../../../domain/matching/feed/suggestion';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { useFeedSuggestion } from '../../../hooks/matching/use-job-search';
import { useUpdateMatchPreferences } from '../../../hooks/matching/use-match-preferences';
import { Button } from '../../shared/controls/Button';
import { EmptyState } from '../../shared/states/EmptyState';
import { Skeleton } from '../../shared/states/Skeleton';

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
