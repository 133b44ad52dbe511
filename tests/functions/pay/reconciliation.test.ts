import fc from 'fast-check';

import { buildChefProfile, buildClient, buildVenue } from '../../../dev/builders/accounts';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { addDays } from '../../../domain/core/calendar';
import { MINUTE_MS } from '../../../domain/core/durations';
import { previewPayRunContract } from '../../../domain/pay/contracts';
import { createRecruiter } from '../../factories/accounts';
import { buildPayableShift, createPayRun, FIRST_RUN_ID } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const SEED = 20_270_111;
const WEEK_START = '2027-01-04';
const WEEK_END = '2027-01-10';
const CHEFS = [1, 2, 3, 4].map((number) => buildChefProfile({ id: `chef-${number}` }));
const CLIENTS = [1, 2, 3].map((number) => buildClient({ id: `client-${number}` }));

const shiftArbitrary = fc.record({
  chef: fc.constantFrom(...CHEFS),
  client: fc.constantFrom(...CLIENTS),
  dayOffset: fc.integer({ min: -7, max: 8 }),
  quarterHourCount: fc.integer({ min: 0, max: 64 }),
  ratePence: fc.integer({ min: 1000, max: 20_000 }),
  status: fc.constantFrom('approved', 'approved', 'approved', 'clocked_out', 'disputed'),
});
const weekArbitrary = fc
  .array(shiftArbitrary, { minLength: 5, maxLength: 25 })
  .filter((shifts) => shifts.some(({ status, dayOffset }) => status === 'approved' && dayOffset <= 6));

async function createWeek(shiftValues) {
  await server.clearProject();
  const shifts = shiftValues.map(({ chef, client, dayOffset, quarterHourCount, ratePence, status }) =>
    buildPayableShift(
      server,
      { chef, venue: buildVenue({ clientId: client.id }) },
      { startDate: addDays(WEEK_START, dayOffset), ratePence },
      { hours: quarterHourCount / 4, status },
    ),
  );
  const [recruiter] = await Promise.all([
    createRecruiter(server),
    saveDocuments(server, 'chefProfiles', CHEFS),
    saveDocuments(server, 'clients', CLIENTS),
    saveDocuments(server, 'shifts', shifts),
  ]);
  return {
    recruiter,
    payableShifts: shifts.filter(({ status, date }) => status === 'approved' && date <= WEEK_END),
  };
}

const sumGross = (items) => items.reduce((total, item) => total + item.grossPence, 0);
const listSorted = (items, field) => items.map((item) => item[field]).sort();
const listLineShiftIds = (documents) => documents.flatMap(({ lines }) => listSorted(lines, 'shiftId')).sort();

async function readLedger() {
  const [paidShifts, statements, invoices] = await Promise.all([
    server.listDocuments('shifts', { status: 'paid' }),
    server.listDocuments('payStatements'),
    server.listDocuments('invoices'),
  ]);
  return { paidShifts, statements, invoices };
}

async function expectPaidShiftsOnBothDocuments() {
  const { paidShifts, statements, invoices } = await readLedger();
  const paidShiftIds = listSorted(paidShifts, 'id');
  expect(listLineShiftIds(statements)).toEqual(expect.arrayContaining(paidShiftIds));
  expect(listLineShiftIds(invoices)).toEqual(paidShiftIds);
}

async function expectReconciled({ payableShifts }) {
  const { paidShifts, statements, invoices } = await readLedger();
  const expectedShiftIds = listSorted(payableShifts, 'id');
  expect(listSorted(paidShifts, 'id')).toEqual(expectedShiftIds);
  expect(listLineShiftIds(statements)).toEqual(expectedShiftIds);
  expect(listLineShiftIds(invoices)).toEqual(expectedShiftIds);
  expect(sumGross(statements)).toBe(sumGross(paidShifts));
  expect(sumGross(invoices)).toBe(sumGross(paidShifts));
  expect(listSorted(statements, 'chefId')).toEqual([...new Set(listSorted(payableShifts, 'chefId'))]);
  expect(listSorted(invoices, 'clientId')).toEqual([...new Set(listSorted(payableShifts, 'clientId'))]);
  expect(listSorted(invoices, 'number')).toEqual(invoices.map((_, index) => index + 1));
}

/** Makes the Admin SDK's `failingCallNumber`th transaction from now throw, before or after it commits. */
function injectFailure(failingCallNumber, moment) {
  const runTransaction = server.db.runTransaction.bind(server.db);
  let callCount = 0;
  const spy = jest.spyOn(server.db, 'runTransaction').mockImplementation(async (update) => {
    callCount += 1;
    if (callCount < failingCallNumber) return runTransaction(update);
    spy.mockRestore();
    await runTransaction(async (transaction) => {
      await update(transaction);
      if (moment === 'before') throw new Error('Injected failure');
    });
    throw new Error('Injected failure');
  });
}

async function interruptRun(week, failingCallNumber, moment) {
  injectFailure(failingCallNumber, moment);
  await expect(createPayRun(server, week, { payRunId: FIRST_RUN_ID })).rejects.toThrow('Injected failure');
}

function checkRandomWeeks(numRuns, checkWeek) {
  const property = fc.asyncProperty(weekArbitrary, async (values) => checkWeek(await createWeek(values)));
  return fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
}

test('the run issues the totals that the preview showed', () =>
  checkRandomWeeks(5, async (week) => {
    const preview = await server.invokeCallable(previewPayRunContract, week.recruiter, {
      weekStart: WEEK_START,
    });

    const payRun = await createPayRun(server, week);

    expect(payRun.statementTotals).toEqual(preview.statementTotals);
    expect(payRun.invoiceTotals).toEqual(preview.invoiceTotals);
  }));

test('a run reconciles when every step fails once before and once after its commit', () =>
  checkRandomWeeks(5, async (week) => {
    await interruptRun(week, 1, 'before');
    await interruptRun(week, 1, 'after');
    server.now += 2 * MINUTE_MS;
    for (const status of ['claiming', 'issuing_statements', 'issuing_invoices']) {
      expect(await server.getDocument('payRuns', FIRST_RUN_ID)).toMatchObject({ status });
      // The first transaction of a resumed run takes the lease; the second is the step.
      await interruptRun(week, 2, 'before');
      await interruptRun(week, 2, 'after');
      await expectPaidShiftsOnBothDocuments();
    }

    await createPayRun(server, week, { payRunId: FIRST_RUN_ID });

    await expectReconciled(week);
  }));

test('two runs at once reconcile', () =>
  checkRandomWeeks(2, async (week) => {
    await Promise.allSettled([createPayRun(server, week), createPayRun(server, week)]);

    await expectReconciled(week);
  }));

test('a run reconciles when a second invocation takes it over while the first is still working', () =>
  checkRandomWeeks(1, async (week) => {
    // Each lease is issued in the past, so it has expired by the time that the other invocation reads it.
    let time = server.now;
    server.gateways.getCurrentTime = () => (time -= 2 * MINUTE_MS);
    const { previewHash } = await server.invokeCallable(previewPayRunContract, week.recruiter, {
      weekStart: WEEK_START,
    });

    await Promise.all([1, 2].map(() => createPayRun(server, week, { payRunId: FIRST_RUN_ID, previewHash })));

    await expectReconciled(week);
  }));

test('an interrupted run blocks a new one', () =>
  checkRandomWeeks(1, async (week) => {
    await interruptRun(week, 2, 'after');

    await expect(createPayRun(server, week)).rejects.toMatchObject({ reason: 'pay_run_in_progress' });
  }));
