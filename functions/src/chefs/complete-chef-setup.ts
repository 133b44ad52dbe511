import { randomUUID } from 'node:crypto';

import type * as z from 'zod';

import type { completeChefSetupContract } from '../../../domain/chefs/contracts';
import { getLevelRank } from '../../../domain/core/levels';
import { buildSupportThread } from '../../../domain/messages/thread';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { resolveMatchPreferences } from '../matching/resolve-match-preferences';
import { listRecruiterIds } from '../notifications/add-notification';
import { addDocument, decodeJpeg } from './document-store';
import { saveBankAccount, submitProfile } from './profile-store';

/** A repeat changes nothing: it must not reset an existing profile's verification or ratings. */
export async function completeChefSetup(
  {
    details,
    experience,
    preferences,
    rightToWork,
    bankDetails,
  }: z.output<typeof completeChefSetupContract.schema>,
  context: CallerContext,
): Promise<void> {
  const { db, now } = context;
  const { id } = context.caller;
  const { fullName, phone } = details;
  const { documentId, jpegBase64 } = rightToWork.photo;
  const jpegBytes = decodeJpeg(jpegBase64);
  const matchPreferences = await resolveMatchPreferences(preferences, context);
  const recruiterIds = await listRecruiterIds(context);

  await db.runTransaction(async (transaction) => {
    const userReference = getCollection(db, 'users').doc(id);
    if (requireData(await transaction.get(userReference)).hasCompletedSetup) return;

    const bankFields = saveBankAccount(transaction, context, { id, bankRef: randomUUID() }, bankDetails);
    const profile = {
      id,
      fullName,
      ...experience,
      levelRank: getLevelRank(experience.level),
      ...matchPreferences,
      ...bankFields,
      rightToWorkDocumentId: documentId,
      foodHygieneDocumentId: null,
      receivesJobAlerts: true,
      ratingAvg: 0,
      ratingCount: 0,
      ratingScoreTotal: 0,
      shiftsCompleted: 0,
    };
    submitProfile(transaction, context, profile, recruiterIds);
    addDocument(transaction, context, { id: documentId, chefId: id, kind: 'right_to_work', jpegBytes });
    const thread = buildSupportThread({ id, role: 'chef', name: fullName }, now);
    transaction.set(getCollection(db, 'threads').doc(thread.id), thread);
    transaction.update(userReference, { phone, hasCompletedSetup: true });
  });
}
