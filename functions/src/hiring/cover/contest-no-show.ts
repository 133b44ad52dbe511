import type { CoverReasonRequest } from '../../../../domain/hiring/contracts';
import { canContestNoShow } from '../../../../domain/hiring/cover';
import { buildDisputeChanges, getShiftHistory } from '../../../../domain/shifts/shift-history';
import type { CallerContext } from '../../core/context';
import { RefusalError, requireOwner } from '../../core/refusal';
import { listRecruiterIds } from '../../notifications/add-notification';
import { runShiftTransaction } from '../../shifts/shift-transaction';
import { formatReason } from '../notifications';
import { readUser } from '../reads';

/** Opens a dispute, which staff resolve by approving hours or by cancelling the shift again. */
export async function contestNoShow(
  { shiftId, reason }: CoverReasonRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  await runShiftTransaction(context, shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    requireOwner(shift.chefId, context.caller);
    const contest = getShiftHistory(shift).find(
      (entry) => entry.kind === 'disputed' && entry.source === 'chef',
    );
    if (contest && shift.status === 'disputed') {
      if (contest.reason === reason) return;
      throw new RefusalError(
        'no_show_already_contested',
        `Shift ${shiftId} was contested with another reason`,
      );
    }
    if (!canContestNoShow(shift)) {
      throw new RefusalError(
        'no_show_not_contestable',
        `Shift ${shiftId} has status ${shift.status} and cancellationCause ${shift.cancellationCause}`,
      );
    }
    const clientUser = await readUser(transaction, context, shift.clientId);
    if (!clientUser || clientUser.deletionStartedAt) {
      throw new RefusalError(
        'no_show_not_contestable',
        `Client ${shift.clientId} is deleted and cannot be invoiced`,
      );
    }

    shiftTransaction.update(buildDisputeChanges(shift, { source: 'chef', reason, occurredAt: context.now }));
    const message = {
      event: 'contested',
      type: 'dispute',
      title: `${shift.chefName} has contested a no-show`,
    } as const;
    shiftTransaction.notifyClient({
      ...message,
      body: `Our team will look into it. ${formatReason(reason)}`,
    });
    shiftTransaction.notifyStaff(recruiterIds, { ...message, body: formatReason(reason) });
  });
}
