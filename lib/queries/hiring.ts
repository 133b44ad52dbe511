import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Booking } from '../../domain/bookings/booking';
import {
  PENDING_APPLICATION_STATUSES,
  type Application,
  type ApplicationStatus,
} from '../../domain/hiring/application';
import { HELD_SHIFT_STATUSES } from '../../domain/hiring/shift-clash';
import { COVER_STATUSES } from '../../domain/shifts/shift';
import { getCollection } from './collections';
import { UNCANCELLED_STATUSES } from './shifts';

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

/** Latest first. Only an application that has a `hireEnd` is in the index. */
export function buildEndedHiresQuery(db: Firestore, booking: Booking, limitCount: number) {
  return query(
    getCollection(db, 'applications'),
    where('clientId', '==', booking.clientId),
    where('bookingId', '==', booking.id),
    orderBy('hireEnd.endedAt', 'desc'),
    limit(limitCount),
  );
}

export function buildChefPermanentHiresQuery(
  db: Firestore,
  chefId: string,
  dayStart: number,
  limitCount: number,
) {
  return query(
    getCollection(db, 'applications'),
    where('chefId', '==', chefId),
    where('status', '==', 'hired'),
    where('job.type', '==', 'perm'),
    where('job.startsAt', '>', dayStart),
    orderBy('job.startsAt'),
    limit(limitCount),
  );
}

export function buildClientPermanentHiresQuery(
  db: Firestore,
  clientId: string,
  dayStart: number,
  limitCount: number,
) {
  return query(
    getCollection(db, 'applications'),
    where('clientId', '==', clientId),
    where('status', '==', 'hired'),
    where('job.type', '==', 'perm'),
    where('job.startsAt', '>', dayStart),
    orderBy('job.startsAt'),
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

/** At most one shift of a hire ends on a day, so the second result has not ended. */
const NEXT_HIRE_SHIFT_COUNT = 2;
const MAX_CLIENT_SHIFT_COUNT = 100;
const MAX_COVER_SHIFT_COUNT = 30;

/** It filters on both parties, so the rules allow it for either. */
export function buildNextHireShiftsQuery(
  db: Firestore,
  { bookingId, chefId, clientId }: Application,
  dayStart: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('bookingId', '==', bookingId),
    where('chefId', '==', chefId),
    where('status', '==', 'scheduled'),
    where('endsAt', '>', dayStart),
    orderBy('endsAt'),
    limit(NEXT_HIRE_SHIFT_COUNT),
  );
}

export function buildBookingShiftsQuery(
  db: Firestore,
  booking: Booking,
  minEndsAt: number,
  limitCount: number,
) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', booking.clientId),
    where('bookingId', '==', booking.id),
    where('status', 'in', UNCANCELLED_STATUSES),
    where('endsAt', '>=', minEndsAt),
    orderBy('endsAt'),
    limit(limitCount),
  );
}

export function buildBookingCoverShiftsQuery(db: Firestore, booking: Booking, minEndsAt: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', booking.clientId),
    where('bookingId', '==', booking.id),
    where('coverStatus', 'in', COVER_STATUSES),
    where('endsAt', '>', minEndsAt),
    orderBy('endsAt'),
    limit(MAX_COVER_SHIFT_COUNT),
  );
}

/** Uses the last `MAX_COVER_SHIFT_COUNT` of `dates`, which is also Firestore's limit for `in`. */
export function buildScheduledShiftsOnDatesQuery(db: Firestore, booking: Booking, dates: string[]) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', booking.clientId),
    where('bookingId', '==', booking.id),
    where('status', '==', 'scheduled'),
    where('date', 'in', dates.slice(-MAX_COVER_SHIFT_COUNT)),
    limit(booking.chefsNeeded * dates.length),
  );
}

/** A held shift that has ended is disputed within hours, so the results are those of about one day. */
export function buildClientDueShiftsQuery(db: Firestore, clientId: string, dayEnd: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('status', 'in', HELD_SHIFT_STATUSES),
    where('startsAt', '<', dayEnd),
    orderBy('startsAt'),
    limit(MAX_CLIENT_SHIFT_COUNT),
  );
}

export function buildClientCoverOffersQuery(db: Firestore, clientId: string, dayStart: number) {
  return query(
    getCollection(db, 'shifts'),
    where('clientId', '==', clientId),
    where('coverStatus', '==', 'offered'),
    where('endsAt', '>', dayStart),
    orderBy('endsAt'),
    limit(MAX_COVER_SHIFT_COUNT),
  );
}

/** Latest first. Only staff and the chef can run it: a client can read only their own shifts. */
export function buildChefAbsencesQuery(db: Firestore, chefId: string, limitCount: number) {
  return query(
    getCollection(db, 'shifts'),
    where('chefId', '==', chefId),
    where('status', '==', 'cancelled'),
    where('absenceKind', 'in', ['no_show', 'short_notice_withdrawal']),
    orderBy('startsAt', 'desc'),
    limit(limitCount),
  );
}

/** Within the 30 values of the `in` filter that reads the invited bookings. */
const MAX_CHEF_INVITATION_COUNT = 20;

/** The chef's invitations to bookings that end after `endsAfter`, soonest end first. */
export function buildChefInvitationsQuery(db: Firestore, chefId: string, endsAfter: number) {
  return query(
    getCollection(db, 'invitations'),
    where('chefId', '==', chefId),
    where('endsAt', '>', endsAfter),
    orderBy('endsAt'),
    limit(MAX_CHEF_INVITATION_COUNT),
  );
}

const MAX_BOOKING_INVITATION_COUNT = 100;

export function buildClientInvitationsQuery(db: Firestore, clientId: string, bookingId: string) {
  return query(
    getCollection(db, 'invitations'),
    where('clientId', '==', clientId),
    where('bookingId', '==', bookingId),
    where('isFromClient', '==', true),
    limit(MAX_BOOKING_INVITATION_COUNT),
  );
}

export function buildStaffInvitationsQuery(db: Firestore, bookingId: string) {
  return query(
    getCollection(db, 'invitations'),
    where('bookingId', '==', bookingId),
    limit(MAX_BOOKING_INVITATION_COUNT),
  );
}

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

const MAX_STAFF_COVER_SHIFT_COUNT = 10;

/** A booking's cancelled shifts that have a `coverStatus`, latest first. */
export function buildStaffCoverShiftsQuery(db: Firestore, bookingId: string) {
  return query(
    getCollection(db, 'shifts'),
    where('bookingId', '==', bookingId),
    where('coverStatus', 'in', COVER_STATUSES),
    orderBy('startsAt', 'desc'),
    limit(MAX_STAFF_COVER_SHIFT_COUNT),
  );
}
