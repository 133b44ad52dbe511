/** `npm run build:functions`: bundles the release entry into functions/lib, with esbuild's metafile beside it. */
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { FUNCTIONS_BUNDLE_OPTIONS } from './functions-bundle';

const { metafile } = buildSync({
  ...FUNCTIONS_BUNDLE_OPTIONS,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  metafile: true,
});
writeFileSync('functions/lib/metafile.json', JSON.stringify(metafile));
