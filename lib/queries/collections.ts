import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import type { CollectionName, DocumentTypes } from '../../domain/core/collections';

/** Returns a typed top-level collection, or a subcollection when `parentPath` is a document's path. */
export function getCollection<Name extends CollectionName>(db: Firestore, name: Name, parentPath?: string) {
  const path = parentPath ? `${parentPath}/${name}` : name;
  return collection(db, path) as CollectionReference<DocumentTypes[Name], DocumentTypes[Name]>;
}

export function getDocumentReference<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
): DocumentReference<DocumentTypes[Name], DocumentTypes[Name]> {
  return doc(getCollection(db, name), id);
}
