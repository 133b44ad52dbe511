import { savePerson } from '../accounts/people/save-person';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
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
  await db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, caller.id);
    // `syncChefName` could otherwise copy `fullName` after the deletion has anonymised the copies.
    if (caller.deletionRequestedAt !== null && fullName !== profile.fullName) {
      throw new RefusalError(
        'deletion_requested',
        `Chef ${caller.id} cannot change fullName during a deletion request`,
      );
    }
    saveProfileChanges(transaction, context, profile, { fullName }, recruiterIds);
    transaction.update(getCollection(db, 'users').doc(caller.id), { phone });
    savePerson(transaction, context, { ...caller, phone }, { fullName });
  });
}
