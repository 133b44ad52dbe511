import type { ShiftReasonRequest } from '../../../domain/callables/shifts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { openDispute } from './open-dispute';
import { runShiftTransaction } from './shift-transaction';

/** Returns an approved shift to `disputed`, unless a pay run has claimed it. */
export function reopenShift({ shiftId, reason }: ShiftReasonRequest, context: CallerContext): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    const { status, disputeNote, payRunId } = shiftTransaction.shift;
    if (status === 'disputed' && disputeNote === reason) return;
    if (payRunId !== null) {
      throw new RefusalError('shift_in_pay_run', `Shift ${shiftId} belongs to pay run ${payRunId}`);
    }
    if (status !== 'approved') {
      throw new RefusalError('shift_not_approved', `Shift ${shiftId} has status ${status}`);
    }
    openDispute(shiftTransaction, 'staff', reason);
    shiftTransaction.incrementShiftsCompleted(-1);
  });
}
