import { screen, waitFor } from '@testing-library/react-native';

import { DEV_MAIL_COLLECTION } from '../../../dev/dev-collections';
import { getWeekStart } from '../../../domain/bookings/schedule';
import { getLondonDate } from '../../../domain/core/london-time';
import { EMPTY_TOTALS } from '../../../domain/pay/pay-documents';
import {
  createInvoice,
  createPayableShift,
  createPayParties,
  createPayRun,
  getDefaultWeekStart,
} from '../../factories/pay';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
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
    await screen.findByText('8.00 h · includes holiday pay · before tax');

    await createPayRun(server, parties);
    await press(/1 shift · 8.00 h/);

    expect(await screen.findByText('8.00 h × £16.00')).toBeOnTheScreen();
    expect(screen.getByText('+ £15.45')).toBeOnTheScreen();
    expect(screen.getByText('£143.45')).toBeOnTheScreen();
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

  test('is pointed to the team when no provider is configured', async () => {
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
    await createPayableShift(server, parties, {}, { payRunId: 'run' });
    await server.saveDocument('payRuns', {
      id: 'run',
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
    await renderApp({ user: parties.recruiter, path: '/staff/pay-run/run' });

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
