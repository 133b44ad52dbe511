import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that floating bars cover at the bottom of the screen. Null where there are none. */
export const BottomClearanceContext = createContext<number | null>(null);

/** The height of the screen's footer while it sits on the keyboard. */
export const FooterHeightContext = createContext(0);

/** Returns the padding that keeps the end of scrolling content clear of floating bars and the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(BottomClearanceContext) ?? bottom) + 16;
}
