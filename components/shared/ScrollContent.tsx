import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomClearance } from '../../hooks/use-bottom-clearance';

/** Room for a screen footer and a field's error between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** A scrolling column of cards that keeps the focused input visible. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 pt-4" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
