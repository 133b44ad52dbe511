import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CollectionName, DocumentTypes } from '../../../domain/core/collections';
import { getCollection } from '../core/firestore';

const READ_BATCH_SIZE = 500;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Reads each distinct id once. The result has no entry for a missing document. */
export async function readDocumentsById<Name extends CollectionName>(
  db: Firestore,
  collectionName: Name,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, DocumentTypes[Name]>> {
  const documents = new Map<string, DocumentTypes[Name]>();
  for (const chunk of splitIntoChunks([...new Set(ids)], READ_BATCH_SIZE)) {
    const references = chunk.map((id) => getCollection(db, collectionName).doc(id));
    const snapshots = await (transaction ? transaction.getAll(...references) : db.getAll(...references));
    for (const snapshot of snapshots) {
      if (snapshot.exists) documents.set(snapshot.id, snapshot.data() as DocumentTypes[Name]);
    }
  }
  return documents;
}
