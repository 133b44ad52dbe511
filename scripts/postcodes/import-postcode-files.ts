import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AreaPositions } from '../../functions/src/core/postcodes/imported-table';
import { readPostcodeFile } from './read-postcode-file';

/** Parallel arrays: an object per row would take several times the memory for 1.7 million rows. */
interface DistrictRows {
  postcodes: string[];
  lats: number[];
  lngs: number[];
}

type AreaRows = Map<string, DistrictRows>;

export interface ImportSummary {
  rowCount: number;
  droppedCount: number;
  /** Northern Ireland units that were dropped because `hasNorthernIrelandLicence` is false. */
  unlicensedCount: number;
  areaCount: number;
}

export const POSTCODE_DIRECTORY = 'functions/postcodes';
const NORTHERN_IRELAND_UNIT_PATTERN = /^BT\d+ /;

function getOrCreate<Value>(map: Map<string, Value>, key: string, createValue: () => Value): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

/** Five decimal places are about one metre. */
const roundCoordinate = (degrees = 0) => Number(degrees.toFixed(5));
const calculateMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** A district's position is its own row if it has one, and otherwise the mean of its units. */
function buildAreaPositions(districts: AreaRows): AreaPositions {
  const positions: AreaPositions = {};
  for (const [outwardCode, { postcodes, lats, lngs }] of districts) {
    positions[outwardCode] = [roundCoordinate(calculateMean(lats)), roundCoordinate(calculateMean(lngs))];
    for (const [index, postcode] of postcodes.entries()) {
      positions[postcode] = [roundCoordinate(lats[index]), roundCoordinate(lngs[index])];
    }
  }
  return positions;
}

async function replaceTable(areas: Map<string, AreaRows>, outputDirectory: string): Promise<void> {
  const stagingDirectory = `${path.resolve(outputDirectory)}.partial`;
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true });
  for (const [area, districts] of areas) {
    await writeFile(
      path.join(stagingDirectory, `${area}.json`),
      JSON.stringify(buildAreaPositions(districts)),
    );
  }
  await rm(outputDirectory, { recursive: true, force: true });
  await rename(stagingDirectory, outputDirectory);
}

/** Replaces the table in `outputDirectory` with one file per postcode area. A failure leaves the old table. */
export async function importPostcodeFiles(
  filePaths: string[],
  outputDirectory: string,
  { hasNorthernIrelandLicence = false } = {},
): Promise<ImportSummary> {
  const areas = new Map<string, AreaRows>();
  let rowCount = 0;
  let droppedCount = 0;
  let unlicensedCount = 0;
  for (const filePath of filePaths) {
    droppedCount += await readPostcodeFile(filePath, ({ postcode, lat, lng }) => {
      if (!hasNorthernIrelandLicence && NORTHERN_IRELAND_UNIT_PATTERN.test(postcode)) {
        unlicensedCount += 1;
        return;
      }
      const [outwardCode = postcode] = postcode.split(' ');
      const districts = getOrCreate(areas, outwardCode.replace(/\d.*/, ''), (): AreaRows => new Map());
      const rows = getOrCreate(districts, outwardCode, () => ({ postcodes: [], lats: [], lngs: [] }));
      rows.postcodes.push(postcode);
      rows.lats.push(lat);
      rows.lngs.push(lng);
      rowCount += 1;
    });
  }
  if (rowCount === 0) throw new Error(`No live postcode with a position in ${filePaths.join(', ')}`);
  await replaceTable(areas, outputDirectory);
  return { rowCount, droppedCount, unlicensedCount, areaCount: areas.size };
}
