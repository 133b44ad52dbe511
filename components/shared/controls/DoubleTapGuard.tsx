import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** Slightly longer than the 300 ms that phones allow between the taps of a double tap. */
const GUARD_DURATION_MS = 350;

/**
 * Covers its parent briefly after mounting. A new button can appear where the previous one was,
 * and the second tap of a double tap would then press it unseen.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // React Native removes a collapsable view that draws nothing, and it then intercepts no touches.
  return isActive && <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />;
}
