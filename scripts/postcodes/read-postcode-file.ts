import { createReadStream } from 'node:fs';
import { PassThrough, Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import Papa from 'papaparse';
import { validOutcode } from 'postcode';

import type { Position } from '../../domain/core/geo';
import { parsePostcode } from '../../domain/core/postcode';

/** What the ONS Postcode Directory gives a postcode that has no position. */
const PLACEHOLDER_LATITUDE = 99.999999;
/** The UK's bounding box, in degrees. */
const UK_RANGES = { lat: { min: 49, max: 61 }, lng: { min: -9, max: 2 } };

export interface PostcodeRow extends Position {
  /** A unit postcode (`E8 3PH`) or an outward code (`E8`). */
  postcode: string;
}

interface Columns {
  postcodeIndex: number;
  latIndex: number;
  lngIndex: number;
  /** -1 when the file has no `doterm` column. */
  terminationIndex: number;
  columnCount: number;
}

/** Returns null if `cells` is not the header row. */
function findColumns(cells: string[]): Columns | null {
  const findIndex = (...names: string[]) =>
    cells.findIndex((cell) => names.includes(cell.trim().toLowerCase()));
  const postcodeIndex = findIndex('pcds', 'postcode');
  const latIndex = findIndex('lat', 'latitude');
  const lngIndex = findIndex('long', 'lng', 'longitude');
  if ([postcodeIndex, latIndex, lngIndex].includes(-1)) return null;
  return {
    postcodeIndex,
    latIndex,
    lngIndex,
    terminationIndex: findIndex('doterm'),
    columnCount: cells.length,
  };
}

function parseNumber(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
}

function parseCoordinate(name: keyof Position, text: string): number {
  const { min, max } = UK_RANGES[name];
  const value = parseNumber(text);
  if (value >= min && value <= max) return value;
  throw new Error(`${name} "${text}" is not a number from ${min} to ${max}`);
}

function parsePostcodeCell(text: string): string {
  const postcode = validOutcode(text) ? text.toUpperCase() : parsePostcode(text);
  if (postcode === null) throw new Error(`"${text}" is not a UK postcode or outward code`);
  return postcode;
}

/** Returns null for a terminated postcode, or one without a position. */
function parseRow(cells: string[], columns: Columns): PostcodeRow | null {
  if (cells.slice(columns.columnCount).some(Boolean)) {
    throw new Error(`the row has ${cells.length} values and the header has ${columns.columnCount}`);
  }
  const getCell = (index: number) => cells[index]?.trim() ?? '';
  const [latText, lngText] = [getCell(columns.latIndex), getCell(columns.lngIndex)];
  const hasPosition = (latText !== '' || lngText !== '') && parseNumber(latText) !== PLACEHOLDER_LATITUDE;
  if (getCell(columns.terminationIndex) !== '' || !hasPosition) return null;
  return {
    postcode: parsePostcodeCell(getCell(columns.postcodeIndex)),
    lat: parseCoordinate('lat', latText),
    lng: parseCoordinate('lng', lngText),
  };
}

async function readRecords(filePath: string, onRecord: (cells: string[]) => void): Promise<void> {
  const decompressor = filePath.toLowerCase().endsWith('.gz') ? createGunzip() : new PassThrough();
  // The parser takes one kind of line end per file, and a joined file can have several.
  const lines = new Transform({
    decodeStrings: false,
    encoding: 'utf8',
    transform: (text: string, _encoding, callback) => callback(null, text.replaceAll('\r', '\n')),
  });
  const parsing = new Promise((resolve, reject) => {
    // `skipEmptyLines` keeps empty rows out of the delimiter detection.
    Papa.parse<string[]>(lines, {
      skipEmptyLines: 'greedy',
      step: ({ data }) => onRecord(data),
      complete: resolve,
      error: reject,
    });
  });
  const reading = pipeline(createReadStream(filePath), decompressor.setEncoding('utf8'), lines);
  await Promise.all([parsing, reading]).finally(() => lines.destroy());
}

/** Streams a CSV or gzipped CSV file into `onRow`, and returns the number of rows that it dropped. */
export async function readPostcodeFile(filePath: string, onRow: (row: PostcodeRow) => void): Promise<number> {
  let columns: Columns | null = null;
  let rowNumber = 0;
  let droppedCount = 0;
  await readRecords(filePath, (cells) => {
    rowNumber += 1;
    if (!columns) {
      columns = findColumns(cells);
      return;
    }
    const row = parseRow(cells, columns);
    if (row) onRow(row);
    else droppedCount += 1;
  }).catch((error: Error) => {
    throw new Error(`${filePath}${rowNumber > 0 ? `, row ${rowNumber}` : ''}: ${error.message}`);
  });
  if (!columns)
    throw new Error(`${filePath}: no header row has the columns postcode,lat,lng or pcds,lat,long`);
  return droppedCount;
}
