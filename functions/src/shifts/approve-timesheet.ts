import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { approvePeriod } from './approve-period';
import { requireClientOrStaff, runShiftTransaction } from './shift-transaction';

/** Approves the clocked times. Staff can do it for a client who has left the timesheet waiting. */
export function approveTimesheet({ shiftId }: { shiftId: string }, context: CallerContext): Promise<void> {
  return runShiftTransaction(context, shiftId, (shiftTransaction) => {
    requireClientOrStaff(shiftTransaction.shift, context.caller);
    const { status, clockInAt, clockOutAt, breakMins } = shiftTransaction.shift;
    if (status === 'approved' || status === 'paid') return;
    if (status !== 'clocked_out' || clockInAt === null || clockOutAt === null) {
      throw new RefusalError('timesheet_not_pending', `Shift ${shiftId} has status ${status}`);
    }
    approvePeriod(shiftTransaction, { clockInAt, clockOutAt, breakMins });
    if (context.caller.role === 'recruiter') {
      shiftTransaction.notifyClient({
        event: 'approved',
        type: 'timesheet',
        title: 'We approved a timesheet for you',
        body: `${shiftTransaction.shift.chefName} will be paid for the clocked times.`,
      });
    }
  });
}
