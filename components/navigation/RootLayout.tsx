import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivitySync } from '../../hooks/use-connectivity';
import { useOptionalUser, useSessionSync } from '../../hooks/use-session';
import { FONTS } from '../../lib/fonts';
import { createQueryClient } from '../../lib/query-cache';
import { ToastHost } from '../shared/ToastHost';
import { GuardedRoutes } from './GuardedRoutes';
import { SignedInServices } from './SignedInServices';

function AppShell() {
  useConnectivitySync();
  const isSessionRestored = useSessionSync();
  const user = useOptionalUser();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <GuardedRoutes />
      {user?.hasCompletedSetup && <SignedInServices key={user.id} />}
      <ToastHost />
    </>
  );
}

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  // Clearing cancels the cache's garbage collection timers.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppShell />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
