import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FooterHeightContext, useBottomClearance } from '../../../hooks/ui/use-bottom-clearance';
import { INPUT_CLEARANCE } from '../../../lib/theme';

/** A scrolling column of cards that keeps the focused input visible. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomClearance();
  const bottomOffset = use(FooterHeightContext) + INPUT_CLEARANCE;
  return (
    <KeyboardAwareScrollView bottomOffset={bottomOffset} keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 pt-4" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
