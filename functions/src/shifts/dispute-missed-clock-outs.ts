import { CLOCK_OUT_GRACE_MS } from '../../../domain/shifts/clocking';
import { describeDispute } from '../../../domain/shifts/format-shift';
import type { ShiftStatus } from '../../../domain/shifts/shift';
import { buildDisputeChanges } from '../../../domain/shifts/shift-history';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { listRecruiterIds } from '../notifications/add-notification';
import { notifyAboutAutomaticDispute } from './open-dispute';
import { runShiftTransaction } from './shift-transaction';

const UNFINISHED_STATUSES: ShiftStatus[] = ['scheduled', 'clocked_in'];
const PAGE_SIZE = 25;

function disputeShift(context: ServerContext, shiftId: string, recruiterIds: string[]): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    // A clock-out or another run of this job can commit after the query.
    const { shift } = shiftTransaction;
    if (!UNFINISHED_STATUSES.includes(shift.status)) return;
    const changes = buildDisputeChanges(shift, {
      source: 'no_clock_out',
      reason: null,
      occurredAt: context.now,
    });
    shiftTransaction.update(changes);
    notifyAboutAutomaticDispute(shiftTransaction, recruiterIds, describeDispute({ ...shift, ...changes }));
  });
}

export async function disputeMissedClockOuts(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const dueShifts = getCollection(db, 'shifts')
    .where('status', 'in', UNFINISHED_STATUSES)
    .where('endsAt', '<', now - CLOCK_OUT_GRACE_MS)
    .orderBy('endsAt', 'asc');
  for await (const page of iteratePages(dueShifts, PAGE_SIZE)) {
    const recruiterIds = await listRecruiterIds(context);
    await Promise.all(page.map(({ id }) => disputeShift(context, id, recruiterIds)));
  }
}
