import type { ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Positions a toast or a banner over the top of the screen. */
export function TopOverlay({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={{ position: 'absolute', top: top + 2, left: 8, right: 8 }}
    >
      {children}
    </Animated.View>
  );
}
