import { addSetAsideShifts, type SetAsideShift } from '../../../../domain/pay/pay-run';
import { getCollection } from '../../core/firestore';
import { readDocumentsById } from '../read-documents';
import type { StepHandler } from './pay-run-step';

/** Claims one batch of the confirmed shifts. A shift that has changed since the confirmation is set aside. */
export const claimShifts: StepHandler = async (transaction, { db }, payRun) => {
  const batches = await transaction.get(
    getCollection(db, 'payRunBatches').where('payRunId', '==', payRun.id).limit(2),
  );
  const [batch, nextBatch] = batches.docs;
  if (!batch) return { status: 'issuing_statements' };

  const confirmedShifts = batch.data().shifts;
  const shiftIds = confirmedShifts.map(({ id }) => id);
  const currentShifts = await readDocumentsById(db, 'shifts', shiftIds, transaction);
  const changedShifts: SetAsideShift[] = [];
  for (const { id, grossPence } of confirmedShifts) {
    const shift = currentShifts.get(id);
    if (shift?.status === 'approved' && shift.payRunId === null && shift.grossPence === grossPence) {
      transaction.update(getCollection(db, 'shifts').doc(id), { payRunId: payRun.id });
    } else {
      changedShifts.push({ shiftId: id, reason: 'changed' });
    }
  }
  transaction.delete(batch.ref);
  return {
    status: nextBatch ? 'claiming' : 'issuing_statements',
    shiftCount: payRun.shiftCount + confirmedShifts.length - changedShifts.length,
    ...addSetAsideShifts(payRun, changedShifts),
  };
};
