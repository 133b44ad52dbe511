/** Divides lines between statements or invoices. The pay run, its preview and the Earnings screen share it. */
import { calculateCharges, type ChargeableWages } from './pay';
import type { PayLine } from './pay-statement';

export const MAX_LINE_COUNT = 500;
export const MAX_LINE_BYTES = 5000;
/** With `MAX_ADJUSTMENT_LINE_COUNT` lines of `MAX_LINE_BYTES`, a document stays under Firestore's 1 MiB. */
const MAX_SHIFT_LINES_BYTES = 700_000;
const MAX_ADJUSTMENT_LINE_COUNT = 50;

export interface PartyLine<Line> {
  partyId: string;
  line: Line;
}

/** A statement or an invoice before it is issued. */
export interface DocumentDraft<Line> {
  partyId: string;
  lines: Line[];
}

export function calculateByteLength(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns one draft per party, in order of first appearance. A party whose lines exceed a limit gets several. */
export function groupShiftLines<Line>(shiftLines: readonly PartyLine<Line>[]): DocumentDraft<Line>[] {
  const drafts: (DocumentDraft<Line> & { byteLength: number })[] = [];
  const lastDrafts = new Map<string, (typeof drafts)[number]>();
  for (const { partyId, line } of shiftLines) {
    const byteLength = calculateByteLength(line);
    const draft = lastDrafts.get(partyId);
    if (
      draft &&
      draft.lines.length < MAX_LINE_COUNT &&
      draft.byteLength + byteLength <= MAX_SHIFT_LINES_BYTES
    ) {
      draft.lines.push(line);
      draft.byteLength += byteLength;
    } else {
      const newDraft = { partyId, lines: [line], byteLength };
      drafts.push(newDraft);
      lastDrafts.set(partyId, newDraft);
    }
  }
  return drafts.map(({ partyId, lines }) => ({ partyId, lines }));
}

/**
 * Returns `shiftLines`, then every increase, then each reduction that leaves the wages and the total at 0 or more.
 * A reduction is never split. `adjustmentLines` is ordered oldest first.
 */
export function appendAdjustmentLines<Line extends PayLine & ChargeableWages>(
  shiftLines: readonly Line[],
  adjustmentLines: readonly Line[],
): Line[] {
  const increases = adjustmentLines.filter((line) => line.grossPence >= 0);
  const reductions = adjustmentLines.filter((line) => line.grossPence < 0);
  const lines = [...shiftLines];
  for (const line of [...increases, ...reductions]) {
    if (lines.length - shiftLines.length === MAX_ADJUSTMENT_LINE_COUNT) break;
    const { grossPence, totalPence } = calculateCharges([...lines, line]);
    if (grossPence >= 0 && totalPence >= 0) lines.push(line);
  }
  return lines;
}

/** Adds each party's adjustments to its first draft, or to a new one if it has no shifts. */
export function addAdjustmentsToDrafts<Line extends PayLine & ChargeableWages>(
  shiftDrafts: readonly DocumentDraft<Line>[],
  adjustmentLines: readonly PartyLine<Line>[],
): DocumentDraft<Line>[] {
  const drafts = [...shiftDrafts];
  for (const partyId of new Set(adjustmentLines.map((item) => item.partyId))) {
    const partyLines = adjustmentLines.filter((item) => item.partyId === partyId).map((item) => item.line);
    const index = drafts.findIndex((draft) => draft.partyId === partyId);
    const lines = appendAdjustmentLines(drafts[index]?.lines ?? [], partyLines);
    if (index >= 0) drafts[index] = { partyId, lines };
    else if (lines.length > 0) drafts.push({ partyId, lines });
  }
  return drafts;
}

export function listAdjustmentIds(drafts: readonly { lines: readonly PayLine[] }[]): string[] {
  return drafts.flatMap(({ lines }) => lines.flatMap((line) => line.adjustment?.id ?? []));
}
