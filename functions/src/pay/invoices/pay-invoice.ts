import * as logger from 'firebase-functions/logger';

import type { PayInvoiceOutcome } from '../../../../domain/pay/contracts';
import { PAYMENT_LOCK_MS, type Invoice } from '../../../../domain/pay/invoice';
import type { CallerContext, ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { requireOwner } from '../../core/refusal';
import type { PaymentResult } from '../../gateways/types';
import { markInvoicePaid, requireNoPaymentInProgress } from './invoice-payment';

/** Returns the invoice, and locks it unless it is paid. Only the holder of the lock calls the provider. */
function lockInvoice(invoiceId: string, { db, now, caller }: CallerContext): Promise<Invoice> {
  const reference = getCollection(db, 'invoices').doc(invoiceId);
  return db.runTransaction(async (transaction) => {
    const invoice = requireData(await transaction.get(reference));
    requireOwner(invoice.clientId, caller);
    if (invoice.status === 'paid') return invoice;
    requireNoPaymentInProgress(invoice, now);
    transaction.update(reference, { paymentLockExpiresAt: now + PAYMENT_LOCK_MS });
    return invoice;
  });
}

async function chargeCard(invoiceId: string, { gateways }: ServerContext): Promise<PaymentResult> {
  try {
    return await gateways.payment.pay(invoiceId);
  } catch (error) {
    logger.error(`PaymentGateway.pay failed for invoice ${invoiceId}`, error);
    return { status: 'error', reason: 'provider_error' };
  }
}

export async function payInvoice(
  { invoiceId }: { invoiceId: string },
  context: CallerContext,
): Promise<{ outcome: PayInvoiceOutcome }> {
  const invoice = await lockInvoice(invoiceId, context);
  if (invoice.status === 'paid') return { outcome: 'paid' };

  const result = await chargeCard(invoiceId, context);
  if (result.status === 'paid') {
    const payment = { paymentMethod: 'card', paymentRef: result.paymentRef } as const;
    await context.db.runTransaction((transaction) =>
      Promise.resolve(markInvoicePaid(transaction, context, invoice, payment)),
    );
  } else {
    await getCollection(context.db, 'invoices').doc(invoiceId).update({ paymentLockExpiresAt: null });
  }
  const isUnconfigured = result.status === 'error' && result.reason === 'not_configured';
  return { outcome: isUnconfigured ? 'not_configured' : result.status };
}
