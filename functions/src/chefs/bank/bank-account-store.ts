import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import type { BankDetails } from '../../../../domain/chefs/bank-account';
import type { ChefProfile } from '../../../../domain/chefs/chef-profile';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { decryptBankDetails, encryptBankDetails } from '../bank-encryption';

type AccountOwner = Pick<ChefProfile, 'id' | 'bankRef'>;

export async function hasBankDetails(
  transaction: Transaction,
  { db, gateways }: ServerContext,
  { bankRef }: AccountOwner,
  details: BankDetails,
): Promise<boolean> {
  const account = (await transaction.get(getCollection(db, 'bankAccounts').doc(bankRef))).data();
  if (!account) return false;
  try {
    return isDeepStrictEqual(decryptBankDetails(account, gateways.getSettings().bankEncryptionKey), details);
  } catch {
    // An account that no longer decrypts must stay replaceable.
    return false;
  }
}

/** Encrypts `details` into `bankAccounts/{bankRef}`, and returns the fields that the profile keeps. */
export function saveBankAccount(
  transaction: Transaction,
  { db, gateways }: ServerContext,
  { id: chefId, bankRef }: AccountOwner,
  details: BankDetails,
  unreportedChangeAt: number | null = null,
): Pick<ChefProfile, 'bankRef' | 'bankAccountLastDigits'> {
  const account = encryptBankDetails(
    { id: bankRef, chefId },
    details,
    gateways.getSettings().bankEncryptionKey,
  );
  transaction.set(getCollection(db, 'bankAccounts').doc(bankRef), { ...account, unreportedChangeAt });
  return { bankRef, bankAccountLastDigits: details.accountNumber.slice(-4) };
}
