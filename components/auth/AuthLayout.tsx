import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../lib/theme';
import { AppText } from '../shared/AppText';
import { HeroBackdrop } from '../shared/layout/HeroCard';
import { Wordmark } from '../shared/Wordmark';

/** The offset between the focused input and the keyboard that keeps the submit button visible. */
const KEYBOARD_CLEARANCE = 110;

export function AuthLayout({
  headline,
  tagline,
  children,
}: {
  headline: string;
  tagline: string;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View className="overflow-hidden bg-brandFill px-6 pb-20" style={{ paddingTop: top + 32 }}>
          <HeroBackdrop />
          <Wordmark isOnFill />
          <AppText variant="figure" color="onFill" role="heading" className="pb-3 pt-8">
            {headline}
          </AppText>
          <AppText color="onFill" className="max-w-72">
            {tagline}
          </AppText>
        </View>
        <View
          className="mx-5 -mt-12 gap-3.5 rounded-sheet border border-border bg-surface p-5"
          style={[SHADOWS.floating, { marginBottom: bottom + 24 }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
