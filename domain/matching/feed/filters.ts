import type { ChefLevel } from '../../core/levels';
import type { WorkType } from '../../core/work-types';

export const JOB_SORT_KEYS = ['startTime', 'distance', 'rate'] as const;
export type JobSortKey = (typeof JOB_SORT_KEYS)[number];

/** In order of time. */
export const START_PERIODS = ['morning', 'midday', 'evening'] as const;
export type StartPeriod = (typeof START_PERIODS)[number];

/** Half-open ranges of a booking's `shiftStart`. */
export const START_PERIOD_RANGES: Record<StartPeriod, { from: string; before: string }> = {
  morning: { from: '00:00', before: '11:00' },
  midday: { from: '11:00', before: '15:00' },
  evening: { from: '15:00', before: '24:00' },
};

/** The controls of the Jobs tab. A filter that is null or empty is off. */
export interface JobFilters {
  isMatchesOnly: boolean;
  isFreeOnly: boolean;
  sortKey: JobSortKey;
  dates: string[];
  startPeriods: StartPeriod[];
  levels: ChefLevel[];
  workType: WorkType | null;
  minRatePence: number | null;
}

/** The defaults of the controls in the Filters sheet. */
export const DEFAULT_SHEET_FILTERS = {
  sortKey: 'startTime',
  startPeriods: [],
  levels: [],
  workType: null,
  minRatePence: null,
} satisfies Partial<JobFilters>;

export const DEFAULT_JOB_FILTERS: JobFilters = {
  isMatchesOnly: false,
  isFreeOnly: false,
  dates: [],
  ...DEFAULT_SHEET_FILTERS,
};

/** Lists every match and nothing else. */
export const ALL_MATCHES_FILTERS: JobFilters = { ...DEFAULT_JOB_FILTERS, isMatchesOnly: true };

export function dropPastDates(filters: JobFilters, today: string): JobFilters {
  return { ...filters, dates: filters.dates.filter((date) => date >= today) };
}

/** The filters as version 1 of the store saved them. */
export interface Version1JobFilters extends Pick<
  JobFilters,
  'isMatchesOnly' | 'sortKey' | 'workType' | 'minRatePence'
> {
  date: string | null;
}

export function upgradeVersion1Filters({ date, ...filters }: Version1JobFilters): JobFilters {
  return { ...DEFAULT_JOB_FILTERS, ...filters, dates: date === null ? [] : [date] };
}
