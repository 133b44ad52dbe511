import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';

export const RETIREMENT_CHANGES = { isRetired: true, isPublished: false };

/** The document stays, because badges show its title. */
export async function retireModule({ moduleId }: { moduleId: string }, { db }: ServerContext): Promise<void> {
  const reference = getCollection(db, 'modules').doc(moduleId);
  requireData(await reference.get());
  await reference.update(RETIREMENT_CHANGES);
}
