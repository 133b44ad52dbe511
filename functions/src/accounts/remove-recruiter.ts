import { addAuditEntry } from '../core/audit-log';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { deleteUserOwnedData, disableSignIn } from './deletion/user-cleanup';

/** Deleting `users/{userId}` ends staff access at once: the rules and every callable read it. */
export async function removeRecruiter({ userId }: { userId: string }, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const reference = getCollection(db, 'users').doc(userId);
  await db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) return;
    if (user.role !== 'recruiter') throw new RefusalError('not_found', `User ${userId} is not a recruiter`);
    const recruiters = await transaction.get(
      getCollection(db, 'users').where('role', '==', 'recruiter').limit(2),
    );
    if (recruiters.size < 2) throw new RefusalError('last_recruiter', `User ${userId} is the only recruiter`);
    transaction.delete(reference);
    addAuditEntry(transaction, context, {
      action: 'recruiter_removed',
      actorId: caller.id,
      targetId: userId,
    });
  });
  await disableSignIn(userId, context);
  await deleteUserOwnedData(userId, context);
}
