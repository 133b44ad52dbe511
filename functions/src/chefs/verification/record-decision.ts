import type { Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../../domain/chefs/chef-profile';
import {
  buildRejectedSubmission,
  hasChangedSinceReview,
  type ReviewedProfile,
} from '../../../../domain/chefs/verification';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { hasFields } from '../../core/has-fields';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { readProfile } from '../profile-store';

export interface ReviewRequest {
  chefId: string;
  reviewed: ReviewedProfile;
}

type Decision =
  | { verification: 'verified'; rejectReason: null; rightToWorkExpiresOn: string | null }
  | { verification: 'rejected'; rejectReason: string };

/** A rejection's text omits the reason, because a push shows on the lock screen. */
const NOTIFICATIONS = {
  verified: { title: 'You’re verified', body: 'You can now apply for jobs.', payload: { screen: 'jobs' } },
  rejected: {
    title: 'We couldn’t verify you yet',
    body: 'Open your profile to see what to change.',
    payload: { screen: 'profile' },
  },
} as const;

/** Saves the decision on a pending chef and notifies them. Returns false if it had already been saved. */
export async function recordDecision(
  transaction: Transaction,
  context: ServerContext,
  { chefId, reviewed }: ReviewRequest,
  decision: Decision,
): Promise<boolean> {
  const profile = await readProfile(transaction, context, chefId);
  if (hasChangedSinceReview(profile, reviewed)) {
    throw new RefusalError('chef_profile_changed', `The profile of chef ${chefId} differs from reviewed`);
  }
  if (hasFields<ChefProfile>({ rightToWorkExpiresOn: null, ...profile }, decision)) return false;
  if (profile.verification !== 'pending') {
    throw new RefusalError('chef_already_reviewed', `Chef ${chefId} is ${profile.verification}, not pending`);
  }
  transaction.update(getCollection(context.db, 'chefProfiles').doc(chefId), {
    ...decision,
    rejectedSubmission:
      decision.rejectReason === null ? null : buildRejectedSubmission(profile, decision.rejectReason),
  });
  addNotification(transaction, context, {
    ...NOTIFICATIONS[decision.verification],
    ...(profile.isSuspended && { body: 'Your account is still suspended.' }),
    id: `${decision.verification}_${chefId}_${profile.submittedAt}`,
    userId: chefId,
    type: 'verification',
    subjectUserId: null,
  });
  return true;
}
