import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { WORK_TYPE_LABELS, WORK_TYPES } from '../../../domain/core/work-types';
import { DEFAULT_JOB_FILTERS, type JobFilters } from '../../../domain/matching/feed/filters';
import { formatRateFilter } from '../../../domain/matching/format-match';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { Chip } from '../../shared/controls/Chip';
import { RateFilterSheet } from './RateFilterSheet';
import { SORT_OPTIONS, SortSheet } from './SortSheet';

export function FilterChips() {
  const { filters, updateFilters } = useJobFilters();
  const [openSheet, setOpenSheet] = useState<'sort' | 'rate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  function applyAndClose(changes: Partial<JobFilters>) {
    closeSheet();
    updateFilters(changes);
  }
  const sortLabel = SORT_OPTIONS[filters.sortKey].title;
  const isSortChanged = filters.sortKey !== DEFAULT_JOB_FILTERS.sortKey;
  const rateLabel = filters.minRatePence === null ? null : formatRateFilter(filters.minRatePence);
  return (
    <View className="-mx-4 -mb-1 -mt-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        <Chip
          label={sortLabel}
          accessibilityLabel={`Sort by, ${sortLabel}`}
          icon={ArrowUpDown}
          isSelected={isSortChanged}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          label={rateLabel ?? 'Rate'}
          accessibilityLabel={`Rate, ${rateLabel ?? 'any'}`}
          trailingIcon={ChevronDown}
          isSelected={rateLabel !== null}
          onPress={() => setOpenSheet('rate')}
        />
        {WORK_TYPES.map((workType) => (
          <Chip
            key={workType}
            role="checkbox"
            label={WORK_TYPE_LABELS[workType]}
            isSelected={filters.workType === workType}
            onPress={() => updateFilters({ workType: filters.workType === workType ? null : workType })}
          />
        ))}
      </ScrollView>
      {openSheet === 'sort' && (
        <SortSheet
          value={filters.sortKey}
          onChange={(sortKey) => applyAndClose({ sortKey })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rate' && (
        <RateFilterSheet
          minRatePence={filters.minRatePence}
          onChange={(minRatePence) => applyAndClose({ minRatePence })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
