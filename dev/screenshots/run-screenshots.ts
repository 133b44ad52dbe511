/**
 * `npm run screenshots [-- --only PATTERN] [--widths 320,390,430] [--running]`
 * `--running` reseeds and uses the stack of `npm run dev` instead of starting one.
 */
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createEmulatorAdminApp } from '../admin-app';
import { seedEmulators } from '../seed/seed-emulators';
import { startBackend, switchToIsolatedPorts } from '../stack/backend';
import { launchBrowser, PHONE_VIEWPORT } from '../stack/browser';
import { setEmulatorEnvironment } from '../stack/emulators';
import { runScript } from '../stack/lifecycle';
import { startMetro } from '../stack/metro';
import { captureScenario } from './capture-scenario';
import type { Scenario } from './scenario';

async function loadScenarios(): Promise<Scenario[]> {
  const modules = await Promise.all(
    readdirSync('dev/screenshots/scenarios').map(
      (fileName) => import(`./scenarios/${fileName}`) as Promise<{ scenarios: Scenario[] }>,
    ),
  );
  return modules.flatMap((module) => module.scenarios);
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
  } else {
    switchToIsolatedPorts();
    await Promise.all([startBackend(), startMetro('preview')]);
  }
  await seedEmulators();

  let failureCount = 0;
  for (const scenario of scenarios) {
    const problems = await captureScenario(browser, scenario, options.widths.split(',').map(Number));
    if (problems.length > 0) failureCount += 1;
    console.log([`${problems.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name}`, ...problems].join('\n       '));
  }
  console.log(`${scenarios.length - failureCount} passed, ${failureCount} failed`);
  return failureCount > 0 ? 1 : 0;
});
