/** `npm run dev [-- --lan] [--no-seed] [--preview-only]`: runs the whole product locally until Ctrl-C. */
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '../domain/core/durations';
import { POSTCODE_DIRECTORY } from '../scripts/postcodes/import-postcode-files';
import { getPortOffset, getPorts, LOOPBACK_HOST } from './environment';
import { runScheduledJobs } from './functions/scheduled-jobs';
import { seedEmulators } from './seed/seed-emulators';
import { startBackend } from './stack/backend';
import { watchDevFunctions } from './stack/functions-build';
import { runScript } from './stack/lifecycle';
import { getPreviewUrl, startMetro } from './stack/metro';
import { requireFreePorts, SetupError } from './stack/preflight';
import { TEST_LOGINS } from './test-logins';

const IMPORTED_POSTCODE_DIRECTORY = path.resolve(POSTCODE_DIRECTORY);

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!address) throw new SetupError('--lan needs a network connection: this machine has no IPv4 address.');
  return address.address;
}

async function runScheduledJobsForever(): Promise<never> {
  for (;;) {
    await sleep(MINUTE_MS);
    await runScheduledJobs();
  }
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      'no-seed': { type: 'boolean' },
      'preview-only': { type: 'boolean' },
    },
  });
  const ports = getPorts(getPortOffset());
  const lanAddress = options.lan ? findLanAddress() : undefined;
  const hasImportedTable = existsSync(IMPORTED_POSTCODE_DIRECTORY);
  if (hasImportedTable) process.env.HOTPASS_POSTCODE_DIRECTORY = IMPORTED_POSTCODE_DIRECTORY;

  await requireFreePorts(LOOPBACK_HOST, Object.values(ports));
  console.log('Starting Hotpass…');
  await startBackend({
    host: lanAddress ? '0.0.0.0' : LOOPBACK_HOST,
    onMail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  });
  await Promise.all([
    watchDevFunctions(),
    startMetro('preview'),
    !options['preview-only'] && startMetro('phone', lanAddress),
    !options['no-seed'] && seedEmulators(),
  ]);

  console.log(`\nBrowser preview  ${getPreviewUrl()}`);
  if (!options['preview-only'])
    console.log(`Phone (Expo Go)  exp://${lanAddress ?? LOOPBACK_HOST}:${ports.phoneMetro}`);
  console.log(
    `Emulators        Auth :${ports.auth}, Firestore :${ports.firestore}, Functions :${ports.functions}, SMTP :${ports.smtp}`,
  );
  console.log(
    `Postcode table   ${hasImportedTable ? 'imported (functions/postcodes)' : 'stand-in (see docs/postcodes.md)'}`,
  );
  console.log(`Logs             .emulators/${getPortOffset()}/`);
  if (!options['no-seed']) {
    console.log('\nTest logins');
    for (const { id, description } of TEST_LOGINS)
      console.log(`  ${`${id}@example.com`.padEnd(22)}${description}`);
  }
  console.log('\nSign-in codes appear here and in the dev panel. Press Ctrl-C to stop.');
  return runScheduledJobsForever();
});
