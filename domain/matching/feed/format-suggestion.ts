import type { ChefProfile } from '../../chefs/chef-profile';
import { MAX_RADIUS_KM } from '../../core/limits';
import { formatCount } from '../../core/text/format-text';
import { formatShortRate } from '../format-match';
import { DEFAULT_ALERT_PREFERENCE } from '../job-alert';
import type { FeedSuggestion, Relaxation } from './suggestion';

const EMPTY_FEED_TITLE = 'No jobs match yet';
const formatEmptyFeedTitle = (advice: string) => `${EMPTY_FEED_TITLE} –\n${advice}`;

/** The empty feed's text when the search for a suggestion has failed or is waiting for a connection. */
export const UNKNOWN_CAUSE_TEXT = {
  title: formatEmptyFeedTitle('widen your radius'),
  description: 'A wider search may turn up more jobs.',
};

interface SuggestionText {
  /** Completes "No jobs match yet – …". */
  advice: string;
  /** Completes "6 jobs would match …". */
  condition: string;
  actionLabel: string;
}

function describeRelaxation(relaxation: Relaxation, { criteria: { chef } }: FeedSuggestion): SuggestionText {
  const rateText = formatShortRate(chef.minRatePence);
  const texts: Record<Relaxation, SuggestionText> = {
    dateFilter: { advice: 'try another day', condition: 'on other days', actionLabel: 'Show any day' },
    startFilter: {
      advice: 'try other hours',
      condition: 'at other times of day',
      actionLabel: 'Show any start time',
    },
    levelFilter: {
      advice: 'try other levels',
      condition: 'at other levels',
      actionLabel: 'Show every level',
    },
    rateFilter: {
      advice: 'try any rate',
      condition: 'without the rate filter',
      actionLabel: 'Remove the rate filter',
    },
    workTypeFilter: {
      advice: 'try other work',
      condition: 'without the temp or permanent filter',
      actionLabel: 'Remove that filter',
    },
    freeFilter: {
      advice: 'you’re busy then',
      condition: 'if you were free',
      actionLabel: 'Show them anyway',
    },
    rate: {
      advice: 'lower your rate',
      condition: `at ${rateText} an hour`,
      actionLabel: `Lower my minimum to ${rateText}`,
    },
    workType: {
      advice: 'try other work',
      condition: 'if you took both temp and permanent work',
      actionLabel: 'Look for both',
    },
    distance: {
      advice: 'widen your radius',
      condition: `within ${chef.radiusKm} km`,
      actionLabel: `Widen to ${chef.radiusKm} km`,
    },
  };
  return texts[relaxation];
}

/** Returns the empty feed's title, description and button label. */
export function describeSuggestion(suggestion: FeedSuggestion) {
  const texts = suggestion.relaxations.map((relaxation) => describeRelaxation(relaxation, suggestion));
  const { advice, actionLabel } = describeRelaxation(suggestion.relaxations.at(-1) ?? 'distance', suggestion);
  const conditions = texts.map(({ condition }) => condition).join(' and ');
  const outcome = suggestion.areAllMatches ? 'would match' : 'would show';
  const countText = (suggestion.isCountExact ? '' : 'At least ') + formatCount(suggestion.jobCount, 'job');
  return {
    title: formatEmptyFeedTitle(advice),
    description: `${countText} ${outcome} ${conditions}.`,
    actionLabel: texts.length === 1 ? actionLabel : 'Make these changes',
  };
}

/** Returns the empty feed's text when no change of filters or preferences would list a job. */
export function describeNoOpenJobs({
  verification,
  receivesJobAlerts,
  alertPreference = DEFAULT_ALERT_PREFERENCE,
}: Pick<ChefProfile, 'verification' | 'receivesJobAlerts' | 'alertPreference'>) {
  const causeText = `Nothing is open at your level within ${MAX_RADIUS_KM} km.`;
  const alertText = verification === 'verified' ? 'We’ll' : 'Once you’re verified, we’ll';
  return {
    title: EMPTY_FEED_TITLE,
    description:
      receivesJobAlerts && alertPreference === 'all_matches'
        ? `${causeText} ${alertText} alert you as soon as a match is posted.`
        : causeText,
  };
}
