import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { MAX_VENUE_COUNT } from '../../domain/limits';
import { getCollection } from './collections';

export function buildVenuesQuery(db: Firestore, clientId: string) {
  return query(
    getCollection(db, 'venues'),
    where('clientId', '==', clientId),
    orderBy('name'),
    limit(MAX_VENUE_COUNT),
  );
}
