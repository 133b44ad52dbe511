import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useGateways } from '../../lib/gateways/context';
import type { PushPermission } from '../../lib/gateways/types';
import { openPath } from '../../lib/open-path';
import { savePushToken } from '../../lib/push-token';
import { getNotificationPath } from '../../lib/routes';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';
import { useMarkPushRead } from './use-notifications';

const PERMISSION_KEY = ['pushPermission'];

export function usePushPermission(): PushPermission | undefined {
  const { push } = useGateways();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => push.getPermission(), networkMode: 'always' })
    .data;
}

/** Shows the system prompt. `usePushSync` stores the token once permission is granted. */
export function useRequestPushPermission() {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  return useAction<void, void>(async () => {
    await push.register();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  });
}

/**
 * Opens the screen of a tapped push. On a cold start it waits for the index route's redirect,
 * which would otherwise replace that screen.
 */
function usePushNavigation(): void {
  const { push } = useGateways();
  const markPushRead = useMarkPushRead();
  const isRedirecting = usePathname() === '/';
  const pendingPathRef = useRef<string | null>(null);
  useEffect(() => {
    function openPendingPath() {
      if (isRedirecting || pendingPathRef.current === null) return;
      openPath(pendingPathRef.current);
      pendingPathRef.current = null;
    }
    openPendingPath();
    return push.onReceive((payload) => {
      markPushRead(payload);
      pendingPathRef.current = getNotificationPath(payload);
      openPendingPath();
    });
  }, [push, isRedirecting, markPushRead]);
}

/** Keeps the device's token stored while permission is granted, and opens the screen of a tapped push. */
export function usePushSync(): void {
  const gateways = useGateways();
  const queryClient = useQueryClient();
  const userId = useUser().id;
  const permission = usePushPermission();

  // The user can change the permission in system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
    );
    return () => subscription.remove();
  }, [queryClient]);

  useQuery({
    queryKey: ['pushToken', userId],
    queryFn: () => savePushToken(gateways, userId),
    enabled: permission === 'granted',
    staleTime: Infinity,
    retry: 3,
  });

  usePushNavigation();
}
