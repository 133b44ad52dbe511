import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { NotificationPayload } from '../../domain/notifications/notification';
import { getNotificationPath, isTabPath } from '../../lib/routes';

interface NavigatorState {
  type?: string;
  index?: number;
  routes: readonly { state?: NavigatorState }[];
}

/** Counts the `dismissAll` calls that reach the tabs. Each call pops only the innermost focused stack. */
function countDismissals(state: NavigatorState | undefined): number {
  if (state?.type !== 'stack') return 0;
  const { index = 0, routes } = state;
  const focusedCount = countDismissals(routes[index]?.state);
  return index === 0 ? focusedCount : focusedCount + 1 + countDismissals(routes[0]?.state);
}

/** Returns a function that opens a notification's screen. A tab opens with no screen left above or below it. */
export function useOpenPayload(): (payload: NotificationPayload) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (payload) => {
      const path = getNotificationPath(payload);
      const dismissalCount = isTabPath(path) ? countDismissals(navigation.getRootState()) : 0;
      if (dismissalCount === 0) {
        router.navigate(path);
        return;
      }
      // `dismissTo` pops the last stack.
      for (let count = 1; count < dismissalCount; count += 1) router.dismissAll();
      router.dismissTo(path);
    },
    [navigation],
  );
}
