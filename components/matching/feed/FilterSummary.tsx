import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { formatDate } from '../../../domain/core/format-dates';
import { preventLineBreaks } from '../../../domain/core/format-text';
import { WORK_TYPE_LABELS } from '../../../domain/core/work-types';
import { CLEARED_FILTERS, DEFAULT_JOB_FILTERS, type JobFilters } from '../../../domain/matching/feed/filters';
import { formatRateFilter } from '../../../domain/matching/format-match';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { AppText } from '../../shared/AppText';
import { Chip } from '../../shared/controls/Chip';
import { SORT_OPTIONS } from './SortSheet';

function listActiveLabels({ date, minRatePence, workType, sortKey }: JobFilters): string[] {
  return [
    date === null ? null : formatDate(date),
    minRatePence === null ? null : formatRateFilter(minRatePence),
    workType === null ? null : WORK_TYPE_LABELS[workType],
    sortKey === DEFAULT_JOB_FILTERS.sortKey ? null : `${SORT_OPTIONS[sortKey].title} first`,
  ].filter((label) => label !== null);
}

/** Names the active filters, whose controls can be scrolled out of view, and clears them. */
export function FilterSummary() {
  const { filters, updateFilters } = useJobFilters();
  const labels = listActiveLabels(filters);
  if (labels.length === 0) return null;
  return (
    <View className="-mb-1 -mt-2 flex-row items-center gap-3">
      <AppText variant="captionStrong" color="textSecondary" className="flex-1">
        {labels.map(preventLineBreaks).join(' · ')}
      </AppText>
      <Chip
        label="Clear"
        accessibilityLabel="Clear filters"
        icon={X}
        onPress={() => updateFilters({ ...CLEARED_FILTERS, sortKey: DEFAULT_JOB_FILTERS.sortKey })}
      />
    </View>
  );
}
