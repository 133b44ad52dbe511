import type { PayrollFile } from '../../../domain/pay/contracts';
import { isPayRunStep, type PayRun } from '../../../domain/pay/pay-run';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { decryptBankDetails } from '../chefs/bank-encryption';
import { addAuditEntry } from '../core/audit-log';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, iteratePages, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { buildPayrollRow, formatPayrollCsv, type PayrollRow } from './payroll-csv';
import { updateStatements } from './update-statements';

function requireExportable({ id, status }: PayRun): void {
  if (isPayRunStep(status)) throw new RefusalError('pay_run_in_progress', `Pay run ${id} is ${status}`);
  if (status === 'paid') throw new RefusalError('payroll_already_paid', `Pay run ${id} is paid`);
}

/** Uses the chef's current bank details, so that a repeated export picks up a correction. */
async function readPayrollRow(statement: PayStatement, { db, gateways }: ServerContext): Promise<PayrollRow> {
  const chef = requireData(await getCollection(db, 'chefProfiles').doc(statement.chefId).get());
  const account = requireData(await getCollection(db, 'bankAccounts').doc(chef.bankRef).get());
  return buildPayrollRow(statement, decryptBankDetails(account, gateways.getSettings().bankEncryptionKey));
}

async function listPayrollRows(payRunId: string, context: ServerContext): Promise<PayrollRow[]> {
  const query = getCollection(context.db, 'payStatements')
    .where('payRunId', '==', payRunId)
    .orderBy('chefFullName');
  const rows: PayrollRow[] = [];
  for await (const page of iteratePages(query)) {
    rows.push(...(await Promise.all(page.map((statement) => readPayrollRow(statement.data(), context)))));
  }
  return rows;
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
  const rows = await listPayrollRows(payRunId, context);

  await updateStatements(db, { payRunId, status: 'draft' }, (transaction, { ref }) =>
    transaction.update(ref, { status: 'sent' }),
  );
  await db.runTransaction(async (transaction) => {
    requireExportable(requireData(await transaction.get(reference)));
    transaction.update(reference, { status: 'exported', exportedAt: now });
    addAuditEntry(transaction, context, {
      action: 'payroll_exported',
      actorId: caller.id,
      targetId: payRunId,
    });
  });
  return { name: `payroll-${payRun.weekStart}-run-${payRun.number}.csv`, content: formatPayrollCsv(rows) };
}
