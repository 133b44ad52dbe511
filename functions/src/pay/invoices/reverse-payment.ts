import type { ServerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { buildPaymentReversedNotification } from '../pay-notifications';

/** Records that the bank or card provider reversed a payment, which makes the invoice payable again. */
export function reversePayment(
  { invoiceId, paidAt, reason }: { invoiceId: string; paidAt: number; reason: string },
  context: ServerContext,
): Promise<void> {
  const reference = getCollection(context.db, 'invoices').doc(invoiceId);
  return context.db.runTransaction(async (transaction) => {
    const invoice = requireData(await transaction.get(reference));
    const isRepeat = invoice.reversals.some(
      (reversal) => reversal.paidAt === paidAt && reversal.reason === reason,
    );
    if (isRepeat && invoice.paidAt === null) return;
    if (invoice.paidAt !== paidAt) {
      throw new RefusalError(
        'invoice_payment_changed',
        `Invoice ${invoiceId} has paidAt ${invoice.paidAt}, not ${paidAt}`,
      );
    }
    transaction.update(reference, {
      status: 'failed',
      paymentMethod: null,
      paymentRef: null,
      paidAt: null,
      reversals: [
        ...invoice.reversals,
        { paidAt, paymentRef: invoice.paymentRef, reason, reversedAt: context.now },
      ],
    });
    addNotification(transaction, context, buildPaymentReversedNotification(invoice));
  });
}
