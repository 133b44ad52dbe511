import { canWriteOffAdjustment } from '../../../../domain/pay/adjustment';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { buildWrittenOffNotification } from './adjustment-notifications';

/** Closes one party's reduction without a line on any document. The shift's hours and the other side stay. */
export function writeOffAdjustment(
  { adjustmentId, reason }: { adjustmentId: string; reason: string },
  context: CallerContext,
): Promise<void> {
  const reference = getCollection(context.db, 'adjustments').doc(adjustmentId);
  return context.db.runTransaction(async (transaction) => {
    const adjustment = requireData(await transaction.get(reference));
    if (adjustment.writeOffReason === reason) return;
    if (!canWriteOffAdjustment(adjustment)) {
      const { status, payRunId, grossPence } = adjustment;
      throw new RefusalError(
        'adjustment_not_waiting',
        `Adjustment ${adjustmentId} has status ${status}, payRunId ${payRunId} and grossPence ${grossPence}`,
      );
    }
    transaction.update(reference, { status: 'written_off', writeOffReason: reason });
    addNotification(transaction, context, buildWrittenOffNotification(adjustment, reason));
    addAuditEntry(transaction, context, {
      action: 'adjustment_written_off',
      actorId: context.caller.id,
      targetId: adjustmentId,
    });
  });
}
