import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../../domain/chefs/chef-profile';
import { calculateByteLength, MAX_LINE_BYTES, type PartyLine } from '../../../../domain/pay/document-drafts';
import type { InvoiceLine } from '../../../../domain/pay/invoice';
import { buildInvoiceLine, buildPayLine, type LineSource } from '../../../../domain/pay/pay-documents';
import type { SetAsideReason, SetAsideShift } from '../../../../domain/pay/pay-run';
import type { PayLine } from '../../../../domain/pay/pay-statement';
import type { Shift } from '../../../../domain/shifts/shift';
import { readDocumentsById } from '../read-documents';

export function listStatementLines(sources: readonly LineSource[]): PartyLine<PayLine>[] {
  return sources.map((source) => ({ partyId: source.chefId, line: buildPayLine(source) }));
}

/** Reads the fee of each source's booking. */
export async function readInvoiceLines(
  db: Firestore,
  sources: readonly LineSource[],
  transaction?: Transaction,
): Promise<PartyLine<InvoiceLine>[]> {
  const bookingIds = sources.map((source) => source.bookingId);
  const fees = await readDocumentsById(db, 'bookingFees', bookingIds, transaction);
  return sources.map((source) => ({
    partyId: source.clientId,
    line: buildInvoiceLine(source, fees.get(source.bookingId)?.feeBasisPoints),
  }));
}

function findSetAsideReason(shift: Shift, chefs: ReadonlyMap<string, ChefProfile>): SetAsideReason | null {
  if (!chefs.has(shift.chefId)) return 'chef_deleted';
  const hasAmounts = Number.isFinite(shift.hours) && Number.isInteger(shift.grossPence);
  return hasAmounts && calculateByteLength(buildInvoiceLine(shift)) <= MAX_LINE_BYTES
    ? null
    : 'invalid_record';
}

/** Separates the shifts from which no statement or invoice line can be built. */
export function partitionShifts(shifts: readonly Shift[], chefs: ReadonlyMap<string, ChefProfile>) {
  const payableShifts: Shift[] = [];
  const setAsideShifts: SetAsideShift[] = [];
  for (const shift of shifts) {
    const reason = findSetAsideReason(shift, chefs);
    if (reason) setAsideShifts.push({ shiftId: shift.id, reason });
    else payableShifts.push(shift);
  }
  return { payableShifts, setAsideShifts };
}
