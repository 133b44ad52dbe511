import { rmSync, writeFileSync } from 'node:fs';

import baseConfig from '../../firebase.dev.json';
import {
  DEV_PROJECT_ID,
  getPortOffset,
  getPorts,
  LOOPBACK_HOST,
  setEmulatorEnvironment,
  type Ports,
} from '../environment';
import { setClockOffset } from '../functions/dev-time';
import { buildDevFunctions } from './functions-build';
import { addCleanup } from './lifecycle';
import { requireExecutable, requireFreePorts } from './preflight';
import { startService } from './service';
import { getStackDirectory } from './stack-directory';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

/** The CLI takes hosts and ports only from a config file, so this writes firebase.dev.json with them added. */
function writeEmulatorConfig(host: string, ports: Ports): string {
  const configPath = `firebase.${ports.hub}.local.json`;
  const emulators = {
    ...baseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  };
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, emulators }));
  addCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

export function requireEmulatorTools(): void {
  requireExecutable('java', 'install Java 17 or later');
  requireExecutable('firebase', 'run "npm install --global firebase-tools@14"');
}

export async function startEmulators(names: EmulatorName[], host = LOOPBACK_HOST): Promise<void> {
  const ports = getPorts(getPortOffset());
  requireEmulatorTools();
  await requireFreePorts(host, [...names.map((name) => ports[name]), ports.hub]);
  const args = ['emulators:start', '--project', DEV_PROJECT_ID, '--only', names.join(',')];
  if (names.includes('functions')) {
    setClockOffset(0);
    await buildDevFunctions();
    // The inspector mode runs all functions in one process instead of one each, which saves
    // gigabytes and a cold start per function. Its port must not be reachable from the network.
    if (host === LOOPBACK_HOST) args.push('--inspect-functions', String(ports.inspector));
  }
  await startService({
    name: 'emulators',
    command: 'firebase',
    args: [...args, '--config', writeEmulatorConfig(host, ports)],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      HOTPASS_STACK_DIRECTORY: getStackDirectory(),
      TMPDIR: getStackDirectory(),
    },
    readyPattern: /All emulators ready/,
  });
  setEmulatorEnvironment();
}
