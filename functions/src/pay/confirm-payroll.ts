import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification } from '../notifications/add-notification';
import { buildStatementPaidNotification } from './pay-notifications';
import { updateStatements } from './update-statements';

/** The run becomes `paid` last, so that an interrupted confirmation can be repeated. */
export async function confirmPayroll(
  { payRunId }: { payRunId: string },
  context: ServerContext,
): Promise<void> {
  const { db, now } = context;
  const reference = getCollection(db, 'payRuns').doc(payRunId);
  const { status } = requireData(await reference.get());
  if (status === 'paid') return;
  if (status !== 'exported') {
    throw new RefusalError('payroll_not_exported', `Pay run ${payRunId} is ${status}`);
  }

  await updateStatements(db, { payRunId, status: 'sent' }, (transaction, statement) => {
    transaction.update(statement.ref, { status: 'paid', paidAt: now });
    addNotification(transaction, context, buildStatementPaidNotification(statement.data()));
  });
  await reference.update({ status: 'paid', paidAt: now });
}
