import type { CoverReasonRequest } from '../../../../domain/hiring/contracts';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { runShiftTransaction } from '../../shifts/shift-transaction';
import { cancelOneShift, COVER_TEXTS, isRepeatedCancellation } from './cancel-one-shift';

/** Cancels one unstarted shift for staff. The chef and the client both read `reason`. */
export function cancelShift({ shiftId, reason }: CoverReasonRequest, context: CallerContext): Promise<void> {
  const cancellation = { cause: 'cancelled_by_staff', reason } as const;
  return runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    if (isRepeatedCancellation(shift, cancellation, context.now)) return;

    const cover = await cancelOneShift(shiftTransaction, cancellation);
    const message = { event: 'cancelled_by_staff', type: 'booking_change' } as const;
    const reasonText = `Our reason: “${reason}”`;
    shiftTransaction.notifyChef({ ...message, title: 'We’ve cancelled your shift', body: reasonText });
    shiftTransaction.notifyClient(
      {
        ...message,
        title: `We’ve cancelled a shift of ${shift.chefName}`,
        body: `${COVER_TEXTS[cover]} ${reasonText}`,
      },
      'booking',
    );
    addAuditEntry(transaction, context, {
      action: 'shift_cancelled',
      actorId: context.caller.id,
      targetId: shiftId,
    });
  });
}
