import { AggregateField } from 'firebase-admin/firestore';

import type { UnpaidInvoiceTotals } from '../../../../domain/pay/contracts';
import { UNPAID_INVOICE_STATUSES } from '../../../../domain/pay/invoice';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';

/** The `orderBy` names the composite index that the sum needs. Firestore bills one read per 1,000 invoices. */
export async function sumUnpaidInvoices(
  _request: unknown,
  { db }: ServerContext,
): Promise<UnpaidInvoiceTotals> {
  const totals = await getCollection(db, 'invoices')
    .where('status', 'in', UNPAID_INVOICE_STATUSES)
    .orderBy('totalPence')
    .aggregate({ invoiceCount: AggregateField.count(), totalPence: AggregateField.sum('totalPence') })
    .get();
  return totals.data();
}
