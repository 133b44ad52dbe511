import { light } from '../../../../domain/colors.json';
import { LEVEL_LABELS } from '../../../../domain/core/levels';
import { formatPence } from '../../../../domain/core/money';
import {
  formatFullDate,
  formatLineQuantity,
  listChargeRows,
  listTransferRows,
  type LabelledValue,
} from '../../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice, type InvoiceLine } from '../../../../domain/pay/invoice';
import { escapeHtml, renderMailHtml } from '../../core/mail-layout';
import type { Mail } from '../../gateways/types';

function listDetailRows({ issueDate, dueDate, status, supplier, customer }: Invoice): LabelledValue[] {
  return [
    { label: 'Issued', value: formatFullDate(issueDate) },
    ...(dueDate && status !== 'paid' ? [{ label: 'Due', value: formatFullDate(dueDate) }] : []),
    { label: 'From', value: `${supplier.name}, ${supplier.address}` },
    { label: 'VAT number', value: supplier.vatNumber },
    { label: 'To', value: `${customer.name}, ${customer.address}` },
  ];
}

function buildLineRow(line: InvoiceLine): LabelledValue {
  const prefix = line.adjustment ? `Correction (${line.adjustment.reason}): ` : '';
  const work = `${prefix}${line.chefName}, ${LEVEL_LABELS[line.level]} at ${line.venueName}`;
  return {
    label: `${formatFullDate(line.date)} · ${work} · ${formatLineQuantity(line)}`,
    value: formatPence(line.grossPence),
  };
}

function renderTable(rows: LabelledValue[]): string {
  const rowsHtml = rows.map(
    ({ label, value }) =>
      `<tr style="border-top:1px solid ${light.border}"><td>${escapeHtml(label)}</td><td align="right">${escapeHtml(value)}</td></tr>`,
  );
  return `<table width="100%" cellpadding="6" style="margin:16px 0;border-collapse:collapse">${rowsHtml.join('\n')}</table>`;
}

function renderText(rows: LabelledValue[]): string {
  return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

function getPaymentInstructions({ status, transferAccount }: Invoice): string {
  if (status === 'paid') return 'There’s nothing to pay.';
  return transferAccount
    ? 'Pay by bank transfer with these details, or open Invoices in the Hotpass app.'
    : 'To pay, open Invoices in the Hotpass app.';
}

/** The email's body is itself a complete VAT invoice. */
export function buildInvoiceMail(invoice: Invoice, billingEmail: string, pdf: Buffer): Mail {
  const invoiceNumber = formatInvoiceNumber(invoice);
  const heading = `VAT invoice ${invoiceNumber}`;
  const isPaid = invoice.status === 'paid';
  const total = `${isPaid ? 'Total' : 'Total due'}: ${formatPence(invoice.totalPence)}`;
  const instructions = getPaymentInstructions(invoice);
  const sections = [
    listDetailRows(invoice),
    invoice.lines.map(buildLineRow),
    listChargeRows(invoice, invoice.lines),
  ];
  const transferRows = isPaid ? [] : listTransferRows(invoice);
  return {
    to: billingEmail,
    subject: `${heading} from ${invoice.supplier.name}`,
    text: [heading, ...sections.map(renderText), total, instructions, renderText(transferRows)]
      .join('\n\n')
      .trim(),
    html: renderMailHtml(
      heading,
      `${sections.map(renderTable).join('\n')}<p style="font-size:18px;font-weight:800;text-align:right">${total}</p><p>${instructions}</p>${renderTable(transferRows)}`,
    ),
    attachments: [{ filename: `${invoiceNumber}.pdf`, content: pdf, contentType: 'application/pdf' }],
  };
}
