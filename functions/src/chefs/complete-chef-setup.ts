import { randomUUID } from 'node:crypto';

import type * as z from 'zod';

import type { completeChefSetupContract } from '../../../domain/chefs/contracts';
import { getLevelRank } from '../../../domain/core/levels';
import { buildSupportThread } from '../../../domain/messages/thread';
import { savePerson } from '../accounts/people/save-person';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { hasFields } from '../core/has-fields';
import { RefusalError } from '../core/refusal';
import { resolveMatchPreferences } from '../matching/resolve-match-preferences';
import { listRecruiterIds } from '../notifications/add-notification';
import { hasBankDetails, saveBankAccount } from './bank/bank-account-store';
import { addDocument, decodeJpeg } from './document-store';
import { readProfile, submitProfile } from './profile-store';

/** A repeat changes nothing, and is refused if its values differ from the stored ones. */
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
  const answers = { fullName, ...experience, ...matchPreferences, rightToWorkDocumentId: documentId };
  const recruiterIds = await listRecruiterIds(context);

  await db.runTransaction(async (transaction) => {
    const userReference = getCollection(db, 'users').doc(id);
    const user = requireData(await transaction.get(userReference));
    if (user.hasCompletedSetup) {
      const storedProfile = await readProfile(transaction, context, id);
      const isRepeat =
        user.phone === phone &&
        hasFields(storedProfile, answers) &&
        (await hasBankDetails(transaction, context, storedProfile, bankDetails));
      if (isRepeat) return;
      throw new RefusalError('setup_already_saved', `Chef ${id} completed setup with other values`);
    }

    const bankFields = saveBankAccount(transaction, context, { id, bankRef: randomUUID() }, bankDetails);
    const profile = {
      id,
      ...answers,
      levelRank: getLevelRank(experience.level),
      ...bankFields,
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
    savePerson(transaction, context, { ...user, phone }, { fullName });
  });
}
