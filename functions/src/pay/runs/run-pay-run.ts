import type { DocumentReference } from 'firebase-admin/firestore';

import type { RunPayRunRequest } from '../../../../domain/pay/contracts';
import {
  isPayRunStep,
  type PayRun,
  type PayRunStatus,
  type PayRunStep,
} from '../../../../domain/pay/pay-run';
import type { CallerContext, ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { claimShifts } from './claim-shifts';
import { createPayRun } from './create-pay-run';
import { issueInvoices } from './issue-invoices';
import { issueStatements } from './issue-statements';
import { acquireLease, getLeaseExpiry } from './pay-run-lease';
import type { StepHandler } from './pay-run-step';

const STEP_HANDLERS: Record<PayRunStep, StepHandler> = {
  claiming: claimShifts,
  issuing_statements: issueStatements,
  issuing_invoices: issueInvoices,
};

/** Processes one page of shifts and records the run's progress, in one transaction. */
function advancePayRun(
  reference: DocumentReference<PayRun, PayRun>,
  context: ServerContext,
): Promise<PayRunStatus> {
  return context.db.runTransaction(async (transaction) => {
    const payRun = requireData(await transaction.get(reference));
    if (!isPayRunStep(payRun.status)) return payRun.status;
    const progress = await STEP_HANDLERS[payRun.status](transaction, context, payRun);
    transaction.set(reference, { ...payRun, ...progress, leaseExpiresAt: getLeaseExpiry(context) });
    return progress.status;
  });
}

export async function runPayRun(request: RunPayRunRequest, context: CallerContext): Promise<void> {
  const reference = getCollection(context.db, 'payRuns').doc(request.payRunId);
  const newRun = (await reference.get()).exists ? null : await createPayRun(request, context);
  let { status } = newRun ?? (await acquireLease(request, context));
  try {
    while (isPayRunStep(status)) status = await advancePayRun(reference, context);
  } catch (error) {
    // Releasing the lease lets staff resume at once. After a crash they wait for it to expire.
    await reference.update({ leaseExpiresAt: 0 });
    throw error;
  }
}
