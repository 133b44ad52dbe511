import { isApplicationPending } from '../../../domain/hiring/application';
import type { ApplicationRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { readOwnApplication } from './reads';
import { removeApplicant } from './writes';

export function declineApplicant(
  { applicationId }: ApplicationRequest,
  context: CallerContext,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.status === 'hired') {
      throw new RefusalError('applicant_hired', `Application ${applicationId} is hired: use releaseChef`);
    }
    if (application.closeReason === 'declined_by_client') return;
    if (!isApplicationPending(application)) {
      throw new RefusalError(
        'application_closed',
        `Application ${applicationId} has closeReason ${application.closeReason}`,
      );
    }
    removeApplicant(transaction, context, application, 'declined_by_client');
  });
}
