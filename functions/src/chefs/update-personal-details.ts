import { savePerson } from '../accounts/people/save-person';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { listRecruiterIds } from '../notifications/add-notification';
import { readProfile, saveProfileChanges } from './profile-store';

/** The `syncChefProfile` trigger updates the copies of a changed name. */
export async function updatePersonalDetails(
  { fullName, phone }: { fullName: string; phone: string },
  context: CallerContext,
): Promise<void> {
  const { db, caller } = context;
  const recruiterIds = await listRecruiterIds(context);
  const userReference = getCollection(db, 'users').doc(caller.id);
  await db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, caller.id);
    const user = requireData(await transaction.get(userReference));
    // `syncChefName` could otherwise copy `fullName` after the deletion has anonymised the copies.
    if (user.deletionRequestedAt !== null && fullName !== profile.fullName) {
      throw new RefusalError(
        'deletion_requested',
        `Chef ${caller.id} cannot change fullName during a deletion request`,
      );
    }
    saveProfileChanges(transaction, context, profile, { fullName }, recruiterIds);
    transaction.update(userReference, { phone });
    savePerson(transaction, context, { ...user, phone }, { fullName });
  });
}
