import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import { calculateVacancyCount, getReopeningRefusal } from '../../../domain/shifts/reopening';
import type { CallerContext } from '../core/context';
import { getCollection, listData, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { openDispute } from './open-dispute';
import { readShiftUsers } from './reads';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';

async function countDateVacancies({
  transaction,
  context: { db },
  shift,
}: ShiftTransaction): Promise<number> {
  const booking = requireData(await transaction.get(getCollection(db, 'bookings').doc(shift.bookingId)));
  const dateShifts = await transaction.get(
    getCollection(db, 'shifts').where('bookingId', '==', shift.bookingId).where('date', '==', shift.date),
  );
  return calculateVacancyCount(booking, listData(dateShifts));
}

/** Returns an approved or cancelled shift to `disputed`. */
export function reopenShift({ shiftId, reason }: ShiftReasonRequest, context: CallerContext): Promise<void> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    const { status, disputeNote, payRunId } = shift;
    if (status === 'disputed' && disputeNote === reason) return;
    const users = await readShiftUsers(shiftTransaction);
    const profile = await shiftTransaction.transaction.get(
      getCollection(context.db, 'chefProfiles').doc(shift.chefId),
    );
    const refusal = getReopeningRefusal(shift, {
      users,
      vacancyCount: await countDateVacancies(shiftTransaction),
      now: context.now,
    });
    if (refusal)
      throw new RefusalError(refusal, `Shift ${shiftId} has status ${status} and payRunId ${payRunId}`);
    openDispute(shiftTransaction, 'staff', reason);
    if (status === 'approved' && profile.exists) shiftTransaction.incrementShiftsCompleted(-1);
  });
}
