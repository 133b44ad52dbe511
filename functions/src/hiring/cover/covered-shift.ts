/** What the cancellation of a cover booking does to the shift that it was posted for. */
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../../domain/bookings/booking';
import { canReopenVacancy, hasRemainingWork } from '../../../../domain/bookings/booking-changes';
import { getApplicationId } from '../../../../domain/hiring/application';
import { listFilledDates } from '../../../../domain/hiring/cover';
import type { Shift } from '../../../../domain/shifts/shift';
import type { ServerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';
import { listShiftsOnFillableDates, readBooking, readUser } from '../reads';
import { updateBooking } from '../writes';

interface CoveredShift {
  shift: Shift;
  /** The booking of `shift`, and not the cover booking. */
  booking: Booking;
  fillableDateShifts: Shift[];
  /** The `coverStatus` of `shift` once its cover is cancelled. Null frees the date for a replacement. */
  coverStatus: 'offered' | 'withheld' | null;
}

/** Returns null unless `coverBooking` is cover for a shift that has not ended. Call it before any write. */
export async function readCoveredShift(
  transaction: Transaction,
  context: ServerContext,
  coverBooking: Booking,
): Promise<CoveredShift | null> {
  const { db, now } = context;
  if (!coverBooking.isCover || coverBooking.endsAt <= now) return null;
  const query = getCollection(db, 'shifts').where('coverBookingId', '==', coverBooking.id);
  const [shift] = listData(await transaction.get(query));
  if (!shift) return null;

  const { bookingId, chefId, clientId } = shift;
  const [booking, application, clientUser, fillableDateShifts] = await Promise.all([
    readBooking(transaction, context, bookingId),
    transaction.get(getCollection(db, 'applications').doc(getApplicationId(bookingId, chefId))),
    readUser(transaction, context, clientId),
    listShiftsOnFillableDates(transaction, context, bookingId),
  ]);
  const isAwaitingReplacement = booking.acceptsApplications && application.data()?.status !== 'hired';
  const coveredShift = { shift, booking, fillableDateShifts };
  if (!hasRemainingWork(booking, now) || isAwaitingReplacement) return { ...coveredShift, coverStatus: null };
  return { ...coveredShift, coverStatus: canReopenVacancy(booking, clientUser) ? 'offered' : 'withheld' };
}

export function clearPostedCover(
  transaction: Transaction,
  context: ServerContext,
  { shift, booking, fillableDateShifts, coverStatus }: CoveredShift,
): void {
  transaction.update(getCollection(context.db, 'shifts').doc(shift.id), {
    coverStatus,
    coverBookingId: FieldValue.delete(),
  });
  if (!booking.acceptsApplications) return;
  const shifts = fillableDateShifts.map((other) =>
    other.id === shift.id ? { ...other, coverStatus } : other,
  );
  updateBooking(transaction, context, booking, { filledDates: listFilledDates(shifts, booking.chefsNeeded) });
}
