import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { previewPayRunContract } from '../../../domain/pay/contracts';
import { createChef } from '../../factories/accounts';
import {
  buildPayableShift,
  createPayableShift,
  createPayParties,
  createPayRun,
  FIRST_RUN_ID,
} from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let parties;
let shift;

beforeEach(async () => {
  parties = await createPayParties(server);
  shift = await createPayableShift(server, parties);
});

const previewLastWeek = () =>
  server.invokeCallable(previewPayRunContract, parties.recruiter, { weekStart: '2027-01-04' });

/** Runs `changeData` after the next run's `transactionCount`th transaction: 1 creates the run, and 2 claims shifts. */
function changeDataDuringRun(transactionCount, changeData) {
  const runTransaction = server.db.runTransaction.bind(server.db);
  const spy = jest.spyOn(server.db, 'runTransaction').mockImplementation(async (update) => {
    const result = await runTransaction(update);
    if (spy.mock.calls.length === transactionCount) {
      spy.mockRestore();
      await changeData();
    }
    return result;
  });
}

test('a new run without a previewHash is refused', async () => {
  await expect(createPayRun(server, parties, { previewHash: undefined })).rejects.toMatchObject({
    reason: 'pay_run_changed',
  });
});

describe('a confirmed preview', () => {
  test('is issued when nothing has changed', async () => {
    const { previewHash } = await previewLastWeek();

    const payRun = await createPayRun(server, parties, { previewHash });

    expect(payRun).toMatchObject({ status: 'issued', statementTotals: { totalPence: 14_345 } });
  });

  test('is refused, with nothing issued, after another shift is approved', async () => {
    const { previewHash } = await previewLastWeek();
    await createPayableShift(server, parties);

    await expect(createPayRun(server, parties, { previewHash })).rejects.toMatchObject({
      reason: 'pay_run_changed',
    });

    expect(await server.listDocuments('payRuns')).toEqual([]);
  });

  test('is refused after one shift replaces another of the same amount', async () => {
    const { previewHash } = await previewLastWeek();
    await server.saveDocument('shifts', { ...shift, status: 'disputed' });
    await createPayableShift(server, parties);

    await expect(createPayRun(server, parties, { previewHash })).rejects.toMatchObject({
      reason: 'pay_run_changed',
    });
  });

  test('is not reported as issued by a run that started with another preview', async () => {
    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });
    await createPayableShift(server, parties);
    const { previewHash } = await previewLastWeek();

    await expect(
      createPayRun(server, parties, { payRunId: FIRST_RUN_ID, previewHash }),
    ).rejects.toMatchObject({
      reason: 'pay_run_already_started',
    });
  });
});

describe('between the start of a run and its claim', () => {
  test('a newly approved shift is not added', async () => {
    changeDataDuringRun(1, () => createPayableShift(server, parties));

    expect(await createPayRun(server, parties)).toMatchObject({ statementTotals: { totalPence: 14_345 } });
  });

  test('a corrected shift is set aside', async () => {
    changeDataDuringRun(1, () => server.saveDocument('shifts', { ...shift, hours: 10, grossPence: 16_000 }));

    expect(await createPayRun(server, parties)).toMatchObject({
      statementTotals: { totalPence: 0 },
      setAsideShifts: [{ shiftId: shift.id, reason: 'changed' }],
    });
  });
});

describe('the shift of a deleted chef', () => {
  let otherShift;
  const deleteProfile = () => server.db.doc(`chefProfiles/${otherShift.chefId}`).delete();

  beforeEach(async () => {
    otherShift = await createPayableShift(server, { ...parties, chef: await createChef(server) });
  });

  test('is listed in the preview, outside its totals', async () => {
    await deleteProfile();

    expect(await previewLastWeek()).toMatchObject({
      setAsideShifts: [{ shiftId: otherShift.id, reason: 'chef_deleted' }],
      invoiceTotals: { totalPence: 17_214 },
    });
  });

  test('is set aside while the other chef is paid', async () => {
    await deleteProfile();

    expect(await createPayRun(server, parties)).toMatchObject({
      status: 'issued',
      shiftCount: 1,
      setAsideShifts: [{ shiftId: otherShift.id, reason: 'chef_deleted' }],
    });
  });

  test('is released when the profile is deleted after the claim', async () => {
    changeDataDuringRun(2, deleteProfile);

    const payRun = await createPayRun(server, parties);

    expect(payRun).toMatchObject({ status: 'issued', shiftCount: 1, setAsideCount: 1 });
    expect(await server.getDocument('shifts', otherShift.id)).toMatchObject({
      status: 'approved',
      payRunId: null,
    });
  });
});

test.each([
  ['without hours', { hours: null, grossPence: null }],
  ['whose line exceeds 5,000 bytes', { venueName: 'x'.repeat(5000) }],
])('a shift %s is set aside while the other is paid', async (_description, overrides) => {
  const { id } = await server.saveDocument('shifts', { ...buildPayableShift(server, parties), ...overrides });

  expect(await createPayRun(server, parties)).toMatchObject({
    status: 'issued',
    shiftCount: 1,
    setAsideShifts: [{ shiftId: id, reason: 'invalid_record' }],
  });
});

test('430 lines whose names grew under NFC are divided between two invoices', async () => {
  // Each U+1D160 normalises to three code points of four bytes.
  const name = '\u{1D160}'.repeat(100).normalize('NFC');
  const shifts = Array.from({ length: 429 }, () =>
    buildPayableShift(server, parties, {}, { chefName: name, venueName: name }),
  );
  await saveDocuments(server, 'shifts', shifts);

  expect(await createPayRun(server, parties)).toMatchObject({
    status: 'issued',
    setAsideCount: 0,
    invoiceTotals: { documentCount: 2, shiftCount: 430 },
  });
});
