import type { ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { buildStatementPaidNotification } from '../pay-notifications';

const PAGE_SIZE = 200;

/** Marks one page of the run's `sent` statements as `paid`, and returns their count. */
function markStatementsPaid(payRunId: string, context: ServerContext): Promise<number> {
  const query = getCollection(context.db, 'payStatements')
    .where('payRunId', '==', payRunId)
    .where('status', '==', 'sent')
    .limit(PAGE_SIZE);
  return context.db.runTransaction(async (transaction) => {
    const statements = await transaction.get(query);
    for (const document of statements.docs) {
      const statement = document.data();
      transaction.update(document.ref, { status: 'paid', paidAt: context.now });
      if (statement.totalPence > 0)
        addNotification(transaction, context, buildStatementPaidNotification(statement));
    }
    return statements.size;
  });
}

/** The run becomes `paid` last, so that an interrupted confirmation can be repeated. */
export async function confirmPayroll(
  { payRunId }: { payRunId: string },
  context: ServerContext,
): Promise<void> {
  const reference = getCollection(context.db, 'payRuns').doc(payRunId);
  const { status } = requireData(await reference.get());
  if (status === 'paid') return;
  if (status !== 'exported') {
    throw new RefusalError('payroll_not_exported', `Pay run ${payRunId} has status ${status}`);
  }

  let paidCount: number;
  do {
    paidCount = await markStatementsPaid(payRunId, context);
  } while (paidCount === PAGE_SIZE);
  await reference.update({ status: 'paid', paidAt: context.now });
}
