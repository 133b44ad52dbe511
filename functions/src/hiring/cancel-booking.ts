import { canCancelBooking } from '../../../domain/bookings/booking-changes';
import { isBookingActive } from '../../../domain/bookings/booking-state';
import type { BookingRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError, requireOwner } from '../core/refusal';
import { closeBookingEarly } from './close-booking-early';
import { readBooking } from './reads';
import { refreshApplicant } from './refresh-applicant';

export async function cancelBooking({ bookingId }: BookingRequest, context: CallerContext): Promise<void> {
  const permanentChefIds = await context.db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    requireOwner(booking.clientId, context.caller);
    if (booking.closeReason === 'cancelled_by_client') return [];
    if (!canCancelBooking(booking)) {
      throw new RefusalError(
        isBookingActive(booking) ? 'booking_started' : 'booking_finished',
        `Booking ${bookingId} has status ${booking.status} and firstClockInAt ${booking.firstClockInAt}`,
      );
    }
    const hiredChefIds = await closeBookingEarly(transaction, context, booking);
    return booking.type === 'perm' ? hiredChefIds : [];
  });
  await Promise.all(permanentChefIds.map((chefId) => refreshApplicant(context, chefId)));
}
