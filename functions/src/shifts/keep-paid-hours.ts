import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import { appendHistory, getShiftHistory } from '../../../domain/shifts/shift-history';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { runShiftTransaction } from './shift-transaction';

const MESSAGE = {
  event: 'hours_kept',
  type: 'timesheet',
  title: 'We’ve checked a shift’s hours',
  body: 'They stay as they were. Open the shift to see why.',
} as const;

/** Removes a shift that awaits an adjustment from Disputes, without changing its pay. */
export function keepPaidHours(
  { shiftId, reason }: ShiftReasonRequest,
  context: CallerContext,
): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    const { shift } = shiftTransaction;
    if (!shift.isAwaitingAdjustment) {
      const lastEntry = getShiftHistory(shift).at(-1);
      if (lastEntry?.kind === 'hours_kept' && lastEntry.reason === reason) return;
      throw new RefusalError('shift_not_disputed', `Shift ${shiftId} has isAwaitingAdjustment false`);
    }
    shiftTransaction.update({
      isAwaitingAdjustment: false,
      history: appendHistory(shift, { kind: 'hours_kept', reason, occurredAt: context.now }),
    });
    shiftTransaction.notifyChef(MESSAGE);
    shiftTransaction.notifyClient(MESSAGE);
  });
}
