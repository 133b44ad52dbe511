import type { Transaction } from 'firebase-admin/firestore';

import { buildPublicChefProfile } from '../../../domain/chefs/chef-profile';
import { MAX_MODULE_COUNT } from '../../../domain/learning/contracts';
import type { LearningModule } from '../../../domain/learning/module';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

export const MAX_REVIEW_COUNT = 10;

async function listCompletedModules(
  transaction: Transaction,
  { db }: Pick<ServerContext, 'db'>,
  chefId: string,
): Promise<LearningModule[]> {
  const completions = await transaction.get(
    getCollection(db, 'completions')
      .where('chefId', '==', chefId)
      .orderBy('completedAt', 'desc')
      .limit(MAX_MODULE_COUNT),
  );
  const modules = await Promise.all(
    listData(completions).map(({ moduleId }) => transaction.get(getCollection(db, 'modules').doc(moduleId))),
  );
  return modules.flatMap((snapshot) => snapshot.data() ?? []);
}

/**
 * The only writer of `publicChefProfiles`. It reads the current sources in a transaction and ignores
 * the event's data, so triggers can arrive late, twice or out of order.
 */
export async function refreshPublicChefProfile(
  context: Pick<ServerContext, 'db'>,
  chefId: string,
): Promise<void> {
  const { db } = context;
  const reference = getCollection(db, 'publicChefProfiles').doc(chefId);
  await db.runTransaction(async (transaction) => {
    const profile = (await transaction.get(getCollection(db, 'chefProfiles').doc(chefId))).data();
    if (!profile) {
      transaction.delete(reference);
      return;
    }
    const ratings = await transaction.get(
      getCollection(db, 'ratings')
        .where('chefId', '==', chefId)
        .orderBy('createdAt', 'desc')
        .limit(MAX_REVIEW_COUNT),
    );
    const modules = await listCompletedModules(transaction, context, chefId);
    transaction.set(reference, buildPublicChefProfile(profile, listData(ratings), modules));
  });
}
