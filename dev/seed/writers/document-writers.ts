import type { Client } from '../../../domain/accounts/client';
import type { User } from '../../../domain/accounts/user';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import type { CollectionName, DocumentTypes } from '../../../domain/core/collections';
import { buildSupportThread } from '../../../domain/messages/thread';
import { encryptBankDetails } from '../../../functions/src/chefs/bank-encryption';
import type { ServerContext } from '../../../functions/src/core/context';
import { getCollection } from '../../../functions/src/core/firestore';
import { buildUser } from '../../builders/accounts';
import { saveAccount } from '../../builders/save-account';

export async function saveDocuments<Name extends CollectionName>(
  { db }: Pick<ServerContext, 'db'>,
  collectionName: Name,
  documents: (DocumentTypes[Name] & { id: string })[],
): Promise<void> {
  const batch = db.batch();
  for (const document of documents) batch.set(getCollection(db, collectionName).doc(document.id), document);
  await batch.commit();
}

/** Writes the account, profile, bank details and support thread, as chef setup does. */
export async function saveChef(
  context: ServerContext,
  profile: ChefProfile,
  userOverrides: Partial<User> = {},
): Promise<void> {
  const { id, fullName, bankRef, bankAccountLastDigits } = profile;
  const bankDetails = {
    accountName: fullName,
    sortCode: '040004',
    accountNumber: `0012${bankAccountLastDigits}`,
  };
  const { bankEncryptionKey } = context.gateways.getSettings();
  await Promise.all([
    saveAccount(context, buildUser({ id, role: 'chef', ...userOverrides })),
    saveDocuments(context, 'chefProfiles', [profile]),
    saveDocuments(context, 'bankAccounts', [
      encryptBankDetails({ id: bankRef, chefId: id }, bankDetails, bankEncryptionKey),
    ]),
    saveDocuments(context, 'threads', [
      buildSupportThread({ id, role: 'chef', name: fullName }, context.now),
    ]),
  ]);
}

/** Writes the account, business and support thread, as client setup does. */
export async function saveClient(
  context: ServerContext,
  client: Client,
  userOverrides: Partial<User> = {},
): Promise<void> {
  const { id, businessName } = client;
  await Promise.all([
    saveAccount(context, buildUser({ id, role: 'client', ...userOverrides })),
    saveDocuments(context, 'clients', [client]),
    saveDocuments(context, 'threads', [
      buildSupportThread({ id, role: 'client', name: businessName }, context.now),
    ]),
  ]);
}
