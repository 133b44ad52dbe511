import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { PayrollFile } from '../../../../domain/pay/contracts';
import { isPayrollShared, isPayRunStep, type PayRun } from '../../../../domain/pay/pay-run';
import type { PayStatement } from '../../../../domain/pay/pay-statement';
import { decryptBankDetails } from '../../chefs/bank-encryption';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext, ServerContext } from '../../core/context';
import { getCollection, iteratePages, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { readDocumentsById, splitIntoChunks } from '../read-documents';
import { buildPayrollRow, formatPayrollCsv, type PayrollRow } from './payroll-csv';

const STATEMENT_PAGE_SIZE = 200;

function requireExportable({ id, status }: PayRun): void {
  if (isPayRunStep(status))
    throw new RefusalError('pay_run_in_progress', `Pay run ${id} has status ${status}`);
  if (status === 'paid') throw new RefusalError('payroll_already_paid', `Pay run ${id} has status paid`);
}

/** Uses the chef's current bank details. Returns null if they are unreadable, or if `isPaidDirectly` is true. */
async function readPayrollRow(
  statement: PayStatement,
  { db, gateways }: ServerContext,
): Promise<PayrollRow | null> {
  if (statement.isPaidDirectly) return null;
  const chef = (await getCollection(db, 'chefProfiles').doc(statement.chefId).get()).data();
  const account = chef && (await getCollection(db, 'bankAccounts').doc(chef.bankRef).get()).data();
  if (!account) return null;
  try {
    return buildPayrollRow(statement, decryptBankDetails(account, gateways.getSettings().bankEncryptionKey));
  } catch (error) {
    logger.error(`decryptBankDetails failed for bank account ${account.id}`, error);
    return null;
  }
}

async function listPayrollRows(payRunId: string, context: ServerContext) {
  const query = getCollection(context.db, 'payStatements')
    .where('payRunId', '==', payRunId)
    .orderBy('chefFullName');
  const rows: PayrollRow[] = [];
  const omittedStatementIds: string[] = [];
  for await (const page of iteratePages(query)) {
    const pageRows = await Promise.all(page.map((statement) => readPayrollRow(statement.data(), context)));
    rows.push(...pageRows.filter((row) => row !== null));
    omittedStatementIds.push(...page.filter((_, index) => pageRows[index] === null).map(({ id }) => id));
  }
  return { rows, omittedStatementIds };
}

async function markStatementsSent(db: Firestore, statementIds: string[]): Promise<void> {
  for (const ids of splitIntoChunks(statementIds, STATEMENT_PAGE_SIZE)) {
    await db.runTransaction(async (transaction) => {
      const statements = await readDocumentsById(db, 'payStatements', ids, transaction);
      for (const { id, status } of statements.values()) {
        if (status === 'draft')
          transaction.update(getCollection(db, 'payStatements').doc(id), { status: 'sent' });
      }
    });
  }
}

/** The file is returned only after its audit entry is committed. */
export async function exportPayroll(
  { payRunId }: { payRunId: string },
  context: CallerContext,
): Promise<PayrollFile> {
  const { db, now, caller } = context;
  const reference = getCollection(db, 'payRuns').doc(payRunId);
  const payRun = requireData(await reference.get());
  requireExportable(payRun);
  const { rows, omittedStatementIds } = await listPayrollRows(payRunId, context);

  await markStatementsSent(
    db,
    rows.map((row) => row.Statement),
  );
  await db.runTransaction(async (transaction) => {
    const currentRun = requireData(await transaction.get(reference));
    requireExportable(currentRun);
    transaction.update(reference, {
      status: 'exported',
      exportedAt: now,
      isAwaitingShare: !isPayrollShared(currentRun),
      omittedStatementIds,
    });
    addAuditEntry(transaction, context, {
      action: 'payroll_exported',
      actorId: caller.id,
      targetId: payRunId,
    });
  });
  return { name: `payroll-${payRun.weekStart}-run-${payRun.number}.csv`, content: formatPayrollCsv(rows) };
}

/** Records that the exported file reached the phone's share sheet. */
export async function recordPayrollShared(
  { payRunId }: { payRunId: string },
  { db }: ServerContext,
): Promise<void> {
  const reference = getCollection(db, 'payRuns').doc(payRunId);
  if (requireData(await reference.get()).exportedAt === null) {
    throw new RefusalError('payroll_not_exported', `Pay run ${payRunId} has exportedAt null`);
  }
  await reference.update({ isAwaitingShare: false });
}
