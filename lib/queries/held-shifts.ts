import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { HELD_SHIFT_STATUSES } from '../../domain/shift-clash';
import { getCollection } from './collections';

/** Over a year of daily shifts. A clash beyond the limit has no label, and the server still refuses it. */
const MAX_HELD_SHIFT_COUNT = 400;

export function buildHeldShiftsQuery(db: Firestore, chefId: string, endsAfter: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', 'in', HELD_SHIFT_STATUSES),
    where('endsAt', '>', endsAfter),
    orderBy('endsAt'),
    limit(MAX_HELD_SHIFT_COUNT),
  );
}
