import { isApplicationPending } from '../../../domain/hiring/application';
import type { ApplicationRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { addNotification } from '../notifications/add-notification';
import { buildClientNotification } from './notifications';
import { readOwnApplication } from './reads';
import { removeApplicant } from './writes';

export function withdrawApplication(
  { applicationId }: ApplicationRequest,
  context: CallerContext,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.status === 'hired') {
      throw new RefusalError(
        'application_hired',
        `Application ${applicationId} is hired: use withdrawFromHire`,
      );
    }
    if (application.closeReason === 'withdrawn_by_chef') return;
    if (!isApplicationPending(application)) {
      throw new RefusalError(
        'application_closed',
        `Application ${applicationId} has closeReason ${application.closeReason}`,
      );
    }

    removeApplicant(transaction, context, application, 'withdrawn_by_chef');
    const notification = buildClientNotification('withdrawn', application, {
      type: 'application',
      title: `${application.chefName} is no longer available`,
      body: 'They’ve withdrawn their application.',
    });
    addNotification(transaction, context, notification);
  });
}
