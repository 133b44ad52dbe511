import type { Transaction } from 'firebase-admin/firestore';

import { OUTSTANDING_SHIFT_STATUSES } from '../../../../domain/accounts/deletion';
import type { User } from '../../../../domain/accounts/user';
import { UNPAID_INVOICE_STATUSES } from '../../../../domain/pay/invoice';
import { UNPAID_STATEMENT_STATUSES } from '../../../../domain/pay/pay-statement';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';

export type DeletingUser = User & { deletionStartedAt: number };

async function hasOutstandingItems(transaction: Transaction, { db, now }: ServerContext, { id, role }: User) {
  const queries =
    role === 'chef'
      ? [
          getCollection(db, 'shifts')
            .where('chefId', '==', id)
            .where('status', 'in', OUTSTANDING_SHIFT_STATUSES),
          getCollection(db, 'payStatements')
            .where('chefId', '==', id)
            .where('status', 'in', UNPAID_STATEMENT_STATUSES),
          getCollection(db, 'shifts').where('chefId', '==', id).where('isAwaitingAdjustment', '==', true),
          getCollection(db, 'applications')
            .where('chefId', '==', id)
            .where('status', '==', 'hired')
            .where('job.type', '==', 'perm')
            .where('job.startsAt', '>', now)
            .orderBy('job.startsAt'),
        ]
      : [
          getCollection(db, 'shifts')
            .where('clientId', '==', id)
            .where('status', 'in', OUTSTANDING_SHIFT_STATUSES),
          getCollection(db, 'invoices')
            .where('clientId', '==', id)
            .where('status', 'in', UNPAID_INVOICE_STATUSES),
          getCollection(db, 'shifts').where('clientId', '==', id).where('isAwaitingAdjustment', '==', true),
          getCollection(db, 'applications')
            .where('clientId', '==', id)
            .where('status', '==', 'hired')
            .where('job.type', '==', 'perm')
            .where('job.startsAt', '>', now)
            .orderBy('job.startsAt'),
        ];
  const openAdjustments = getCollection(db, 'adjustments')
    .where('partyId', '==', id)
    .where('status', '==', 'open');
  const results = await Promise.all(
    [...queries, openAdjustments].map((query) => transaction.get(query.select().limit(1))),
  );
  return results.some((result) => !result.empty);
}

/**
 * Checks the request and sets `deletionStartedAt`, after which the user can neither withdraw it nor call
 * anything. Returns null when the account no longer exists. A started deletion is not checked again.
 */
export function startDeletion(userId: string, context: ServerContext): Promise<DeletingUser | null> {
  const { db, now } = context;
  const reference = getCollection(db, 'users').doc(userId);
  return db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) return null;
    if (user.deletionStartedAt !== null) return { ...user, deletionStartedAt: user.deletionStartedAt };
    if (user.deletionRequestedAt === null) {
      throw new RefusalError('deletion_not_requested', `User ${userId} has no deletionRequestedAt`);
    }
    if (await hasOutstandingItems(transaction, context, user)) {
      throw new RefusalError(
        'deletion_has_outstanding_items',
        `User ${userId} has unpaid shifts or pay records, an open adjustment, or a permanent hire that has not started`,
      );
    }
    transaction.update(reference, { deletionStartedAt: now, notificationsEnabled: false });
    return { ...user, deletionStartedAt: now };
  });
}
