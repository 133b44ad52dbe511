import { useMemo } from 'react';

import { DEFAULT_JOB_FILTERS, dropPastDates, type JobFilters } from '../../domain/matching/feed/filters';
import { useJobFilterStore } from '../../stores/job-filter-store';
import { useUser } from '../auth/use-session';
import { useToday } from '../core/use-now';

/** Returns the signed-in chef's saved filters, without dates that have passed. */
export function useJobFilters() {
  const userId = useUser().id;
  const today = useToday();
  const savedFilters = useJobFilterStore((state) =>
    state.userId === userId ? state.filters : DEFAULT_JOB_FILTERS,
  );
  const filters = useMemo(() => dropPastDates(savedFilters, today), [savedFilters, today]);
  return {
    filters,
    updateFilters: (changes: Partial<JobFilters>) =>
      useJobFilterStore.setState({ userId, filters: { ...filters, ...changes } }),
  };
}
