import { getApplicationId } from '../../../domain/hiring/application';
import { isWorkedShift } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { listHireShifts } from './reads';

/** Recounts `hireEnd.workedShiftCount` after staff have resolved a dispute about `shift`. It is idempotent. */
export function refreshEndedHire({ db }: ServerContext, shift: Shift): Promise<void> {
  const reference = getCollection(db, 'applications').doc(getApplicationId(shift.bookingId, shift.chefId));
  return db.runTransaction(async (transaction) => {
    const hireEnd = (await transaction.get(reference)).data()?.hireEnd;
    if (!hireEnd) return;
    const workedShiftCount = (await listHireShifts(transaction, { db }, shift)).filter(isWorkedShift).length;
    if (workedShiftCount === hireEnd.workedShiftCount) return;
    transaction.update(reference, { hireEnd: { ...hireEnd, workedShiftCount } });
  });
}
