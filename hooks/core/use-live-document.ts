import { onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { useMemo } from 'react';

import type { CollectionName, DocumentTypes } from '../../domain/core/collections';
import { useGateways } from '../../lib/gateways/context';
import { getDocumentReference } from '../../lib/queries/collections';
import type { PersistPriority } from '../../lib/query-cache';
import { useLiveData, type LiveData, type LiveSource } from './use-live-data';

export function getDocumentKey(collectionName: CollectionName, id: string | null) {
  return ['document', collectionName, id];
}

/** `data` is null for a missing or unreadable document: the rules deny both alike. A null `id` subscribes to nothing. */
export function useLiveDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string | null,
  persistPriority?: PersistPriority,
): LiveData<DocumentTypes[Name] | null> {
  const { db } = useGateways();
  const source = useMemo(
    (): LiveSource<DocumentSnapshot<DocumentTypes[Name]>, DocumentTypes[Name] | null> | null =>
      id === null
        ? null
        : {
            listen: (observer) =>
              onSnapshot(
                getDocumentReference(db, collectionName, id),
                { includeMetadataChanges: true },
                observer,
              ),
            readData: (snapshot) => snapshot.data() ?? null,
            deniedData: null,
          },
    [db, collectionName, id],
  );
  return useLiveData(getDocumentKey(collectionName, id), source, persistPriority);
}
