/** Text that the statement and invoice screens share with the invoice email. */
import { formatDate } from '../core/format-dates';
import { formatCount, formatHours, preventLineBreaks } from '../core/format-text';
import { getLondonDate } from '../core/london-time';
import { formatPence } from '../core/money';
import { listFeeRates, type ChargeableWages, type Charges } from './pay';
import type { PayLine } from './pay-statement';

export const HOLIDAY_PAY_LABEL = 'Holiday pay (12.07%)';

/** Returns `11 January 2027`. */
export function formatFullDate(date: string): string {
  return formatDate(date, 'd MMMM yyyy');
}

export function formatFullDateAt(instant: number): string {
  return formatFullDate(getLondonDate(instant));
}

/** Returns `4 shifts · 32.00 h`, or `1 extra shift · 8.00 h` for a supplementary document. */
export function formatWorkSummary(shiftCount: number, hours: number, isSupplementary = false): string {
  return `${formatCount(shiftCount, isSupplementary ? 'extra shift' : 'shift')} · ${preventLineBreaks(formatHours(hours))}`;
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
export function listChargeRows(charges: Charges, wages: readonly ChargeableWages[] = []) {
  const { grossPence, holidayPayPence, feePence = 0, vatPence, totalPence } = charges;
  const feeRow = { label: formatFeeLabel(listFeeRates(wages)), value: formatPence(feePence) };
  return [
    { label: 'Wages', value: formatPence(grossPence) },
    { label: HOLIDAY_PAY_LABEL, value: formatPence(holidayPayPence) },
    ...(feePence === 0 ? [] : [feeRow]),
    { label: 'Total before VAT', value: formatPence(totalPence - vatPence) },
    { label: 'VAT (20%)', value: formatPence(vatPence) },
  ];
}
