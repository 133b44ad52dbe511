import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { PayStatement, StatementStatus } from '../../../domain/pay/pay-statement';
import { getCollection } from '../core/firestore';

const PAGE_SIZE = 200;

/** Calls `updateStatement`, which must change the status, on each of the run's statements that has `status`. */
export async function updateStatements(
  db: Firestore,
  { payRunId, status }: { payRunId: string; status: StatementStatus },
  updateStatement: (transaction: Transaction, statement: QueryDocumentSnapshot<PayStatement>) => void,
): Promise<void> {
  const query = getCollection(db, 'payStatements')
    .where('payRunId', '==', payRunId)
    .where('status', '==', status)
    .limit(PAGE_SIZE);
  let updatedCount: number;
  do {
    updatedCount = await db.runTransaction(async (transaction) => {
      const statements = await transaction.get(query);
      for (const statement of statements.docs) updateStatement(transaction, statement);
      return statements.size;
    });
  } while (updatedCount === PAGE_SIZE);
}
