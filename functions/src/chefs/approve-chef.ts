import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { recordDecision, type ReviewRequest } from './record-decision';

export async function approveChef(request: ReviewRequest, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  await db.runTransaction(async (transaction) => {
    const isNewDecision = await recordDecision(transaction, context, request, {
      verification: 'verified',
      rejectReason: null,
    });
    if (!isNewDecision) return;
    transaction.update(getCollection(db, 'documents').doc(request.reviewed.rightToWorkDocumentId), {
      approval: { recruiterId: caller.id, approvedAt: now },
    });
  });
}
