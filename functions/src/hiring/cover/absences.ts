import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';

/** For staff only. A contested no-show counts again only if staff uphold it. */
export async function countNoShows({ db }: Pick<ServerContext, 'db'>, chefId: string): Promise<number> {
  const query = getCollection(db, 'shifts')
    .where('chefId', '==', chefId)
    .where('status', '==', 'cancelled')
    .where('absenceKind', '==', 'no_show');
  return (await query.count().get()).data().count;
}
