/** Reads inside a transaction. Firestore requires all of them before the transaction's first write. */
import type { Transaction } from 'firebase-admin/firestore';

import type { User } from '../../../domain/accounts/user';
import type { Booking } from '../../../domain/bookings/booking';
import type { Application, ApplicationStatus } from '../../../domain/hiring/application';
import { findClashingShift, HELD_SHIFT_STATUSES } from '../../../domain/hiring/shift-clash';
import { COVER_STATUSES, type Shift, type ShiftStatus } from '../../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData, requireData } from '../core/firestore';
import { requireOwner } from '../core/refusal';

const STARTED_SHIFT_STATUSES: ShiftStatus[] = ['clocked_in', 'clocked_out', 'approved', 'disputed', 'paid'];

/** Returns undefined for a deleted account. */
export async function readUser(
  transaction: Transaction,
  { db }: ServerContext,
  userId: string,
): Promise<User | undefined> {
  return (await transaction.get(getCollection(db, 'users').doc(userId))).data();
}

export async function readBooking(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  bookingId: string,
): Promise<Booking> {
  return requireData(await transaction.get(getCollection(db, 'bookings').doc(bookingId)));
}

/** Refuses unless the caller is the application's chef or, for a client, the owner of its booking. */
export async function readOwnApplication(
  transaction: Transaction,
  { db, caller }: CallerContext,
  applicationId: string,
): Promise<Application> {
  const application = requireData(
    await transaction.get(getCollection(db, 'applications').doc(applicationId)),
  );
  requireOwner(caller.role === 'chef' ? application.chefId : application.clientId, caller);
  return application;
}

export async function listBookingApplications(
  transaction: Transaction,
  { db }: ServerContext,
  bookingId: string,
  statuses: ApplicationStatus[],
): Promise<Application[]> {
  const query = getCollection(db, 'applications')
    .where('bookingId', '==', bookingId)
    .where('status', 'in', statuses);
  return listData(await transaction.get(query));
}

export async function hasShiftClash(
  transaction: Transaction,
  { db, now }: ServerContext,
  chefId: string,
  booking: Booking,
): Promise<boolean> {
  const query = getCollection(db, 'shifts')
    .where('chefId', '==', chefId)
    .where('status', 'in', HELD_SHIFT_STATUSES)
    .where('endsAt', '>', Math.max(now, booking.startsAt))
    .orderBy('endsAt');
  return findClashingShift(booking, listData(await transaction.get(query)), now) !== undefined;
}

export async function listHireShifts(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  { bookingId, chefId }: Pick<Application, 'bookingId' | 'chefId'>,
): Promise<Shift[]> {
  const query = getCollection(db, 'shifts').where('bookingId', '==', bookingId).where('chefId', '==', chefId);
  return listData(await transaction.get(query)).sort((first, second) => first.startsAt - second.startsAt);
}

/**
 * Lists the input of `listFilledDates`: every shift on each remaining date that has a started shift or
 * cover. On any other date, only current hires have shifts, and `hiredCount` limits those.
 */
export async function listShiftsOnFillableDates(
  transaction: Transaction,
  { db, now }: ServerContext,
  bookingId: string,
): Promise<Shift[]> {
  const snapshots = await Promise.all([
    transaction.get(
      getCollection(db, 'shifts')
        .where('bookingId', '==', bookingId)
        .where('status', 'in', STARTED_SHIFT_STATUSES)
        .where('endsAt', '>', now)
        .orderBy('endsAt'),
    ),
    transaction.get(
      getCollection(db, 'shifts')
        .where('bookingId', '==', bookingId)
        .where('coverStatus', 'in', COVER_STATUSES)
        .where('endsAt', '>', now)
        .orderBy('endsAt'),
    ),
  ]);
  const dates = new Set(snapshots.flatMap(listData).map(({ date }) => date));
  const dateSnapshots = await Promise.all(
    [...dates].map((date) =>
      transaction.get(
        getCollection(db, 'shifts').where('bookingId', '==', bookingId).where('date', '==', date),
      ),
    ),
  );
  return dateSnapshots.flatMap(listData);
}

/** Returns the start date of the next permanent role that the chef is hired for, or null. */
export async function findPermanentStartDate(
  transaction: Transaction,
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  chefId: string,
): Promise<string | null> {
  const query = getCollection(db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', '==', 'hired')
    .where('job.type', '==', 'perm')
    .where('job.startsAt', '>', now)
    .orderBy('job.startsAt')
    .limit(1);
  return listData(await transaction.get(query))[0]?.job.startDate ?? null;
}

export async function hasClockedInChef(
  transaction: Transaction,
  { db }: ServerContext,
  bookingId: string,
): Promise<boolean> {
  const query = getCollection(db, 'shifts')
    .where('bookingId', '==', bookingId)
    .where('status', '==', 'clocked_in')
    .limit(1);
  return !(await transaction.get(query)).empty;
}
