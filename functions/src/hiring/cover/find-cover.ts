import { randomUUID } from 'node:crypto';

import type { Booking } from '../../../../domain/bookings/booking';
import type { SaveBookingRequest } from '../../../../domain/bookings/contracts';
import type { BookingRequest, CoverRequest } from '../../../../domain/hiring/contracts';
import { canFindCover } from '../../../../domain/hiring/cover';
import { writePostedBooking } from '../../bookings/post-booking';
import type { CallerContext } from '../../core/context';
import { RefusalError, requireOwner } from '../../core/refusal';
import { runShiftTransaction } from '../../shifts/shift-transaction';
import { readBooking } from '../reads';

/** Returns a request for one urgent shift on `date`, with the terms of `booking`. */
function buildCoverRequest(booking: Booking, date: string): SaveBookingRequest {
  const { venueId, level, ratePence, duties, dressCode, notes } = booking;
  const { shiftStart, shiftEnd, endsNextDay, workingWeekdays, breakMins } = booking;
  return {
    bookingId: randomUUID(),
    venueId,
    level,
    rate: ratePence,
    duties,
    dressCode,
    notes,
    chefsNeeded: 1,
    urgent: true,
    schedule: {
      type: 'temp_shift',
      startDate: date,
      endDate: date,
      shiftStart,
      shiftEnd,
      endsNextDay,
      workingWeekdays,
      breakMins,
    },
  };
}

/** Posts a booking for one cancelled shift. A repeat returns the same booking. */
export function findCover({ shiftId }: CoverRequest, context: CallerContext): Promise<BookingRequest> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    requireOwner(shift.clientId, context.caller);
    if (shift.coverBookingId) return { bookingId: shift.coverBookingId };
    if (!canFindCover(shift, context.now)) {
      throw new RefusalError(
        'cover_not_needed',
        `Shift ${shiftId} has status ${shift.status}, coverStatus ${shift.coverStatus} and endsAt ${shift.endsAt}`,
      );
    }

    const request = buildCoverRequest(await readBooking(transaction, context, shift.bookingId), shift.date);
    await writePostedBooking(transaction, request, context, { isCover: true });
    shiftTransaction.update({ coverStatus: 'posted', coverBookingId: request.bookingId });
    return { bookingId: request.bookingId };
  });
}
