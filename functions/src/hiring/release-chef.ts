import type { HireEndRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { describeHireEnd, endHire, readEndableHire } from './end-hire';
import { buildStaffNotification } from './notifications';
import { readOwnApplication } from './reads';
import { refreshApplicant } from './refresh-applicant';

export async function releaseChef(
  { applicationId, reason }: HireEndRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  const cancellation = { cause: 'released_by_client', reason } as const;
  const { chefId, job } = await context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    const hire = await readEndableHire(transaction, context, application, cancellation);
    if (!hire) return application;

    const isReopened = await endHire(transaction, context, hire, cancellation);
    const notification = buildStaffNotification('released', application, {
      type: 'booking_change',
      title: `${application.chefName} has been released`,
      body: describeHireEnd(isReopened, `The venue’s reason: “${reason}”`),
    });
    addStaffNotifications(transaction, context, recruiterIds, notification);
    return application;
  });
  if (job.type === 'perm') await refreshApplicant(context, chefId);
}
