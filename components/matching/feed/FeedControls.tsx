import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useWindowDimensions, View } from 'react-native';

import { listSheetFilterLabels } from '../../../domain/matching/feed/format-filters';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { MAX_COMPACT_FONT_SCALE } from '../../../lib/theme';
import { Chip } from '../../shared/controls/Chip';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';

const SEGMENTS = [
  { value: 'all', label: 'Show all' },
  { value: 'matches', label: 'Matches' },
] as const;

/** The width that both `SEGMENTS` labels need at the default text size. */
const MIN_SEGMENTS_WIDTH = 144;

/** Show all or Matches, "I'm free", and the button that opens the Filters sheet. */
export function FeedControls({ onOpenFilters }: { onOpenFilters: () => void }) {
  const { filters, updateFilters } = useJobFilters();
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const activeCount = listSheetFilterLabels(filters).length;
  const inactiveLabel = isNarrowScreen ? '' : 'Filters';
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <View
        className="grow"
        style={{ minWidth: MIN_SEGMENTS_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE) }}
      >
        <SegmentedControl
          segments={SEGMENTS}
          value={filters.isMatchesOnly ? 'matches' : 'all'}
          onChange={(value) => updateFilters({ isMatchesOnly: value === 'matches' })}
        />
      </View>
      <View className="flex-row gap-1.5">
        <Chip
          isLarge
          role="checkbox"
          label="I’m free"
          icon={filters.isFreeOnly && !isNarrowScreen ? Check : undefined}
          isSelected={filters.isFreeOnly}
          onPress={() => updateFilters({ isFreeOnly: !filters.isFreeOnly })}
        />
        <Chip
          isLarge
          label={activeCount > 0 ? String(activeCount) : inactiveLabel}
          accessibilityLabel={activeCount > 0 ? `Filters, ${activeCount} on` : 'Filters'}
          icon={SlidersHorizontal}
          isSelected={activeCount > 0}
          onPress={onOpenFilters}
        />
      </View>
    </View>
  );
}
