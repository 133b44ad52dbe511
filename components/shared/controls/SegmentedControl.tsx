import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { MAX_COMPACT_FONT_SCALE, SHADOWS, SPRING_CONFIG, useColors } from '../../../lib/theme';
import { AppText } from '../AppText';
import { formatBadgeCount } from '../CountBadge';
import { SpringPressable } from './SpringPressable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const segmentWidth = trackWidth / segments.length;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * segmentWidth, SPRING_CONFIG) }],
  }));
  const thumbStyle = {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    width: Math.max(0, segmentWidth - 2 * THUMB_INSET),
    borderRadius: 999,
    backgroundColor: colors.brandFill,
  } as const;
  return (
    <View className="rounded-full border border-border bg-surfaceSunken">
      <View
        role="tablist"
        className="flex-row"
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        {trackWidth > 0 && <Animated.View style={[thumbStyle, SHADOWS.brand, slideStyle]} />}
        {segments.map((segment) => (
          <SpringPressable
            key={segment.value}
            role="tab"
            aria-selected={segment.value === value}
            onPress={() => onChange(segment.value)}
            containerClassName="flex-1"
            className="min-h-[46px] items-center justify-center px-[3px]"
          >
            <AppText
              variant="captionStrong"
              color={segment.value === value ? 'onFill' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {segment.count ? `${segment.label} · ${formatBadgeCount(segment.count)}` : segment.label}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}
