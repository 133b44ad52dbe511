import type { BankDetails } from '../../../../domain/chefs/bank-account';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { markUnpaidStatements } from '../../pay/payroll/bank-changes';
import { readProfile } from '../profile-store';
import { hasBankDetails, saveBankAccount } from './bank-account-store';

/** Overwrites the account under the same `bankRef`. The `emailBankChange` trigger then tells the chef. */
export async function updateBankDetails(details: BankDetails, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  await db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, caller.id);
    if (await hasBankDetails(transaction, context, profile, details)) return;
    await markUnpaidStatements(transaction, context, caller.id);
    transaction.update(getCollection(db, 'chefProfiles').doc(caller.id), {
      ...saveBankAccount(transaction, context, profile, details, now),
      bankDetailsChangedAt: now,
    });
    addAuditEntry(transaction, context, {
      action: 'bank_details_changed',
      actorId: caller.id,
      targetId: caller.id,
    });
  });
}
