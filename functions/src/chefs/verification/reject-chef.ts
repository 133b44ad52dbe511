import { suspendUser } from '../../accounts/people/suspension';
import type { CallerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { recordDecision, type ReviewRequest } from './record-decision';

export async function rejectChef(
  { reason, shouldSuspend, ...request }: ReviewRequest & { reason: string; shouldSuspend: boolean },
  context: CallerContext,
): Promise<void> {
  const { db } = context;
  const { chefId } = request;
  const isNewDecision = await db.runTransaction((transaction) =>
    recordDecision(transaction, context, request, { verification: 'rejected', rejectReason: reason }),
  );
  if (shouldSuspend) return suspendUser({ userId: chefId, reason }, context);
  if (isNewDecision) return;
  const user = (await getCollection(db, 'users').doc(chefId).get()).data();
  if (user?.suspension?.reason === reason) {
    throw new RefusalError('chef_already_reviewed', `Chef ${chefId} was rejected with shouldSuspend true`);
  }
}
