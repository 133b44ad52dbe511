import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './collections';

export function buildUnfilledBookingsQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    where('acceptsApplications', '==', true),
    orderBy('nextStartsAt'),
    limit(limitCount),
  );
}

/** A booking's applications in every status, most recently changed first. */
export function buildStaffApplicationsQuery(db: Firestore, bookingId: string, limitCount: number) {
  return query(
    getCollection(db, 'applications'),
    where('bookingId', '==', bookingId),
    orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
}
