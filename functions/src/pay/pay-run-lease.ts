import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../../../domain/core/durations';
import { getLondonDate } from '../../../domain/core/london-time';
import { EMPTY_TOTALS } from '../../../domain/pay/pay-documents';
import { isPayRunStep, PAY_RUN_STEPS, type PayRun } from '../../../domain/pay/pay-run';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { readCounter } from './counters';
import { buildEarlierRunQuery, buildPayableShiftsQuery } from './pay-queries';

const LEASE_MS = MINUTE_MS;

export interface PayRunRequest {
  payRunId: string;
  weekStart: string;
}

export function getLeaseExpiry({ gateways }: ServerContext): number {
  return gateways.getCurrentTime() + LEASE_MS;
}

async function createPayRun(
  transaction: Transaction,
  context: CallerContext,
  { payRunId, weekStart }: PayRunRequest,
): Promise<PayRun> {
  const { db, now, caller } = context;
  if (weekStart > getLondonDate(now)) {
    throw new RefusalError('pay_week_not_started', `weekStart ${weekStart} is in the future`);
  }
  // Every start writes this counter, so two simultaneous starts cannot both find no unfinished run.
  const counter = await readCounter(transaction, db, 'payRuns');
  const unfinishedRuns = await transaction.get(
    getCollection(db, 'payRuns').where('status', 'in', PAY_RUN_STEPS).limit(1),
  );
  if (!unfinishedRuns.empty) throw new RefusalError('pay_run_in_progress', 'Another pay run is unfinished');
  const payableShifts = await transaction.get(buildPayableShiftsQuery(db, weekStart).limit(1));
  if (payableShifts.empty) throw new RefusalError('pay_run_empty', `No payable shift for week ${weekStart}`);
  const earlierRuns = await transaction.get(buildEarlierRunQuery(db, weekStart));

  const payRun: PayRun = {
    id: payRunId,
    number: counter.value + 1,
    weekStart,
    isSupplementary: !earlierRuns.empty,
    status: 'claiming',
    shiftCount: 0,
    statementTotals: EMPTY_TOTALS,
    invoiceTotals: EMPTY_TOTALS,
    leaseExpiresAt: getLeaseExpiry(context),
    createdBy: caller.id,
    createdAt: now,
    exportedAt: null,
    paidAt: null,
  };
  counter.setValue(payRun.number);
  transaction.create(getCollection(db, 'payRuns').doc(payRunId), payRun);
  return payRun;
}

/**
 * Creates the run, or takes over an interrupted one. The lease only keeps a second invocation from
 * contending with the first: each step is a transaction, so an overlap cannot pay a shift twice.
 */
export function acquirePayRun(request: PayRunRequest, context: CallerContext): Promise<PayRun> {
  const reference = getCollection(context.db, 'payRuns').doc(request.payRunId);
  return context.db.runTransaction(async (transaction) => {
    const payRun = (await transaction.get(reference)).data();
    if (!payRun) return createPayRun(transaction, context, request);
    if (!isPayRunStep(payRun.status)) return payRun;
    if (payRun.leaseExpiresAt > context.now) {
      throw new RefusalError('pay_run_in_progress', `Another invocation holds the lease of ${payRun.id}`);
    }
    transaction.update(reference, { leaseExpiresAt: getLeaseExpiry(context) });
    return payRun;
  });
}
