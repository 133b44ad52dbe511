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

const MAX_COVER_SHIFT_COUNT = 10;

/** A booking's cancelled shifts for which cover was offered or posted, latest first. */
export function buildStaffCoverShiftsQuery(db: Firestore, bookingId: string) {
  return query(
    getCollection(db, 'shifts'),
    where('bookingId', '==', bookingId),
    where('coverStatus', 'in', ['offered', 'posted']),
    orderBy('startsAt', 'desc'),
    limit(MAX_COVER_SHIFT_COUNT),
  );
}
