import { suspendUser } from '../../accounts/people/suspension';
import type { CallerContext } from '../../core/context';
import { recordDecision, type ReviewRequest } from './record-decision';

export async function rejectChef(
  { reason, shouldSuspend, ...request }: ReviewRequest & { reason: string; shouldSuspend: boolean },
  context: CallerContext,
): Promise<void> {
  await context.db.runTransaction((transaction) =>
    recordDecision(transaction, context, request, { verification: 'rejected', rejectReason: reason }),
  );
  if (shouldSuspend) await suspendUser({ userId: request.chefId, reason }, context);
}
