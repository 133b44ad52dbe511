import { retireModuleContract, saveModuleContract } from '../../../domain/learning/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { retireModule } from './retire-module';
import { saveModule } from './save-module';

export const learningFeature: Feature = {
  callables: [bindCallable(saveModuleContract, saveModule), bindCallable(retireModuleContract, retireModule)],
};
