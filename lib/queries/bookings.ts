import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { ACTIVE_BOOKING_STATUSES } from '../../domain/bookings/booking-state';
import { getCollection } from './collections';

/** Soonest first. `acceptsApplications` separates open bookings from booked ones, whether or not they have started. */
export function buildActiveBookingsQuery(
  db: Firestore,
  clientId: string,
  acceptsApplications: boolean,
  limitCount: number,
) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('status', 'in', ACTIVE_BOOKING_STATUSES),
    where('acceptsApplications', '==', acceptsApplications),
    orderBy('startsAt'),
    limit(limitCount),
  );
}

/** Soonest first. */
export function buildDraftBookingsQuery(db: Firestore, clientId: string, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    where('clientId', '==', clientId),
    where('status', '==', 'draft'),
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
