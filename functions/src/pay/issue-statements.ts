import { addToTotals, buildPayLine, calculateStatementAmounts } from '../../../domain/pay/pay-documents';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { getCollection, requireData } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { buildStatementIssuedNotification } from './pay-notifications';
import { readShiftGroups, type StepHandler } from './pay-run-step';

export const issueStatements: StepHandler = async (transaction, context, payRun) => {
  const { db, now } = context;
  const { groups, isLastPage } = await readShiftGroups(
    transaction,
    getCollection(db, 'shifts')
      .where('payRunId', '==', payRun.id)
      .where('statementId', '==', null)
      .orderBy('chefId')
      .orderBy('date'),
    'chefId',
  );
  const statements = await Promise.all(
    groups.map(async (shifts, index): Promise<PayStatement> => {
      const [{ chefId }] = shifts;
      const chef = requireData(await transaction.get(getCollection(db, 'chefProfiles').doc(chefId)));
      const lines = shifts.map(buildPayLine);
      return {
        id: `${payRun.id}_${payRun.statementTotals.documentCount + index + 1}`,
        payRunId: payRun.id,
        chefId,
        chefFullName: chef.fullName,
        weekStart: payRun.weekStart,
        isSupplementary: payRun.isSupplementary,
        lines,
        ...calculateStatementAmounts(lines),
        status: 'draft',
        createdAt: now,
        paidAt: null,
      };
    }),
  );

  for (const statement of statements) {
    transaction.create(getCollection(db, 'payStatements').doc(statement.id), statement);
    for (const { shiftId } of statement.lines) {
      transaction.update(getCollection(db, 'shifts').doc(shiftId), { statementId: statement.id });
    }
    addNotification(transaction, context, buildStatementIssuedNotification(statement));
  }
  return {
    status: isLastPage ? 'issuing_invoices' : 'issuing_statements',
    statementTotals: addToTotals(payRun.statementTotals, statements),
  };
};
