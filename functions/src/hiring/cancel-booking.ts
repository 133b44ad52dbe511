import { isBookingActive } from '../../../domain/bookings/booking-state';
import type { BookingRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError, requireOwner } from '../core/refusal';
import { closeBookingEarly } from './close-booking-early';
import { readBooking } from './reads';

export function cancelBooking({ bookingId }: BookingRequest, context: CallerContext): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    requireOwner(booking.clientId, context.caller);
    if (booking.status === 'cancelled') return;
    if (!isBookingActive(booking)) {
      throw new RefusalError('booking_finished', `Booking ${bookingId} has status ${booking.status}`);
    }
    if (booking.firstClockInAt !== null) {
      throw new RefusalError(
        'booking_started',
        `Booking ${bookingId} has firstClockInAt ${booking.firstClockInAt}`,
      );
    }
    await closeBookingEarly(transaction, context, booking);
  });
}
