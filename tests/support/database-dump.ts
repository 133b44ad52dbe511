/** Reads and writes a whole emulator database. */
import { dirname } from 'node:path/posix';

/** Returns the data of every document, by path. A query without a collection id matches every collection. */
export async function readDocuments(db) {
  const { docs } = await db.collectionGroup('').get();
  return Object.fromEntries(docs.map((document) => [document.ref.path, document.data()]));
}

export function buildBatch(db, documentsByPath) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documentsByPath)) batch.set(db.doc(path), data);
  return batch;
}

export async function writeDocuments(db, documentsByPath) {
  await buildBatch(db, documentsByPath).commit();
}

/** Returns the data of the documents directly in `collectionId`, from the result of `readDocuments`. */
export function listCollection(documentsByPath, collectionId) {
  return Object.entries(documentsByPath).flatMap(([path, data]) =>
    dirname(path) === collectionId ? [data] : [],
  );
}
