/** `npm run check:release`: builds the production app and functions, and fails if either holds dev code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_COMMAND, getExpoEnvironment } from './stack/metro';

const MAX_ANDROID_BYTE_COUNT = 9_500_000;
const NON_PRODUCT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function exportApp(args: string[]): void {
  const env = { ...process.env, ...getExpoEnvironment() };
  execFileSync(EXPO_COMMAND, ['export', ...args], { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildRelease(): void {
  exportApp(['--platform', 'android', '--platform', 'ios', '--source-maps']);
  execFileSync('npm', ['run', '--silent', 'build:functions'], {
    stdio: 'inherit',
  });
}

function listBundledSources(): Record<string, string[]> {
  const sourceMapPaths = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.map'),
  );
  return {
    ...Object.fromEntries(
      sourceMapPaths.map((name) => [name, readJson<{ sources: string[] }>(path.join('dist', name)).sources]),
    ),
    functions: Object.keys(readJson<{ inputs: object }>('functions/lib/metafile.json').inputs),
  };
}

/** Exports again without source maps, which would move debug data out of the bytecode and understate it. */
function measureAndroidByteCount(): number {
  exportApp(['--platform', 'android']);
  const { bundle, assets } = readJson<ExportMetadata>('dist/metadata.json').fileMetadata.android;
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths].reduce((total, filePath) => total + statSync(path.join('dist', filePath)).size, 0);
}

buildRelease();
for (const [bundleName, sources] of Object.entries(listBundledSources())) {
  const devSources = sources.filter((source) => NON_PRODUCT_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`Bundle ${bundleName} contains ${devSources.join(', ')}`);
  console.log(`${bundleName}: ${sources.length} sources, none from dev/`);
}
const androidByteCount = measureAndroidByteCount();
console.log(`Android bytecode and assets: ${(androidByteCount / 1e6).toFixed(2)} MB`);
if (androidByteCount > MAX_ANDROID_BYTE_COUNT) {
  throw new Error(`The Android export is ${androidByteCount} bytes; the limit is ${MAX_ANDROID_BYTE_COUNT}`);
}
