import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';

import type { CollectionName, DocumentTypes } from '../../../domain/core/collections';
import { RefusalError } from './refusal';

const DEFAULT_PAGE_SIZE = 200;

/** Returns a typed top-level collection, or a subcollection when `parent` is a document. */
export function getCollection<Name extends CollectionName>(
  parent: Firestore | DocumentReference,
  name: Name,
) {
  return parent.collection(name) as CollectionReference<DocumentTypes[Name], DocumentTypes[Name]>;
}

/** Returns the document's data, or refuses with `not_found`. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) throw new RefusalError('not_found', `Document ${snapshot.ref.path} does not exist`);
  return data;
}

export function listData<Data>(snapshot: QuerySnapshot<Data>): Data[] {
  return snapshot.docs.map((document) => document.data());
}

/** Yields the results of `query` in non-empty pages, with a cursor, so that memory stays bounded. */
export async function* iteratePages<Data>(query: Query<Data>, pageSize = DEFAULT_PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
