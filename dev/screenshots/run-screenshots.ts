/**
 * `npm run screenshots [-- --only PATTERN] [--widths 320,390,430] [--running]`
 * `--running` reseeds and uses the stack of `npm run dev` instead of starting one.
 */
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { createEmulatorAdminApp } from '../admin-app';
import { setEmulatorEnvironment } from '../environment';
import { setClockOffset } from '../functions/dev-time';
import { seedEmulators } from '../seed/seed-emulators';
import { startBackend, switchToIsolatedPorts } from '../stack/backend';
import { launchBrowser, PHONE_VIEWPORT } from '../stack/browser';
import { runScript } from '../stack/lifecycle';
import { servePreviewBuild } from '../stack/metro';
import { captureScenario } from './capture-scenario';
import type { Scenario } from './scenario';

const PAGE_COUNT = 3;

async function loadScenarios(): Promise<Scenario[]> {
  const modules = await Promise.all(
    readdirSync('dev/screenshots/scenarios').map(
      (fileName) => import(`./scenarios/${fileName}`) as Promise<{ scenarios: Scenario[] }>,
    ),
  );
  return modules.flatMap((module) => module.scenarios);
}

/** Captures `scenarios` in `pageCount` pages at once, and returns how many had a problem. */
async function captureAll(
  browser: Browser,
  scenarios: Scenario[],
  widths: number[],
  pageCount: number,
): Promise<number> {
  const remainingScenarios = scenarios.values();
  let failureCount = 0;
  async function captureRemaining(): Promise<void> {
    for (const scenario of remainingScenarios) {
      const problems = await captureScenario(browser, scenario, widths);
      if (problems.length > 0) failureCount += 1;
      console.log(
        [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name}`, ...problems].join('\n       '),
      );
    }
  }
  await Promise.all(Array.from({ length: pageCount }, captureRemaining));
  return failureCount;
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      widths: { type: 'string', default: String(PHONE_VIEWPORT.width) },
      running: { type: 'boolean' },
    },
  });
  const scenarios = (await loadScenarios()).filter(({ name }) => new RegExp(options.only).test(name));
  const browser = await launchBrowser();
  if (options.running) {
    setEmulatorEnvironment();
    createEmulatorAdminApp();
    setClockOffset(0);
  } else {
    switchToIsolatedPorts();
    await Promise.all([startBackend(), servePreviewBuild()]);
  }
  await seedEmulators();

  const widths = options.widths.split(',').map(Number);
  const concurrentScenarios = scenarios.filter(({ isExclusive }) => !isExclusive);
  const exclusiveScenarios = scenarios.filter(({ isExclusive }) => isExclusive);
  const failureCount =
    (await captureAll(browser, concurrentScenarios, widths, PAGE_COUNT)) +
    (await captureAll(browser, exclusiveScenarios, widths, 1));
  console.log(`${scenarios.length - failureCount} passed, ${failureCount} failed`);
  return failureCount > 0 ? 1 : 0;
});
