import Papa from 'papaparse';

import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { updateBankDetailsContract } from '../../../domain/chefs/contracts';
import {
  confirmPayrollContract,
  exportPayrollContract,
  recordDirectPaymentContract,
  recordPayrollSharedContract,
} from '../../../domain/pay/contracts';
import {
  createChefWithBank,
  createPayableShift,
  createPayParties,
  createPayRun,
  FIRST_RUN_ID,
  SECOND_RUN_ID,
} from '../../factories/pay';
import { memoizeSetup } from '../../support/memoize-setup';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

const runWeek = memoizeSetup(async (server, weekParties) => {
  await createPayableShift(server, weekParties);
  await createPayRun(server, weekParties, { payRunId: FIRST_RUN_ID });
});

const exportPayroll = () =>
  server.invokeCallable(exportPayrollContract, parties.recruiter, { payRunId: FIRST_RUN_ID });
const confirmPayroll = () =>
  server.invokeCallable(confirmPayrollContract, parties.recruiter, { payRunId: FIRST_RUN_ID });
const exportRows = async () =>
  Papa.parse((await exportPayroll()).content, { header: true, skipEmptyLines: true }).data;
const changeBankDetails = () =>
  server.invokeCallable(updateBankDetailsContract, parties.chef, {
    accountName: 'A Okafor',
    sortCode: '200000',
    accountNumber: '55779911',
  });

describe('the export', () => {
  test('has a row per statement, with leading zeros', async () => {
    await runWeek(server, parties);

    expect(await exportRows()).toEqual([
      {
        Statement: `${FIRST_RUN_ID}_1`,
        'Week starting': '2027-01-04',
        'Chef ID': parties.chef.id,
        Name: 'Amara Okafor',
        'Account name': 'A Okafor',
        'Sort code': '040004',
        'Account number': '00125678',
        Hours: '8.00',
        'Gross pay': '128.00',
        'Holiday pay': '15.45',
        'Total before tax': '143.45',
      },
    ]);
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('keeps the name %s from being a formula', async (name) => {
    const chef = await createChefWithBank(server, { fullName: name }, { accountName: name });
    await runWeek(server, { ...parties, chef });

    expect(await exportRows()).toMatchObject([{ Name: `'${name}`, 'Account name': `'${name}` }]);
  });

  test('keeps quotes, commas and accents in a name', async () => {
    const chef = await createChefWithBank(server, { fullName: 'Siobhán "Shiv" O’Neill, Jr' });
    await runWeek(server, { ...parties, chef });

    expect(await exportRows()).toMatchObject([{ Name: 'Siobhán "Shiv" O’Neill, Jr' }]);
  });

  test('marks the statements sent', async () => {
    await runWeek(server, parties);

    await exportPayroll();

    expect(await server.listDocuments('payStatements')).toMatchObject([{ status: 'sent' }]);
  });

  test('is audited each time', async () => {
    await runWeek(server, parties);

    await exportPayroll();
    await exportPayroll();

    const expectedEntry = {
      action: 'payroll_exported',
      actorId: parties.recruiter.id,
      targetId: FIRST_RUN_ID,
    };
    expect(await server.listDocuments('auditLog')).toMatchObject([expectedEntry, expectedEntry]);
  });

  test('is refused while the run is unfinished', async () => {
    await server.saveDocument('payRuns', { id: FIRST_RUN_ID, status: 'issuing_statements' });

    await expect(exportPayroll()).rejects.toMatchObject({ reason: 'pay_run_in_progress' });
  });

  test('is refused once payment is confirmed', async () => {
    await runWeek(server, parties);
    await exportPayroll();
    await confirmPayroll();

    await expect(exportPayroll()).rejects.toMatchObject({ reason: 'payroll_already_paid' });
  });
});

describe('confirming payment', () => {
  beforeEach(() => runWeek(server, parties));

  test('is refused before the export', async () => {
    await expect(confirmPayroll()).rejects.toMatchObject({ reason: 'payroll_not_exported' });
  });

  test('marks the statements paid', async () => {
    await exportPayroll();

    await confirmPayroll();

    expect(await server.listDocuments('payStatements')).toMatchObject([
      { status: 'paid', paidAt: server.now },
    ]);
  });

  test('notifies the chef once, even when it is repeated', async () => {
    await exportPayroll();

    await confirmPayroll();
    await confirmPayroll();

    expect(await server.listDocuments('notifications', { title: 'You’ve been paid' })).toMatchObject([
      { userId: parties.chef.id },
    ]);
  });
});

describe('a statement of £0', () => {
  test('sends no payment message', async () => {
    await createPayableShift(server, parties, {}, { hours: 0 });
    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });
    await exportPayroll();

    await confirmPayroll();

    expect(await server.listDocuments('notifications', { title: 'You’ve been paid' })).toEqual([]);
  });
});

describe('a chef whose bank details were deleted after the run', () => {
  beforeEach(async () => {
    const deletedChef = await createChefWithBank(server, { id: '0-deleted', fullName: 'Finn Brody' });
    await createPayableShift(server, { ...parties, chef: deletedChef });
    await runWeek(server, parties);
    await server.db.doc(`bankAccounts/${deletedChef.bankRef}`).delete();
  });

  test('does not block the other chefs’ rows', async () => {
    expect(await exportRows()).toMatchObject([{ Name: 'Amara Okafor' }]);
  });

  test('is listed on the run', async () => {
    await exportPayroll();

    const [{ id }] = await server.listDocuments('payStatements', { chefId: '0-deleted' });
    expect(await server.getDocument('payRuns', FIRST_RUN_ID)).toMatchObject({ omittedStatementIds: [id] });
  });

  test('is not marked paid', async () => {
    await exportPayroll();

    await confirmPayroll();

    expect(await server.listDocuments('payStatements', { chefId: '0-deleted' })).toMatchObject([
      { status: 'draft' },
    ]);
  });
});

describe('recordDirectPayment', () => {
  const statementId = `${FIRST_RUN_ID}_1`;
  const recordDirectPayment = () =>
    server.invokeCallable(recordDirectPaymentContract, parties.recruiter, { statementId });
  const deleteBankAccount = () => server.db.doc(`bankAccounts/${parties.chef.bankRef}`).delete();

  beforeEach(() => runWeek(server, parties));

  test('is refused before the export', async () => {
    await expect(recordDirectPayment()).rejects.toMatchObject({ reason: 'statement_in_payroll' });
  });

  test('is refused for an omitted statement that was in an earlier file', async () => {
    await exportPayroll();
    await deleteBankAccount();
    await exportPayroll();

    await expect(recordDirectPayment()).rejects.toMatchObject({ reason: 'statement_in_payroll' });
  });

  describe('of an omitted statement', () => {
    beforeEach(async () => {
      await deleteBankAccount();
      await exportPayroll();
    });

    test('marks it paid after the run is confirmed', async () => {
      await confirmPayroll();

      await recordDirectPayment();

      expect(await server.getDocument('payStatements', statementId)).toMatchObject({
        status: 'paid',
        totalPence: 14_345,
      });
    });

    test('notifies the chef', async () => {
      await recordDirectPayment();

      expect(await server.listDocuments('notifications', { title: 'You’ve been paid' })).toMatchObject([
        { userId: parties.chef.id },
      ]);
    });

    test('writes one audit entry when repeated', async () => {
      await recordDirectPayment();
      await recordDirectPayment();

      expect(await server.listDocuments('auditLog', { action: 'statement_paid_directly' })).toMatchObject([
        { actorId: parties.recruiter.id, targetId: statementId },
      ]);
    });

    test('keeps it out of a later file, although the chef has new bank details', async () => {
      await recordDirectPayment();
      await changeBankDetails();

      expect(await exportRows()).toEqual([]);
    });

    test('unblocks the chef’s deletion', async () => {
      await server.invokeCallable(requestDeletionContract, parties.chef);
      await recordDirectPayment();

      await server.invokeCallable(completeDeletionContract, parties.recruiter, { userId: parties.chef.id });

      expect(await server.getDocument('users', parties.chef.id)).toBeUndefined();
    });
  });
});

describe('isAwaitingShare', () => {
  const recordShared = () =>
    server.invokeCallable(recordPayrollSharedContract, parties.recruiter, { payRunId: FIRST_RUN_ID });

  beforeEach(async () => {
    await runWeek(server, parties);
    await exportPayroll();
  });

  test('stays true when the export is repeated without a share', async () => {
    await exportPayroll();

    expect(await server.getDocument('payRuns', FIRST_RUN_ID)).toMatchObject({ isAwaitingShare: true });
  });

  test('stays false when a shared file is exported again', async () => {
    await recordShared();

    await exportPayroll();

    expect(await server.getDocument('payRuns', FIRST_RUN_ID)).toMatchObject({ isAwaitingShare: false });
  });
});

describe('changed bank details', () => {
  test('mark the statement of a later run', async () => {
    await changeBankDetails();

    await runWeek(server, parties);

    expect(await server.getDocument('payStatements', `${FIRST_RUN_ID}_1`)).toMatchObject({
      bankDetailsChangedAt: server.now,
    });
  });

  test('mark a statement that is waiting for export', async () => {
    await runWeek(server, parties);

    await changeBankDetails();

    expect(await server.getDocument('payStatements', `${FIRST_RUN_ID}_1`)).toMatchObject({
      bankDetailsChangedAt: server.now,
    });
  });

  test('do not mark a statement after the first payment to them', async () => {
    await changeBankDetails();
    server.now += 60_000;
    await runWeek(server, parties);
    await exportPayroll();
    await confirmPayroll();
    await createPayableShift(server, parties);

    await createPayRun(server, parties, { payRunId: SECOND_RUN_ID });

    expect(await server.getDocument('payStatements', `${SECOND_RUN_ID}_1`)).not.toHaveProperty(
      'bankDetailsChangedAt',
    );
  });
});
