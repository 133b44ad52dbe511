/** Reads inside a transaction. Firestore requires all of them before the transaction's first write. */
import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import type { Application, ApplicationStatus } from '../../../domain/hiring/application';
import { findClashingShift, HELD_SHIFT_STATUSES } from '../../../domain/hiring/shift-clash';
import type { Shift } from '../../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData, requireData } from '../core/firestore';
import { requireOwner } from '../core/refusal';

export async function readBooking(
  transaction: Transaction,
  { db }: ServerContext,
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

/**
 * Lists the shifts of one hire that can be cancelled: not clocked into, and not ended. An ended
 * shift may have been worked without clocking in, so it is left for the no-clock-out dispute.
 */
export async function listUnstartedShifts(
  transaction: Transaction,
  { db, now }: ServerContext,
  { bookingId, chefId }: Application,
): Promise<Shift[]> {
  const query = getCollection(db, 'shifts')
    .where('bookingId', '==', bookingId)
    .where('chefId', '==', chefId)
    .where('status', '==', 'scheduled');
  return listData(await transaction.get(query)).filter(({ endsAt }) => endsAt > now);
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
