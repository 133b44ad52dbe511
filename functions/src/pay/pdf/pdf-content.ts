/** The text of an invoice's or a statement's PDF. It uses only issued values, so a later export is identical. */
import { LEVEL_LABELS } from '../../../../domain/core/levels';
import { formatPence } from '../../../../domain/core/money';
import { formatDate } from '../../../../domain/core/text/format-dates';
import {
  formatFullDate,
  formatFullDateAt,
  HOLIDAY_PAY_LABEL,
  listChargeRows,
  listTransferRows,
  NOT_A_PAYSLIP_NOTE,
  type LabelledValue,
} from '../../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice } from '../../../../domain/pay/invoice';
import type { PayLine, PayStatement } from '../../../../domain/pay/pay-statement';
import { formatWeek } from '../../../../domain/pay/pay-weeks';

export interface PdfLine {
  date: string;
  title: string;
  description: string;
  hours: string;
  rate: string;
  amount: string;
}

export interface PdfContent {
  title: string;
  createdAt: number;
  details: LabelledValue[];
  parties: { label: string; name: string; details: string }[];
  lines: PdfLine[];
  subtotals: LabelledValue[];
  total: LabelledValue;
  /** Empty unless the document asks for a bank transfer. */
  transferRows: LabelledValue[];
  note: string | null;
}

function buildLine(line: PayLine, name: string, description: string): PdfLine {
  const { adjustment } = line;
  return {
    date: formatDate(line.date, 'd MMM yyyy'),
    title: adjustment ? `Correction: ${name}` : name,
    description: adjustment ? `${description}\n${adjustment.reason}` : description,
    hours: line.hours.toFixed(2),
    rate: formatPence(line.ratePence),
    amount: formatPence(line.grossPence),
  };
}

export function buildInvoiceContent(invoice: Invoice): PdfContent {
  const { supplier, customer, dueDate, totalPence } = invoice;
  const isPayable = totalPence > 0;
  return {
    title: `VAT invoice ${formatInvoiceNumber(invoice)}`,
    createdAt: invoice.createdAt,
    details: [
      { label: 'Week', value: formatWeek(invoice.weekStart) },
      { label: 'Issued', value: formatFullDate(invoice.issueDate) },
      ...(isPayable && dueDate ? [{ label: 'Due', value: formatFullDate(dueDate) }] : []),
    ],
    parties: [
      { label: 'Billed to', name: customer.name, details: customer.address },
      {
        label: 'From',
        name: supplier.name,
        details: `${supplier.address}\nVAT number ${supplier.vatNumber}`,
      },
    ],
    lines: invoice.lines.map((line) =>
      buildLine(line, line.chefName, `${LEVEL_LABELS[line.level]} · ${line.venueName}`),
    ),
    subtotals: listChargeRows(invoice, invoice.lines),
    total: { label: 'Total with VAT', value: formatPence(totalPence) },
    transferRows: isPayable ? listTransferRows(invoice) : [],
    note: isPayable ? null : 'There’s nothing to pay.',
  };
}

export function buildStatementContent(statement: PayStatement): PdfContent {
  return {
    title: 'Pay statement',
    createdAt: statement.createdAt,
    details: [
      { label: 'Week', value: formatWeek(statement.weekStart) },
      { label: 'Issued', value: formatFullDateAt(statement.createdAt) },
    ],
    parties: [{ label: 'Chef', name: statement.chefFullName, details: '' }],
    lines: statement.lines.map((line) => buildLine(line, line.venueName, LEVEL_LABELS[line.level])),
    subtotals: [
      { label: 'Gross pay', value: formatPence(statement.grossPence) },
      { label: HOLIDAY_PAY_LABEL, value: formatPence(statement.holidayPayPence) },
    ],
    total: { label: 'Total before tax', value: formatPence(statement.totalPence) },
    transferRows: [],
    note: NOT_A_PAYSLIP_NOTE,
  };
}
