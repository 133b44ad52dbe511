/** Seed data: six weeks of statements and invoices, issued and settled by the real handlers. */
import { HOUR_MS } from '../../domain/core/durations';
import { getLondonInstant } from '../../domain/core/london-time';
import { formatInvoiceNumber } from '../../domain/pay/invoice';
import type { CallerContext, ServerContext } from '../../functions/src/core/context';
import { getCollection, listData, requireData } from '../../functions/src/core/firestore';
import { adjustPaidShift } from '../../functions/src/pay/adjustments/adjust-paid-shift';
import { payInvoice } from '../../functions/src/pay/invoices/pay-invoice';
import { recordBankTransfer } from '../../functions/src/pay/invoices/record-bank-transfer';
import { reversePayment } from '../../functions/src/pay/invoices/reverse-payment';
import { confirmPayroll } from '../../functions/src/pay/payroll/confirm-payroll';
import { exportPayroll, recordPayrollShared } from '../../functions/src/pay/payroll/export-payroll';
import { planPayRun } from '../../functions/src/pay/runs/plan-pay-run';
import { runPayRun } from '../../functions/src/pay/runs/run-pay-run';
import { buildUser } from '../builders/accounts';
import {
  EVENTS_CLIENT,
  EVENTS_VENUE,
  getPastWeekStart,
  saveWork,
  SUPPLEMENTARY_WORK,
  UNPAID_WORK,
  WEEKLY_WORK,
} from './pay-work';
import { saveClient, saveDocuments } from './writers/document-writers';

const SETTLED_WEEKS_AGO = [7, 6, 5, 4, 3];
const REVERSED_WEEKS_AGO = 3;
const LATEST_WEEKS_AGO = 2;
/** This invoice's email was refused, and it is never paid. */
const OVERDUE_INVOICE_ID = 'week-6_2';

/** Returns the recruiter's context at 10:00 on the Monday after the week, plus `delayMs`. */
function buildRunContext(context: ServerContext, weeksAgo: number, delayMs = 0): CallerContext {
  const now = getLondonInstant(getPastWeekStart(context.now, weeksAgo - 1), '10:00') + delayMs;
  return { ...context, now, caller: buildUser({ id: 'grace', role: 'recruiter' }) };
}

async function runWeek(context: ServerContext, weeksAgo: number, payRunId: string, delayMs = 0) {
  const weekStart = getPastWeekStart(context.now, weeksAgo);
  const { hash: previewHash } = await planPayRun(context.db, weekStart);
  await runPayRun({ payRunId, weekStart, previewHash }, buildRunContext(context, weeksAgo, delayMs));
}

async function exportAndSharePayroll(context: CallerContext, payRunId: string): Promise<void> {
  await exportPayroll({ payRunId }, context);
  await recordPayrollShared({ payRunId }, context);
}

/** Changes the hours of the first shift on a statement. */
async function adjustFirstShift(context: CallerContext, statementId: string, hours: number, reason: string) {
  const { lines } = requireData(await getCollection(context.db, 'payStatements').doc(statementId).get());
  await adjustPaidShift({ id: statementId, shiftId: lines[0]?.shiftId ?? '', hours, reason }, context);
}

async function payChefs(context: CallerContext, payRunId: string): Promise<void> {
  await exportAndSharePayroll(context, payRunId);
  await confirmPayroll({ payRunId }, context);
}

/** The events client pays by bank transfer, and every other client by card. */
async function payInvoices(context: CallerContext, payRunId: string): Promise<void> {
  const invoices = await getCollection(context.db, 'invoices').where('payRunId', '==', payRunId).get();
  for (const invoice of listData(invoices)) {
    const { id: invoiceId, clientId } = invoice;
    if (invoiceId === OVERDUE_INVOICE_ID) {
      await getCollection(context.db, 'invoices')
        .doc(invoiceId)
        .update({ emailRejectedAt: invoice.createdAt });
    } else if (clientId === EVENTS_CLIENT.id) {
      await recordBankTransfer({ invoiceId, paymentRef: formatInvoiceNumber(invoice) }, context);
    } else {
      await payInvoice({ invoiceId }, { ...context, caller: buildUser({ id: clientId, role: 'client' }) });
    }
  }
}

async function markPayNotificationsRead(context: ServerContext): Promise<void> {
  const notifications = await getCollection(context.db, 'notifications').where('type', '==', 'pay').get();
  await saveDocuments(
    context,
    'notifications',
    listData(notifications).map((notification) => ({ ...notification, readAt: context.now })),
  );
}

export async function seedPay(context: ServerContext): Promise<void> {
  await Promise.all([
    saveClient(context, EVENTS_CLIENT),
    saveDocuments(context, 'venues', [EVENTS_VENUE]),
    ...WEEKLY_WORK.map((work) => saveWork(context, work)),
  ]);
  for (const weeksAgo of SETTLED_WEEKS_AGO) {
    const payRunId = `week-${weeksAgo}`;
    const settlementContext = buildRunContext(context, weeksAgo, 72 * HOUR_MS);
    await runWeek(context, weeksAgo, payRunId);
    await Promise.all([payChefs(settlementContext, payRunId), payInvoices(settlementContext, payRunId)]);
  }
  await reversePayment(
    {
      invoiceId: `week-${REVERSED_WEEKS_AGO}_1`,
      paidAt: buildRunContext(context, REVERSED_WEEKS_AGO, 72 * HOUR_MS).now,
      reason: 'Your bank recalled the card payment.',
    },
    buildRunContext(context, LATEST_WEEKS_AGO),
  );

  const latestRunId = `week-${LATEST_WEEKS_AGO}`;
  const latestContext = buildRunContext(context, LATEST_WEEKS_AGO, HOUR_MS);
  await adjustFirstShift(
    buildRunContext(context, LATEST_WEEKS_AGO, -HOUR_MS),
    'week-3_1',
    9.5,
    'Stayed on to cover a late lunch party.',
  );
  await runWeek(context, LATEST_WEEKS_AGO, latestRunId);
  await exportAndSharePayroll(latestContext, latestRunId);
  await adjustFirstShift(latestContext, 'week-3_2', 10, 'The banquet finished early.');
  await saveWork(context, SUPPLEMENTARY_WORK);
  await runWeek(context, LATEST_WEEKS_AGO, `${latestRunId}-extra`, 48 * HOUR_MS);
  await Promise.all([
    ...UNPAID_WORK.map((work) => saveWork(context, work)),
    getCollection(context.db, 'payStatements')
      .doc(`${latestRunId}-extra_1`)
      .update({ bankDetailsChangedAt: latestContext.now }),
    markPayNotificationsRead(context),
  ]);
}
