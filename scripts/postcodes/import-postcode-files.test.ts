import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { createImportedPostcodeTable } from '../../functions/src/core/postcodes/imported-table';
import { importPostcodeFiles } from './import-postcode-files';

const HACKNEY = { postcode: 'E8 3PH', lat: 51.5, lng: -0.06, precision: 'unit' };
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'postcodes-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function importContent(content, fileName = 'input.csv', options = {}) {
  writeFileSync(path.join(directory, fileName), content);
  return importPostcodeFiles([path.join(directory, fileName)], path.join(directory, 'table'), options);
}

const findPosition = (postcode) =>
  createImportedPostcodeTable(path.join(directory, 'table')).findPosition(postcode);

test.each([
  ['the plain columns', 'postcode,lat,lng\nE8 3PH,51.5,-0.06\n'],
  ['the ONS columns', 'pcd,pcds,doterm,lat,long\n"E8  3PH","E8 3PH","",51.500000,-0.060000\n'],
  ['a byte order mark, capitals and CRLF', '\ufeffPostcode,Lat,Lng\r\ne83ph,51.5,-0.06\r\n'],
  ['semicolons and decimal commas', 'postcode;lat;lng\nE8 3PH;51,5;-0,06\n'],
  ['mixed line ends', 'postcode,lat,lng\r\nE8 1AA,51.6,-0.08\nE8 3PH,51.5,-0.06\r\n'],
  ['a title and empty rows', 'Postcodes\n\npostcode,lat,lng\n,,\nE8 3PH,51.5,-0.06\n\n'],
])('reads a file with %s', async (_description, content) => {
  await importContent(content);

  expect(await findPosition('E8 3PH')).toEqual(HACKNEY);
});

test('reads a gzipped file', async () => {
  await importContent(gzipSync('postcode,lat,lng\nE8 3PH,51.5,-0.06\n'), 'input.csv.gz');

  expect(await findPosition('E8 3PH')).toEqual(HACKNEY);
});

test('keeps a longitude of zero', async () => {
  await importContent('postcode,lat,lng\nSE10 8XJ,51.4779,0\n');

  expect(await findPosition('SE10 8XJ')).toMatchObject({ lat: 51.4779, lng: 0 });
});

test.each([
  ['placeholder coordinates', 'N1 1AA,,99.999999,0.000000'],
  ['a termination date', 'N1 1AA,199606,51.54,-0.1'],
])('drops a row with %s', async (_description, row) => {
  await importContent(`pcds,doterm,lat,long\nE8 3PH,,51.5,-0.06\n${row}\n`);

  expect(await findPosition('N1 1AA')).toBeNull();
});

test('gives an absent unit the mean position of its district', async () => {
  await importContent('postcode,lat,lng\nE8 3PH,51.5,-0.06\nE8 1AA,51.6,-0.08\n');

  expect(await findPosition('E8 9ZZ')).toEqual({
    postcode: 'E8 9ZZ',
    lat: 51.55,
    lng: -0.07,
    precision: 'district',
  });
});

test('takes a row with only an outward code as a district position', async () => {
  await importContent('postcode,lat,lng\nBT1,54.6,-5.9\n');

  expect(await findPosition('BT1 5GS')).toMatchObject({ lat: 54.6, lng: -5.9, precision: 'district' });
});

test.each([
  ['postcode,lat,lng\nE8 3PH,-0.06,51.5\n', 'row 2: lat "-0.06" is not a number from 49 to 61'],
  ['postcode,lat,lng\nEH1JS,55.9,-3.2\n', 'row 2: "EH1JS" is not a UK postcode or outward code'],
  ['postcode,lat,lng\nE8 3PH,51,5,-0,06\n', 'row 2: the row has 5 values and the header has 3'],
  ['E8 3PH,51.5,-0.06\n', 'no header row has the columns'],
])('refuses %j and names the cause', async (content, expectedMessage) => {
  await expect(importContent(content)).rejects.toThrow(expectedMessage);
});

test('a failed import leaves the previous table', async () => {
  await importContent('postcode,lat,lng\nE8 3PH,51.5,-0.06\n');

  await expect(importContent('postcode,lat,lng\nE8 3PH,x,y\n')).rejects.toThrow('row 2');

  expect(await findPosition('E8 3PH')).toEqual(HACKNEY);
});

describe('Northern Ireland', () => {
  const CONTENT = 'postcode,lat,lng\nBT1,54.6,-5.9\nBT1 5GS,54.59,-5.93\nE8 3PH,51.5,-0.06\n';

  test('has only its district rows by default', async () => {
    await importContent(CONTENT);

    expect(await findPosition('BT1 5GS')).toMatchObject({ lat: 54.6, precision: 'district' });
  });

  test('has no district position that is derived from unlicensed units', async () => {
    await importContent(CONTENT.replace('BT1,54.6,-5.9\n', ''));

    expect(await findPosition('BT1 5GS')).toBeNull();
  });

  test('has its units with a licence', async () => {
    await importContent(CONTENT, 'input.csv', { hasNorthernIrelandLicence: true });

    expect(await findPosition('BT1 5GS')).toMatchObject({ lat: 54.59, precision: 'unit' });
  });
});
