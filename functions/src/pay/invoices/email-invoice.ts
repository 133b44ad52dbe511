import type { Invoice } from '../../../../domain/pay/invoice';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { buildInvoiceMail } from './invoice-mail';

/** A trigger, so that the pay run never waits for SMTP. A failed send throws, and Cloud Functions retries it. */
export async function emailInvoice(
  { data }: { data: Pick<Invoice, 'id'> },
  { db, gateways, now }: ServerContext,
): Promise<void> {
  const reference = getCollection(db, 'invoices').doc(data.id);
  const invoice = (await reference.get()).data();
  if (!invoice || invoice.emailedAt !== null) return;
  const client = (await getCollection(db, 'clients').doc(invoice.clientId).get()).data();
  if (!client) return;
  await gateways.mail.send(buildInvoiceMail(invoice, client.billingEmail));
  await reference.update({ emailedAt: now });
}
