import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getLondonDate } from '../../../../domain/core/london-time';
import type { RunPayRunRequest } from '../../../../domain/pay/contracts';
import { MAX_LINE_COUNT } from '../../../../domain/pay/document-drafts';
import { EMPTY_TOTALS } from '../../../../domain/pay/pay-documents';
import { addSetAsideShifts, isPayRunStep, type PayRun } from '../../../../domain/pay/pay-run';
import type { CallerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { readDocumentsById, splitIntoChunks } from '../read-documents';
import { readCounter } from './counters';
import { getLeaseExpiry } from './pay-run-lease';
import { planPayRun, type PayRunPlan } from './plan-pay-run';

function requireConfirmedPlan(plan: PayRunPlan, { weekStart, previewHash }: RunPayRunRequest): void {
  if (previewHash !== plan.hash) {
    throw new RefusalError('pay_run_changed', `The plan has hash ${plan.hash}, not ${previewHash}`);
  }
  if (plan.statements.length + plan.invoices.length === 0) {
    throw new RefusalError('pay_run_empty', `Week ${weekStart} has no payable shift or adjustment`);
  }
}

async function requireOpenAdjustments(transaction: Transaction, db: Firestore, ids: string[]): Promise<void> {
  const adjustments = await readDocumentsById(db, 'adjustments', ids, transaction);
  const closedId = ids.find((id) => adjustments.get(id)?.status !== 'open');
  if (closedId) throw new RefusalError('pay_run_changed', `Adjustment ${closedId} is no longer open`);
}

/** Claims the plan's adjustments, and stores its shifts for `claimShifts`. */
function savePlan(transaction: Transaction, db: Firestore, payRunId: string, plan: PayRunPlan): void {
  for (const id of plan.adjustmentIds) {
    transaction.update(getCollection(db, 'adjustments').doc(id), { payRunId });
  }
  const confirmedShifts = plan.payableShifts.map(({ id, grossPence }) => ({ id, grossPence }));
  for (const [index, shifts] of splitIntoChunks(confirmedShifts, MAX_LINE_COUNT).entries()) {
    transaction.create(getCollection(db, 'payRunBatches').doc(`${payRunId}_${index}`), { payRunId, shifts });
  }
}

/** Returns null if another invocation creates the run first. */
export async function createPayRun(
  request: RunPayRunRequest,
  context: CallerContext,
): Promise<PayRun | null> {
  const { payRunId, weekStart } = request;
  const { db, now, caller } = context;
  if (weekStart > getLondonDate(now)) {
    throw new RefusalError('pay_week_not_started', `weekStart ${weekStart} is in the future`);
  }
  // The plan is read outside the transaction, so it is valid only if no other run was active meanwhile.
  const latestRunQuery = getCollection(db, 'payRuns').orderBy('number', 'desc').limit(1);
  const [runBeforePlan] = listData(await latestRunQuery.get());
  const plan = await planPayRun(db, weekStart);

  const reference = getCollection(db, 'payRuns').doc(payRunId);
  return db.runTransaction(async (transaction) => {
    // Every start writes this counter, so simultaneous starts are serialised.
    const counter = await readCounter(transaction, db, 'payRuns');
    if ((await transaction.get(reference)).exists) return null;
    if (
      counter.value > (runBeforePlan?.number ?? 0) ||
      (runBeforePlan && isPayRunStep(runBeforePlan.status))
    ) {
      throw new RefusalError(
        'pay_run_in_progress',
        `Pay run number ${counter.value} was active during planning`,
      );
    }
    requireConfirmedPlan(plan, request);
    await requireOpenAdjustments(transaction, db, plan.adjustmentIds);

    const payRun: PayRun = {
      id: payRunId,
      number: counter.value + 1,
      weekStart,
      isSupplementary: plan.isSupplementary,
      previewHash: plan.hash,
      status: 'claiming',
      shiftCount: 0,
      ...addSetAsideShifts({}, plan.setAsideShifts),
      statementTotals: EMPTY_TOTALS,
      invoiceTotals: EMPTY_TOTALS,
      leaseExpiresAt: getLeaseExpiry(context),
      createdBy: caller.id,
      createdAt: now,
      exportedAt: null,
      paidAt: null,
    };
    counter.setValue(payRun.number);
    transaction.create(reference, payRun);
    savePlan(transaction, db, payRunId, plan);
    return payRun;
  });
}
