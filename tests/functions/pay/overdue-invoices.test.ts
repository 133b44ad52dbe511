import { sumUnpaidInvoicesContract } from '../../../domain/pay/contracts';
import { remindOverdueInvoices } from '../../../functions/src/pay/invoices/remind-overdue-invoices';
import { createInvoice, createPayParties, INVOICE_TERMS } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

async function listRemindersAt(isoTime) {
  server.now = Date.parse(isoTime);
  await remindOverdueInvoices(server);
  return server.listDocuments('notifications');
}

test('reminds the client at 09:00 on the day after the due date', async () => {
  await createInvoice(server, parties, INVOICE_TERMS);

  expect(await listRemindersAt('2027-01-19T09:00Z')).toMatchObject([
    { userId: parties.client.id, title: 'Invoice HP-000001 is overdue' },
  ]);
});

test.each(['2027-01-18T23:00Z', '2027-01-19T08:55Z'])('sends no reminder at %s', async (isoTime) => {
  await createInvoice(server, parties, INVOICE_TERMS);

  expect(await listRemindersAt(isoTime)).toEqual([]);
});

test('does not remind the client a second time', async () => {
  await createInvoice(server, parties, INVOICE_TERMS);
  await listRemindersAt('2027-01-19T09:00Z');

  expect(await listRemindersAt('2027-01-26T09:00Z')).toMatchObject([
    { createdAt: Date.parse('2027-01-19T09:00Z') },
  ]);
});

test.each([
  ['a paid invoice', { ...INVOICE_TERMS, status: 'paid' }],
  ['an invoice without a due date', {}],
])('sends no reminder for %s', async (_description, overrides) => {
  await createInvoice(server, parties, overrides);

  expect(await listRemindersAt('2027-06-01T12:00Z')).toEqual([]);
});

test('the total owed includes issued and failed invoices only', async () => {
  await Promise.all(['issued', 'failed', 'paid'].map((status) => createInvoice(server, parties, { status })));

  expect(await server.invokeCallable(sumUnpaidInvoicesContract, parties.recruiter)).toEqual({
    invoiceCount: 2,
    totalPence: 34_428,
  });
});
