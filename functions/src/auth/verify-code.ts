import { buildNewUser, type User } from '../../../domain/accounts/user';
import type { SignUpRole, VerifyCodeRequest } from '../../../domain/auth/contracts';
import type { RefusalReason } from '../../../domain/core/refusals';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { isSameHmac } from '../core/hmac';
import { RefusalError } from '../core/refusal';
import { createDeviceToken, identifySource, type SignInSource } from './device-tokens';
import { findAuthUser } from './find-auth-user';
import { getSignInCodeReference, hashCode, isLockedOut, listRecentFailures } from './sign-in-codes';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Returns the refusal instead of throwing it: a throw would roll back the count of failed attempts. */
function consumeCode(
  context: ServerContext,
  { email, deviceId }: SignInSource,
  { code, requestId }: VerifyCodeRequest,
): Promise<RefusalReason | null> {
  const { db, now } = context;
  const reference = getSignInCodeReference(context, email, deviceId);
  const requestHash = requestId ? hashCode(context, email, `${code}:${requestId}`) : null;
  return db.runTransaction(async (transaction) => {
    const state = (await transaction.get(reference)).data();
    if (isLockedOut(state, now)) return 'sign_in_locked';
    if (!state || now > state.expiresAt) return 'code_expired';
    // A timeout does not cancel a request, so its retry can find that the code has been used.
    if (isSameHmac(state.requestHash, requestHash)) return null;
    if (state.codeHash === null) return 'code_expired';
    if (state.attemptCount >= MAX_ATTEMPTS_PER_CODE) return 'code_attempts_exceeded';
    if (!isSameHmac(state.codeHash, hashCode(context, email, code))) {
      transaction.update(reference, {
        attemptCount: state.attemptCount + 1,
        failureTimes: [...listRecentFailures(state, now), now],
      });
      return 'code_incorrect';
    }
    transaction.update(reference, { codeHash: null, requestHash });
    return null;
  });
}

/** `role` applies only to a new account. */
async function findOrCreateUser(
  { auth, db, now }: ServerContext,
  email: string,
  role: SignUpRole,
): Promise<User> {
  const authUser =
    (await findAuthUser(auth, email)) ?? (await auth.createUser({ email, emailVerified: true }));
  if (authUser.disabled) throw new RefusalError('account_disabled', `User ${authUser.uid} is disabled`);
  const reference = getCollection(db, 'users').doc(authUser.uid);
  const existingUser = (await reference.get()).data();
  if (existingUser) return existingUser;
  const user = buildNewUser({ id: authUser.uid, role, email, createdAt: now });
  await reference.create(user);
  return user;
}

export async function verifyCode(
  request: VerifyCodeRequest,
  context: ServerContext,
): Promise<{ token: string; deviceToken: string }> {
  const source = identifySource(context, request);
  const refusalReason = await consumeCode(context, source, request);
  if (refusalReason) throw new RefusalError(refusalReason, `The sign-in code was refused: ${refusalReason}`);
  const user = await findOrCreateUser(context, request.email, request.role);
  // The claim goes on the user and not in the token, whose claims would override later changes.
  await context.auth.setCustomUserClaims(user.id, { role: user.role });
  return {
    token: await context.auth.createCustomToken(user.id),
    deviceToken: createDeviceToken(context, source),
  };
}
