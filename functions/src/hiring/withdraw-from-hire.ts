import type { HireEndRequest } from '../../../domain/hiring/contracts';
import type { CallerContext } from '../core/context';
import { listRecruiterIds } from '../notifications/add-notification';
import { describeHireEnd, endHire, readEndableHire } from './end-hire';
import { formatReason, notifyClientAndStaff } from './notifications';
import { readOwnApplication } from './reads';
import { refreshApplicant } from './refresh-applicant';

export async function withdrawFromHire(
  { applicationId, reason }: HireEndRequest,
  context: CallerContext,
): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  const cancellation = { cause: 'withdrawn_by_chef', reason } as const;
  const { chefId, job } = await context.db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    const hire = await readEndableHire(transaction, context, application, cancellation);
    if (!hire) return application;

    const isReopened = await endHire(transaction, context, hire, cancellation);
    notifyClientAndStaff(
      transaction,
      context,
      { eventName: 'hire_withdrawn', application, recruiterIds },
      {
        type: 'booking_change',
        title: `${application.chefName} has pulled out`,
        body: describeHireEnd(isReopened, formatReason(reason)),
      },
    );
    return application;
  });
  if (job.type === 'perm') await refreshApplicant(context, chefId);
}
