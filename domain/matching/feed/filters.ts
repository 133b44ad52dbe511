import type { WorkType } from '../../core/work-types';

export const JOB_SORT_KEYS = ['startTime', 'distance', 'rate'] as const;
export type JobSortKey = (typeof JOB_SORT_KEYS)[number];

/** What a chef chose on the Jobs tab. A null filter is off. */
export interface JobFilters {
  isMatchesOnly: boolean;
  sortKey: JobSortKey;
  date: string | null;
  minRatePence: number | null;
  workType: WorkType | null;
}

export const CLEARED_FILTERS = { date: null, minRatePence: null, workType: null };

export const DEFAULT_JOB_FILTERS: JobFilters = {
  isMatchesOnly: false,
  sortKey: 'startTime',
  ...CLEARED_FILTERS,
};

export function dropPastDate(filters: JobFilters, today: string): JobFilters {
  return filters.date !== null && filters.date < today ? { ...filters, date: null } : filters;
}
