/** The amounts of statements and invoices. The pay run, its preview and the Earnings screen share them. */
import type { Shift } from '../shifts/shift';
import type { InvoiceLine } from './invoice';
import { calculateCharges, calculateHolidayPayPence, sumBy, type ChargeableWages, type Charges } from './pay';
import type { DocumentTotals } from './pay-run';
import type { PayLine } from './pay-statement';

/** A line is at most about 1.2 KB, so this keeps a document well under Firestore's 1 MiB. */
export const MAX_LINE_COUNT = 500;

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

export type LineAmounts = Pick<PayLine, 'hours' | 'grossPence'>;
type DocumentAmounts = LineAmounts & Omit<Charges, 'vatPence'> & { vatPence?: number };

export function buildPayLine(shift: Shift): PayLine {
  const { id, date, venueName, level, hours, ratePence, grossPence } = shift;
  if (hours === null || grossPence === null) {
    throw new TypeError(`Shift ${id} has status ${shift.status} but no hours or grossPence`);
  }
  return { shiftId: id, date, venueName, level, hours, ratePence, grossPence };
}

export function buildInvoiceLine(shift: Shift): InvoiceLine {
  return { ...buildPayLine(shift), chefName: shift.chefName };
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
  documents: readonly (DocumentAmounts & { lines: readonly unknown[] })[],
): DocumentTotals {
  return {
    documentCount: totals.documentCount + documents.length,
    shiftCount: totals.shiftCount + sumBy(documents, ({ lines }) => lines.length),
    hours: totals.hours + sumBy(documents, ({ hours }) => hours),
    grossPence: totals.grossPence + sumBy(documents, ({ grossPence }) => grossPence),
    holidayPayPence: totals.holidayPayPence + sumBy(documents, ({ holidayPayPence }) => holidayPayPence),
    feePence: (totals.feePence ?? 0) + sumBy(documents, ({ feePence = 0 }) => feePence),
    vatPence: totals.vatPence + sumBy(documents, ({ vatPence = 0 }) => vatPence),
    totalPence: totals.totalPence + sumBy(documents, ({ totalPence }) => totalPence),
  };
}

/** The items of one statement or invoice. */
export type ItemGroup<Item> = [Item, ...Item[]];

/** Returns one group per party, in order of first appearance. A party with over `MAX_LINE_COUNT` items gets several. */
export function groupByParty<Item>(
  items: readonly Item[],
  getPartyId: (item: Item) => string,
): ItemGroup<Item>[] {
  const groups: ItemGroup<Item>[] = [];
  const openGroups = new Map<string, ItemGroup<Item>>();
  for (const item of items) {
    const openGroup = openGroups.get(getPartyId(item));
    if (openGroup && openGroup.length < MAX_LINE_COUNT) {
      openGroup.push(item);
    } else {
      const group: ItemGroup<Item> = [item];
      groups.push(group);
      openGroups.set(getPartyId(item), group);
    }
  }
  return groups;
}
