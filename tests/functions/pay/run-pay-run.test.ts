import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { previewPayRunContract } from '../../../domain/pay/contracts';
import { createChef, createClientWithVenue } from '../../factories/accounts';
import {
  adjustShift,
  buildPayableShift,
  createPaidShift,
  createPayableShift,
  createPayParties,
  createPayRun,
  FIRST_RUN_ID,
  SECOND_RUN_ID,
} from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

describe('a run', () => {
  test('marks a shift paid, with its statement and invoice', async () => {
    const shift = await createPayableShift(server, parties);

    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });

    expect(await server.getDocument('shifts', shift.id)).toMatchObject({
      status: 'paid',
      payRunId: FIRST_RUN_ID,
      statementId: `${FIRST_RUN_ID}_1`,
      invoiceId: `${FIRST_RUN_ID}_1`,
    });
  });

  test('puts both parties, the VAT number and the chef’s short name on the invoice', async () => {
    await createPayableShift(server, parties);

    await createPayRun(server, parties);

    expect(await server.listDocuments('invoices')).toMatchObject([
      {
        number: 1,
        status: 'issued',
        issueDate: '2027-01-11',
        supplier: {
          name: 'Hotpass Staffing Ltd',
          address: '1 Sample Yard, London, EC1A 1AA',
          vatNumber: 'GB 000 0000 00',
        },
        customer: { name: 'Copper Larder Ltd', address: '4 Ledger Row, London, WC2R 0EZ' },
        lines: [{ chefName: 'Amara O.', date: '2027-01-04', hours: 8, ratePence: 1600, grossPence: 12_800 }],
      },
    ]);
  });

  test('gives the invoice a due date and the account for transfers', async () => {
    await createPayableShift(server, parties);

    await createPayRun(server, parties);

    expect(await server.listDocuments('invoices')).toMatchObject([
      {
        dueDate: '2027-01-25',
        transferAccount: {
          accountName: 'Hotpass Staffing Ltd',
          sortCode: '000001',
          accountNumber: '00012345',
        },
      },
    ]);
  });

  test('notifies the chef and the client', async () => {
    await createPayableShift(server, parties);

    await createPayRun(server, parties);

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: parties.client.id, title: 'New invoice HP-000001', body: '£172.14 is due for 4–10 January.' },
      { userId: parties.chef.id, body: '£143.45 before tax for 4–10 January.' },
    ]);
  });

  test.each(['clocked_out', 'disputed'])('does not change a %s shift', async (status) => {
    await createPayableShift(server, parties);
    const shift = await createPayableShift(server, parties, {}, { status });

    await createPayRun(server, parties);

    expect(await server.getDocument('shifts', shift.id)).toEqual(shift);
  });

  test('collects a shift of an earlier week that was approved late', async () => {
    await createPayableShift(server, parties, { startDate: '2026-12-15' });

    await createPayRun(server, parties);

    expect(await server.listDocuments('payStatements')).toMatchObject([
      { weekStart: '2027-01-04', lines: [{ date: '2026-12-15' }] },
    ]);
  });

  test('addresses the invoice to the venue when the client’s account is deleted', async () => {
    await createPayableShift(server, parties, {}, { clientId: 'deleted-client' });

    await createPayRun(server, parties);

    expect(await server.listDocuments('invoices')).toMatchObject([
      { customer: { name: 'The Copper Larder', address: '12 Saffron Passage, Covent Garden, WC2R 0EZ' } },
    ]);
  });

  test('issues an invoice of £0 as paid', async () => {
    await createPayableShift(server, parties, {}, { hours: 0 });

    await createPayRun(server, parties);

    expect(await server.listDocuments('invoices')).toMatchObject([{ totalPence: 0, status: 'paid' }]);
  });

  test('tells the client that nothing is due on an invoice of £0', async () => {
    await createPayableShift(server, parties, {}, { hours: 0 });

    await createPayRun(server, parties);

    expect(await server.listDocuments('notifications', { userId: parties.client.id })).toMatchObject([
      { body: 'Nothing is due for 4–10 January.' },
    ]);
  });

  test('refuses a week without approved shifts', async () => {
    await expect(createPayRun(server, parties)).rejects.toMatchObject({ reason: 'pay_run_empty' });
  });

  test('refuses a week that has not started', async () => {
    await createPayableShift(server, parties);

    await expect(createPayRun(server, parties, { weekStart: '2027-01-18' })).rejects.toMatchObject({
      reason: 'pay_week_not_started',
    });
  });

  test('refuses a payRunId that is not a UUID', async () => {
    await expect(createPayRun(server, parties, { payRunId: 'support' })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('refuses a weekStart that is not a Monday', async () => {
    await expect(createPayRun(server, parties, { weekStart: '2027-01-05' })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });
});

describe('a second request', () => {
  beforeEach(async () => {
    await createPayableShift(server, parties);
    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });
    await createPayableShift(server, parties, { ratePence: 2000 });
  });

  test('with the same id issues nothing more', async () => {
    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });

    expect(await server.listDocuments('invoices')).toHaveLength(1);
  });

  test('with the same id and another week is refused', async () => {
    await expect(
      createPayRun(server, parties, { payRunId: FIRST_RUN_ID, weekStart: '2026-12-28' }),
    ).rejects.toMatchObject({
      reason: 'pay_run_already_started',
    });
  });

  test('for the same week issues a supplementary invoice for the new shift only', async () => {
    await createPayRun(server, parties, { payRunId: SECOND_RUN_ID });

    expect(await server.listDocuments('invoices')).toMatchObject([
      { number: 1, isSupplementary: false, grossPence: 12_800 },
      { number: 2, isSupplementary: true, grossPence: 16_000 },
    ]);
  });
});

describe('more than one page of shifts', () => {
  const buildShifts = (count, shiftParties) =>
    Array.from({ length: count }, () => buildPayableShift(server, shiftParties));
  const listLineCounts = async (collectionName) =>
    (await server.listDocuments(collectionName)).map(({ lines }) => lines.length);

  test('splits only the client with over 500 shifts, and keeps each chef on one statement', async () => {
    const firstChef = await createChef(server, { id: 'chef-1' });
    const secondChef = await createChef(server, { id: 'chef-2' });
    await saveDocuments(server, 'shifts', [
      ...buildShifts(300, { ...parties, chef: firstChef }),
      ...buildShifts(201, { ...parties, chef: secondChef }),
    ]);

    await createPayRun(server, parties);

    expect(await listLineCounts('payStatements')).toEqual([300, 201]);
    expect(await listLineCounts('invoices')).toEqual([500, 1]);
  });

  test('adds an adjustment to its party’s first document only', async () => {
    await adjustShift(server, parties, await createPaidShift(server, parties), 10);
    await saveDocuments(server, 'shifts', buildShifts(501, parties));

    await createPayRun(server, parties, { payRunId: SECOND_RUN_ID });

    expect(await listLineCounts('invoices')).toEqual([1, 501, 1]);
  });
});

describe('the preview', () => {
  const previewLastWeek = () =>
    server.invokeCallable(previewPayRunContract, parties.recruiter, { weekStart: '2027-01-04' });

  test('totals the statements and invoices to come', async () => {
    const { venue } = await createClientWithVenue(server);
    await createPayableShift(server, parties);
    await createPayableShift(server, { ...parties, venue }, { startDate: '2027-01-03' });

    expect(await previewLastWeek()).toMatchObject({
      statementTotals: { documentCount: 1, shiftCount: 2, hours: 16, totalPence: 28_690 },
      invoiceTotals: { documentCount: 2, vatPence: 5738, totalPence: 34_428 },
      lateShiftCount: 1,
    });
  });

  test('lists each chef and client', async () => {
    await createPayableShift(server, parties);

    expect(await previewLastWeek()).toMatchObject({
      statements: [{ name: 'Amara Okafor', shiftCount: 1, hours: 8, totalPence: 14_345 }],
      invoices: [{ name: 'Copper Larder Ltd', shiftCount: 1, hours: 8, totalPence: 17_214 }],
    });
  });

  test('lists the shifts that will wait, up to the Sunday', async () => {
    await createPayableShift(server, parties, { startDate: '2027-01-05' }, { status: 'disputed' });
    await createPayableShift(server, parties, { startDate: '2027-01-10' }, { status: 'clocked_out' });
    await createPayableShift(server, parties, { startDate: '2027-01-11' }, { status: 'clocked_out' });

    expect(await previewLastWeek()).toMatchObject({
      unapprovedCount: 1,
      disputedCount: 1,
      waitingShifts: [{ date: '2027-01-05' }, { date: '2027-01-10' }],
    });
  });
});
