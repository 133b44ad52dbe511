import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { formatShortName } from '../../../domain/core/text/format-text';
import { getBlockId } from '../../../domain/moderation/block';
import type { BlockUserRequest } from '../../../domain/moderation/contracts';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';

/** Copies the pair's state to the chef's profile and their threads. It reads, so call it before any write. */
async function setPairBlocked(
  transaction: Transaction,
  { db, caller }: CallerContext,
  otherUserId: string,
  isBlocked: boolean,
): Promise<void> {
  const [chefId, clientId] = caller.role === 'chef' ? [caller.id, otherUserId] : [otherUserId, caller.id];
  const profile = await transaction.get(getCollection(db, 'chefProfiles').doc(chefId));
  const threads = await transaction.get(
    getCollection(db, 'threads').where('participantIds', '==', [chefId, clientId]),
  );
  if (profile.exists) {
    transaction.update(profile.ref, {
      blockedClientIds: isBlocked ? FieldValue.arrayUnion(clientId) : FieldValue.arrayRemove(clientId),
    });
  }
  for (const { ref } of threads.docs) transaction.update(ref, { isBlocked });
}

/** Refuses with `not_found` unless `userId` has the opposite role to the caller. */
async function readBlockedName(
  transaction: Transaction,
  { db, caller }: CallerContext,
  { userId, bookingId }: BlockUserRequest,
): Promise<string> {
  if (caller.role === 'client') {
    const profile = requireData(await transaction.get(getCollection(db, 'chefProfiles').doc(userId)));
    return formatShortName(profile.fullName);
  }
  const client = requireData(await transaction.get(getCollection(db, 'clients').doc(userId)));
  if (!bookingId) return client.businessName;
  const booking = (await transaction.get(getCollection(db, 'bookings').doc(bookingId))).data();
  return booking?.clientId === userId ? booking.venueName : client.businessName;
}

/** Shifts that the chef already holds are unaffected, and the other party is not notified. */
export function blockUser(request: BlockUserRequest, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  const reference = getCollection(db, 'blocks').doc(getBlockId(caller.id, request.userId));
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const blockedName = await readBlockedName(transaction, context, request);
    await setPairBlocked(transaction, context, request.userId, true);
    transaction.create(reference, {
      id: reference.id,
      blockerId: caller.id,
      blockedId: request.userId,
      blockedName,
      createdAt: now,
    });
  });
}

/** The pair stays blocked while the other party has a block of their own. */
export function unblockUser({ userId }: { userId: string }, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  return db.runTransaction(async (transaction) => {
    const ownBlock = await transaction.get(getCollection(db, 'blocks').doc(getBlockId(caller.id, userId)));
    if (!ownBlock.exists) return;
    const otherBlock = await transaction.get(getCollection(db, 'blocks').doc(getBlockId(userId, caller.id)));
    await setPairBlocked(transaction, context, userId, otherBlock.exists);
    transaction.delete(ownBlock.ref);
  });
}
