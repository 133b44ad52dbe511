/** Sets `bankDetailsChangedAt` on the statements that would be the first paid to changed bank details. */
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../../domain/chefs/chef-profile';
import { UNPAID_STATEMENT_STATUSES, type PayStatement } from '../../../../domain/pay/pay-statement';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';

/** Returns the mark for a new statement: empty if a statement issued after the change has been paid. */
export async function readBankChangeMark(
  transaction: Transaction,
  db: Firestore,
  { id, bankDetailsChangedAt }: ChefProfile,
): Promise<Pick<PayStatement, 'bankDetailsChangedAt'>> {
  if (bankDetailsChangedAt === undefined) return {};
  const laterPayments = await transaction.get(
    getCollection(db, 'payStatements')
      .where('chefId', '==', id)
      .where('status', '==', 'paid')
      .where('createdAt', '>', bankDetailsChangedAt)
      .orderBy('createdAt')
      .select()
      .limit(1),
  );
  return laterPayments.empty ? { bankDetailsChangedAt } : {};
}

/** Reads, then writes: call it between the other reads and writes of the transaction that changes the details. */
export async function markUnpaidStatements(
  transaction: Transaction,
  { db, now }: ServerContext,
  chefId: string,
): Promise<void> {
  const statements = await transaction.get(
    getCollection(db, 'payStatements')
      .where('chefId', '==', chefId)
      .where('status', 'in', UNPAID_STATEMENT_STATUSES)
      .select(),
  );
  for (const { ref } of statements.docs) transaction.update(ref, { bankDetailsChangedAt: now });
}
