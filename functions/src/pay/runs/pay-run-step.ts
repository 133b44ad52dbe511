import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { PayAdjustment, PayParty } from '../../../../domain/pay/adjustment';
import {
  addAdjustmentsToDrafts,
  groupShiftLines,
  listAdjustmentIds,
  MAX_LINE_COUNT,
  type DocumentDraft,
  type PartyLine,
} from '../../../../domain/pay/document-drafts';
import type { PayRun } from '../../../../domain/pay/pay-run';
import type { PayLine } from '../../../../domain/pay/pay-statement';
import type { ServerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';

/** Processes one page of a run's shifts, and returns the run's changed fields. */
export type StepHandler = (
  transaction: Transaction,
  context: ServerContext,
  payRun: PayRun,
) => Promise<Partial<PayRun> & Pick<PayRun, 'status'>>;

/** Returns the run's adjustments for `party` that are on no document yet, oldest first. */
export async function readClaimedAdjustments(
  transaction: Transaction,
  db: Firestore,
  { payRunId, party }: { payRunId: string; party: PayParty },
): Promise<PayAdjustment[]> {
  const query = getCollection(db, 'adjustments')
    .where('payRunId', '==', payRunId)
    .where('party', '==', party)
    .where('status', '==', 'open')
    .orderBy('createdAt');
  return listData(await transaction.get(query));
}

/** Drafts the documents of one page of `shiftLines`, which is ordered by party. */
export function draftPage<Line extends PayLine>(
  shiftLines: readonly PartyLine<Line>[],
  adjustmentLines: readonly PartyLine<Line>[],
): { drafts: DocumentDraft<Line>[]; isLastPage: boolean } {
  const shiftDrafts = groupShiftLines(shiftLines);
  if (shiftLines.length < MAX_LINE_COUNT) {
    return { drafts: addAdjustmentsToDrafts(shiftDrafts, adjustmentLines), isLastPage: true };
  }
  // The last draft's party may have more shifts on the next page, unless that draft is already full.
  const completeDrafts = shiftDrafts.length === 1 ? shiftDrafts : shiftDrafts.slice(0, -1);
  const partyIds = new Set(completeDrafts.map(({ partyId }) => partyId));
  const pageAdjustmentLines = adjustmentLines.filter(({ partyId }) => partyIds.has(partyId));
  return { drafts: addAdjustmentsToDrafts(completeDrafts, pageAdjustmentLines), isLastPage: false };
}

/** Returns to later runs each adjustment that no draft absorbed, because a shift of its party was set aside. */
export function releaseUnusedAdjustments(
  transaction: Transaction,
  db: Firestore,
  adjustments: readonly PayAdjustment[],
  drafts: readonly DocumentDraft<PayLine>[],
): void {
  const usedIds = listAdjustmentIds(drafts);
  for (const { id } of adjustments) {
    if (!usedIds.includes(id))
      transaction.update(getCollection(db, 'adjustments').doc(id), { payRunId: null });
  }
}
