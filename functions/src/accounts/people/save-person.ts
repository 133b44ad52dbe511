import type { Transaction } from 'firebase-admin/firestore';

import { buildPerson, type PersonNames } from '../../../../domain/accounts/person';
import type { User } from '../../../../domain/accounts/user';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';

/** Call it in every transaction that changes a name, a phone number or a suspension. */
export function savePerson(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  user: User,
  names: PersonNames,
): void {
  transaction.set(getCollection(db, 'people').doc(user.id), buildPerson(user, names));
}

/** Returns undefined for a recruiter, and for an account that has no profile or business. */
export async function readPersonNames(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  { id, role }: User,
): Promise<PersonNames | undefined> {
  const snapshot =
    role === 'chef'
      ? await transaction.get(getCollection(db, 'chefProfiles').doc(id))
      : await transaction.get(getCollection(db, 'clients').doc(id));
  return snapshot.data();
}
