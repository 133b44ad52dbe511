/** Bundles the dev functions into the directory that the Functions emulator serves. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { build, context as createBuildContext, type BuildOptions, type BuildResult } from 'esbuild';

import { FUNCTIONS_BUNDLE_OPTIONS } from '../../scripts/functions-bundle';
import { addCleanup } from './lifecycle';

/** Every running stack restarts its functions when the bundle is written, so unchanged output is skipped. */
function writeChangedFiles({ outputFiles = [] }: BuildResult): void {
  for (const { path, text } of outputFiles) {
    if (existsSync(path) && readFileSync(path, 'utf8') === text) continue;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
  }
}

const BUILD_OPTIONS: BuildOptions = {
  ...FUNCTIONS_BUNDLE_OPTIONS,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  write: false,
  plugins: [{ name: 'write-changed-files', setup: (pluginBuild) => pluginBuild.onEnd(writeChangedFiles) }],
};

export async function buildDevFunctions(): Promise<void> {
  await build(BUILD_OPTIONS);
}

export async function watchDevFunctions(): Promise<void> {
  const buildContext = await createBuildContext(BUILD_OPTIONS);
  addCleanup(() => buildContext.dispose());
  await buildContext.watch();
}
