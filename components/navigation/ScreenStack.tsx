import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '../../lib/theme';

/** A native stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }) {
  const colors = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      {children}
    </Stack>
  );
}
