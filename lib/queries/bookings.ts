import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { BookingStatus } from '../../domain/bookings/booking';
import { getCollection } from './collections';

/** Soonest first. */
export function buildBookingsQuery(
  db: Firestore,
  clientId: string,
  statuses: BookingStatus[],
  limitCount: number,
) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('status', 'in', statuses),
    orderBy('startsAt'),
    limit(limitCount),
  );
}

/** Latest first. */
export function buildPastBookingsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('status', 'in', ['completed', 'cancelled']),
    orderBy('startsAt', 'desc'),
    limit(limitCount),
  );
}

export function buildBookingsWithApplicantsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('pendingApplicantCount', '>', 0),
    orderBy('pendingApplicantCount'),
    limit(limitCount),
  );
}

export function buildLastPostedBookingQuery(db: Firestore, clientId: string) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('postedAt', '>', 0),
    orderBy('postedAt', 'desc'),
    limit(1),
  );
}
