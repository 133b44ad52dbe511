import { light } from '../../../../domain/colors.json';
import { LEVEL_LABELS } from '../../../../domain/core/levels';
import { formatPence } from '../../../../domain/core/money';
import { formatFullDate, formatLineQuantity, listChargeRows } from '../../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice, type InvoiceLine } from '../../../../domain/pay/invoice';
import { escapeHtml, renderMailHtml } from '../../core/mail-layout';
import type { Mail } from '../../gateways/types';

interface Row {
  label: string;
  value: string;
}

function listDetailRows({ issueDate, supplier, customer }: Invoice): Row[] {
  return [
    { label: 'Issued', value: formatFullDate(issueDate) },
    { label: 'From', value: `${supplier.name}, ${supplier.address}` },
    { label: 'VAT number', value: supplier.vatNumber },
    { label: 'To', value: `${customer.name}, ${customer.address}` },
  ];
}

function buildLineRow(line: InvoiceLine): Row {
  const work = `${line.chefName}, ${LEVEL_LABELS[line.level]} at ${line.venueName}`;
  return {
    label: `${formatFullDate(line.date)} · ${work} · ${formatLineQuantity(line)}`,
    value: formatPence(line.grossPence),
  };
}

function renderTable(rows: Row[]): string {
  const rowsHtml = rows.map(
    ({ label, value }) =>
      `<tr style="border-top:1px solid ${light.border}"><td>${escapeHtml(label)}</td><td align="right">${escapeHtml(value)}</td></tr>`,
  );
  return `<table width="100%" cellpadding="6" style="margin:16px 0;border-collapse:collapse">${rowsHtml.join('\n')}</table>`;
}

function renderText(rows: Row[]): string {
  return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

/** The email is itself a complete VAT invoice. */
export function buildInvoiceMail(invoice: Invoice, billingEmail: string): Mail {
  const heading = `VAT invoice ${formatInvoiceNumber(invoice)}`;
  const isPaid = invoice.status === 'paid';
  const total = `${isPaid ? 'Total' : 'Total due'}: ${formatPence(invoice.totalPence)}`;
  const instructions = isPaid ? 'There’s nothing to pay.' : 'To pay, open Invoices in the Hotpass app.';
  const sections = [listDetailRows(invoice), invoice.lines.map(buildLineRow), listChargeRows(invoice)];
  return {
    to: billingEmail,
    subject: `${heading} from ${invoice.supplier.name}`,
    text: [heading, ...sections.map(renderText), total, instructions].join('\n\n'),
    html: renderMailHtml(
      heading,
      `${sections.map(renderTable).join('\n')}<p style="font-size:18px;font-weight:800;text-align:right">${total}</p><p>${instructions}</p>`,
    ),
  };
}
