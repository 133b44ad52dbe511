import type { Firestore } from 'firebase-admin/firestore';

import { DELETED_CHEF_NAME, DELETED_VENUE_NAME } from '../../../../domain/accounts/deletion';
import type { PayRunPreview, PreviewDocument } from '../../../../domain/pay/contracts';
import {
  addToTotals,
  calculateInvoiceAmounts,
  calculateStatementAmounts,
  countLines,
  EMPTY_TOTALS,
} from '../../../../domain/pay/pay-documents';
import { addSetAsideShifts, MAX_LISTED_COUNT } from '../../../../domain/pay/pay-run';
import type { PayStatement } from '../../../../domain/pay/pay-statement';
import { getWeekEnd } from '../../../../domain/pay/pay-weeks';
import type { ServerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';
import { readDocumentsById } from '../read-documents';
import { planPayRun } from './plan-pay-run';

type WaitingStatus = 'clocked_out' | 'disputed';

function buildWaitingShiftsQuery(db: Firestore, weekStart: string, statuses: WaitingStatus[]) {
  return getCollection(db, 'shifts')
    .where('status', 'in', statuses)
    .where('date', '<=', getWeekEnd(weekStart))
    .orderBy('date');
}

async function readWaitingShifts(db: Firestore, weekStart: string) {
  const [unapproved, disputed, oldestShifts] = await Promise.all([
    buildWaitingShiftsQuery(db, weekStart, ['clocked_out']).count().get(),
    buildWaitingShiftsQuery(db, weekStart, ['disputed']).count().get(),
    buildWaitingShiftsQuery(db, weekStart, ['clocked_out', 'disputed']).limit(MAX_LISTED_COUNT).get(),
  ]);
  return {
    unapprovedCount: unapproved.data().count,
    disputedCount: disputed.data().count,
    waitingShifts: listData(oldestShifts).map(({ id, date, status, chefName, venueName }) => ({
      id,
      date,
      status,
      chefName,
      venueName,
    })),
  };
}

function summarizeDocuments(
  documents: (Pick<PayStatement, 'lines' | 'hours' | 'totalPence'> & { name: string })[],
): PreviewDocument[] {
  return documents
    .map(({ name, lines, hours, totalPence }) => ({ name, ...countLines(lines), hours, totalPence }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en-GB'));
}

export async function previewPayRun(
  { weekStart }: { weekStart: string },
  { db }: ServerContext,
): Promise<PayRunPreview> {
  const [plan, waitingShifts] = await Promise.all([
    planPayRun(db, weekStart),
    readWaitingShifts(db, weekStart),
  ]);
  const clientIds = plan.invoices.map(({ partyId }) => partyId);
  const clients = await readDocumentsById(db, 'clients', clientIds);
  const statements = plan.statements.map(({ partyId, lines }) => ({
    name: plan.chefs.get(partyId)?.fullName ?? DELETED_CHEF_NAME,
    lines,
    ...calculateStatementAmounts(lines),
  }));
  const invoices = plan.invoices.map(({ partyId, lines }) => ({
    name: clients.get(partyId)?.businessName ?? DELETED_VENUE_NAME,
    lines,
    ...calculateInvoiceAmounts(lines),
  }));
  return {
    previewHash: plan.hash,
    statementTotals: addToTotals(EMPTY_TOTALS, statements),
    invoiceTotals: addToTotals(EMPTY_TOTALS, invoices),
    statements: summarizeDocuments(statements),
    invoices: summarizeDocuments(invoices),
    isSupplementary: plan.isSupplementary,
    lateShiftCount: plan.payableShifts.filter((shift) => shift.date < weekStart).length,
    waitingAdjustmentCount: plan.waitingAdjustments.length,
    waitingAdjustments: plan.waitingAdjustments.slice(0, MAX_LISTED_COUNT),
    ...addSetAsideShifts({}, plan.setAsideShifts),
    ...waitingShifts,
  };
}
