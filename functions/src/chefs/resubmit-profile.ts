import type { CallerContext } from '../core/context';
import { listRecruiterIds } from '../notifications/add-notification';
import { readProfile, submitProfile } from './profile-store';

/** Does nothing unless the caller's profile is `rejected`. */
export async function resubmitProfile(_request: unknown, context: CallerContext): Promise<void> {
  const recruiterIds = await listRecruiterIds(context);
  await context.db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, context.caller.id);
    if (profile.verification === 'rejected') submitProfile(transaction, context, profile, recruiterIds);
  });
}
