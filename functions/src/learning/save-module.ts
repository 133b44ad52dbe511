import { MAX_MODULE_COUNT, type SaveModuleRequest } from '../../../domain/learning/contracts';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';

/** Creates or replaces a module. An edit of an outdated version is refused, so that it overwrites nobody's work. */
export function saveModule(
  { moduleId, title, body, isPublished, baseUpdatedAt }: SaveModuleRequest,
  { db, now }: ServerContext,
): Promise<void> {
  const reference = getCollection(db, 'modules').doc(moduleId);
  return db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const isRepeat = stored?.title === title && stored.body === body && stored.isPublished === isPublished;
    if (isRepeat) return;
    if (stored && stored.updatedAt !== baseUpdatedAt) {
      throw new RefusalError(
        'module_changed',
        `Module ${moduleId} has updatedAt ${stored.updatedAt}, but baseUpdatedAt is ${baseUpdatedAt}`,
      );
    }
    if (!stored) {
      const { count } = (await transaction.get(getCollection(db, 'modules').count())).data();
      if (count >= MAX_MODULE_COUNT) {
        throw new RefusalError('module_limit_reached', `${count} modules exist already`);
      }
    }
    const createdAt = stored?.createdAt ?? now;
    transaction.set(reference, { id: moduleId, title, body, isPublished, createdAt, updatedAt: now });
  });
}
