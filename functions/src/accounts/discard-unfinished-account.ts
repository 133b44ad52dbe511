import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { deleteSignIn } from './deletion/user-cleanup';

/**
 * Deletes the caller's account, so that its email can sign up with either role. The document is deleted
 * first: if the Auth user's deletion then fails, `verifyCode` still treats the email as a new account.
 */
export async function discardUnfinishedAccount(_request: unknown, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const reference = getCollection(db, 'users').doc(caller.id);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.hasCompletedSetup) {
      throw new RefusalError('setup_already_completed', `User ${caller.id} has hasCompletedSetup true`);
    }
    transaction.delete(reference);
  });
  await deleteSignIn(caller.id, context);
}
