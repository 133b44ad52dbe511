import type { ApplicationRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { endHire } from './end-hire';
import { buildStaffNotification } from './notifications';
import { readOwnApplication } from './reads';

export async function releaseChef(
  { applicationId }: ApplicationRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  await context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.closeReason === 'released_by_client') return;

    await endHire(transaction, context, application, 'released_by_client');
    const notification = buildStaffNotification('released', application, {
      type: 'booking_change',
      title: `${application.chefName} has been released`,
      body: 'The job is open again.',
    });
    addStaffNotifications(transaction, context, recruiterIds, notification);
  });
}
