import { buildNewUser } from '../../../domain/accounts/user';
import { findAuthUser } from '../auth/find-auth-user';
import { addAuditEntry } from '../core/audit-log';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';

/**
 * Creates a recruiter account for `email`, or restores a removed one. For a current recruiter it changes
 * nothing. A new Auth user stays disabled until the role is stored, so that an interrupted grant cannot
 * become a chef or client account.
 */
export async function createRecruiterAccount(
  { email, actorId }: { email: string; actorId: string },
  context: Pick<ServerContext, 'auth' | 'db' | 'now'>,
): Promise<void> {
  const { auth, db, now } = context;
  const { uid } =
    (await findAuthUser(auth, email)) ??
    (await auth.createUser({ email, emailVerified: true, disabled: true }));
  const reference = getCollection(db, 'users').doc(uid);
  await db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (user?.role === 'recruiter') return;
    if (user) throw new RefusalError('email_has_account', `The email belongs to ${user.role} ${uid}`);
    transaction.create(reference, buildNewUser({ id: uid, role: 'recruiter', email, createdAt: now }));
    addAuditEntry(transaction, context, { action: 'recruiter_granted', actorId, targetId: uid });
  });
  await auth.setCustomUserClaims(uid, { role: 'recruiter' });
  await auth.updateUser(uid, { disabled: false });
}

export function grantRecruiter({ email }: { email: string }, context: CallerContext): Promise<void> {
  return createRecruiterAccount({ email, actorId: context.caller.id }, context);
}
