import type { Firestore } from 'firebase-admin/firestore';

import type { PayRunPreview } from '../../../domain/pay/contracts';
import {
  addToTotals,
  buildPayLine,
  calculateInvoiceAmounts,
  calculateStatementAmounts,
  EMPTY_TOTALS,
  groupByParty,
  type LineAmounts,
} from '../../../domain/pay/pay-documents';
import { getWeekEnd } from '../../../domain/pay/pay-weeks';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages, listData } from '../core/firestore';
import { buildEarlierRunQuery, buildPayableShiftsQuery } from './pay-queries';

const MAX_LISTED_SHIFT_COUNT = 20;

type PayableLine = LineAmounts & Pick<Shift, 'chefId' | 'clientId' | 'date'>;
type WaitingStatus = 'clocked_out' | 'disputed';

async function listPayableLines(db: Firestore, weekStart: string): Promise<PayableLine[]> {
  const lines: PayableLine[] = [];
  for await (const page of iteratePages(buildPayableShiftsQuery(db, weekStart))) {
    for (const shift of page.map((document) => document.data())) {
      const { date, hours, grossPence } = buildPayLine(shift);
      lines.push({ chefId: shift.chefId, clientId: shift.clientId, date, hours, grossPence });
    }
  }
  return lines;
}

function buildWaitingShiftsQuery(db: Firestore, weekStart: string, statuses: WaitingStatus[]) {
  return getCollection(db, 'shifts')
    .where('status', 'in', statuses)
    .where('date', '<=', getWeekEnd(weekStart))
    .orderBy('date');
}

async function countWaitingShifts(db: Firestore, weekStart: string, status: WaitingStatus): Promise<number> {
  return (await buildWaitingShiftsQuery(db, weekStart, [status]).count().get()).data().count;
}

/** Returns the totals that a run for the week would issue now. It writes nothing. */
export async function previewPayRun(
  { weekStart }: { weekStart: string },
  { db }: ServerContext,
): Promise<PayRunPreview> {
  const [payableLines, earlierRuns, unapprovedCount, disputedCount, waitingShifts] = await Promise.all([
    listPayableLines(db, weekStart),
    buildEarlierRunQuery(db, weekStart).get(),
    countWaitingShifts(db, weekStart, 'clocked_out'),
    countWaitingShifts(db, weekStart, 'disputed'),
    buildWaitingShiftsQuery(db, weekStart, ['clocked_out', 'disputed']).limit(MAX_LISTED_SHIFT_COUNT).get(),
  ]);
  const statements = groupByParty(payableLines, (line) => line.chefId).map((lines) => ({
    lines,
    ...calculateStatementAmounts(lines),
  }));
  const invoices = groupByParty(payableLines, (line) => line.clientId).map((lines) => ({
    lines,
    ...calculateInvoiceAmounts(lines),
  }));
  return {
    statementTotals: addToTotals(EMPTY_TOTALS, statements),
    invoiceTotals: addToTotals(EMPTY_TOTALS, invoices),
    isSupplementary: !earlierRuns.empty,
    lateShiftCount: payableLines.filter((line) => line.date < weekStart).length,
    unapprovedCount,
    disputedCount,
    waitingShifts: listData(waitingShifts).map(({ id, date, status, chefName, venueName }) => ({
      id,
      date,
      status,
      chefName,
      venueName,
    })),
  };
}
