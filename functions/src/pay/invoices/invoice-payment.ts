import type { Transaction } from 'firebase-admin/firestore';

import type { Invoice, PaymentMethod } from '../../../../domain/pay/invoice';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { buildInvoicePaidNotification } from '../pay-notifications';

export function requireNoPaymentInProgress({ id, paymentLockExpiresAt }: Invoice, now: number): void {
  if (paymentLockExpiresAt !== null && paymentLockExpiresAt > now) {
    throw new RefusalError('payment_in_progress', `Invoice ${id} is locked until ${paymentLockExpiresAt}`);
  }
}

export function markInvoicePaid(
  transaction: Transaction,
  context: ServerContext,
  invoice: Invoice,
  payment: { paymentMethod: PaymentMethod; paymentRef: string },
): void {
  transaction.update(getCollection(context.db, 'invoices').doc(invoice.id), {
    ...payment,
    status: 'paid',
    paidAt: context.now,
    paymentLockExpiresAt: null,
  });
  addNotification(transaction, context, buildInvoicePaidNotification(invoice));
}
