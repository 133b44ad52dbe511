/** `npm run test:e2e`: one whole week in the browser preview, from an empty backend. */
import assert from 'node:assert/strict';

import { DEV_PROJECT_ID } from '../../dev/environment';
import { setDevTime } from '../../dev/functions/dev-time';
import { startBackend, switchToIsolatedPorts } from '../../dev/stack/backend';
import { launchBrowser } from '../../dev/stack/browser';
import { runScript } from '../../dev/stack/lifecycle';
import { servePreviewBuild } from '../../dev/stack/metro';
import { runCommand } from '../../dev/stack/service';
import { Phone } from './phone';
import { WEEK_STARTS_AT, WEEK_STEPS } from './week-steps';

const EMAILS = {
  client: 'zofia@example.com',
  chef: 'ysolde@example.com',
  coverChef: 'tobias@example.com',
  distantChef: 'marcus@example.com',
  recruiter: 'noor@example.com',
};

runScript(async () => {
  switchToIsolatedPorts();
  const [browser] = await Promise.all([launchBrowser(), startBackend(), servePreviewBuild()]);
  setDevTime(WEEK_STARTS_AT);
  const grantArgs = ['--project', DEV_PROJECT_ID, '--email', EMAILS.recruiter];
  assert.equal(await runCommand('npm', ['run', '--silent', 'recruiter:grant', '--', ...grantArgs]), 0);

  const phones = {};
  for (const [name, email] of Object.entries(EMAILS))
    phones[name] = await Phone.open(browser, email, WEEK_STARTS_AT);
  try {
    for (const [description, runStep] of Object.entries(WEEK_STEPS)) {
      await runStep(phones);
      console.log(`ok ${description}`);
    }
  } catch (error) {
    for (const [name, { page }] of Object.entries(phones))
      await page.screenshot({ path: `screenshots/e2e-${name}.failed.png` });
    throw error;
  }
  assert.deepEqual(
    Object.values(phones).flatMap(({ pageErrors }) => pageErrors),
    [],
  );
  console.log('1 passed, 0 failed');
  return 0;
});
