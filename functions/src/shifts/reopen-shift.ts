import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { openDispute } from './open-dispute';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';

/** A cancelled shift can be paid only if it could have been worked, and both accounts still exist. */
async function requirePayableShift({ transaction, context, shift }: ShiftTransaction): Promise<void> {
  const { db, now } = context;
  if (shift.startsAt > now) {
    throw new RefusalError(
      'shift_not_started',
      `Shift ${shift.id} has startsAt ${shift.startsAt}, after ${now}`,
    );
  }
  const [chefProfile, client] = await Promise.all([
    transaction.get(getCollection(db, 'chefProfiles').doc(shift.chefId)),
    transaction.get(getCollection(db, 'clients').doc(shift.clientId)),
  ]);
  if (!chefProfile.exists || !client.exists) {
    throw new RefusalError(
      'shift_account_deleted',
      `Chef ${shift.chefId} or client ${shift.clientId} is deleted`,
    );
  }
}

/** Returns an approved or cancelled shift to `disputed`, unless a pay run has claimed it. */
export function reopenShift({ shiftId, reason }: ShiftReasonRequest, context: CallerContext): Promise<void> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { status, disputeNote, payRunId } = shiftTransaction.shift;
    if (status === 'disputed' && disputeNote === reason) return;
    if (payRunId !== null) {
      throw new RefusalError('shift_in_pay_run', `Shift ${shiftId} belongs to pay run ${payRunId}`);
    }
    if (status === 'cancelled') {
      await requirePayableShift(shiftTransaction);
    } else if (status !== 'approved') {
      throw new RefusalError('shift_not_approved', `Shift ${shiftId} has status ${status}`);
    }
    openDispute(shiftTransaction, 'staff', reason);
    if (status === 'approved') shiftTransaction.incrementShiftsCompleted(-1);
  });
}
