/** Data as release 1.1.0 (commit 4164fb8) stored it. The fixture files never change. */
import { readFileSync } from 'node:fs';

import { Timestamp } from 'firebase-admin/firestore';

import { migrateData } from '../../scripts/migrations';
import { writeDocuments } from './database-dump';
import { memoizeSetup } from './memoize-setup';

function decodeValue(_key, value) {
  if (value?.$timestamp !== undefined) return Timestamp.fromMillis(value.$timestamp);
  if (value?.$bytes !== undefined) return Buffer.from(value.$bytes, 'base64');
  return value;
}

function readFixture(fileName) {
  return JSON.parse(readFileSync(`tests/fixtures/format-1/${fileName}`, 'utf8'), decodeValue);
}

/** `FORMAT_1_NOW` is when the fixture was saved, and `FORMAT_1_DOCUMENTS` has its documents by path. */
export const { capturedAt: FORMAT_1_NOW, documents: FORMAT_1_DOCUMENTS } = readFixture('firestore.json');

/** The phone's parsed AsyncStorage values, by key. */
export const FORMAT_1_STORAGE = readFixture('async-storage.json');

/** Writes the fixture's documents, and sets the time of `server` to `FORMAT_1_NOW`. */
export async function loadFormat1(server) {
  server.now = FORMAT_1_NOW;
  await writeDocuments(server.db, FORMAT_1_DOCUMENTS);
}

export const loadMigratedFormat1 = memoizeSetup(async (server) => {
  await loadFormat1(server);
  await migrateData(server);
});
