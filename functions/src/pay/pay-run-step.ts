import type { Query, Transaction } from 'firebase-admin/firestore';

import { groupByParty, MAX_LINE_COUNT, type ItemGroup } from '../../../domain/pay/pay-documents';
import type { PayRun } from '../../../domain/pay/pay-run';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { listData } from '../core/firestore';

/** Processes one page of a run's shifts, and returns the run's changed fields. */
export type StepHandler = (
  transaction: Transaction,
  context: ServerContext,
  payRun: PayRun,
) => Promise<Partial<PayRun> & Pick<PayRun, 'status'>>;

/** Reads the shifts of the next statements or invoices. `query` is ordered by `partyField`. */
export async function readShiftGroups(
  transaction: Transaction,
  query: Query<Shift>,
  partyField: 'chefId' | 'clientId',
): Promise<{ groups: ItemGroup<Shift>[]; isLastPage: boolean }> {
  const shifts = listData(await transaction.get(query.limit(MAX_LINE_COUNT)));
  const groups = groupByParty(shifts, (shift) => shift[partyField]);
  const isLastPage = shifts.length < MAX_LINE_COUNT;
  // The last party of a full page may have more shifts, so it is left for the next page, unless it fills this one.
  const isLastGroupComplete = isLastPage || groups.length === 1;
  return { groups: isLastGroupComplete ? groups : groups.slice(0, -1), isLastPage };
}
