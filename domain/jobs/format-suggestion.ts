import { formatJobCount, formatShortRate } from './format-match';
import type { FeedSuggestion, Relaxation } from './suggestion';

interface SuggestionText {
  /** Completes "No jobs match yet – …". */
  advice: string;
  /** Completes "6 jobs would match …". */
  condition: string;
  actionLabel: string;
}

function describeRelaxation(relaxation: Relaxation, { chef }: FeedSuggestion): SuggestionText {
  const rateText = formatShortRate(chef.minRatePence);
  const texts: Record<Relaxation, SuggestionText> = {
    dateFilter: { advice: 'try another day', condition: 'on other days', actionLabel: 'Show any day' },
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
    minRate: {
      advice: 'lower your rate',
      condition: `at ${rateText} an hour`,
      actionLabel: `Lower my minimum to ${rateText}`,
    },
    workTypes: {
      advice: 'try other work',
      condition: 'if you took both temp and permanent work',
      actionLabel: 'Look for both',
    },
    radius: {
      advice: 'widen your radius',
      condition: `within ${chef.radiusKm} km of you`,
      actionLabel: `Widen to ${chef.radiusKm} km`,
    },
  };
  return texts[relaxation];
}

/** Returns the empty feed's title, description and button label. */
export function describeSuggestion(suggestion: FeedSuggestion) {
  const texts = suggestion.relaxations.map((relaxation) => describeRelaxation(relaxation, suggestion));
  const { advice, actionLabel } = describeRelaxation(suggestion.relaxations.at(-1) ?? 'radius', suggestion);
  const conditions = texts.map(({ condition }) => condition).join(' and ');
  const outcome = suggestion.areAllMatches ? 'would match' : 'would show';
  return {
    title: formatEmptyFeedTitle(advice),
    description: `${formatJobCount(suggestion.jobCount)} ${outcome} ${conditions}.`,
    actionLabel: texts.length === 1 ? actionLabel : 'Make these changes',
  };
}

export function formatEmptyFeedTitle(advice = 'widen your radius'): string {
  return `No jobs match yet –\n${advice}`;
}
