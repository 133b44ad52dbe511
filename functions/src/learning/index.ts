import { saveModuleContract } from '../../../domain/learning/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindWriteTrigger } from '../core/trigger';
import { renameBadges } from './rename-badges';
import { saveModule } from './save-module';

export const learningFeature: Feature = {
  callables: [bindCallable(saveModuleContract, saveModule)],
  triggers: [bindWriteTrigger('renameBadges', 'modules/{moduleId}', renameBadges)],
};
