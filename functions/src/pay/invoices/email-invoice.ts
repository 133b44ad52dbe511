import { MINUTE_MS } from '../../../../domain/core/durations';
import type { Invoice } from '../../../../domain/pay/invoice';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { MailRejectedError } from '../../gateways/types';
import { addStaffNotifications, listRecruiterIds } from '../../notifications/add-notification';
import { buildEmailRejectedNotification } from '../pay-notifications';
import { renderInvoicePdf } from '../pdf/export-documents';
import { buildInvoiceMail } from './invoice-mail';

/** Longer than the trigger's timeout, so a lock expires only after its invocation has ended. */
const EMAIL_LOCK_MS = 2 * MINUTE_MS;

/** Returns null if no email is due. It throws while locked, so that the event is retried if the holder fails. */
function lockInvoiceEmail(invoiceId: string, { db, now }: ServerContext): Promise<Invoice | null> {
  const reference = getCollection(db, 'invoices').doc(invoiceId);
  return db.runTransaction(async (transaction) => {
    const invoice = (await transaction.get(reference)).data();
    if (!invoice || invoice.emailedAt !== null || invoice.emailRejectedAt !== undefined) return null;
    if ((invoice.emailLockExpiresAt ?? 0) > now) {
      throw new Error(
        `Invoice ${invoiceId} has emailLockExpiresAt ${invoice.emailLockExpiresAt}, after ${now}`,
      );
    }
    transaction.update(reference, { emailLockExpiresAt: now + EMAIL_LOCK_MS });
    return invoice;
  });
}

async function reportRejectedEmail(invoice: Invoice, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const recruiterIds = await listRecruiterIds(context);
  await db.runTransaction((transaction) => {
    transaction.update(getCollection(db, 'invoices').doc(invoice.id), { emailRejectedAt: now });
    addStaffNotifications(transaction, context, recruiterIds, buildEmailRejectedNotification(invoice));
    return Promise.resolve();
  });
}

/** A trigger, so that the pay run never waits for SMTP. A temporary failure throws, and Cloud Functions retries. */
export async function emailInvoice(
  { data }: { data: Pick<Invoice, 'id'> },
  context: ServerContext,
): Promise<void> {
  const { db, gateways, now } = context;
  const invoice = await lockInvoiceEmail(data.id, context);
  if (!invoice) return;
  const client = (await getCollection(db, 'clients').doc(invoice.clientId).get()).data();
  if (!client) return;

  const reference = getCollection(db, 'invoices').doc(invoice.id);
  try {
    await gateways.mail.send(buildInvoiceMail(invoice, client.billingEmail, await renderInvoicePdf(invoice)));
  } catch (error) {
    if (error instanceof MailRejectedError) return reportRejectedEmail(invoice, context);
    await reference.update({ emailLockExpiresAt: 0 });
    throw error;
  }
  await reference.update({ emailedAt: now });
}
