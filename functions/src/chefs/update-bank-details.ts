import type { BankDetails } from '../../../domain/chefs/bank-account';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { readProfile, saveBankAccount } from './profile-store';

/** Overwrites the account under the same `bankRef`, so no earlier details remain. */
export async function updateBankDetails(details: BankDetails, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, caller.id);
    const bankFields = saveBankAccount(transaction, context, profile, details);
    transaction.update(getCollection(db, 'chefProfiles').doc(caller.id), bankFields);
  });
}
