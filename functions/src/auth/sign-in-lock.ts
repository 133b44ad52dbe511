import { addAuditEntry } from '../core/audit-log';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { calculateHmac } from '../core/hmac';
import { isLockedOut } from './sign-in-codes';

const MAX_SOURCE_COUNT = 50;

async function listLockedSources(userId: string, context: CallerContext) {
  const { db, now } = context;
  const { email } = requireData(await getCollection(db, 'users').doc(userId).get());
  const addressHash = calculateHmac(context, email);
  const [address, devices] = await Promise.all([
    getCollection(db, 'signInCodes').doc(addressHash).get(),
    getCollection(db, 'signInCodes').where('addressHash', '==', addressHash).limit(MAX_SOURCE_COUNT).get(),
  ]);
  return [address, ...devices.docs].filter((snapshot) => isLockedOut(snapshot.data(), now));
}

export async function getSignInLock({ userId }: { userId: string }, context: CallerContext) {
  return { isLocked: (await listLockedSources(userId, context)).length > 0 };
}

export async function clearSignInLock({ userId }: { userId: string }, context: CallerContext): Promise<void> {
  const lockedSources = await listLockedSources(userId, context);
  if (lockedSources.length === 0) return;
  await context.db.runTransaction((transaction) => {
    for (const { ref } of lockedSources) transaction.delete(ref);
    addAuditEntry(transaction, context, {
      action: 'sign_in_lock_cleared',
      actorId: context.caller.id,
      targetId: userId,
    });
    return Promise.resolve();
  });
}
