import { canEndBooking, hasRemainingWork } from '../../../domain/bookings/booking-changes';
import type { BookingRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError, requireOwner } from '../core/refusal';
import { closeBookingEarly } from './close-booking-early';
import { readBooking } from './reads';

export function endBooking({ bookingId }: BookingRequest, context: CallerContext): Promise<void> {
  const { db, now, caller } = context;
  return db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    requireOwner(booking.clientId, caller);
    if (booking.closeReason === 'ended_early') return;
    if (!canEndBooking(booking, now)) {
      throw new RefusalError(
        hasRemainingWork(booking, now) ? 'booking_not_started' : 'booking_finished',
        `Booking ${bookingId} has status ${booking.status}, endsAt ${booking.endsAt} and firstClockInAt ${booking.firstClockInAt}`,
      );
    }
    await closeBookingEarly(transaction, context, booking);
  });
}
