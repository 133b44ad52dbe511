import type { Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { getRejectedSubmission, requiresReverification } from '../../../domain/chefs/verification';
import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { addStaffNotifications } from '../notifications/add-notification';

export async function readProfile(
  transaction: Transaction,
  { db }: ServerContext,
  chefId: string,
): Promise<ChefProfile> {
  return requireData(await transaction.get(getCollection(db, 'chefProfiles').doc(chefId)));
}

/** Saves the profile as `pending`, at the end of the verification queue, and notifies staff. */
export function submitProfile(
  transaction: Transaction,
  context: ServerContext,
  profile: Omit<ChefProfile, 'verification' | 'rejectReason' | 'submittedAt'>,
  recruiterIds: string[],
): void {
  const { db, now } = context;
  transaction.set(getCollection(db, 'chefProfiles').doc(profile.id), {
    ...profile,
    verification: 'pending',
    rejectReason: null,
    submittedAt: now,
  });
  addStaffNotifications(transaction, context, recruiterIds, {
    id: `submitted_${profile.id}_${now}`,
    type: 'verification',
    title: 'A chef is waiting',
    body: `${profile.fullName} is ready to verify.`,
    payload: { screen: 'verificationQueue' },
    subjectUserId: profile.id,
  });
}

/** Saves a chef's own edit, and submits the profile again if the edit affects what staff verified. */
export function saveProfileChanges(
  transaction: Transaction,
  context: ServerContext,
  profile: ChefProfile,
  changes: Partial<ChefProfile>,
  recruiterIds: string[],
): void {
  if (requiresReverification(profile, changes)) {
    submitProfile(transaction, context, { ...profile, ...changes }, recruiterIds);
  } else {
    transaction.update(getCollection(context.db, 'chefProfiles').doc(profile.id), {
      ...changes,
      rejectedSubmission: getRejectedSubmission(profile),
    });
  }
}
