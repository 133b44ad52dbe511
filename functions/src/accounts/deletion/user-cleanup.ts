import type { Auth } from 'firebase-admin/auth';

import { deleteInPages } from '../../core/batch-writes';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';

async function hasAuthUser(auth: Auth, uid: string): Promise<boolean> {
  return (await auth.getUsers([{ uid }])).users.length > 0;
}

export async function deleteSignIn(uid: string, { auth }: ServerContext): Promise<void> {
  if (await hasAuthUser(auth, uid)) await auth.deleteUser(uid);
}

/** Stops new sign-ins and token refreshes. */
export async function disableSignIn(uid: string, { auth }: ServerContext): Promise<void> {
  if (!(await hasAuthUser(auth, uid))) return;
  await auth.updateUser(uid, { disabled: true });
  await auth.revokeRefreshTokens(uid);
}

/** Deletes what only the user could read: push tokens, read receipts and notifications. */
export async function deleteUserOwnedData(userId: string, { db }: ServerContext): Promise<void> {
  const userReference = getCollection(db, 'users').doc(userId);
  await deleteInPages(getCollection(userReference, 'pushTokens'));
  await deleteInPages(getCollection(userReference, 'threadReadReceipts'));
  await deleteInPages(getCollection(db, 'notifications').where('userId', '==', userId));
}
