import { router, useNavigationContainerRef, type Href } from 'expo-router';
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

/** True if the stack that starts with the tabs has another screen. */
function hasScreenAboveTabs({ index = 0, routes }: NavigatorState): boolean {
  const firstState = routes[0]?.state;
  return firstState?.type === 'stack' ? hasScreenAboveTabs(firstState) : index > 0;
}

function openTab(path: Href, state: NavigatorState): void {
  // `dismissTo` pops the tabs' own stack, because a form's discard guard can then delay the whole action.
  const usesDismissTo = hasScreenAboveTabs(state);
  const dismissalCount = countDismissals(state) - (usesDismissTo ? 1 : 0);
  for (let count = 0; count < dismissalCount; count += 1) router.dismissAll();
  if (usesDismissTo) router.dismissTo(path);
  else router.navigate(path);
}

/** Returns a function that opens a notification's screen. A tab opens with no screen left above or below it. */
export function useOpenPayload(): (payload: NotificationPayload) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (payload) => {
      const path = getNotificationPath(payload);
      if (isTabPath(path)) openTab(path, navigation.getRootState());
      else router.navigate(path);
    },
    [navigation],
  );
}
