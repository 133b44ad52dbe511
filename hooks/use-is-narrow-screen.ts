import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True when the window is under `NARROW_WIDTH` points wide. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
