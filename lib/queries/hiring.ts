import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Booking } from '../../domain/bookings/booking';
import {
  PENDING_APPLICATION_STATUSES,
  type Application,
  type ApplicationStatus,
} from '../../domain/hiring/application';
import { HELD_SHIFT_STATUSES } from '../../domain/hiring/shift-clash';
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

/** Pending applications: urgent bookings first, then by start, which puts today's bookings next. */
export function buildInterviewQueueQuery(db: Firestore, isInterviewed: boolean, limitCount: number) {
  return query(
    getCollection(db, 'applications'),
    where('status', 'in', PENDING_APPLICATION_STATUSES),
    where('isInterviewed', '==', isInterviewed),
    orderBy('job.urgent', 'desc'),
    orderBy('job.startsAt'),
    limit(limitCount),
  );
}

/** A query and not a get, so that the listener stays open while the interview does not exist. */
export function buildApplicationInterviewQuery(db: Firestore, applicationId: string) {
  return query(getCollection(db, 'interviews'), where('id', '==', applicationId), limit(1));
}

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
