import { CLOCK_OUT_GRACE_MS, NO_CLOCK_OUT_DISPUTE } from '../../../domain/shifts/clocking';
import type { ShiftStatus } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { listRecruiterIds } from '../notifications/add-notification';
import { DISPUTE_MESSAGE } from './open-dispute';
import { runShiftTransaction } from './shift-transaction';

const UNFINISHED_STATUSES: ShiftStatus[] = ['scheduled', 'clocked_in'];
const PAGE_SIZE = 25;

function disputeShift(context: ServerContext, shiftId: string, recruiterIds: string[]): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    // A clock-out or another run of this job can commit after the query.
    if (!UNFINISHED_STATUSES.includes(shiftTransaction.shift.status)) return;
    const message = { ...DISPUTE_MESSAGE, title: 'No clock-out' };
    shiftTransaction.update(NO_CLOCK_OUT_DISPUTE);
    shiftTransaction.notifyChef(message);
    shiftTransaction.notifyStaff(recruiterIds, { ...message, body: 'The shift ended over 4 hours ago.' });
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
