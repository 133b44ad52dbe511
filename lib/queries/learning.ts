import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { MAX_MODULE_COUNT } from '../../domain/learning/contracts';
import { getCollection } from './collections';

export function buildPublishedModulesQuery(db: Firestore) {
  return query(
    getCollection(db, 'modules'),
    where('isPublished', '==', true),
    orderBy('createdAt', 'asc'),
    limit(MAX_MODULE_COUNT),
  );
}

export function buildAllModulesQuery(db: Firestore) {
  return query(
    getCollection(db, 'modules'),
    where('isRetired', '==', false),
    orderBy('updatedAt', 'desc'),
    limit(MAX_MODULE_COUNT),
  );
}

export function buildCompletionsQuery(db: Firestore, chefId: string) {
  return query(
    getCollection(db, 'completions'),
    where('chefId', '==', chefId),
    orderBy('completedAt', 'desc'),
    limit(MAX_MODULE_COUNT),
  );
}
