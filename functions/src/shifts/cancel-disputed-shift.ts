import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import { buildCancellationChanges } from '../../../domain/shifts/shift-history';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { refreshEndedHire } from '../hiring/refresh-ended-hire';
import { refreshFilledDates } from '../hiring/refresh-filled-dates';
import { removeRating } from './remove-rating';
import { runShiftTransaction } from './shift-transaction';

const CANCELLED_MESSAGE = {
  event: 'cancelled',
  type: 'dispute',
  title: 'A disputed shift is cancelled',
} as const;

/** Resolves a dispute without pay, and removes any rating. The clocked times stay. */
export async function cancelDisputedShift(
  { shiftId, reason }: ShiftReasonRequest,
  context: CallerContext,
): Promise<void> {
  const cancelledShift = await runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    if (shift.status === 'cancelled' && shift.resolutionNote === reason) return shift;
    if (shift.status !== 'disputed') {
      throw new RefusalError('shift_not_disputed', `Shift ${shiftId} has status ${shift.status}`);
    }
    if (shift.isRated) await removeRating(transaction, context.db, shift);
    shiftTransaction.update({
      ...buildCancellationChanges(shift, { cause: 'not_worked', reason, occurredAt: context.now }),
      resolutionNote: reason,
      correction: null,
      hours: null,
      grossPence: null,
    });
    shiftTransaction.notifyChef({
      ...CANCELLED_MESSAGE,
      body: 'It won’t be paid. Open the shift to see why.',
    });
    shiftTransaction.notifyClient({ ...CANCELLED_MESSAGE, body: 'You won’t be charged for it.' });
    return shift;
  });
  await refreshFilledDates(context, cancelledShift);
  await refreshEndedHire(context, cancelledShift);
}
