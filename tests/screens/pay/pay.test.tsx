import { screen, waitFor } from '@testing-library/react-native';

import { DEV_MAIL_COLLECTION } from '../../../dev/dev-collections';
import { getWeekStart } from '../../../domain/bookings/schedule';
import { getLondonDate } from '../../../domain/core/london-time';
import { exportPayrollContract } from '../../../domain/pay/contracts';
import { EMPTY_TOTALS } from '../../../domain/pay/pay-documents';
import { createChef } from '../../factories/accounts';
import {
  adjustShift,
  buildPayableShift,
  createInvoice,
  createPaidShift,
  createPayableShift,
  createPayParties,
  createPayRun,
  getDefaultWeekStart,
  INVOICE_TERMS,
  FIRST_RUN_ID,
} from '../../factories/pay';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

async function renderInvoice(options = {}, overrides = {}) {
  await createInvoice(server, parties, { id: 'invoice', ...overrides });
  return renderApp({ user: parties.client, path: '/client/invoice/invoice', ...options });
}

describe('a chef', () => {
  test('sees approved pay become a statement with holiday pay', async () => {
    await createPayableShift(server, parties);
    await renderApp({ user: parties.chef, path: '/chef/earnings' });
    await screen.findByText('£143.45');

    await createPayRun(server, parties);
    await press(/1 shift · 8.00 h/);

    expect(await screen.findByText('8.00 h × £16.00')).toBeOnTheScreen();
    expect(screen.getByText('+ £15.45')).toBeOnTheScreen();
    expect(screen.getByText('£143.45')).toBeOnTheScreen();
  });

  test('opens the shifts of their next pay, which excludes this week’s', async () => {
    await createPayableShift(server, parties);
    await createPayableShift(server, parties, { startDate: '2027-01-11', ratePence: 2000 });
    await renderApp({ user: parties.chef, path: '/chef/earnings' });
    await screen.findByText('Next pay · Fri 15 Jan');

    await press('See 1 shift');

    expect(screen.getByText('8.00 h × £16.00')).toBeOnTheScreen();
  });

  test('shares a statement as a PDF', async () => {
    await createPaidShift(server, parties);
    const { sharing } = await renderApp({ user: parties.chef, path: `/chef/statement/${FIRST_RUN_ID}_1` });

    await press('Share PDF');

    await waitFor(() =>
      expect(sharing.sharedFiles).toMatchObject([
        {
          name: 'pay-statement-2027-01-04.pdf',
          encoding: 'base64',
          content: expect.stringMatching(/^JVBERi0/),
        },
      ]),
    );
  });
});

describe('a client', () => {
  test('pays on a retry after a provider error', async () => {
    await renderInvoice();
    await press('Pay');
    await press(/ending 0119/, 'radio');
    await press('Pay £172.14');

    await press('Try again');
    await press('Pay £172.14');

    expect(await screen.findByText('£172.14 paid')).toBeOnTheScreen();
  });

  test('cannot pay offline', async () => {
    const gateways = await renderInvoice();
    await screen.findByRole('button', { name: 'Pay' });

    await setOnline(gateways, false);

    expect(screen.getByRole('button', { name: 'You’re offline' })).toBeDisabled();
  });

  test('sees an invoice past its due date as overdue', async () => {
    await renderInvoice({}, { ...INVOICE_TERMS, dueDate: '2027-01-10' });

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  test('is given the transfer details when no provider is configured', async () => {
    await renderInvoice({ configureGateways: (gateways) => (gateways.CardForm = null) }, INVOICE_TERMS);

    await press('Pay');

    expect(screen.getByText(/^Send a bank transfer with this reference/)).toBeOnTheScreen();
  });

  test('is referred to the team when there is no provider and the invoice has no transfer details', async () => {
    await renderInvoice({ configureGateways: (gateways) => (gateways.CardForm = null) });

    await press('Pay');

    expect(screen.getByRole('button', { name: 'Message the team' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 020 7946 0123' })).toBeOnTheScreen();
  });

  test('is emailed the invoice that a run issues', async () => {
    await createPayableShift(server, parties);

    await createPayRun(server, parties);

    const mailQuery = server.db
      .collection(DEV_MAIL_COLLECTION)
      .where('to', '==', parties.client.billingEmail);
    await waitFor(async () =>
      expect((await mailQuery.get()).docs[0]?.get('text')).toContain('Total due: £172.14'),
    );
  });
});

describe('staff', () => {
  test('run last week, export the payroll and confirm payment', async () => {
    await createPayableShift(server, parties);
    const { sharing } = await renderApp({ user: parties.recruiter, path: '/staff/pay' });

    await press('Preview pay run');
    await press('Run pay');
    await press('Start pay run');
    await press('Export payroll file');
    await press('Confirm payment');
    await press('Yes, mark as paid');

    expect(await screen.findByText('The chefs have been paid')).toBeOnTheScreen();
    expect(sharing.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', content: expect.stringContaining('"040004","00125678","8.00","128.00"') },
    ]);
  });

  test('are shown the new total when a shift is approved after the preview', async () => {
    await createPayableShift(server, parties);
    await renderApp({ user: parties.recruiter, path: '/staff/pay-run/new' });
    await press('Run pay');
    await createPayableShift(server, parties);

    await press('Start pay run');

    expect(
      await screen.findByText(/^You confirmed £143.45 to chefs.* now £286.90 to chefs/),
    ).toBeOnTheScreen();
  });

  test('keep Export as the main action when the share sheet fails', async () => {
    await createPaidShift(server, parties);
    const { sharing } = await renderApp({ user: parties.recruiter, path: `/staff/pay-run/${FIRST_RUN_ID}` });
    sharing.shareFile = () => Promise.reject(new Error('No activity'));

    await press('Export payroll file');

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByRole('button', { name: 'Export payroll file' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm payment' })).not.toBeOnTheScreen();
  });

  test('see changed bank details before the export', async () => {
    await server.db.doc(`chefProfiles/${parties.chef.id}`).update({ bankDetailsChangedAt: server.now });
    await createPaidShift(server, parties);

    await renderApp({ user: parties.recruiter, path: `/staff/pay-run/${FIRST_RUN_ID}` });

    expect(await screen.findByText('Bank details changed on 11 Jan')).toBeOnTheScreen();
  });

  test('reach a paid shift from its run, and correct its hours', async () => {
    await createPaidShift(server, parties);
    await renderApp({ user: parties.recruiter, path: `/staff/pay-run/${FIRST_RUN_ID}` });
    await press(/^Amara Okafor/);
    await press(/8.00 h × £16.00/);

    await press('Correct paid hours');
    await press('Increase true hours');
    await typeText('Reason', 'Stayed to close');
    await press('Save correction');

    expect(await screen.findByText('On the next statement')).toBeOnTheScreen();
  });

  test('record a direct payment to a chef whom the payroll file omits', async () => {
    const statementId = `${FIRST_RUN_ID}_1`;
    await createPayableShift(server, parties);
    await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });
    await server.db.doc(`bankAccounts/${parties.chef.bankRef}`).delete();
    await server.invokeCallable(exportPayrollContract, parties.recruiter, { payRunId: FIRST_RUN_ID });
    await renderApp({ user: parties.recruiter, path: `/staff/statement/${statementId}` });

    await press('Mark as paid');
    await press('Yes, mark as paid');

    await waitFor(async () =>
      expect(await server.getDocument('payStatements', statementId)).toMatchObject({ status: 'paid' }),
    );
  });

  test('write off a waiting reduction from the preview', async () => {
    await adjustShift(server, parties, await createPaidShift(server, parties), 6);
    await server.saveDocument(
      'shifts',
      buildPayableShift(server, { ...parties, chef: await createChef(server) }),
    );
    await renderApp({ user: parties.recruiter, path: '/staff/pay-run/new' });

    await press('Write off');
    await typeText('Reason', 'Too small to recover');
    await press('Write it off');

    await waitFor(() => expect(screen.queryByText('Corrections that wait')).not.toBeOnTheScreen());
  });

  test('see a set-aside shift in the preview', async () => {
    await createPayableShift(server, parties, {}, { chefId: 'deleted-chef' });

    await renderApp({ user: parties.recruiter, path: '/staff/pay-run/new' });

    expect(await screen.findByText(/^The chef’s account is deleted/)).toBeOnTheScreen();
  });

  test('see the total owed', async () => {
    await createInvoice(server, parties, { number: 2 });

    await renderInvoice({ user: parties.recruiter, path: '/staff/invoices' });

    expect(await screen.findByText('£344.28')).toBeOnTheScreen();
  });

  test('are warned before running the current week', async () => {
    await createPayableShift(server, parties);
    await renderApp({ user: parties.recruiter, path: '/staff/pay-run/new' });

    await press('Next week');
    await press('Run pay');

    expect(screen.getByText('Run pay before the week is over?')).toBeOnTheScreen();
  });

  test('see last week as covered by a run for this week', async () => {
    await createPayableShift(server, parties);
    await createPayRun(server, parties, { weekStart: getWeekStart(getLondonDate(server.now)) });

    await renderApp({ user: parties.recruiter, path: '/staff/pay' });

    await waitFor(() => expect(screen.getByText('Run it again for shifts approved since')).toBeOnTheScreen());
  });

  test('resume an interrupted run', async () => {
    await createPayableShift(server, parties, {}, { payRunId: FIRST_RUN_ID });
    await server.saveDocument('payRuns', {
      id: FIRST_RUN_ID,
      number: 1,
      weekStart: getDefaultWeekStart(server),
      isSupplementary: false,
      status: 'issuing_statements',
      shiftCount: 1,
      statementTotals: EMPTY_TOTALS,
      invoiceTotals: EMPTY_TOTALS,
      leaseExpiresAt: 0,
      createdAt: server.now,
      exportedAt: null,
      paidAt: null,
    });
    await renderApp({ user: parties.recruiter, path: `/staff/pay-run/${FIRST_RUN_ID}` });

    await press('Resume pay run');

    expect(await screen.findByText('Statements and invoices are issued')).toBeOnTheScreen();
  });

  test('record a bank transfer', async () => {
    await renderInvoice({ user: parties.recruiter, path: '/staff/invoices' });

    await press(/HP-000001/);
    await press('Record a bank transfer');
    await typeText('Reference', 'BACS 4471');
    await press('Mark as paid');

    expect(await screen.findByText('Paid by bank transfer')).toBeOnTheScreen();
  });

  test('mark a reversed payment as failed', async () => {
    const payment = { status: 'paid', paymentMethod: 'card', paymentRef: 'ch_1', paidAt: server.now };
    await renderInvoice({ user: parties.recruiter, path: '/staff/invoice/invoice' }, payment);

    await press('Record a reversal');
    await typeText('Reason', 'Chargeback');
    await press('Mark as failed');

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });
});
