import { router } from 'expo-router';

import { isTabPath } from './routes';

/** Opens `path` from any screen. Navigating to a tab from above the tabs would stack a second copy of them. */
export function openPath(path: string): void {
  if (isTabPath(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
