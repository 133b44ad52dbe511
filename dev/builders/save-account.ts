import type { User } from '../../domain/accounts/user';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection } from '../../functions/src/core/firestore';

/** Writes the Auth user, its role claim and its `users` document. */
export async function saveAccount(
  { auth, db }: Pick<ServerContext, 'auth' | 'db'>,
  user: User,
): Promise<void> {
  await auth.importUsers([
    { uid: user.id, email: user.email, emailVerified: true, customClaims: { role: user.role } },
  ]);
  await getCollection(db, 'users').doc(user.id).set(user);
}
