import { isDeepStrictEqual } from 'node:util';

import { DAY_MS } from '../../../domain/core/durations';
import { formatTimeRange } from '../../../domain/core/text/format-dates';
import type { WorkedPeriod } from '../../../domain/pay/pay';
import { MAX_FUTURE_OFFSET_MS } from '../../../domain/shifts/clocking';
import type { CorrectionRequest } from '../../../domain/shifts/contracts';
import { hasPayableOverlap } from '../../../domain/shifts/payable-period';
import { hasDeletedAccount } from '../../../domain/shifts/reopening';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { refreshEndedHire } from '../hiring/refresh-ended-hire';
import { approvePeriod } from './approve-period';
import { listNearbyShifts, readShiftUsers } from './reads';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';
import { startBooking } from './start-booking';

async function requirePayablePeriod(shiftTransaction: ShiftTransaction, period: WorkedPeriod): Promise<void> {
  const { shift, context } = shiftTransaction;
  const { clockInAt, clockOutAt } = period;
  const periodText = `The period from ${clockInAt} to ${clockOutAt} of shift ${shift.id}`;
  if (clockInAt < shift.startsAt - DAY_MS || clockOutAt > shift.endsAt + DAY_MS) {
    throw new RefusalError('correction_out_of_range', `${periodText} is over 24 hours from its booked times`);
  }
  if (clockOutAt > context.now + MAX_FUTURE_OFFSET_MS) {
    throw new RefusalError('correction_in_future', `${periodText} ends over an hour after ${context.now}`);
  }
  if (hasPayableOverlap(period, await listNearbyShifts(shiftTransaction))) {
    throw new RefusalError('correction_overlaps', `${periodText} overlaps another payable period`);
  }
  if (hasDeletedAccount(await readShiftUsers(shiftTransaction))) {
    throw new RefusalError(
      'shift_account_deleted',
      `The deletion of a user of shift ${shift.id} has started`,
    );
  }
}

/** Resolves a dispute by approving `correction`. The clocked times stay beside it. */
export async function correctShift(
  { shiftId, note, ...correction }: CorrectionRequest,
  context: CallerContext,
): Promise<void> {
  const correctedShift = await runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    if (shift.resolutionNote === note && isDeepStrictEqual(shift.correction, correction)) return shift;
    if (shift.status !== 'disputed') {
      throw new RefusalError('shift_not_disputed', `Shift ${shiftId} has status ${shift.status}`);
    }
    await requirePayablePeriod(shiftTransaction, correction);
    const { clockInAt, clockOutAt } = correction;
    await startBooking(shiftTransaction, clockInAt);
    approvePeriod(shiftTransaction, correction, note);
    shiftTransaction.notifyClient({
      event: 'resolved',
      type: 'timesheet',
      title: 'A dispute is resolved',
      body: `${shift.chefName} will be paid for ${formatTimeRange(clockInAt, clockOutAt)}.`,
    });
    return shift;
  });
  await refreshEndedHire(context, correctedShift);
}
