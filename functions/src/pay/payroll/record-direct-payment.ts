import { canPayDirectly } from '../../../../domain/pay/pay-run';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { buildStatementPaidNotification } from '../pay-notifications';

/** Marks as `paid` a statement that the payroll file left out. */
export function recordDirectPayment(
  { statementId }: { statementId: string },
  context: CallerContext,
): Promise<void> {
  const { db, now, caller } = context;
  const reference = getCollection(db, 'payStatements').doc(statementId);
  return db.runTransaction(async (transaction) => {
    const statement = requireData(await transaction.get(reference));
    if (statement.isPaidDirectly) return;
    const payRun = requireData(await transaction.get(getCollection(db, 'payRuns').doc(statement.payRunId)));
    if (!canPayDirectly(statement, payRun)) {
      throw new RefusalError(
        'statement_in_payroll',
        `Statement ${statementId} is not a draft in the omittedStatementIds of pay run ${payRun.id}`,
      );
    }
    transaction.update(reference, { status: 'paid', paidAt: now, isPaidDirectly: true });
    if (statement.totalPence > 0) {
      addNotification(transaction, context, buildStatementPaidNotification(statement));
    }
    addAuditEntry(transaction, context, {
      action: 'statement_paid_directly',
      actorId: caller.id,
      targetId: statementId,
    });
  });
}
