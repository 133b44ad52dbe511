import type { Page } from 'playwright-core';

import type { ServerContext } from '../../functions/src/core/context';

/** One screen in one state. Each file in scenarios/ exports an array of these as `scenarios`. */
export interface Scenario {
  /** The file name, starting with the feature: `jobs-empty`. */
  name: string;
  /** The seeded account to sign in as. Omit it for a signed-out screen. */
  userId?: string;
  path: string;
  /** `loading` stalls Firestore, `error` stalls it until the app's timeout, and `offline` disconnects after the screen loads. */
  state?: 'loading' | 'error' | 'offline';
  /** A taller viewport, to show a whole scrolling screen. */
  height?: number;
  /** Steps to take before the capture. They must not change data that another scenario shows. */
  prepare?: (page: Page, server: ServerContext) => Promise<unknown>;
}

/** Returns the loading, error and offline variants of `scenario`. */
export function buildStateScenarios(scenario: Scenario): Scenario[] {
  return (['loading', 'error', 'offline'] as const).map((state) => ({
    ...scenario,
    name: `${scenario.name}-${state}`,
    state,
  }));
}
