import type { ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { markInvoicePaid, requireNoPaymentInProgress } from './invoice-payment';

export function recordBankTransfer(
  { invoiceId, paymentRef }: { invoiceId: string; paymentRef: string },
  context: ServerContext,
): Promise<void> {
  const reference = getCollection(context.db, 'invoices').doc(invoiceId);
  return context.db.runTransaction(async (transaction) => {
    const invoice = requireData(await transaction.get(reference));
    const isRepeat = invoice.paymentMethod === 'bank_transfer' && invoice.paymentRef === paymentRef;
    if (isRepeat) return;
    if (invoice.status === 'paid') {
      throw new RefusalError(
        'invoice_already_paid',
        `Invoice ${invoiceId} has status paid and paymentRef ${invoice.paymentRef}`,
      );
    }
    requireNoPaymentInProgress(invoice, context.now);
    markInvoicePaid(transaction, context, invoice, { paymentMethod: 'bank_transfer', paymentRef });
  });
}
