import { DAY_MS } from '../../domain/core/durations';
import { buildModuleCompletion } from '../../domain/learning/module';
import type { ServerContext } from '../../functions/src/core/context';
import { buildModule } from '../builders/messages';
import { SEED_DRAFT_MODULE_TEXT, SEED_MODULE_TEXTS } from './module-texts';
import { saveDocuments } from './writers/document-writers';

export async function seedLearning(context: ServerContext): Promise<void> {
  const { now } = context;
  await saveDocuments(context, 'modules', [
    ...SEED_MODULE_TEXTS.map((text, index) => buildModule(now - (60 - index) * DAY_MS, text)),
    buildModule(now - DAY_MS, { ...SEED_DRAFT_MODULE_TEXT, isPublished: false }),
  ]);
  await saveDocuments(context, 'completions', [
    buildModuleCompletion('amara', 'allergens', now - 20 * DAY_MS),
    buildModuleCompletion('amara', 'temperatures', now - 6 * DAY_MS),
    ...SEED_MODULE_TEXTS.map(({ id }) => buildModuleCompletion('tomasz', id, now - 30 * DAY_MS)),
  ]);
}
