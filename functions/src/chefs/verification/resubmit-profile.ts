import { canResubmitProfile } from '../../../../domain/chefs/right-to-work';
import { getRejectedSubmission } from '../../../../domain/chefs/verification';
import { getLondonDate } from '../../../../domain/core/london-time';
import type { CallerContext } from '../../core/context';
import { RefusalError } from '../../core/refusal';
import { listRecruiterIds } from '../../notifications/add-notification';
import { readProfile, submitProfile } from '../profile-store';

/** Does nothing unless the caller's profile is `rejected`. */
export async function resubmitProfile(_request: unknown, context: CallerContext): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  await context.db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, context.caller.id);
    if (profile.verification !== 'rejected') return;
    if (!canResubmitProfile(profile, getLondonDate(context.now))) {
      throw new RefusalError(
        'new_document_required',
        `The document of chef ${profile.id} expired on ${profile.rightToWorkExpiresOn}`,
      );
    }
    const rejectedSubmission = getRejectedSubmission(profile);
    submitProfile(transaction, context, { ...profile, rejectedSubmission }, recruiterIds);
  });
}
