import type { User } from '../../domain/accounts/user';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection } from '../../functions/src/core/firestore';

/** Writes the Auth user, its role claim and its `users` document, which is committed with the writes of `batch`. */
export async function saveAccount(
  { auth, db }: Pick<ServerContext, 'auth' | 'db'>,
  user: User,
  batch = db.batch(),
): Promise<void> {
  await auth.importUsers([
    { uid: user.id, email: user.email, emailVerified: true, customClaims: { role: user.role } },
  ]);
  await batch.set(getCollection(db, 'users').doc(user.id), user).commit();
}
