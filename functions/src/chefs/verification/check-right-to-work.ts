import type { Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../../domain/chefs/chef-profile';
import { countShiftsAfterExpiry, formatExpiryDate } from '../../../../domain/chefs/right-to-work';
import { buildRejectedSubmission } from '../../../../domain/chefs/verification';
import { getDayStart, getLondonDate } from '../../../../domain/core/london-time';
import { formatCount } from '../../../../domain/core/text/format-text';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import {
  addNotification,
  addStaffNotifications,
  listRecruiterIds,
} from '../../notifications/add-notification';

const MAX_CHEFS_PER_RUN = 50;

const STAGE_TEXTS = {
  expiring: { verb: 'expires', chefBody: 'Send a new document before then to keep working.' },
  expired: { verb: 'expired', chefBody: 'Send a new document to apply for jobs again.' },
};

interface DueChef {
  profile: ChefProfile;
  expiresOn: string;
  stage: keyof typeof STAGE_TEXTS;
}

function getNotificationId({ profile, expiresOn, stage }: DueChef): string {
  return `right-to-work-${stage}_${profile.id}_${expiresOn}`;
}

function describeExpiry({ expiresOn, stage }: DueChef): string {
  return `right to work ${STAGE_TEXTS[stage].verb} on ${formatExpiryDate(expiresOn)}`;
}

function addChefNotification(transaction: Transaction, context: ServerContext, dueChef: DueChef): void {
  addNotification(transaction, context, {
    id: getNotificationId(dueChef),
    userId: dueChef.profile.id,
    type: 'verification',
    title: `Your ${describeExpiry(dueChef)}`,
    body: STAGE_TEXTS[dueChef.stage].chefBody,
    payload: { screen: 'profile' },
    subjectUserId: null,
  });
}

function addRecruiterNotifications(
  transaction: Transaction,
  context: ServerContext,
  dueChef: DueChef,
  recruiterIds: string[],
): void {
  const { profile, expiresOn } = dueChef;
  const shiftCount = countShiftsAfterExpiry(profile, expiresOn, context.now);
  addStaffNotifications(transaction, context, recruiterIds, {
    id: getNotificationId(dueChef),
    type: 'verification',
    title: `${profile.fullName}’s ${describeExpiry(dueChef)}`,
    body: `They hold ${shiftCount === 0 ? 'no shifts' : formatCount(shiftCount, 'shift')} after that date.`,
    payload: { screen: 'person', userId: profile.id },
    subjectUserId: profile.id,
  });
}

function buildStageChanges({ profile, expiresOn, stage }: DueChef): Partial<ChefProfile> {
  if (stage === 'expiring') return { rightToWorkDueAt: getDayStart(expiresOn) };
  const reason = `Your right-to-work document expired on ${formatExpiryDate(expiresOn)}.`;
  return {
    rightToWorkDueAt: null,
    verification: 'rejected',
    rejectReason: reason,
    rejectedSubmission: buildRejectedSubmission(profile, reason),
  };
}

function checkChef(chefId: string, recruiterIds: string[], context: ServerContext): Promise<void> {
  const { db, now } = context;
  const reference = getCollection(db, 'chefProfiles').doc(chefId);
  return db.runTransaction(async (transaction) => {
    const profile = (await transaction.get(reference)).data();
    if (!profile?.rightToWorkExpiresOn || !profile.rightToWorkDueAt || profile.rightToWorkDueAt > now) return;
    const expiresOn = profile.rightToWorkExpiresOn;
    const dueChef: DueChef = {
      profile,
      expiresOn,
      stage: getLondonDate(now) < expiresOn ? 'expiring' : 'expired',
    };
    const document = await transaction.get(getCollection(db, 'documents').doc(profile.rightToWorkDocumentId));
    const hasNewDocument = profile.verification !== 'verified' && !document.data()?.approval;

    // A chef who has already sent a new document keeps their status, and is not asked for another.
    const changes = buildStageChanges(dueChef);
    transaction.update(reference, hasNewDocument ? { rightToWorkDueAt: changes.rightToWorkDueAt } : changes);
    if (!hasNewDocument) addChefNotification(transaction, context, dueChef);
    addRecruiterNotifications(transaction, context, dueChef, recruiterIds);
  });
}

/** Reminds a chef and staff of an expiry, and on its date ends the chef's verification. */
export async function checkRightToWork(context: ServerContext): Promise<void> {
  const dueChefs = await getCollection(context.db, 'chefProfiles')
    .where('rightToWorkDueAt', '<=', context.now)
    .orderBy('rightToWorkDueAt')
    .limit(MAX_CHEFS_PER_RUN)
    .select()
    .get();
  if (dueChefs.empty) return;
  const recruiterIds = await listRecruiterIds(context);
  await Promise.all(dueChefs.docs.map(({ id }) => checkChef(id, recruiterIds, context)));
}
