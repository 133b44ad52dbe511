import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { toOutcode } from 'postcode';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { useJobFilters } from '../../../hooks/matching/use-job-filters';
import { Chip } from '../../shared/controls/Chip';
import { TabHeader } from '../../shared/layout/TabHeader';
import { DateStrip } from './DateStrip';
import { FeedControls } from './FeedControls';

/** The height of the wordmark's row and the gap below it. */
const TOP_ROW_HEIGHT = 56;

interface JobsHeaderProps {
  profile: ChefProfile;
  /** Slides the top row out of view, to give a scrolled list more room. */
  isCollapsed: boolean;
  onEditPreferences: () => void;
  onOpenFilters: () => void;
}

export function JobsHeader({ profile, isCollapsed, onEditPreferences, onOpenFilters }: JobsHeaderProps) {
  const { filters, updateFilters } = useJobFilters();
  const slideStyle = useAnimatedStyle(() => ({ marginTop: withTiming(isCollapsed ? -TOP_ROW_HEIGHT : 0) }));
  const areaLabel = `${toOutcode(profile.postcode)} · ${profile.radiusKm} km`;
  return (
    <View className="overflow-hidden">
      <Animated.View style={slideStyle}>
        <TabHeader
          action={
            <Chip
              isSelected
              label={areaLabel}
              accessibilityLabel={`What you’re looking for, ${areaLabel}`}
              icon={MapPin}
              trailingIcon={ChevronDown}
              onPress={onEditPreferences}
            />
          }
        >
          <DateStrip
            calendar={profile}
            selectedDates={filters.dates}
            onChange={(dates) => updateFilters({ dates })}
          />
          <FeedControls onOpenFilters={onOpenFilters} />
        </TabHeader>
      </Animated.View>
    </View>
  );
}
