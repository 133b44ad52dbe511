import { createHash } from 'node:crypto';

import type { Firestore, Query } from 'firebase-admin/firestore';

import {
  addAdjustmentsToDrafts,
  groupShiftLines,
  listAdjustmentIds,
  type DocumentDraft,
} from '../../../../domain/pay/document-drafts';
import type { PayLine } from '../../../../domain/pay/pay-statement';
import { getWeekEnd } from '../../../../domain/pay/pay-weeks';
import { getCollection, iteratePages } from '../../core/firestore';
import { readDocumentsById } from '../read-documents';
import { listStatementLines, partitionShifts, readInvoiceLines } from './party-lines';

export type PayRunPlan = Awaited<ReturnType<typeof planPayRun>>;

async function readAllPages<Data>(query: Query<Data>): Promise<Data[]> {
  const items: Data[] = [];
  for await (const page of iteratePages(query)) items.push(...page.map((document) => document.data()));
  return items;
}

/** The hash changes with any line's party or amount, and not with a name. */
function hashDrafts(drafts: readonly DocumentDraft<PayLine>[]): string {
  const hash = createHash('sha256');
  for (const { partyId, lines } of drafts) {
    for (const { shiftId, adjustment, grossPence } of lines) {
      hash.update(JSON.stringify([partyId, adjustment?.id ?? shiftId, grossPence]));
    }
  }
  return hash.digest('hex');
}

/** Drafts every document that a run for the week would issue now. It writes nothing. */
export async function planPayRun(db: Firestore, weekStart: string) {
  const [approvedShifts, openAdjustments, earlierRuns] = await Promise.all([
    readAllPages(
      getCollection(db, 'shifts')
        .where('status', '==', 'approved')
        .where('payRunId', '==', null)
        .where('date', '<=', getWeekEnd(weekStart))
        .orderBy('date'),
    ),
    readAllPages(
      getCollection(db, 'adjustments')
        .where('status', '==', 'open')
        .where('payRunId', '==', null)
        .orderBy('createdAt'),
    ),
    getCollection(db, 'payRuns').where('weekStart', '==', weekStart).limit(1).get(),
  ]);
  const chefIds = [...approvedShifts, ...openAdjustments].map(({ chefId }) => chefId);
  const chefs = await readDocumentsById(db, 'chefProfiles', chefIds);
  const { payableShifts, setAsideShifts } = partitionShifts(approvedShifts, chefs);

  const statements = addAdjustmentsToDrafts(
    groupShiftLines(listStatementLines(payableShifts)),
    listStatementLines(openAdjustments.filter(({ party, chefId }) => party === 'chef' && chefs.has(chefId))),
  );
  const clientAdjustments = openAdjustments.filter(({ party }) => party === 'client');
  const invoices = addAdjustmentsToDrafts(
    groupShiftLines(await readInvoiceLines(db, payableShifts)),
    await readInvoiceLines(db, clientAdjustments),
  );
  const adjustmentIds = listAdjustmentIds([...statements, ...invoices]);
  return {
    isSupplementary: !earlierRuns.empty,
    chefs,
    payableShifts,
    setAsideShifts,
    statements,
    invoices,
    adjustmentIds,
    waitingAdjustments: openAdjustments.filter(({ id }) => !adjustmentIds.includes(id)),
    hash: hashDrafts([...statements, ...invoices]),
  };
}
