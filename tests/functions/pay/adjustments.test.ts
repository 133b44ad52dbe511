import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { previewPayRunContract, writeOffAdjustmentContract } from '../../../domain/pay/contracts';
import {
  adjustShift,
  createPaidShift,
  createPayableShift,
  createPayParties,
  createPayRun,
  FIRST_RUN_ID,
  SECOND_RUN_ID,
} from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });
let parties;
let shift;

beforeEach(async () => {
  parties = await createPayParties(server);
  shift = await createPaidShift(server, parties);
});

const adjustHours = (hours, overrides) => adjustShift(server, parties, shift, hours, overrides);
const runPay = () => createPayRun(server, parties, { payRunId: SECOND_RUN_ID });
const previewLastWeek = () =>
  server.invokeCallable(previewPayRunContract, parties.recruiter, { weekStart: '2027-01-04' });
const writeOff = (adjustmentId, reason = 'Too small to recover') =>
  server.invokeCallable(writeOffAdjustmentContract, parties.recruiter, { adjustmentId, reason });

describe('adjustPaidShift', () => {
  test('sets the shift’s hours, and ends its wait for an adjustment', async () => {
    await server.saveDocument('shifts', { ...shift, isAwaitingAdjustment: true });

    await adjustHours(10);

    expect(await server.getDocument('shifts', shift.id)).toMatchObject({
      status: 'paid',
      hours: 10,
      grossPence: 16_000,
      isAwaitingAdjustment: false,
    });
  });

  test('does not change the issued documents', async () => {
    await adjustHours(10);

    expect(await server.listDocuments('payStatements')).toMatchObject([{ hours: 8, totalPence: 14_345 }]);
    expect(await server.listDocuments('invoices')).toMatchObject([{ hours: 8, totalPence: 17_214 }]);
  });

  test('tells both parties why', async () => {
    await adjustHours(10);

    const title = 'Hours corrected from 8.00 h to 10.00 h';
    expect(await server.listDocuments('notifications', { title })).toMatchObject([
      {
        userId: parties.chef.id,
        body: 'The Copper Larder, Mon 4 Jan. £32.00 gross pay is added to your next statement. Reason: Agreed by phone',
      },
      {
        userId: parties.client.id,
        body: 'Amara O. at The Copper Larder, Mon 4 Jan. £32.00 wages is added to your next invoice. Reason: Agreed by phone',
      },
    ]);
  });

  test('is audited', async () => {
    await adjustHours(10);

    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'shift_adjusted', actorId: parties.recruiter.id, targetId: shift.id },
    ]);
  });

  test('changes nothing when it is repeated after a later adjustment', async () => {
    const { id } = await adjustHours(10);
    await adjustHours(9);

    await adjustHours(10, { id });

    expect(await server.getDocument('shifts', shift.id)).toMatchObject({ hours: 9 });
  });

  test.each([{ hours: 11 }, { reason: 'Another reason' }])('refuses a repeat with %j', async (changes) => {
    const { id } = await adjustHours(10);

    await expect(adjustHours(10, { id, ...changes })).rejects.toMatchObject({
      reason: 'adjustment_already_saved',
    });
  });

  test('refuses the hours that the shift already has', async () => {
    await expect(adjustHours(8)).rejects.toMatchObject({ reason: 'adjustment_unchanged' });
  });

  test.each([-0.25, 8.1, 16.25])('refuses %d hours', async (hours) => {
    await expect(adjustHours(hours)).rejects.toMatchObject({ reason: 'invalid_request' });
  });

  test('refuses a shift that is not paid', async () => {
    const { id: shiftId } = await createPayableShift(server, parties);

    await expect(adjustHours(10, { shiftId })).rejects.toMatchObject({ reason: 'shift_not_paid' });
  });

  test('adjusts only the chef’s side when the client is deleted', async () => {
    await server.db.doc(`users/${parties.client.id}`).delete();

    await adjustHours(10);

    expect(await server.listDocuments('adjustments')).toMatchObject([{ party: 'chef' }]);
  });
});

describe('an increase', () => {
  const expectedLine = { hours: 2, grossPence: 3200, adjustment: { reason: 'Agreed by phone' } };

  beforeEach(() => adjustHours(10));

  test('gets its own statement, with holiday pay, when the chef has no new shift', async () => {
    await runPay();

    expect(await server.getDocument('payStatements', `${SECOND_RUN_ID}_1`)).toMatchObject({
      lines: [expectedLine],
      holidayPayPence: 386,
      totalPence: 3586,
    });
  });

  test('is invoiced with its booking’s fee and VAT', async () => {
    await server.saveDocument('bookingFees', { id: shift.bookingId, feeBasisPoints: 1500 });

    await runPay();

    expect(await server.getDocument('invoices', `${SECOND_RUN_ID}_1`)).toMatchObject({
      lines: [expectedLine],
      feePence: 538,
      vatPence: 825,
      totalPence: 4949,
    });
  });

  test('is issued once', async () => {
    await runPay();

    await expect(createPayRun(server, parties)).rejects.toMatchObject({ reason: 'pay_run_empty' });
  });

  test('cannot be written off', async () => {
    const [{ id }] = await server.listDocuments('adjustments');

    await expect(writeOff(id)).rejects.toMatchObject({ reason: 'adjustment_not_waiting' });
  });
});

describe('a reduction', () => {
  let chefAdjustmentId;

  beforeEach(async () => {
    chefAdjustmentId = `${(await adjustHours(2)).id}_chef`;
  });

  test('comes off documents that can absorb it', async () => {
    await createPayableShift(server, parties);

    expect(await runPay()).toMatchObject({
      statementTotals: { shiftCount: 1, hours: 2, totalPence: 3586 },
      invoiceTotals: { shiftCount: 1, hours: 2, totalPence: 4303 },
    });
  });

  test('waits while the documents are too small', async () => {
    await createPayableShift(server, parties, {}, { hours: 4 });

    await runPay();

    const expectedAdjustment = { status: 'open', payRunId: null };
    expect(await server.listDocuments('adjustments')).toMatchObject([expectedAdjustment, expectedAdjustment]);
  });

  test('is listed in the preview while it waits', async () => {
    expect(await previewLastWeek()).toMatchObject({
      statements: [],
      waitingAdjustments: [
        { party: 'chef', grossPence: -9600 },
        { party: 'client', grossPence: -9600 },
      ],
    });
  });

  test('that is written off for the chef still credits the client', async () => {
    await writeOff(chefAdjustmentId);
    await createPayableShift(server, parties);

    expect(await runPay()).toMatchObject({
      statementTotals: { totalPence: 14_345 },
      invoiceTotals: { totalPence: 4303 },
    });
  });

  describe('that is written off for the chef and then adjusted', () => {
    const getAdjustment = ({ id }, party) => server.getDocument('adjustments', `${id}_${party}`);

    beforeEach(() => writeOff(chefAdjustmentId));

    test.each([
      [10, { hours: 2, grossPence: 3200, status: 'open' }],
      [8, { hours: 0, grossPence: 0, status: 'nothing_due' }],
      [5, { hours: -3, grossPence: -4800, status: 'open' }],
    ])('to %d hours is measured from the 8 that the chef was paid', async (hours, expectedAdjustment) => {
      expect(await getAdjustment(await adjustHours(hours), 'chef')).toMatchObject(expectedAdjustment);
    });

    test('is measured for the client from their open reduction', async () => {
      expect(await getAdjustment(await adjustHours(10), 'client')).toMatchObject({
        hours: 8,
        grossPence: 12_800,
      });
    });

    test('twice accounts for the write-off once', async () => {
      await adjustHours(10);

      expect(await getAdjustment(await adjustHours(11), 'chef')).toMatchObject({
        hours: 1,
        grossPence: 1600,
      });
    });

    test('to the paid hours adds nothing to the next documents', async () => {
      await adjustHours(8);
      await createPayableShift(server, parties);

      expect(await runPay()).toMatchObject({
        statementTotals: { totalPence: 14_345 },
        invoiceTotals: { totalPence: 17_214 },
      });
    });

    test('to the paid hours tells the chef that their pay does not change', async () => {
      await adjustHours(8);

      expect(
        await server.listDocuments('notifications', { title: 'Hours corrected to 8.00 h' }),
      ).toMatchObject([
        {
          userId: parties.chef.id,
          body: 'The Copper Larder, Mon 4 Jan. Your next statement doesn’t change. Reason: Agreed by phone',
        },
      ]);
    });
  });

  test('has one audit entry for a repeated write-off', async () => {
    await writeOff(chefAdjustmentId);

    await writeOff(chefAdjustmentId);

    expect(await server.listDocuments('auditLog', { action: 'adjustment_written_off' })).toMatchObject([
      { actorId: parties.recruiter.id, targetId: chefAdjustmentId },
    ]);
  });

  test('refuses a second write-off with another reason', async () => {
    await writeOff(chefAdjustmentId);

    await expect(writeOff(chefAdjustmentId, 'Goodwill')).rejects.toMatchObject({
      reason: 'adjustment_not_waiting',
    });
  });

  describe('of a chef who asks for deletion', () => {
    const deleteChef = () =>
      server.invokeCallable(completeDeletionContract, parties.recruiter, { userId: parties.chef.id });

    beforeEach(async () => {
      await server.db.doc(`payStatements/${FIRST_RUN_ID}_1`).update({ status: 'paid' });
      await server.invokeCallable(requestDeletionContract, parties.chef);
    });

    test('blocks the deletion while it is open', async () => {
      await expect(deleteChef()).rejects.toMatchObject({ reason: 'deletion_has_outstanding_items' });
    });

    test('leaves only the client’s open side after the deletion, without the chef’s name', async () => {
      await writeOff(chefAdjustmentId);

      await deleteChef();

      expect(await server.listDocuments('adjustments')).toMatchObject([
        { party: 'client', chefName: 'Former chef' },
      ]);
    });
  });
});

test('a chef’s open increase is paid after the client’s deletion, without the venue’s name or the reason', async () => {
  const { id } = await adjustHours(10, { reason: 'Agreed with Zofia Brandreth' });
  await server.db.doc(`adjustments/${id}_client`).update({ status: 'issued' });
  await server.db.doc(`invoices/${FIRST_RUN_ID}_1`).update({ status: 'paid' });
  await server.invokeCallable(requestDeletionContract, parties.client);
  await server.invokeCallable(completeDeletionContract, parties.recruiter, { userId: parties.client.id });

  await runPay();

  expect((await server.getDocument('payStatements', `${SECOND_RUN_ID}_1`)).lines).toMatchObject([
    { grossPence: 3200, venueName: 'Former venue', adjustment: { reason: 'Hours corrected after payment' } },
  ]);
});
