import type { HireWithdrawalRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { addNotification, addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { endHire } from './end-hire';
import { buildClientNotification, buildStaffNotification } from './notifications';
import { readOwnApplication } from './reads';

/** `reason` is stored only in the notifications, which the chef's account deletion removes. */
export async function withdrawFromHire(
  { applicationId, reason }: HireWithdrawalRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  await context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.closeReason === 'withdrawn_by_chef') return;

    await endHire(transaction, context, application, 'withdrawn_by_chef');
    const text = {
      type: 'booking_change',
      title: `${application.chefName} has pulled out`,
      body: `The job is open again. Their reason: “${reason}”`,
    } as const;
    addNotification(transaction, context, buildClientNotification('hire_withdrawn', application, text));
    addStaffNotifications(
      transaction,
      context,
      recruiterIds,
      buildStaffNotification('hire_withdrawn', application, text),
    );
  });
}
