import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Application, ApplicationStatus } from '../../domain/models/application';
import type { Booking } from '../../domain/models/booking';
import { getCollection } from './collections';

/** A query and not a get, because the rules deny a get of a missing document. */
export function buildOwnApplicationQuery(db: Firestore, chefId: string, bookingId: string) {
  return query(
    getCollection(db, 'applications'),
    where('chefId', '==', chefId),
    where('bookingId', '==', bookingId),
    limit(1),
  );
}

export function buildChefApplicationsQuery(
  db: Firestore,
  chefId: string,
  statuses: ApplicationStatus[],
  limitCount: number,
) {
  return query(
    getCollection(db, 'applications'),
    where('chefId', '==', chefId),
    where('status', 'in', statuses),
    orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
}

export function buildBookingApplicationsQuery(
  db: Firestore,
  booking: Booking,
  status: ApplicationStatus,
  limitCount: number,
) {
  return query(
    getCollection(db, 'applications'),
    where('clientId', '==', booking.clientId),
    where('bookingId', '==', booking.id),
    where('status', '==', status),
    orderBy('appliedAt'),
    limit(limitCount),
  );
}

export function buildApplicantInterviewQuery(db: Firestore, { id, clientId }: Application) {
  return query(
    getCollection(db, 'interviews'),
    where('clientId', '==', clientId),
    where('id', '==', id),
    limit(1),
  );
}
