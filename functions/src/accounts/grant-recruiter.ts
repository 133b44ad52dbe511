import * as logger from 'firebase-functions/logger';

import type { GrantOutcome } from '../../../domain/accounts/contracts';
import { buildNewUser } from '../../../domain/accounts/user';
import { findAuthUser } from '../auth/find-auth-user';
import { addAuditEntry } from '../core/audit-log';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { escapeHtml, renderMailHtml } from '../core/mail-layout';
import { RefusalError } from '../core/refusal';
import type { Mail } from '../gateways/types';

/**
 * Creates a recruiter account for `email`, or restores a removed one. For a current recruiter it changes
 * nothing. A new Auth user stays disabled until the role is stored, so that an interrupted grant cannot
 * become a chef or client account. Returns false when the email already had staff access.
 */
export async function createRecruiterAccount(
  { email, actorId }: { email: string; actorId: string },
  context: Pick<ServerContext, 'auth' | 'db' | 'now'>,
): Promise<boolean> {
  const { auth, db, now } = context;
  const { uid, disabled } =
    (await findAuthUser(auth, email)) ??
    (await auth.createUser({ email, emailVerified: true, disabled: true }));
  const reference = getCollection(db, 'users').doc(uid);
  const isCreated = await db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (user?.role === 'recruiter') return false;
    if (user) throw new RefusalError('email_has_account', `The email belongs to ${user.role} ${uid}`);
    transaction.create(reference, buildNewUser({ id: uid, role: 'recruiter', email, createdAt: now }));
    addAuditEntry(transaction, context, { action: 'recruiter_granted', actorId, targetId: uid });
    return true;
  });
  await auth.setCustomUserClaims(uid, { role: 'recruiter' });
  await auth.updateUser(uid, { disabled: false });
  return isCreated || disabled;
}

function buildWelcomeMail(email: string, colleagueEmail: string): Mail {
  const subject = 'You’ve joined the Hotpass recruitment team';
  const text = `${colleagueEmail} has given you staff access. Open the Hotpass app, choose either kind of account and sign in with this email address.`;
  return { to: email, subject, text, html: renderMailHtml(subject, `<p>${escapeHtml(text)}</p>`) };
}

export async function grantRecruiter(
  { email }: { email: string },
  context: CallerContext,
): Promise<GrantOutcome> {
  const { caller, gateways } = context;
  if (!(await createRecruiterAccount({ email, actorId: caller.id }, context))) return 'already_recruiter';
  try {
    await gateways.mail.send(buildWelcomeMail(email, caller.email));
    return 'added';
  } catch (error) {
    logger.error(`MailGateway.send failed for the recruiter that ${caller.id} added`, error);
    return 'added_without_email';
  }
}
