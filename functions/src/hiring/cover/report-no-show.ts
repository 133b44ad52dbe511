import { isAcceptingApplications } from '../../../../domain/bookings/booking-changes';
import type { CoverRequest, ShiftCancellationResult } from '../../../../domain/hiring/contracts';
import { canFindCover } from '../../../../domain/hiring/cover';
import { getLateAt, isShiftLate } from '../../../../domain/shifts/lateness';
import type { CallerContext } from '../../core/context';
import { RefusalError, requireOwner } from '../../core/refusal';
import { listRecruiterIds } from '../../notifications/add-notification';
import { runShiftTransaction, type ShiftTransaction } from '../../shifts/shift-transaction';
import { readBooking } from '../reads';
import { cancelOneShift } from './cancel-one-shift';

/** Returns the current state of cover, as the response to a repeated report. */
async function readCover({
  transaction,
  context,
  shift,
}: ShiftTransaction): Promise<ShiftCancellationResult> {
  if (shift.coverStatus) return { cover: canFindCover(shift, context.now) ? 'offered' : 'none' };
  const booking = await readBooking(transaction, context, shift.bookingId);
  return { cover: isAcceptingApplications(booking, context.now) ? 'reopened' : 'none' };
}

export async function reportNoShow(
  { shiftId }: CoverRequest,
  context: CallerContext,
): Promise<ShiftCancellationResult> {
  const { now, caller } = context;
  const recruiterIds = await listRecruiterIds(context);
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    requireOwner(shift.clientId, caller);
    if (shift.status === 'cancelled' && shift.cancellationCause === 'no_show')
      return readCover(shiftTransaction);
    if (!isShiftLate(shift, now)) {
      throw new RefusalError(
        shift.status === 'scheduled' ? 'no_show_too_early' : 'no_show_not_reportable',
        `Shift ${shiftId} has status ${shift.status} and is late at ${getLateAt(shift)}; now is ${now}`,
      );
    }

    const cover = await cancelOneShift(shiftTransaction, { cause: 'no_show', reason: null });
    const message = { event: 'no_show', type: 'booking_change' } as const;
    shiftTransaction.notifyChef({
      ...message,
      title: 'The venue says you didn’t turn up',
      body: 'The shift is cancelled. If that’s wrong, open it and tell us.',
    });
    shiftTransaction.notifyStaff(
      recruiterIds,
      { ...message, title: `${shift.chefName} didn’t turn up`, body: 'The venue has cancelled the shift.' },
      { screen: 'staffBooking', bookingId: shift.bookingId },
    );
    return { cover };
  });
}
