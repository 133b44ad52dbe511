import { getLondonTime } from '../../../domain/core/london-time';
import type { RunningLateRequest } from '../../../domain/shifts/contracts';
import { getArrivalTime, getLateAt, listRunningLateOptions } from '../../../domain/shifts/lateness';
import type { CallerContext } from '../core/context';
import { RefusalError, requireOwner } from '../core/refusal';
import { postBookingMessage } from '../messages/post-booking-message';
import { runShiftTransaction } from './shift-transaction';

/** Stores the delay, posts it to the booking's thread, and postpones a late alert that has not been sent. */
export function reportRunningLate(
  { shiftId, delayMins }: RunningLateRequest,
  context: CallerContext,
): Promise<void> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    requireOwner(shift.chefId, context.caller);
    if (shift.runningLateMins === delayMins) return;
    if (!listRunningLateOptions(shift, context.now).includes(delayMins)) {
      throw new RefusalError(
        'running_late_closed',
        `Shift ${shiftId} with status ${shift.status} does not accept delayMins ${delayMins} at ${context.now}`,
      );
    }
    const arrivalTime = getLondonTime(getArrivalTime(shift, delayMins));
    const isPosted = await postBookingMessage(transaction, context, {
      id: `running_late_${shiftId}_${delayMins}`,
      senderId: shift.chefId,
      text: `I’m running about ${delayMins} minutes late. I should be there by ${arrivalTime}.`,
      shift,
    });
    shiftTransaction.update({
      runningLateMins: delayMins,
      lateAlertDueAt:
        shift.lateAlertDueAt === null ? null : getLateAt({ ...shift, runningLateMins: delayMins }),
    });
    // A block closes the thread, but not the shift.
    if (isPosted) return;
    shiftTransaction.notifyClient(
      {
        event: 'running_late',
        type: 'clock',
        title: `${shift.chefName} is running late`,
        body: `They should be there by ${arrivalTime}.`,
      },
      'booking',
    );
  });
}
