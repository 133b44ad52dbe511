import Lightbulb from 'lucide-react-native/icons/lightbulb';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import type { FeedCriteria } from '../../../domain/matching/feed/feed';
import { describeSuggestion } from '../../../domain/matching/feed/format-suggestion';
import { useFeedSuggestion } from '../../../hooks/matching/use-feed-suggestion';
import { Notice } from '../../shared/states/Notice';
import { SuggestionButton } from './SuggestionButton';

/** Offers a change that would give a match, above a list that has none. */
export function NoMatchesNotice({ profile, criteria }: { profile: ChefProfile; criteria: FeedCriteria }) {
  const { data: suggestion } = useFeedSuggestion(
    {
      ...criteria,
      filters: { ...criteria.filters, isMatchesOnly: true },
    },
    'preferences',
  );
  if (!suggestion) return null;
  return (
    <Notice
      tone="info"
      icon={Lightbulb}
      title="None of these is a match"
      description={describeSuggestion(suggestion).description}
    >
      <SuggestionButton profile={profile} suggestion={suggestion} isCompact />
    </Notice>
  );
}
