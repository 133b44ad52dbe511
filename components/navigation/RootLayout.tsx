import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useOptionalUser, useSessionSync } from '../../hooks/auth/use-session';
import { useConnectivitySync } from '../../hooks/core/use-connectivity';
import { usePushTokenSync } from '../../hooks/notifications/use-push';
import { FONTS } from '../../lib/fonts';
import { createQueryClient } from '../../lib/query-cache';
import { useColors } from '../../lib/theme';
import { ToastHost } from '../shared/overlays/ToastHost';
import { GuardedRoutes } from './GuardedRoutes';
import { SignedInServices } from './SignedInServices';

/** Navigators paint this theme's background behind screens, which shows during a transition. */
function useNavigationTheme() {
  const { background } = useColors();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(() => ({ ...theme, colors: { ...theme.colors, background } }), [theme, background]);
}

function AppShell() {
  useConnectivitySync();
  const isSessionRestored = useSessionSync();
  usePushTokenSync({ isSessionRestored });
  const user = useOptionalUser();
  const navigationTheme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <GuardedRoutes />
      {user?.hasCompletedSetup && <SignedInServices key={user.id} />}
      <ToastHost />
    </ThemeProvider>
  );
}

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppShell />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
