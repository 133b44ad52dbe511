import type { Transaction } from 'firebase-admin/firestore';

import { canReceiveJobAlerts, type User } from '../../../../domain/accounts/user';
import type { CallerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addStaffNotifications, listRecruiterIds } from '../../notifications/add-notification';

function setDeletionRequest(
  transaction: Transaction,
  { db }: CallerContext,
  user: User,
  deletionRequestedAt: number | null,
): void {
  transaction.update(getCollection(db, 'users').doc(user.id), { deletionRequestedAt });
  if (user.role === 'chef' && user.hasCompletedSetup) {
    transaction.update(getCollection(db, 'chefProfiles').doc(user.id), {
      receivesJobAlerts: canReceiveJobAlerts({ ...user, deletionRequestedAt }),
    });
  }
}

/** A repeat keeps the time of the first request. */
export async function requestDeletion(_request: unknown, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  const recruiterIds = await listRecruiterIds(context);
  await db.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(getCollection(db, 'users').doc(caller.id)));
    if (user.deletionRequestedAt !== null) return;
    setDeletionRequest(transaction, context, user, now);
    addStaffNotifications(transaction, context, recruiterIds, {
      id: `deletion-request_${user.id}_${now}`,
      type: 'account',
      title: `A ${user.role} asked to delete their account`,
      body: user.email,
      payload: { screen: 'deletions' },
      subjectUserId: user.id,
    });
  });
}

export async function withdrawDeletion(_request: unknown, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(getCollection(db, 'users').doc(caller.id)));
    if (user.deletionStartedAt !== null) {
      throw new RefusalError('account_disabled', `The deletion of user ${user.id} has started`);
    }
    setDeletionRequest(transaction, context, user, null);
  });
}
