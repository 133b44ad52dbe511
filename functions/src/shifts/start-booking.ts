import { deriveBookingState } from '../../../domain/bookings/booking-state';
import { getCollection, requireData } from '../core/firestore';
import type { ShiftTransaction } from './shift-transaction';

/**
 * Sets `firstClockInAt` if it is null, and completes a booking that had expired as unworked. It reads the
 * booking, so it must precede the transaction's writes.
 */
export async function startBooking(
  { transaction, context, shift }: ShiftTransaction,
  clockInAt: number,
): Promise<void> {
  const reference = getCollection(context.db, 'bookings').doc(shift.bookingId);
  const booking = requireData(await transaction.get(reference));
  if (booking.firstClockInAt !== null) return;
  if (booking.closeReason === 'expired') {
    transaction.update(reference, { firstClockInAt: clockInAt, status: 'completed', closeReason: null });
    return;
  }
  const state = deriveBookingState({ ...booking, firstClockInAt: clockInAt }, context.now);
  transaction.update(reference, { firstClockInAt: clockInAt, ...state });
}
