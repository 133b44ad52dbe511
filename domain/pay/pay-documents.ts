/** The amounts of statements and invoices. The pay run, its preview and the Earnings screen share them. */
import type { Shift } from '../shifts/shift';
import type { PayAdjustment } from './adjustment';
import type { InvoiceLine } from './invoice';
import { calculateCharges, calculateHolidayPayPence, sumBy, type ChargeableWages, type Charges } from './pay';
import type { DocumentTotals } from './pay-run';
import type { PayLine } from './pay-statement';

export const EMPTY_TOTALS: DocumentTotals = {
  documentCount: 0,
  shiftCount: 0,
  hours: 0,
  grossPence: 0,
  holidayPayPence: 0,
  feePence: 0,
  vatPence: 0,
  totalPence: 0,
};

type LineAmounts = Pick<PayLine, 'hours' | 'grossPence'>;
type DocumentAmounts = LineAmounts & Omit<Charges, 'vatPence'> & { vatPence?: number };

export type LineSource = Shift | PayAdjustment;

export function buildPayLine(source: LineSource): PayLine {
  const { id, date, venueName, level, hours, ratePence, grossPence } = source;
  if (hours === null || grossPence === null) {
    throw new TypeError(
      `Shift ${id} has status ${source.status}, hours ${hours} and grossPence ${grossPence}`,
    );
  }
  const values = { date, venueName, level, hours, ratePence, grossPence };
  return 'party' in source
    ? { shiftId: source.shiftId, ...values, adjustment: { id, reason: source.reason } }
    : { shiftId: id, ...values };
}

export function buildInvoiceLine(source: LineSource, feeBasisPoints = 0): InvoiceLine {
  return {
    ...buildPayLine(source),
    chefName: source.chefName,
    ...(feeBasisPoints > 0 && { feeBasisPoints }),
  };
}

export function countLines(lines: readonly PayLine[]): { shiftCount: number; adjustmentCount: number } {
  const adjustmentCount = lines.filter((line) => line.adjustment).length;
  return { shiftCount: lines.length - adjustmentCount, adjustmentCount };
}

/** Holiday pay is rounded once, on the sum of the lines. */
export function calculateStatementAmounts(lines: readonly LineAmounts[]) {
  const grossPence = sumBy(lines, (line) => line.grossPence);
  const holidayPayPence = calculateHolidayPayPence(grossPence);
  const hours = sumBy(lines, (line) => line.hours);
  return { hours, grossPence, holidayPayPence, totalPence: grossPence + holidayPayPence };
}

/** Holiday pay, the fee and VAT are each rounded once, on the sum of the lines. */
export function calculateInvoiceAmounts(lines: readonly (LineAmounts & ChargeableWages)[]) {
  const hours = sumBy(lines, (line) => line.hours);
  return { hours, ...calculateCharges(lines) };
}

export function addToTotals(
  totals: DocumentTotals,
  documents: readonly (DocumentAmounts & { lines: readonly PayLine[] })[],
): DocumentTotals {
  return {
    documentCount: totals.documentCount + documents.length,
    shiftCount: totals.shiftCount + sumBy(documents, ({ lines }) => countLines(lines).shiftCount),
    hours: totals.hours + sumBy(documents, ({ hours }) => hours),
    grossPence: totals.grossPence + sumBy(documents, ({ grossPence }) => grossPence),
    holidayPayPence: totals.holidayPayPence + sumBy(documents, ({ holidayPayPence }) => holidayPayPence),
    feePence: (totals.feePence ?? 0) + sumBy(documents, ({ feePence = 0 }) => feePence),
    vatPence: totals.vatPence + sumBy(documents, ({ vatPence = 0 }) => vatPence),
    totalPence: totals.totalPence + sumBy(documents, ({ totalPence }) => totalPence),
  };
}
