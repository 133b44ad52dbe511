import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { iteratePages } from './firestore';

/** Calls `addWrites` for every result of `query`, and commits one batch per page. */
export async function writeInPages<Data>(
  query: Query<Data>,
  addWrites: (batch: WriteBatch, document: QueryDocumentSnapshot<Data>) => void,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    for (const document of page) addWrites(batch, document);
    await batch.commit();
  }
}

export function deleteInPages<Data>(query: Query<Data>): Promise<void> {
  return writeInPages(query, (batch, { ref }) => batch.delete(ref));
}
