import { MAX_LINE_COUNT } from '../../../domain/pay/pay-documents';
import { buildPayableShiftsQuery } from './pay-queries';
import type { StepHandler } from './pay-run-step';

/** Fixes the run's set of shifts, so that its statements and invoices cover the same ones. */
export const claimShifts: StepHandler = async (transaction, { db }, payRun) => {
  const shifts = await transaction.get(
    buildPayableShiftsQuery(db, payRun.weekStart).select().limit(MAX_LINE_COUNT),
  );
  for (const { ref } of shifts.docs) transaction.update(ref, { payRunId: payRun.id });
  return {
    status: shifts.size < MAX_LINE_COUNT ? 'issuing_statements' : 'claiming',
    shiftCount: payRun.shiftCount + shifts.size,
  };
};
