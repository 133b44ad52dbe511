import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True when the window is under `NARROW_WIDTH` points wide, or large text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < NARROW_WIDTH;
}
