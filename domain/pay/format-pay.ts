/** Text that the statement and invoice screens share with the PDFs and the invoice email. */
import { getLondonDate } from '../core/london-time';
import { formatPence } from '../core/money';
import { formatDate } from '../core/text/format-dates';
import { formatCount, formatHours, preventLineBreaks } from '../core/text/format-text';
import { formatInvoiceNumber, type Invoice } from './invoice';
import { listFeeRates, type ChargeableWages, type Charges } from './pay';
import { countLines } from './pay-documents';
import type { PayLine } from './pay-statement';

export const HOLIDAY_PAY_LABEL = 'Holiday pay (12.07%)';
export const VAT_LABEL = 'VAT (20%)';
export const NOT_A_PAYSLIP_NOTE =
  'This isn’t a payslip. Tax and National Insurance come off before the money reaches your bank.';

export interface LabelledValue {
  label: string;
  value: string;
}

/** Returns `11 January 2027`. */
export function formatFullDate(date: string): string {
  return formatDate(date, 'd MMMM yyyy');
}

export function formatFullDateAt(instant: number): string {
  return formatFullDate(getLondonDate(instant));
}

interface WorkSummary {
  shiftCount: number;
  adjustmentCount?: number;
  hours: number;
  isSupplementary?: boolean;
}

/** Returns `4 shifts · 1 correction · 32.00 h`, or `1 extra shift · 8.00 h` for a supplementary document. */
export function formatWorkSummary({
  shiftCount,
  adjustmentCount = 0,
  hours,
  isSupplementary,
}: WorkSummary): string {
  const parts = [
    shiftCount > 0 && formatCount(shiftCount, isSupplementary ? 'extra shift' : 'shift'),
    adjustmentCount > 0 && formatCount(adjustmentCount, 'correction'),
    formatHours(hours),
  ];
  return parts.flatMap((part) => (part ? preventLineBreaks(part) : [])).join(' · ');
}

export function formatDocumentSummary(document: {
  lines: PayLine[];
  hours: number;
  isSupplementary?: boolean;
}): string {
  return formatWorkSummary({ ...document, ...countLines(document.lines) });
}

/** Returns `8.00 h × £16.00`. */
export function formatLineQuantity({ hours, ratePence }: PayLine): string {
  return `${formatHours(hours)} × ${formatPence(ratePence)}`;
}

/** Returns `Agency fee (15%)`, without the percentage unless `feeRates` has exactly one. */
export function formatFeeLabel(feeRates: readonly number[]): string {
  const [rate] = feeRates;
  return rate !== undefined && feeRates.length === 1 ? `Agency fee (${rate / 100}%)` : 'Agency fee';
}

/** Lists the rows above an invoice's total. A fee of 0 has no row. */
export function listChargeRows(charges: Charges, wages: readonly ChargeableWages[] = []): LabelledValue[] {
  const { grossPence, holidayPayPence, feePence = 0, vatPence, totalPence } = charges;
  const feeRow = { label: formatFeeLabel(listFeeRates(wages)), value: formatPence(feePence) };
  return [
    { label: 'Wages', value: formatPence(grossPence) },
    { label: HOLIDAY_PAY_LABEL, value: formatPence(holidayPayPence) },
    ...(feePence === 0 ? [] : [feeRow]),
    { label: 'Total before VAT', value: formatPence(totalPence - vatPence) },
    { label: VAT_LABEL, value: formatPence(vatPence) },
  ];
}

/** Returns no rows for an invoice without a `transferAccount`. */
export function listTransferRows(invoice: Invoice): LabelledValue[] {
  if (!invoice.transferAccount) return [];
  const { accountName, sortCode, accountNumber } = invoice.transferAccount;
  return [
    { label: 'Account name', value: accountName },
    { label: 'Sort code', value: sortCode.replace(/(\d\d)(?=\d)/g, '$1-') },
    { label: 'Account number', value: accountNumber },
    { label: 'Reference', value: formatInvoiceNumber(invoice) },
  ];
}
