import { MailRejectedError } from '../../../functions/src/gateways/types';
import { emailInvoice } from '../../../functions/src/pay/invoices/email-invoice';
import {
  INVOICE_TERMS,
  createInvoice,
  createPayableShift,
  createPayParties,
  createPayRun,
} from '../../factories/pay';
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

test('gives the due date', async () => {
  const { text } = await sendInvoiceMail(INVOICE_TERMS);

  expect(text).toContain('Due: 18 January 2027');
});

test('gives the transfer details, with the invoice number as the reference', async () => {
  const { text } = await sendInvoiceMail(INVOICE_TERMS);

  expect(text.split('\n').slice(-4)).toEqual([
    'Account name: Hotpass Staffing Ltd',
    'Sort code: 00-00-01',
    'Account number: 00012345',
    'Reference: HP-000001',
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

test('is sent once when two deliveries of the trigger overlap', async () => {
  const invoice = await createInvoice(server, parties);

  await Promise.allSettled([1, 2].map(() => emailInvoice({ data: invoice }, server)));

  expect(server.gateways.mail.sentMails).toHaveLength(1);
});

test('is sent once the lock of a crashed invocation has expired', async () => {
  expect(await sendInvoiceMail({ emailLockExpiresAt: server.now })).toMatchObject({
    to: parties.client.billingEmail,
  });
});

describe('when the billing address is refused permanently', () => {
  beforeEach(async () => {
    server.gateways.mail.send = jest.fn().mockRejectedValue(new MailRejectedError('550 No such user'));
    await sendInvoiceMail({ id: 'invoice' });
  });

  test('staff are notified', async () => {
    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: parties.recruiter.id,
        title: 'Invoice HP-000001 wasn’t delivered',
        payload: { screen: 'staffInvoice', invoiceId: 'invoice' },
      },
    ]);
  });

  test('a later delivery of the trigger sends nothing', async () => {
    server.now += 3_600_000;

    await emailInvoice({ data: { id: 'invoice' } }, server);

    expect(server.gateways.mail.send).toHaveBeenCalledTimes(1);
  });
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

    expect(await server.getDocument('invoices', 'invoice')).toMatchObject({
      emailedAt: null,
      emailLockExpiresAt: 0,
    });
  });
});
