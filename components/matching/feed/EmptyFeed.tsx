import ChefHat from 'lucide-react-native/icons/chef-hat';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import type { FeedCriteria } from '../../../domain/matching/feed/feed';
import {
  describeNoOpenJobs,
  describeSuggestion,
  UNKNOWN_CAUSE_TEXT,
} from '../../../domain/matching/feed/format-suggestion';
import { changesPreferences } from '../../../domain/matching/feed/suggestion';
import { useFeedSuggestion } from '../../../hooks/matching/use-feed-suggestion';
import { Button } from '../../shared/controls/Button';
import { EmptyState } from '../../shared/states/EmptyState';
import { Skeleton } from '../../shared/states/Skeleton';
import { SuggestionButton } from './SuggestionButton';

const EDIT_LABEL = 'Change what I’m looking for';

export function EmptyOfflineFeed() {
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title="No saved jobs to show"
      description="Offline, we can only show jobs that you’ve seen lately. There may be more when you’re back online."
    />
  );
}

interface EmptyFeedProps {
  profile: ChefProfile;
  criteria: FeedCriteria;
  onEditPreferences: () => void;
}

export function EmptyFeed({ profile, criteria, onEditPreferences }: EmptyFeedProps) {
  const { data: suggestion, isLoading } = useFeedSuggestion(criteria, 'filtersAndPreferences');
  if (isLoading) return <Skeleton />;
  if (!suggestion) {
    return (
      <EmptyState
        icon={ChefHat}
        {...(suggestion === null ? describeNoOpenJobs(profile) : UNKNOWN_CAUSE_TEXT)}
      >
        <Button label={EDIT_LABEL} variant="secondary" onPress={onEditPreferences} />
      </EmptyState>
    );
  }
  const { title, description } = describeSuggestion(suggestion);
  return (
    <EmptyState icon={ChefHat} title={title} description={description} dotCount={suggestion.jobCount}>
      <SuggestionButton profile={profile} suggestion={suggestion} />
      {changesPreferences(suggestion) && (
        <Button label={EDIT_LABEL} variant="text" isCompact onPress={onEditPreferences} />
      )}
    </EmptyState>
  );
}
