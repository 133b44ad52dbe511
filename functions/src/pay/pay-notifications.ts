import { formatPence } from '../../../domain/core/money';
import { formatInvoiceNumber, type Invoice } from '../../../domain/pay/invoice';
import type { PayStatement } from '../../../domain/pay/pay-statement';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import type { NotificationContent } from '../notifications/add-notification';

type EventText = Pick<NotificationContent, 'title' | 'body'> & { event: string };

function buildStatementNotification(
  statement: PayStatement,
  { event, ...text }: EventText,
): NotificationContent {
  return {
    id: `statement_${statement.id}_${event}`,
    userId: statement.chefId,
    type: 'pay',
    ...text,
    payload: { screen: 'statement', statementId: statement.id },
    subjectUserId: null,
  };
}

/** The id includes the reversal count, because an invoice can be paid and reversed more than once. */
function buildInvoiceNotification(invoice: Invoice, { event, ...text }: EventText): NotificationContent {
  return {
    id: `invoice_${invoice.id}_${event}_${invoice.reversals.length}`,
    userId: invoice.clientId,
    type: 'pay',
    ...text,
    payload: { screen: 'invoice', invoiceId: invoice.id },
    subjectUserId: null,
  };
}

export function buildStatementIssuedNotification(statement: PayStatement): NotificationContent {
  return buildStatementNotification(statement, {
    event: 'issued',
    title: 'Your statement is ready',
    body: `${formatPence(statement.totalPence)} before tax for ${formatWeek(statement.weekStart)}.`,
  });
}

export function buildStatementPaidNotification(statement: PayStatement): NotificationContent {
  return buildStatementNotification(statement, {
    event: 'paid',
    title: 'You’ve been paid',
    body: `Your pay for ${formatWeek(statement.weekStart)} has been sent to your bank.`,
  });
}

export function buildInvoiceIssuedNotification(invoice: Invoice): NotificationContent {
  const amountText = invoice.totalPence === 0 ? 'Nothing' : formatPence(invoice.totalPence);
  return buildInvoiceNotification(invoice, {
    event: 'issued',
    title: `New invoice ${formatInvoiceNumber(invoice)}`,
    body: `${amountText} is due for ${formatWeek(invoice.weekStart)}.`,
  });
}

export function buildInvoicePaidNotification(invoice: Invoice): NotificationContent {
  return buildInvoiceNotification(invoice, {
    event: 'paid',
    title: 'Payment received',
    body: `Thank you. Invoice ${formatInvoiceNumber(invoice)} for ${formatPence(invoice.totalPence)} is paid.`,
  });
}

export function buildPaymentReversedNotification(invoice: Invoice): NotificationContent {
  return buildInvoiceNotification(invoice, {
    event: 'reversed',
    title: 'A payment didn’t clear',
    body: `Invoice ${formatInvoiceNumber(invoice)} for ${formatPence(invoice.totalPence)} is due again.`,
  });
}

export function buildInvoiceOverdueNotification(invoice: Invoice): NotificationContent {
  return buildInvoiceNotification(invoice, {
    event: 'overdue',
    title: `Invoice ${formatInvoiceNumber(invoice)} is overdue`,
    body: `${formatPence(invoice.totalPence)} for ${formatWeek(invoice.weekStart)} is still to pay. If you’ve just sent it, thank you.`,
  });
}

export function buildEmailRejectedNotification(invoice: Invoice): Omit<NotificationContent, 'userId'> {
  return {
    id: `invoice_${invoice.id}_email_rejected`,
    type: 'pay',
    title: `Invoice ${formatInvoiceNumber(invoice)} wasn’t delivered`,
    body: `The billing email for ${invoice.customer.name} was refused. Ask them to correct it, and share the PDF.`,
    payload: { screen: 'staffInvoice', invoiceId: invoice.id },
    subjectUserId: invoice.clientId,
  };
}
