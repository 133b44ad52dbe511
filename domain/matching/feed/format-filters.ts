import { CHEF_LEVELS, LEVEL_SHORT_LABELS } from '../../core/levels';
import { formatDate } from '../../core/text/format-dates';
import { preventLineBreaks } from '../../core/text/format-text';
import { WORK_TYPE_LABELS } from '../../core/work-types';
import { formatShortRate } from '../format-match';
import type { FeedJob } from './feed';
import {
  DEFAULT_SHEET_FILTERS,
  START_PERIODS,
  type JobFilters,
  type JobSortKey,
  type StartPeriod,
} from './filters';

export const SORT_LABELS: Record<JobSortKey, string> = {
  startTime: 'Soonest',
  distance: 'Nearest',
  rate: 'Best paid',
};

const START_PERIOD_SUMMARIES: Record<StartPeriod, string> = {
  morning: 'Mornings',
  midday: 'Midday',
  evening: 'Evenings',
};

/** Returns one label for each control of the Filters sheet that differs from its default. */
export function listSheetFilterLabels({ startPeriods, levels, workType, minRatePence, sortKey }: JobFilters) {
  const selectedPeriods = START_PERIODS.filter((period) => startPeriods.includes(period));
  const selectedLevels = CHEF_LEVELS.filter((level) => levels.includes(level));
  return [
    selectedPeriods.map((period) => START_PERIOD_SUMMARIES[period]).join(', '),
    selectedLevels.map((level) => LEVEL_SHORT_LABELS[level]).join(', '),
    workType === null ? '' : WORK_TYPE_LABELS[workType],
    minRatePence === null ? '' : `${formatShortRate(minRatePence)}+`,
    sortKey === DEFAULT_SHEET_FILTERS.sortKey ? '' : `${SORT_LABELS[sortKey]} first`,
  ].filter((label) => label !== '');
}

/** Returns `Sat 16 Jan`, or `3 days` for several `dates`. Null when there is none. */
export function formatDateFilter(dates: string[]): string | null {
  const [firstDate] = dates;
  if (firstDate === undefined) return null;
  return dates.length === 1 ? formatDate(firstDate) : `${dates.length} days`;
}

/** Returns `4 hidden because you’re working`. With `hasMore`, later pages can hide more, so it says `4+`. */
export function describeHiddenJobs(hiddenJobs: FeedJob[], hasMore: boolean): string | null {
  if (hiddenJobs.length === 0) return null;
  const causes = hiddenJobs.map(({ availability }) => (availability.clashes.length > 0 ? 'working' : 'off'));
  const causeText = ['working', 'off']
    .filter((cause) => causes.some((other) => other === cause))
    .join(' or ');
  const countText = preventLineBreaks(`${hiddenJobs.length}${hasMore ? '+' : ''} hidden`);
  return `${countText} because you’re ${causeText}`;
}
