import { View } from 'react-native';

import { preventLineBreaks } from '../../../domain/core/text/format-text';
import { DEFAULT_JOB_FILTERS } from '../../../domain/matching/feed/filters';
import {
  describeHiddenJobs,
  formatDateFilter,
  listSheetFilterLabels,
} from '../../../domain/matching/feed/format-filters';
import type { JobFeed } from '../../../hooks/matching/use-job-feed';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';

/** Names the active filters and what "I'm free" hides. Its action shows the hidden jobs, or else clears the filters. */
export function FilterSummary({ feed }: { feed: JobFeed }) {
  const { filters, updateFilters } = useJobFilters();
  const labels = [formatDateFilter(filters.dates), ...listSheetFilterLabels(filters)]
    .filter((label) => label !== null)
    .map(preventLineBreaks);
  const hiddenText = describeHiddenJobs(feed.hiddenJobs, feed.hasMore);
  if (labels.length === 0 && hiddenText === null) return null;

  const { isMatchesOnly } = filters;
  const action =
    hiddenText === null
      ? {
          label: 'Clear',
          accessibilityLabel: 'Clear filters',
          changes: { ...DEFAULT_JOB_FILTERS, isMatchesOnly },
        }
      : { label: 'Show', accessibilityLabel: 'Show hidden jobs', changes: { isFreeOnly: false } };
  return (
    <View className="-mb-3 -mr-4 -mt-4 flex-row items-center">
      <AppText variant="caption" color="textSecondary" className="flex-1 py-2">
        {(hiddenText === null ? labels : [...labels, hiddenText]).join(' · ')}
      </AppText>
      <Button
        label={action.label}
        accessibilityLabel={action.accessibilityLabel}
        variant="text"
        isCompact
        onPress={() => updateFilters(action.changes)}
      />
    </View>
  );
}
