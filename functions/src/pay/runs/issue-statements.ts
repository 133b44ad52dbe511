import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { MAX_LINE_COUNT } from '../../../../domain/pay/document-drafts';
import { addToTotals, calculateStatementAmounts } from '../../../../domain/pay/pay-documents';
import { addSetAsideShifts } from '../../../../domain/pay/pay-run';
import type { PayStatement } from '../../../../domain/pay/pay-statement';
import { getCollection, listData } from '../../core/firestore';
import { addNotification } from '../../notifications/add-notification';
import { buildStatementIssuedNotification } from '../pay-notifications';
import { readBankChangeMark } from '../payroll/bank-changes';
import { readDocumentsById } from '../read-documents';
import { listStatementLines, partitionShifts } from './party-lines';
import {
  draftPage,
  readClaimedAdjustments,
  releaseUnusedAdjustments,
  type StepHandler,
} from './pay-run-step';

function saveStatement(transaction: Transaction, db: Firestore, statement: PayStatement): void {
  const statementId = statement.id;
  transaction.create(getCollection(db, 'payStatements').doc(statementId), statement);
  for (const { shiftId, adjustment } of statement.lines) {
    if (adjustment) {
      transaction.update(getCollection(db, 'adjustments').doc(adjustment.id), {
        statementId,
        status: 'issued',
      });
    } else {
      transaction.update(getCollection(db, 'shifts').doc(shiftId), { statementId });
    }
  }
}

export const issueStatements: StepHandler = async (transaction, context, payRun) => {
  const { db, now } = context;
  const shiftsQuery = getCollection(db, 'shifts')
    .where('payRunId', '==', payRun.id)
    .where('statementId', '==', null)
    .orderBy('chefId')
    .orderBy('date')
    .limit(MAX_LINE_COUNT);
  const shifts = listData(await transaction.get(shiftsQuery));
  const adjustments = await readClaimedAdjustments(transaction, db, { payRunId: payRun.id, party: 'chef' });
  const chefIds = [...shifts, ...adjustments].map(({ chefId }) => chefId);
  const chefs = await readDocumentsById(db, 'chefProfiles', chefIds, transaction);

  // A resumed account deletion can remove a profile after the run has claimed the chef's shifts.
  const { setAsideShifts } = partitionShifts(shifts, chefs);
  if (setAsideShifts.length > 0) {
    for (const { shiftId } of setAsideShifts) {
      transaction.update(getCollection(db, 'shifts').doc(shiftId), { payRunId: null });
    }
    return {
      status: 'issuing_statements',
      shiftCount: payRun.shiftCount - setAsideShifts.length,
      ...addSetAsideShifts(payRun, setAsideShifts),
    };
  }

  const { drafts, isLastPage } = draftPage(
    listStatementLines(shifts),
    listStatementLines(adjustments.filter(({ chefId }) => chefs.has(chefId))),
  );
  const statements = await Promise.all(
    drafts.map(async ({ partyId: chefId, lines }, index): Promise<PayStatement> => {
      const chef = chefs.get(chefId);
      if (!chef) throw new TypeError(`Chef ${chefId} has a draft statement and no profile`);
      return {
        id: `${payRun.id}_${payRun.statementTotals.documentCount + index + 1}`,
        payRunId: payRun.id,
        chefId,
        chefFullName: chef.fullName,
        weekStart: payRun.weekStart,
        isSupplementary: payRun.isSupplementary,
        lines,
        ...calculateStatementAmounts(lines),
        ...(await readBankChangeMark(transaction, db, chef)),
        status: 'draft',
        createdAt: now,
        paidAt: null,
      };
    }),
  );

  for (const statement of statements) {
    saveStatement(transaction, db, statement);
    addNotification(transaction, context, buildStatementIssuedNotification(statement));
  }
  if (isLastPage) releaseUnusedAdjustments(transaction, db, adjustments, drafts);
  return {
    status: isLastPage ? 'issuing_invoices' : 'issuing_statements',
    statementTotals: addToTotals(payRun.statementTotals, statements),
  };
};
