import { canReopenVacancy } from '../../../../domain/bookings/booking-changes';
import { getApplicationId } from '../../../../domain/hiring/application';
import type { ShiftCancellationResult } from '../../../../domain/hiring/contracts';
import { canCancelShift } from '../../../../domain/hiring/cover';
import type { Shift } from '../../../../domain/shifts/shift';
import { getShiftHistory } from '../../../../domain/shifts/shift-history';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import type { ShiftTransaction } from '../../shifts/shift-transaction';
import { endHire, type Cancellation } from '../end-hire';
import { listHireShifts, readBooking, readUser } from '../reads';
import { cancelShifts } from '../writes';

type Cover = ShiftCancellationResult['cover'];

export const COVER_TEXTS: Record<Cover, string> = {
  reopened: 'The job is open again.',
  offered: 'Open the booking to find cover.',
  none: 'The shift is cancelled.',
};

/** Returns true for a repeat of the request that cancelled `shift`. Refuses unless the shift can be cancelled. */
export function isRepeatedCancellation(shift: Shift, { cause, reason }: Cancellation, now: number): boolean {
  if (canCancelShift(shift, now)) return false;
  if (shift.status !== 'cancelled' || shift.cancellationCause !== cause) {
    throw new RefusalError(
      'shift_not_cancellable',
      `Shift ${shift.id} has status ${shift.status} and endsAt ${shift.endsAt}`,
    );
  }
  if (getShiftHistory(shift).at(-1)?.reason === reason) return true;
  throw new RefusalError('shift_already_cancelled', `Shift ${shift.id} was cancelled with another reason`);
}

/** A hire ends with its last unstarted shift. After that shift's end, it ends only if the chef worked no other. */
function isEndOfHire(shift: Shift, otherShifts: Shift[], now: number): boolean {
  if (otherShifts.some((other) => canCancelShift(other, now))) return false;
  return shift.endsAt > now || otherShifts.every(({ status }) => status === 'cancelled');
}

/**
 * Cancels a `scheduled` shift. That either ends its hire and reopens the vacancy, or offers the client
 * cover for the one date. It reads, so call it before any write.
 */
export async function cancelOneShift(
  { transaction, context, shift }: ShiftTransaction,
  cancellation: Cancellation,
): Promise<Cover> {
  const { db, now } = context;
  const applicationReference = getCollection(db, 'applications').doc(
    getApplicationId(shift.bookingId, shift.chefId),
  );
  const [application, shifts, booking, clientUser] = await Promise.all([
    transaction.get(applicationReference).then((snapshot) => snapshot.data()),
    listHireShifts(transaction, context, shift),
    readBooking(transaction, context, shift.bookingId),
    readUser(transaction, context, shift.clientId),
  ]);

  const otherShifts = shifts.filter(({ id }) => id !== shift.id);
  if (application?.status === 'hired' && isEndOfHire(shift, otherShifts, now)) {
    const isReopened = await endHire(transaction, context, { application, shifts }, cancellation, [shift]);
    return isReopened ? 'reopened' : 'none';
  }
  cancelShifts(transaction, context, [shift], cancellation);
  const coverStatus = canReopenVacancy(booking, clientUser) ? 'offered' : 'withheld';
  // An ended shift gets `coverStatus` too, so that a repeated `reportNoShow` can tell that the hire continued.
  transaction.update(getCollection(db, 'shifts').doc(shift.id), { coverStatus });
  return coverStatus === 'offered' && shift.endsAt > now ? 'offered' : 'none';
}
