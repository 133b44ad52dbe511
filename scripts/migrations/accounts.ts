import type { DocumentReference } from 'firebase-admin/firestore';

import { buildPerson } from '../../domain/accounts/person';
import type { User } from '../../domain/accounts/user';
import { readPersonNames, savePerson } from '../../functions/src/accounts/people/save-person';
import { getCollection, iteratePages } from '../../functions/src/core/firestore';
import { hasFields } from '../../functions/src/core/has-fields';
import type { Migration, MigrationContext } from './migration';

const PAGE_SIZE = 50;

/** Returns true if it wrote the user's entry in `people`. */
function indexUser(reference: DocumentReference<User>, context: MigrationContext): Promise<boolean> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    const names = user && (await readPersonNames(transaction, context, user));
    if (!user || !names) return false;
    const storedPerson = (await transaction.get(getCollection(db, 'people').doc(user.id))).data();
    if (hasFields(storedPerson, buildPerson(user, names))) return false;
    savePerson(transaction, context, user, names);
    return true;
  });
}

export const peopleSearchMigration: Migration = {
  name: 'people search entries',
  async run(context) {
    let changedCount = 0;
    for await (const page of iteratePages(getCollection(context.db, 'users'), PAGE_SIZE)) {
      const results = await Promise.all(page.map(({ ref }) => indexUser(ref, context)));
      changedCount += results.filter(Boolean).length;
    }
    return changedCount;
  },
};
