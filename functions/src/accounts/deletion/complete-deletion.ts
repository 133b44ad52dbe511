import * as logger from 'firebase-functions/logger';

import type { User } from '../../../../domain/accounts/user';
import { getSignInCodeReference } from '../../auth/sign-in-codes';
import { addAuditEntry } from '../../core/audit-log';
import { deleteInPages } from '../../core/batch-writes';
import type { CallerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { deleteModerationData } from '../../moderation/delete-moderation-data';
import { deleteAdjustments } from './delete-adjustments';
import { deleteChefData } from './delete-chef-data';
import { deleteClientData } from './delete-client-data';
import { deleteSupportThread } from './delete-threads';
import { buildDeletionMail } from './deletion-mail';
import { startDeletion } from './start-deletion';
import { deleteSignIn, deleteUserOwnedData, disableSignIn } from './user-cleanup';

/** Returns false when a concurrent request has already deleted the document. */
function deleteUserDocument({ id, email }: User, context: CallerContext): Promise<boolean> {
  const reference = getCollection(context.db, 'users').doc(id);
  return context.db.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return false;
    transaction.delete(reference);
    transaction.delete(getCollection(context.db, 'people').doc(id));
    transaction.delete(getSignInCodeReference(context, email));
    addAuditEntry(transaction, context, {
      action: 'account_deleted',
      actorId: context.caller.id,
      targetId: id,
    });
    return true;
  });
}

/**
 * Every step is idempotent, and `users/{userId}` is deleted last. An interrupted deletion therefore
 * stays in the staff queue, and repeating the request completes it.
 */
export async function completeDeletion(
  { userId }: { userId: string },
  context: CallerContext,
): Promise<void> {
  const { db, gateways } = context;
  const user = await startDeletion(userId, context);
  if (!user) return;
  await disableSignIn(userId, context);

  if (user.role === 'chef') await deleteChefData(user, context);
  else await deleteClientData(user, context);
  await deleteAdjustments(user, context);
  await deleteSupportThread(userId, context);
  await deleteModerationData(userId, context);

  // Notifications are deleted after the steps above, which can create them.
  await deleteInPages(getCollection(db, 'notifications').where('subjectUserId', '==', userId));
  await deleteInPages(getCollection(db, 'notifications').where('secondSubjectUserId', '==', userId));
  await deleteUserOwnedData(userId, context);

  const addressHash = getSignInCodeReference(context, user.email).id;
  await deleteInPages(getCollection(db, 'signInCodes').where('addressHash', '==', addressHash));
  await deleteSignIn(userId, context);
  if (!(await deleteUserDocument(user, context))) return;
  // A retry would need the stored address, so a failed send is reported to the operator.
  await gateways.mail
    .send(buildDeletionMail(user))
    .catch((error) => logger.error(`MailGateway.send failed for the deletion of user ${userId}`, error));
}
