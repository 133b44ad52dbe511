import type { Page } from 'playwright-core';

import type { ServerContext } from '../../functions/src/core/context';
import { SINGLE_TAP } from '../stack/browser';

export interface ScenarioServer extends ServerContext {
  /** Registers a step that undoes a change to server data after the capture. */
  addRestoreStep: (restore: () => Promise<unknown>) => void;
}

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
  /** Runs with no other page open. Required when `prepare` changes server data. */
  isExclusive?: boolean;
  /** Steps to take before the capture. */
  prepare?: (page: Page, server: ScenarioServer) => Promise<unknown>;
}

/** Returns the loading, error and offline variants of `scenario`. */
export function buildStateScenarios(scenario: Scenario): Scenario[] {
  return (['loading', 'error', 'offline'] as const).map((state) => ({
    ...scenario,
    name: `${scenario.name}-${state}`,
    state,
  }));
}

/** Presses the first button, tab or radio named `name`. */
export function pressControl(page: Page, name: string | RegExp): Promise<void> {
  const options = { name, exact: true };
  const control = page.getByRole('button', options).or(page.getByRole('tab', options));
  return control.or(page.getByRole('radio', options)).first().click(SINGLE_TAP);
}

/** Returns a `prepare` function that presses each of `names` in order. */
export function createPressSteps(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await pressControl(page, name);
  };
}
