/** Reads and restores a whole emulator database, for tests that must see collections they do not know by name. */

/** Lists the id of every collection and subcollection under `parent`, including those of a deleted document. */
export async function listCollectionIds(parent) {
  const idsByCollection = await Promise.all(
    (await parent.listCollections()).map(async (collection) => {
      const nestedIds = await Promise.all((await collection.listDocuments()).map(listCollectionIds));
      return [collection.id, ...nestedIds.flat()];
    }),
  );
  return [...new Set(idsByCollection.flat())];
}

/** Returns the data of every document in `collectionIds`, by path. */
export async function readDocuments(db, collectionIds) {
  const snapshots = await Promise.all(collectionIds.map((id) => db.collectionGroup(id).get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}

export function buildBatch(db, documentsByPath) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documentsByPath)) batch.set(db.doc(path), data);
  return batch;
}

export async function writeDocuments(db, documentsByPath) {
  await buildBatch(db, documentsByPath).commit();
}
