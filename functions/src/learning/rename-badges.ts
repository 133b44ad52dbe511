import type { LearningModule } from '../../../domain/learning/module';
import { refreshPublicChefProfile } from '../chefs/public-profile';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import type { DocumentChange } from '../core/trigger';

/** A public profile holds a copy of each completed module's title. */
export async function renameBadges(
  { before, after }: DocumentChange<LearningModule>,
  context: ServerContext,
): Promise<void> {
  if (!before || !after || before.title === after.title) return;
  const completions = getCollection(context.db, 'completions').where('moduleId', '==', after.id);
  for await (const page of iteratePages(completions)) {
    await Promise.all(page.map((completion) => refreshPublicChefProfile(context, completion.data().chefId)));
  }
}
