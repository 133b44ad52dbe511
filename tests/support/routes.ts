import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

/** The files in app/ that are screens. */
export const ROUTE_FILES = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx') && !/(_layout|index|\+not-found)\.tsx$/.test(fileName))
  .sort();

/** Returns `/chef/job/[bookingId]` for `chef/job/[bookingId].tsx`, without any `(group)`. */
export function getRoutePattern(fileName) {
  return `/${fileName.replace(/\(\w+\)\/|\.tsx$/g, '')}`;
}

/** Waits until no skeleton remains, then expects the screen at `pathname` without an error state. */
export async function expectLoadedScreen(pathname) {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  expect(screen).toHavePathname(pathname);
  expect(screen.queryByText(/^(We couldn’t (load|find)|Something went wrong)/)).not.toBeOnTheScreen();
}
