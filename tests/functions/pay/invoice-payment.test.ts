import {
  payInvoiceContract,
  recordBankTransferContract,
  reversePaymentContract,
} from '../../../domain/pay/contracts';
import { unconfiguredPaymentGateway } from '../../../functions/src/gateways/unconfigured-gateways';
import { createClient } from '../../factories/accounts';
import { createInvoice, createPayParties } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const invoiceId = 'invoice';
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
  await createInvoice(server, parties, { id: invoiceId });
});

const getInvoice = () => server.getDocument('invoices', invoiceId);
const payByCard = (client = parties.client) =>
  server.invokeCallable(payInvoiceContract, client, { invoiceId });
const recordTransfer = (paymentRef = 'BACS 1') =>
  server.invokeCallable(recordBankTransferContract, parties.recruiter, { invoiceId, paymentRef });
const reversePayment = (paidAt, reason = 'Chargeback') =>
  server.invokeCallable(reversePaymentContract, parties.recruiter, { invoiceId, paidAt, reason });
const lockInvoice = (paymentLockExpiresAt) =>
  createInvoice(server, parties, { id: invoiceId, paymentLockExpiresAt });

describe('a card payment', () => {
  test('marks the invoice paid', async () => {
    expect(await payByCard()).toEqual({ outcome: 'paid' });

    expect(await getInvoice()).toMatchObject({
      status: 'paid',
      paymentMethod: 'card',
      paymentRef: 'PAY-52D6E3DE4F',
    });
  });

  test('notifies the client', async () => {
    await payByCard();

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: parties.client.id, body: 'Thank you. Invoice HP-000001 for £172.14 is paid.' },
    ]);
  });

  test.each(['declined', 'error'])('leaves the invoice issued and unlocked when %s', async (outcome) => {
    server.gateways.payment.getOutcome = () => outcome;

    expect(await payByCard()).toEqual({ outcome });

    expect(await getInvoice()).toMatchObject({ status: 'issued', paymentLockExpiresAt: null });
  });

  test('reports an error when the gateway throws', async () => {
    server.gateways.payment.getOutcome = () => Promise.reject(new Error('Connection reset'));

    expect(await payByCard()).toEqual({ outcome: 'error' });
  });

  test('reports that no provider is configured', async () => {
    server.gateways.payment = unconfiguredPaymentGateway;

    expect(await payByCard()).toEqual({ outcome: 'not_configured' });
  });

  test('charges once for ten simultaneous requests', async () => {
    await Promise.allSettled(Array.from({ length: 10 }, () => payByCard()));

    expect(server.gateways.payment.chargedInvoiceIds).toEqual([invoiceId]);
  });

  test('does not charge a paid invoice again', async () => {
    await payByCard();

    expect(await payByCard()).toEqual({ outcome: 'paid' });

    expect(server.gateways.payment.chargedInvoiceIds).toEqual([invoiceId]);
  });

  test('is refused while another is with the provider', async () => {
    await lockInvoice(server.now + 1);

    await expect(payByCard()).rejects.toMatchObject({ reason: 'payment_in_progress' });
  });

  test('is possible once an abandoned lock expires', async () => {
    await lockInvoice(server.now);

    expect(await payByCard()).toEqual({ outcome: 'paid' });
  });

  test('is refused for another client’s invoice', async () => {
    await expect(payByCard(await createClient(server))).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('a bank transfer', () => {
  test('marks the invoice paid', async () => {
    await recordTransfer();

    expect(await getInvoice()).toMatchObject({
      status: 'paid',
      paymentMethod: 'bank_transfer',
      paymentRef: 'BACS 1',
    });
  });

  test('succeeds when repeated', async () => {
    await recordTransfer();

    await expect(recordTransfer()).resolves.toBeUndefined();
  });

  test('is refused for an invoice that was paid by card', async () => {
    await payByCard();

    await expect(recordTransfer()).rejects.toMatchObject({ reason: 'invoice_already_paid' });
  });

  test('is refused while a card payment is with the provider', async () => {
    await lockInvoice(server.now + 1);

    await expect(recordTransfer()).rejects.toMatchObject({ reason: 'payment_in_progress' });
  });
});

describe('a reversal', () => {
  let paidAt;

  beforeEach(async () => {
    await recordTransfer();
    paidAt = server.now;
    server.now += 1000;
    await reversePayment(paidAt);
  });

  test('marks the invoice failed and keeps the reversed reference', async () => {
    expect(await getInvoice()).toMatchObject({
      status: 'failed',
      paymentRef: null,
      reversals: [{ paymentRef: 'BACS 1', reason: 'Chargeback' }],
    });
  });

  test('notifies the client', async () => {
    expect(await server.listDocuments('notifications', { title: 'A payment didn’t clear' })).toMatchObject([
      { userId: parties.client.id },
    ]);
  });

  test('makes the invoice payable again', async () => {
    await payByCard();

    expect(await getInvoice()).toMatchObject({ status: 'paid', paymentMethod: 'card' });
  });

  test('is recorded once when repeated', async () => {
    await reversePayment(paidAt);

    expect((await getInvoice()).reversals).toHaveLength(1);
  });

  test('is refused when repeated with another reason', async () => {
    await expect(reversePayment(paidAt, 'Recalled')).rejects.toMatchObject({
      reason: 'invoice_payment_changed',
    });
  });

  test('cannot undo a later payment when repeated', async () => {
    await payByCard();

    await expect(reversePayment(paidAt)).rejects.toMatchObject({ reason: 'invoice_payment_changed' });
  });
});
