import { MINUTE_MS } from '../../../../domain/core/durations';
import type { RunPayRunRequest } from '../../../../domain/pay/contracts';
import { isPayRunStep, type PayRun } from '../../../../domain/pay/pay-run';
import type { ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';

const LEASE_MS = MINUTE_MS;

export function getLeaseExpiry({ gateways }: ServerContext): number {
  return gateways.getCurrentTime() + LEASE_MS;
}

/**
 * Takes the lease of an interrupted run, and returns a finished run unchanged. The lease only prevents
 * contention: each step is a transaction, so two invocations cannot pay a shift twice.
 */
export function acquireLease(
  { payRunId, weekStart, previewHash }: RunPayRunRequest,
  context: ServerContext,
): Promise<PayRun> {
  const reference = getCollection(context.db, 'payRuns').doc(payRunId);
  return context.db.runTransaction(async (transaction) => {
    const payRun = requireData(await transaction.get(reference));
    if (payRun.weekStart !== weekStart || (previewHash !== undefined && previewHash !== payRun.previewHash)) {
      throw new RefusalError(
        'pay_run_already_started',
        `Pay run ${payRunId} has weekStart ${payRun.weekStart} and previewHash ${payRun.previewHash}`,
      );
    }
    if (!isPayRunStep(payRun.status)) return payRun;
    if (payRun.leaseExpiresAt > context.now) {
      throw new RefusalError('pay_run_in_progress', `Another invocation holds the lease of ${payRunId}`);
    }
    transaction.update(reference, { leaseExpiresAt: getLeaseExpiry(context) });
    return payRun;
  });
}
