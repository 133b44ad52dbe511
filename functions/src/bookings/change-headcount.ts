import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { hasRemainingWork } from '../../../domain/bookings/booking-changes';
import { listFilledDates } from '../../../domain/hiring/cover';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { listShiftsOnFillableDates } from '../hiring/reads';
import { requirePostingAllowed } from './post-booking';

/** Reads and checks what a change to `chefsNeeded` depends on, and returns the booking's fields to write. */
export async function readHeadcountChanges(
  transaction: Transaction,
  context: CallerContext,
  booking: Booking,
  chefsNeeded: number,
): Promise<Partial<Booking>> {
  if (chefsNeeded === booking.chefsNeeded) return {};
  if (!hasRemainingWork(booking, context.now)) {
    throw new RefusalError('booking_not_editable', `Booking ${booking.id} has endsAt ${booking.endsAt}`);
  }
  if (chefsNeeded > booking.chefsNeeded) await requirePostingAllowed(transaction, context);
  // A chef who has left the booking can still be working a shift, so a date can have more than `hiredCount`.
  const shifts = await listShiftsOnFillableDates(transaction, context, booking.id);
  if (chefsNeeded < booking.hiredCount || listFilledDates(shifts, chefsNeeded + 1).length > 0) {
    throw new RefusalError(
      'headcount_below_hired',
      `chefsNeeded ${chefsNeeded} is below hiredCount ${booking.hiredCount} or the shifts of a date`,
    );
  }
  return {
    chefsNeeded,
    filledDates: chefsNeeded > booking.hiredCount ? listFilledDates(shifts, chefsNeeded) : [],
  };
}
