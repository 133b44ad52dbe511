import { getExpiryReminderAt } from '../../../../domain/chefs/right-to-work';
import { getLondonDate } from '../../../../domain/core/london-time';
import type { CallerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { recordDecision, type ReviewRequest } from './record-decision';

export async function approveChef(
  { expiresOn, ...request }: ReviewRequest & { expiresOn: string | null },
  context: CallerContext,
): Promise<void> {
  const { db, caller, now } = context;
  if (expiresOn !== null && expiresOn <= getLondonDate(now)) {
    throw new RefusalError('expiry_date_not_in_future', `expiresOn ${expiresOn} is not after today`);
  }
  await db.runTransaction(async (transaction) => {
    const isNewDecision = await recordDecision(transaction, context, request, {
      verification: 'verified',
      rejectReason: null,
      rightToWorkExpiresOn: expiresOn,
    });
    if (!isNewDecision) return;
    transaction.update(getCollection(db, 'chefProfiles').doc(request.chefId), {
      rightToWorkDueAt: expiresOn === null ? null : getExpiryReminderAt(expiresOn),
    });
    transaction.update(getCollection(db, 'documents').doc(request.reviewed.rightToWorkDocumentId), {
      approval: { recruiterId: caller.id, approvedAt: now, expiresOn },
    });
  });
}
