import type { CallerContext } from '../core/context';
import { recordDecision, type ReviewRequest } from './record-decision';

export async function rejectChef(
  { reason, ...request }: ReviewRequest & { reason: string },
  context: CallerContext,
): Promise<void> {
  await context.db.runTransaction((transaction) =>
    recordDecision(transaction, context, request, { verification: 'rejected', rejectReason: reason }),
  );
}
