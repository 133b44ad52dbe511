import { getLondonDate, getLondonInstant } from '../../../../domain/core/london-time';
import { UNPAID_INVOICE_STATUSES } from '../../../../domain/pay/invoice';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { addNotification } from '../../notifications/add-notification';
import { buildInvoiceOverdueNotification } from '../pay-notifications';

const EARLIEST_REMINDER_TIME = '09:00';
const MAX_REMINDER_COUNT = 100;

/** Reminds a client once per invoice. Invoices beyond `MAX_REMINDER_COUNT` wait for the job's next run. */
export async function remindOverdueInvoices(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const today = getLondonDate(now);
  if (now < getLondonInstant(today, EARLIEST_REMINDER_TIME)) return;
  const query = getCollection(db, 'invoices')
    .where('status', 'in', UNPAID_INVOICE_STATUSES)
    .where('overdueRemindedAt', '==', null)
    .where('dueDate', '<', today)
    .orderBy('dueDate')
    .limit(MAX_REMINDER_COUNT);
  await db.runTransaction(async (transaction) => {
    for (const invoice of (await transaction.get(query)).docs) {
      transaction.update(invoice.ref, { overdueRemindedAt: now });
      addNotification(transaction, context, buildInvoiceOverdueNotification(invoice.data()));
    }
  });
}
