import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { SKELETON_SHAPES, type SkeletonShape } from './SkeletonShapes';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks in the shape of the content, shown while there is no data yet. */
export function Skeleton({ shape = 'cards' }: { shape?: SkeletonShape }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        {SKELETON_SHAPES[shape].map((Block, index) => (
          <Block key={index} />
        ))}
      </View>
    </Animated.View>
  );
}
