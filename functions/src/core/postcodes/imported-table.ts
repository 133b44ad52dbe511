import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { toArea, toOutcode } from 'postcode';

import type { PostcodeTable } from '../../gateways/types';

/** The content of `<area>.json`: `[lat, lng]` by unit postcode (`E8 3PH`) and by outward code (`E8`). */
export type AreaPositions = Record<string, [number, number]>;

async function readArea(filePath: string): Promise<AreaPositions> {
  return existsSync(filePath) ? (JSON.parse(await readFile(filePath, 'utf8')) as AreaPositions) : {};
}

/** Reads the files that `npm run postcodes:import` writes to `directory`, one area per lookup. */
export function createImportedPostcodeTable(directory: string): PostcodeTable {
  return {
    async findPosition(postcode) {
      const positions = await readArea(path.join(directory, `${toArea(postcode)}.json`));
      const unitPosition = positions[postcode];
      const position = unitPosition ?? positions[toOutcode(postcode) ?? ''];
      if (!position) return null;
      return { postcode, lat: position[0], lng: position[1], precision: unitPosition ? 'unit' : 'district' };
    },
  };
}
