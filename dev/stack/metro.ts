import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { getPortOffset, getPorts, LOOPBACK_HOST } from '../environment';
import { requireFreePorts } from './preflight';
import { startService } from './service';

interface MetroOptions {
  lanAddress?: string;
  /** Serves a minified production-mode bundle, which browser automation loads several times faster. */
  isOptimized?: boolean;
}

/** Starts Metro for one of the Expo roots in dev/. It runs from the repository root, where Tailwind's config is. */
export async function startMetro(
  target: 'phone' | 'preview',
  { lanAddress, isOptimized = false }: MetroOptions = {},
): Promise<void> {
  const port = getPorts(getPortOffset())[`${target}Metro`];
  await requireFreePorts(LOOPBACK_HOST, [port]);
  await startService({
    name: `metro-${target}`,
    command: 'node_modules/.bin/expo',
    args: [
      'start',
      `dev/${target}`,
      '--port',
      String(port),
      '--host',
      lanAddress ? 'lan' : 'localhost',
      ...(isOptimized ? ['--no-dev', '--minify'] : []),
    ],
    env: {
      // NativeWind evaluates the root app.config.js, which requires these. The dev apps do not use them.
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    readyPattern: /Waiting on/,
  });
}

export function getPreviewUrl(): string {
  return `http://${LOOPBACK_HOST}:${getPorts(getPortOffset()).previewMetro}`;
}
