import { emailInvoice } from '../../../functions/src/pay/invoices/email-invoice';
import { createInvoice, createPayableShift, createPayParties, createPayRun } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

async function sendInvoiceMail(overrides = {}) {
  await emailInvoice({ data: await createInvoice(server, parties, overrides) }, server);
  return server.gateways.mail.sentMails[0];
}

test('goes to the billing address', async () => {
  expect(await sendInvoiceMail()).toMatchObject({
    to: parties.client.billingEmail,
    subject: 'VAT invoice HP-000001 from Hotpass Staffing Ltd',
  });
});

test('is a complete VAT invoice', async () => {
  const { text } = await sendInvoiceMail();

  expect(text.split(/\n+/)).toEqual([
    'VAT invoice HP-000001',
    'Issued: 4 January 2027',
    'From: Hotpass Staffing Ltd, 1 Sample Yard, London, EC1A 1AA',
    'VAT number: GB 000 0000 00',
    'To: Copper Larder Ltd, 4 Ledger Row, London, WC2R 0EZ',
    '4 January 2027 · Amara O., Chef de partie at The Copper Larder · 8.00 h × £16.00: £128.00',
    'Wages: £128.00',
    'Holiday pay (12.07%): £15.45',
    'Total before VAT: £143.45',
    'VAT (20%): £28.69',
    'Total due: £172.14',
    'To pay, open Invoices in the Hotpass app.',
  ]);
});

test('does not ask for payment of an invoice that is paid', async () => {
  const { text } = await sendInvoiceMail({ status: 'paid' });

  expect(text.split(/\n+/).slice(-2)).toEqual(['Total: £172.14', 'There’s nothing to pay.']);
});

test('escapes the text that users wrote', async () => {
  const { html } = await sendInvoiceMail({ customer: { name: '<b>Fish & Co</b>', address: '1 Quay' } });

  expect(html).toContain('&lt;b&gt;Fish &amp; Co&lt;/b&gt;, 1 Quay');
});

test('is sent once when the trigger is delivered twice', async () => {
  const invoice = await createInvoice(server, parties);

  await emailInvoice({ data: invoice }, server);
  await emailInvoice({ data: invoice }, server);

  expect(server.gateways.mail.sentMails).toHaveLength(1);
});

describe('while the SMTP server is down', () => {
  beforeEach(() => {
    server.gateways.mail.send = () => Promise.reject(new Error('Connection refused'));
  });

  test('the pay run finishes', async () => {
    await createPayableShift(server, parties);

    expect(await createPayRun(server, parties)).toMatchObject({ status: 'issued' });
  });

  test('the trigger fails and leaves the email due, so that it is retried', async () => {
    await expect(sendInvoiceMail({ id: 'invoice' })).rejects.toThrow('Connection refused');

    expect(await server.getDocument('invoices', 'invoice')).toMatchObject({ emailedAt: null });
  });
});
