import ChefHat from 'lucide-react-native/icons/chef-hat';

import { buildMatchPreferenceValues } from '../../domain/callables/matching';
import type { FeedCriteria } from '../../domain/jobs/feed';
import { describeSuggestion, formatEmptyFeedTitle } from '../../domain/jobs/format-suggestion';
import { changesPreferences, type FeedSuggestion } from '../../domain/jobs/suggestion';
import { MAX_RADIUS_KM } from '../../domain/limits';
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

function describeNextAlert({ verification }: ChefProfile): string {
  const alertText = verification === 'verified' ? 'We’ll alert you' : 'Once you’re verified, we’ll alert you';
  return `Nothing is open at your level within ${MAX_RADIUS_KM} km. ${alertText} as soon as a match is posted.`;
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
        title={formatEmptyFeedTitle()}
        description={
          suggestion === null ? describeNextAlert(profile) : 'A wider search may turn up more jobs.'
        }
      >
        <Button label={editLabel} variant="secondary" onPress={onEditPreferences} />
      </EmptyState>
    );
  }
  const { title, description, actionLabel } = describeSuggestion(suggestion);
  return (
    <EmptyState icon={ChefHat} title={title} description={description} dotCount={suggestion.jobCount}>
      <Button
        label={actionLabel}
        isLoading={updatePreferences.isPending}
        offlineLabel={changesPreferences(suggestion) ? 'Can’t change this offline' : undefined}
        onPress={() => applySuggestion(suggestion)}
      />
      <Button label={editLabel} variant="text" isCompact onPress={onEditPreferences} />
    </EmptyState>
  );
}
