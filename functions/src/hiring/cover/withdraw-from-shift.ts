import type { CoverReasonRequest } from '../../../../domain/hiring/contracts';
import type { CallerContext } from '../../core/context';
import { requireOwner } from '../../core/refusal';
import { listRecruiterIds } from '../../notifications/add-notification';
import { runShiftTransaction } from '../../shifts/shift-transaction';
import { formatReason } from '../notifications';
import { cancelOneShift, COVER_TEXTS, isRepeatedCancellation } from './cancel-one-shift';

export async function withdrawFromShift(
  { shiftId, reason }: CoverReasonRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  const cancellation = { cause: 'withdrawn_by_chef', reason } as const;
  await runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { shift } = shiftTransaction;
    requireOwner(shift.chefId, context.caller);
    if (isRepeatedCancellation(shift, cancellation, context.now)) return;

    const cover = await cancelOneShift(shiftTransaction, cancellation);
    const message = {
      event: 'withdrawn',
      type: 'booking_change',
      title: `${shift.chefName} can’t make a shift`,
    } as const;
    shiftTransaction.notifyClient(
      { ...message, body: `${COVER_TEXTS[cover]} ${formatReason(reason)}` },
      'booking',
    );
    shiftTransaction.notifyStaff(
      recruiterIds,
      { ...message, body: formatReason(reason) },
      { screen: 'staffBooking', bookingId: shift.bookingId },
    );
  });
}
