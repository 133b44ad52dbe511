import { DELETED_CHEF_NAME, DELETED_VENUE_NAME } from '../../../../domain/accounts/deletion';
import { writeInPages } from '../../core/batch-writes';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { retainPayRecords } from './retention';
import type { DeletingUser } from './start-deletion';

const ERASED_REASON = 'Hours corrected after payment';

/**
 * An open adjustment belongs to the other party and is still to be issued. It stays without the user's name,
 * and without its `reason`, which can contain that name.
 */
export async function deleteAdjustments(
  { id, role, deletionStartedAt }: DeletingUser,
  context: ServerContext,
): Promise<void> {
  const { db } = context;
  const isChef = role === 'chef';
  const adjustments = isChef
    ? getCollection(db, 'adjustments').where('chefId', '==', id)
    : getCollection(db, 'adjustments').where('clientId', '==', id);
  const nameChanges = isChef ? { chefName: DELETED_CHEF_NAME } : { venueName: DELETED_VENUE_NAME };
  await retainPayRecords(adjustments, deletionStartedAt, context);
  await writeInPages(adjustments, (batch, adjustment) => {
    if (adjustment.data().status !== 'open') batch.delete(adjustment.ref);
    else batch.update(adjustment.ref, { ...nameChanges, reason: ERASED_REASON });
  });
}
