import { usePathname } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';

import type { NotificationPayload } from '../../domain/notifications/notification';
import { retryWithBackoff } from '../../lib/backoff';
import { useGateways } from '../../lib/gateways/context';
import type { PushPermission } from '../../lib/gateways/types';
import { createPushTokenSync } from '../../lib/push-token';
import { refreshPushPermission, usePushPermissionStore } from '../../stores/push-permission-store';
import { useOptionalUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';
import { useIsOnline } from '../core/use-connectivity';
import { useMarkPushRead } from './use-notifications';
import { useOpenPayload } from './use-open-payload';

export function usePushPermission(): PushPermission | undefined {
  return usePushPermissionStore((state) => state.permission);
}

/** Shows the system prompt. `usePushTokenSync` stores the token once permission is granted. */
export function useRequestPushPermission() {
  const { push } = useGateways();
  return useAction<void, void>(async () => {
    await push.register();
    await refreshPushPermission(push);
  });
}

/** The user can change the permission in system settings while the app is in the background. */
function usePushPermissionSync(): void {
  const { push } = useGateways();
  useEffect(() => {
    const refreshPermission = () => void refreshPushPermission(push);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => {
      subscription.remove();
      usePushPermissionStore.setState({ permission: undefined });
    };
  }, [push]);
}

/** Keeps the phone's token stored for the signed-in user only. It runs while signed out too, to remove it. */
export function usePushTokenSync({ isSessionRestored }: { isSessionRestored: boolean }): void {
  usePushPermissionSync();
  const gateways = useGateways();
  const user = useOptionalUser();
  const permission = usePushPermission();
  const canSync = useIsOnline() && isSessionRestored && permission !== undefined;
  const syncToken = useMemo(() => createPushTokenSync(gateways), [gateways]);
  const ownerId = user?.hasCompletedSetup && permission === 'granted' ? user.id : null;
  useEffect(
    () => (canSync ? retryWithBackoff(() => syncToken(ownerId)) : undefined),
    [canSync, ownerId, syncToken],
  );
}

/**
 * Opens the screen of a tapped push. On a cold start it waits for the index route's redirect,
 * which would otherwise replace that screen.
 */
export function usePushNavigation(): void {
  const { push } = useGateways();
  const markPushRead = useMarkPushRead();
  const openPayload = useOpenPayload();
  const isRedirecting = usePathname() === '/';
  const pendingPayloadRef = useRef<NotificationPayload | null>(null);
  useEffect(() => {
    function openPendingPayload() {
      if (isRedirecting || pendingPayloadRef.current === null) return;
      openPayload(pendingPayloadRef.current);
      pendingPayloadRef.current = null;
    }
    openPendingPayload();
    return push.onReceive((payload) => {
      markPushRead(payload);
      pendingPayloadRef.current = payload;
      openPendingPayload();
    });
  }, [push, isRedirecting, markPushRead, openPayload]);
}
