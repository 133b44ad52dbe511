import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '../../domain/durations';
import { useAnnouncement } from '../../hooks/use-announcement';

const VISIBLE_DURATION_MS = 4 * SECOND_MS;

interface TopOverlayProps {
  /** Read out by screen readers. A new value restarts the timer. */
  announcement: string;
  /** A stable function. */
  onTimeout: () => void;
  children: ReactNode;
}

/** Shows a short-lived message over the top of the screen. */
export function TopOverlay({ announcement, onTimeout, children }: TopOverlayProps) {
  const { top } = useSafeAreaInsets();
  useAnnouncement(announcement);
  useEffect(() => {
    const timer = setTimeout(onTimeout, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement, onTimeout]);
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={{ position: 'absolute', top: top + 6, left: 16, right: 16 }}
    >
      {children}
    </Animated.View>
  );
}
