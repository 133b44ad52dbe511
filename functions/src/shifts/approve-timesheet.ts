import type { BulkApprovalRequest } from '../../../domain/shifts/contracts';
import { getPayablePeriod, getShiftPay, hasPayableOverlap } from '../../../domain/shifts/payable-period';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { approvePeriod } from './approve-period';
import { listNearbyShifts } from './reads';
import { requireClientOrStaff, runShiftTransaction } from './shift-transaction';

interface ApprovalRequest {
  shiftId: string;
  /** If set, the approval is refused for any other amount. */
  grossPence?: number;
}

/** Approves the clocked times. Staff can do it for a client who has left the timesheet waiting. */
export function approveTimesheet(
  { shiftId, grossPence }: ApprovalRequest,
  context: CallerContext,
): Promise<void> {
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    requireClientOrStaff(shift, context.caller);
    const period = getPayablePeriod(shift);
    if (period === null || shift.correction !== null) {
      throw new RefusalError('timesheet_not_pending', `Shift ${shiftId} has status ${shift.status}`);
    }
    if (grossPence !== undefined && grossPence !== getShiftPay(shift)?.grossPence) {
      throw new RefusalError(
        'timesheet_not_pending',
        `Shift ${shiftId} no longer pays grossPence ${grossPence}`,
      );
    }
    if (shift.status !== 'clocked_out') return;
    if (hasPayableOverlap(period, await listNearbyShifts(shiftTransaction))) {
      throw new RefusalError('timesheet_needs_review', `Shift ${shiftId} overlaps another payable period`);
    }
    approvePeriod(shiftTransaction, period);
    if (context.caller.role === 'recruiter') {
      shiftTransaction.notifyClient({
        event: 'approved',
        type: 'timesheet',
        title: 'We approved a timesheet for you',
        body: `${shift.chefName} will be paid for the clocked times.`,
      });
    }
  });
}

/** Approves each timesheet that still has the amount that the client saw, and returns the ids of the others. */
export async function approveTimesheets({ timesheets }: BulkApprovalRequest, context: CallerContext) {
  const skippedShiftIds: string[] = [];
  // Sequential, because the transactions of one chef's shifts all write that chef's profile.
  for (const timesheet of timesheets) {
    try {
      await approveTimesheet(timesheet, context);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      skippedShiftIds.push(timesheet.shiftId);
    }
  }
  return { skippedShiftIds };
}
