import type { Browser, Page } from 'playwright-core';

import { createDevServerContext } from '../functions/gateways';
import { openPhonePage, PHONE_VIEWPORT } from '../stack/browser';
import { getPreviewUrl } from '../stack/metro';
import { getSignedInStorage, waitForContent } from '../stack/preview-session';
import { findAccessibilityViolations } from './accessibility';
import type { Scenario, ScenarioServer } from './scenario';

/** Time for layout, images and transitions to finish. */
const SETTLE_DELAY_MS = 400;

async function waitUntilSettled(page: Page, { state }: Scenario): Promise<void> {
  if (state === 'loading') await page.getByRole('button').first().waitFor();
  else await waitForContent(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function openScenario(page: Page, scenario: Scenario, server: ScenarioServer): Promise<void> {
  if (scenario.state === 'loading' || scenario.state === 'error')
    await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await page.goto(getPreviewUrl() + scenario.path);
  await waitUntilSettled(page, scenario);
  if (scenario.state === 'offline')
    await page.evaluate(() => window.hotpass.gateways.connectivity.setOnline(false));
  await scenario.prepare?.(page, server);
  await waitUntilSettled(page, scenario);
}

/** Writes one PNG per width and theme, and returns the page errors and accessibility violations found. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  widths: number[],
): Promise<string[]> {
  const { name, userId, height = PHONE_VIEWPORT.height } = scenario;
  const storageState = userId ? await getSignedInStorage(browser, userId) : undefined;
  const page = await openPhonePage(browser, {
    storageState,
    viewport: { width: PHONE_VIEWPORT.width, height },
  });
  const restoreSteps: (() => Promise<unknown>)[] = [];
  const problems = new Set<string>();
  page.on('pageerror', (error) => problems.add(`page error: ${error.message}`));
  try {
    await openScenario(page, scenario, {
      ...createDevServerContext(),
      addRestoreStep: (restore) => restoreSteps.push(restore),
    });
    // The error boundary handles a render error, so it raises no `pageerror`.
    if (await page.getByRole('button', { name: 'Reload' }).isVisible()) problems.add('crash screen');
    for (const width of widths) {
      await page.setViewportSize({ width, height });
      // A render caused by the resize can make `useColorScheme` miss a simultaneous `colorScheme` change.
      await page.waitForTimeout(SETTLE_DELAY_MS);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS / 2);
        const widthSuffix = width === PHONE_VIEWPORT.width ? '' : `.${width}`;
        await page.screenshot({ path: `screenshots/${name}${widthSuffix}.${colorScheme}.png` });
        if (width === widths[0])
          for (const violation of await findAccessibilityViolations(page)) problems.add(violation);
      }
    }
  } catch (error) {
    problems.add(String(error));
    await page.screenshot({ path: `screenshots/${name}.failed.png` });
  } finally {
    await page.context().close();
    for (const restore of restoreSteps) await restore();
  }
  return [...problems];
}
