import type { ShiftReasonRequest } from '../../../domain/shifts/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { listRecruiterIds } from '../notifications/add-notification';
import { DISPUTE_MESSAGE, openDispute } from './open-dispute';
import { requireClientOrStaff, runShiftTransaction } from './shift-transaction';

export async function disputeTimesheet(
  { shiftId, reason }: ShiftReasonRequest,
  context: CallerContext,
): Promise<void> {
  const source = context.caller.role === 'recruiter' ? 'staff' : 'client';
  const recruiterIds = source === 'client' ? await listRecruiterIds(context) : [];
  await runShiftTransaction(context, shiftId, (shiftTransaction) => {
    requireClientOrStaff(shiftTransaction.shift, context.caller);
    const { status, disputeNote } = shiftTransaction.shift;
    if (status === 'disputed' && disputeNote === reason) return;
    if (status !== 'clocked_out') {
      throw new RefusalError('timesheet_not_pending', `Shift ${shiftId} has status ${status}`);
    }
    openDispute(shiftTransaction, source, reason);
    shiftTransaction.notifyStaff(recruiterIds, { ...DISPUTE_MESSAGE, body: 'The venue disputed the hours.' });
  });
}
