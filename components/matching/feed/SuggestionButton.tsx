import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { describeSuggestion } from '../../../domain/matching/feed/format-suggestion';
import { changesPreferences, type FeedSuggestion } from '../../../domain/matching/feed/suggestion';
import { useApplySuggestion } from '../../../hooks/matching/use-feed-suggestion';
import { Button } from '../../shared/controls/Button';

interface SuggestionButtonProps {
  profile: ChefProfile;
  suggestion: FeedSuggestion;
  isCompact?: boolean;
}

export function SuggestionButton({ profile, suggestion, isCompact = false }: SuggestionButtonProps) {
  const applySuggestionMutation = useApplySuggestion(profile);
  return (
    <Button
      label={describeSuggestion(suggestion).actionLabel}
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      isLoading={applySuggestionMutation.isPending}
      offlineLabel={changesPreferences(suggestion) ? 'Can’t change this offline' : undefined}
      onPress={() => applySuggestionMutation.mutate(suggestion)}
    />
  );
}
