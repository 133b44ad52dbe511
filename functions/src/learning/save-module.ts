import type { Transaction } from 'firebase-admin/firestore';

import { MAX_MODULE_COUNT, type SaveModuleRequest } from '../../../domain/learning/contracts';
import type { LearningModule } from '../../../domain/learning/module';
import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { RETIREMENT_CHANGES } from './retire-module';

/** Returns undefined for a new module. A module with the id `editId` is the result of an earlier attempt. */
async function findEditedModule(
  transaction: Transaction,
  { db }: ServerContext,
  { moduleId, editId, baseUpdatedAt }: SaveModuleRequest,
): Promise<LearningModule | undefined> {
  const modules = getCollection(db, 'modules');
  const createdModule = (await transaction.get(modules.doc(editId))).data();
  const stored =
    createdModule ??
    (moduleId === null ? undefined : requireData(await transaction.get(modules.doc(moduleId))));
  if (stored && (stored.isRetired || (stored.updatedAt !== baseUpdatedAt && stored.lastEditId !== editId))) {
    throw new RefusalError(
      'module_changed',
      `Module ${stored.id} has updatedAt ${stored.updatedAt}, but baseUpdatedAt is ${baseUpdatedAt}`,
    );
  }
  return stored;
}

async function hasCompletions(transaction: Transaction, { db }: ServerContext, moduleId: string) {
  const query = getCollection(db, 'completions').where('moduleId', '==', moduleId).limit(1);
  return !(await transaction.get(query)).empty;
}

async function requireModuleCapacity(transaction: Transaction, { db }: ServerContext): Promise<void> {
  const query = getCollection(db, 'modules').where('isRetired', '==', false);
  const { count } = (await transaction.get(query.count())).data();
  if (count >= MAX_MODULE_COUNT) {
    throw new RefusalError(
      'module_limit_reached',
      `${count} modules exist; the limit is ${MAX_MODULE_COUNT}`,
    );
  }
}

/**
 * Creates or updates a module. Badges show its title, so a new title for a module that has completions
 * retires it and creates another.
 */
export function saveModule(request: SaveModuleRequest, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const { editId, title, body, isPublished } = request;
  const modules = getCollection(db, 'modules');
  return db.runTransaction(async (transaction) => {
    const stored = await findEditedModule(transaction, context, request);
    if (stored?.title === title && stored.body === body && stored.isPublished === isPublished) return;
    const changes = { title, body, isPublished, lastEditId: editId, updatedAt: now };
    if (!stored) {
      await requireModuleCapacity(transaction, context);
    } else if (stored.title === title || !(await hasCompletions(transaction, context, stored.id))) {
      transaction.update(modules.doc(stored.id), changes);
      return;
    } else if (stored.id === editId) {
      throw new RefusalError('module_changed', `Module ${editId} gained a completion during its edit`);
    } else {
      transaction.update(modules.doc(stored.id), RETIREMENT_CHANGES);
    }
    transaction.create(modules.doc(editId), { ...changes, id: editId, isRetired: false, createdAt: now });
  });
}
