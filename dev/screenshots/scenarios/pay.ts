import type { Page } from 'playwright-core';

import { HOUR_MS } from '../../../domain/core/durations';
import { EMPTY_TOTALS } from '../../../domain/pay/pay-documents';
import type { PayRun } from '../../../domain/pay/pay-run';
import { getCollection, requireData } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const earnings: Scenario = { name: 'pay-earnings', userId: 'amara', path: '/chef/earnings' };
const statement: Scenario = { name: 'pay-statement', userId: 'amara', path: '/chef/statement/week-2_1' };
const invoices: Scenario = { name: 'pay-invoices', userId: 'priya', path: '/client/invoices' };
const invoice: Scenario = { name: 'pay-invoice', userId: 'priya', path: '/client/invoice/week-2_1' };
const staffPay: Scenario = { name: 'pay-staff', userId: 'grace', path: '/staff/pay' };
const preview: Scenario = { name: 'pay-preview', userId: 'grace', path: '/staff/pay-run/new' };
const exportedRun: Scenario = { name: 'pay-run-exported', userId: 'grace', path: '/staff/pay-run/week-2' };
const unfinishedRun: Scenario = { ...exportedRun, path: '/staff/pay-run/unfinished' };
const staffStatement: Scenario = {
  name: 'pay-staff-statement',
  userId: 'grace',
  path: '/staff/statement/week-3_2',
};
const staffInvoices: Scenario = { name: 'pay-staff-invoices', userId: 'grace', path: '/staff/invoices' };

async function payWithCard(page: Page, lastDigits: string, expectedText: RegExp): Promise<void> {
  await pressControl(page, 'Pay');
  await page.getByRole('radio', { name: lastDigits }).click();
  await pressControl(page, /^Pay £/);
  await page.getByRole('heading', { name: expectedText }).waitFor();
}

/** Pays the seeded invoice, and restores it after the capture. */
async function payInvoice(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const reference = getCollection(db, 'invoices').doc('week-2_1');
  const unpaidInvoice = requireData(await reference.get());
  const notification = getCollection(db, 'notifications').doc('invoice_week-2_1_paid_0');
  addRestoreStep(() => db.batch().set(reference, unpaidInvoice).delete(notification).commit());
  await payWithCard(page, '4242', /paid$/);
}

/** Marks an old statement as unpaid, and restores it after the capture. */
async function markStatementOverdue(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const reference = getCollection(db, 'payStatements').doc('week-4_1');
  addRestoreStep(() => reference.update({ status: 'paid' }));
  await reference.update({ status: 'sent' });
  await page.getByText('Still owed to you').waitFor();
}

/** Saves a run that is part of the way through its statements. */
async function saveUnfinishedRun(
  page: Page,
  { db, now, addRestoreStep }: ScenarioServer,
  leaseMs: number,
): Promise<void> {
  const payRuns = getCollection(db, 'payRuns');
  const latestRun = requireData(await payRuns.doc('week-2-extra').get());
  const reference = payRuns.doc('unfinished');
  await reference.set({
    ...latestRun,
    id: reference.id,
    number: latestRun.number + 1,
    isSupplementary: false,
    status: 'issuing_statements',
    shiftCount: 1240,
    statementTotals: { ...latestRun.statementTotals, shiftCount: 497, hours: 3976, totalPence: 8_243_420 },
    invoiceTotals: EMPTY_TOTALS,
    leaseExpiresAt: now + leaseMs,
  });
  addRestoreStep(() => reference.delete());
  await page.getByText(/^Step 2|under way$/).waitFor();
}

/** Gives the exported run a set-aside shift and a statement without bank details. */
async function addRunExceptions(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const statementReference = getCollection(db, 'payStatements').doc('week-2_2');
  addRestoreStep(() => statementReference.update({ status: 'sent' }));
  await statementReference.update({ status: 'draft' });
  const reference = getCollection(db, 'payRuns').doc('week-2');
  const payRun = requireData(await reference.get());
  addRestoreStep(() => reference.set(payRun));
  const exceptions: Partial<PayRun> = {
    setAsideCount: 1,
    setAsideShifts: [{ shiftId: 'corrected-amara', reason: 'chef_deleted' }],
    omittedStatementIds: ['week-2_2'],
  };
  await reference.update(exceptions);
  await page.getByText(/^Amara O\. ·/).waitFor();
}

async function openOmittedStatement(page: Page, server: ScenarioServer): Promise<void> {
  await addRunExceptions(page, server);
  await page.getByText(/to settle directly$/).click();
  await page.getByRole('button', { name: 'Mark as paid' }).waitFor();
}

/** Changes an approved shift while the confirmation is open, so that the run is refused. */
async function confirmStalePreview(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  await pressControl(page, 'Run pay');
  const shifts = await getCollection(db, 'shifts')
    .where('status', '==', 'approved')
    .where('chefId', '==', 'leila')
    .get();
  for (const shift of shifts.docs) {
    addRestoreStep(() => shift.ref.set(shift.data()));
    await shift.ref.update({ hours: 10, grossPence: 10 * shift.data().ratePence });
  }
  await pressControl(page, 'Start pay run');
  await page.getByText(/^You confirmed/).waitFor();
}

/** Opens the shift that the seed reduced after payment, from its statement. */
async function openAdjustedShift(page: Page): Promise<void> {
  await pressControl(page, /^Saltmarsh Hall/);
  await page.getByText('Corrections since payment').waitFor();
}

async function stepWeeks(page: Page, buttonName: string, weekCount: number): Promise<void> {
  for (let index = 0; index < weekCount; index += 1) await pressControl(page, buttonName);
}

export const scenarios: Scenario[] = [
  earnings,
  ...buildStateScenarios(earnings),
  { ...earnings, name: 'pay-earnings-empty', userId: 'hannah' },
  { ...earnings, name: 'pay-earnings-next', prepare: createPressSteps(/^See \d+ shift/) },
  { ...earnings, name: 'pay-earnings-overdue', isExclusive: true, prepare: markStatementOverdue },
  { ...earnings, name: 'pay-earnings-unapproved', prepare: createPressSteps(/^Waiting for approval/) },
  {
    ...earnings,
    name: 'pay-earnings-reduction',
    userId: 'maximilian',
    prepare: createPressSteps(/^Corrections to come/),
  },
  { ...statement, height: 1200 },
  { ...statement, name: 'pay-statement-paid', path: '/chef/statement/week-4_1' },
  { ...statement, name: 'pay-statement-missing', path: '/chef/statement/missing' },

  invoices,
  ...buildStateScenarios(invoices),
  { ...invoices, name: 'pay-invoices-empty', userId: 'owen' },
  { ...invoice, height: 1750 },
  { ...invoice, name: 'pay-invoice-offline', state: 'offline' },
  { ...invoice, name: 'pay-invoice-paid', path: '/client/invoice/week-4_1' },
  { ...invoice, name: 'pay-invoice-failed', path: '/client/invoice/week-3_1' },
  { ...invoice, name: 'pay-card-form', prepare: createPressSteps('Pay') },
  { ...invoice, name: 'pay-card-declined', prepare: (page) => payWithCard(page, '0002', /declined$/) },
  { ...invoice, name: 'pay-card-error', prepare: (page) => payWithCard(page, '0119', /failed$/) },
  { ...invoice, name: 'pay-card-paid', isExclusive: true, prepare: payInvoice },
  {
    ...invoice,
    name: 'pay-card-unavailable',
    async prepare(page) {
      await page.evaluate(() => void Object.assign(window.hotpass.gateways, { CardForm: null }));
      await pressControl(page, 'Pay');
    },
  },

  staffPay,
  ...buildStateScenarios(staffPay),
  {
    ...staffPay,
    name: 'pay-staff-running',
    isExclusive: true,
    prepare: (page, server) => saveUnfinishedRun(page, server, HOUR_MS),
  },
  { ...preview, height: 1750 },
  { ...preview, name: 'pay-preview-changed', isExclusive: true, prepare: confirmStalePreview },
  { ...preview, name: 'pay-preview-write-off', prepare: createPressSteps('Write off') },
  { ...preview, name: 'pay-preview-offline', state: 'offline' },
  { ...preview, name: 'pay-preview-supplementary', prepare: (page) => stepWeeks(page, 'Previous week', 1) },
  { ...preview, name: 'pay-preview-empty', prepare: (page) => stepWeeks(page, 'Previous week', 2) },
  { ...preview, name: 'pay-preview-confirm', prepare: createPressSteps('Run pay') },
  {
    ...preview,
    name: 'pay-preview-confirm-current-week',
    async prepare(page) {
      await stepWeeks(page, 'Next week', 1);
      await pressControl(page, 'Run pay');
    },
  },
  {
    ...unfinishedRun,
    name: 'pay-run-progress',
    isExclusive: true,
    prepare: (page, server) => saveUnfinishedRun(page, server, HOUR_MS),
  },
  {
    ...unfinishedRun,
    name: 'pay-run-interrupted',
    isExclusive: true,
    prepare: (page, server) => saveUnfinishedRun(page, server, -HOUR_MS),
  },
  { ...exportedRun, name: 'pay-run-issued', path: '/staff/pay-run/week-2-extra' },
  { ...exportedRun, height: 1300 },
  { ...exportedRun, name: 'pay-run-invoices', height: 1300, prepare: createPressSteps('Invoices') },
  { ...exportedRun, name: 'pay-run-exceptions', isExclusive: true, prepare: addRunExceptions },
  { ...exportedRun, name: 'pay-omitted-statement', isExclusive: true, prepare: openOmittedStatement },
  { ...exportedRun, name: 'pay-run-confirm', prepare: createPressSteps('Confirm payment') },
  { ...exportedRun, name: 'pay-run-paid', path: '/staff/pay-run/week-3' },

  staffStatement,
  { ...staffStatement, name: 'pay-adjusted-shift', height: 1700, prepare: openAdjustedShift },
  {
    ...staffStatement,
    name: 'pay-adjust-sheet',
    async prepare(page) {
      await openAdjustedShift(page);
      await createPressSteps('Correct paid hours', 'Increase true hours')(page);
    },
  },

  staffInvoices,
  { ...staffInvoices, name: 'pay-staff-invoice-overdue', path: '/staff/invoice/week-6_2' },
  {
    ...staffInvoices,
    name: 'pay-staff-invoices-paid',
    prepare: (page) => page.getByRole('tab', { name: 'Paid', exact: true }).click(),
  },
  { ...staffInvoices, name: 'pay-staff-invoice', path: '/staff/invoice/week-2_2' },
  {
    ...staffInvoices,
    name: 'pay-staff-invoice-transfer',
    path: '/staff/invoice/week-2_2',
    async prepare(page) {
      await pressControl(page, 'Record a bank transfer');
      await pressControl(page, 'Mark as paid');
    },
  },
  {
    ...staffInvoices,
    name: 'pay-staff-invoice-reversal',
    path: '/staff/invoice/week-3_2',
    prepare: createPressSteps('Record a reversal'),
  },
];
