import type { BuildOptions } from 'esbuild';

import functionsPackage from '../functions/package.json';

/** A deployment installs the dependencies of functions/package.json. Others are inlined, which shortens a cold start. */
export const FUNCTIONS_BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  external: Object.keys(functionsPackage.dependencies),
} satisfies BuildOptions;
