import { isDeepStrictEqual } from 'node:util';

import { DAY_MS } from '../../../domain/core/durations';
import { formatTimeRange } from '../../../domain/core/format-dates';
import type { CorrectionRequest } from '../../../domain/shifts/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { approvePeriod } from './approve-period';
import { runShiftTransaction } from './shift-transaction';
import { startBooking } from './start-booking';

/** Resolves a dispute by approving `correction`. The clocked times stay beside it. */
export function correctShift(
  { shiftId, note, ...correction }: CorrectionRequest,
  context: CallerContext,
): Promise<void> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    if (shift.approvedAt !== null && isDeepStrictEqual(shift.correction, correction)) return;
    if (shift.status !== 'disputed') {
      throw new RefusalError('shift_not_disputed', `Shift ${shiftId} has status ${shift.status}`);
    }
    const { clockInAt, clockOutAt } = correction;
    if (clockInAt < shift.startsAt - DAY_MS || clockOutAt > shift.endsAt + DAY_MS) {
      throw new RefusalError(
        'correction_out_of_range',
        `clockInAt ${clockInAt} or clockOutAt ${clockOutAt} is over 24 hours from shift ${shiftId}`,
      );
    }
    await startBooking(shiftTransaction, clockInAt);
    shiftTransaction.update({ correction, resolutionNote: note });
    approvePeriod(shiftTransaction, correction);
    shiftTransaction.notifyClient({
      event: 'resolved',
      type: 'timesheet',
      title: 'A dispute is resolved',
      body: `${shift.chefName} will be paid for ${formatTimeRange(clockInAt, clockOutAt)}.`,
    });
  });
}
