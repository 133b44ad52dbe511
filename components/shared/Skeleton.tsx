import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulsing cards in the shape of a list row, shown while there is no data yet. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            <View className="flex-row items-center gap-3">
              <View className="h-12 w-12 rounded-input bg-skeleton" />
              <View className="flex-1 gap-2">
                <View className="h-4 w-3/4 rounded-full bg-skeleton" />
                <View className="h-3 w-1/2 rounded-full bg-skeleton" />
              </View>
              <View className="h-6 w-16 rounded-full bg-skeleton" />
            </View>
            <View className="h-3 w-4/5 rounded-full bg-skeleton" />
            <View className="h-6 w-24 rounded-full bg-skeleton" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
