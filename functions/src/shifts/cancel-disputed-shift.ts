import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { runShiftTransaction } from './shift-transaction';

const CANCELLED_MESSAGE = {
  event: 'cancelled',
  type: 'dispute',
  title: 'A disputed shift is cancelled',
} as const;

/** Resolves a dispute without pay, as for a no-show. The clocked times stay. */
export function cancelDisputedShift(
  { shiftId, reason }: ShiftReasonRequest,
  context: CallerContext,
): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    const { status } = shiftTransaction.shift;
    if (status === 'cancelled') return;
    if (status !== 'disputed') {
      throw new RefusalError('shift_not_disputed', `Shift ${shiftId} has status ${status}`);
    }
    shiftTransaction.update({
      status: 'cancelled',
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
  });
}
