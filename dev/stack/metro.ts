import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { context as createBuildContext } from 'esbuild';

import { getPortOffset, getPorts, LOOPBACK_HOST } from '../environment';
import { addCleanup } from './lifecycle';
import { requireFreePorts } from './preflight';
import { runCommand, startService } from './service';

/** Expo runs from the repository root, where Tailwind's config is. */
export const EXPO_COMMAND = 'node_modules/.bin/expo';

/** NativeWind evaluates the root app.config.js, so the dev apps need its variables too, although they use none. */
export function getExpoEnvironment(): Record<string, string> {
  return {
    ...parseEnv(readFileSync('.env.example', 'utf8')),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}

/** Starts Metro for one of the Expo roots in dev/. */
export async function startMetro(target: 'phone' | 'preview', lanAddress?: string): Promise<void> {
  const port = getPorts(getPortOffset())[`${target}Metro`];
  await startService({
    name: `metro-${target}`,
    command: EXPO_COMMAND,
    args: ['start', `dev/${target}`, '--port', String(port), '--host', lanAddress ? 'lan' : 'localhost'],
    env: {
      ...getExpoEnvironment(),
      // Expo Go on an iPhone opens only a project that is served under the same Expo login.
      EXPO_OFFLINE: lanAddress ? (process.env.EXPO_OFFLINE ?? '0') : '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    readyPattern: /Waiting on/,
  });
}

/** Serves a production build of the preview, which browser automation loads several times faster than Metro's. */
export async function servePreviewBuild(): Promise<void> {
  const port = getPorts(getPortOffset()).previewMetro;
  await requireFreePorts(LOOPBACK_HOST, [port]);
  const outputDirectory = path.resolve('dev/preview/dist', String(port));
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev/preview'];
  const exitCode = await runCommand(EXPO_COMMAND, args, { env: getExpoEnvironment(), isQuiet: true });
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const server = await createBuildContext({ logLevel: 'error' });
  addCleanup(() => server.dispose());
  await server.serve({
    host: LOOPBACK_HOST,
    port,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
}

export function getPreviewUrl(): string {
  return `http://${LOOPBACK_HOST}:${getPorts(getPortOffset()).previewMetro}`;
}
