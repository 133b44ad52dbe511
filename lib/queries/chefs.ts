import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './collections';

export function buildVerificationQueueQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'chefProfiles'),
    where('verification', '==', 'pending'),
    orderBy('submittedAt', 'asc'),
    limit(limitCount),
  );
}
