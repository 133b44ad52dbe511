import { retireModuleContract, saveModuleContract } from '../../domain/learning/contracts';
import { buildModuleCompletion, type LearningModule } from '../../domain/learning/module';
import { useGateways } from '../../lib/gateways/context';
import { getDocumentReference } from '../../lib/queries/collections';
import {
  buildAllModulesQuery,
  buildCompletionsQuery,
  buildPublishedModulesQuery,
} from '../../lib/queries/learning';
import { writeToServer } from '../../lib/server-write';
import { useUser } from '../auth/use-session';
import { mergeLiveData } from '../core/merge-live-data';
import { useAction, useCallable } from '../core/use-callable';
import type { LiveData } from '../core/use-live-data';
import { useLiveQuery } from '../core/use-live-query';

export interface ChefModule extends LearningModule {
  completedAt: number | null;
}

/** Returns the published modules, each with the time at which the signed-in chef completed it. */
export function useChefModules(): LiveData<ChefModule[]> {
  const { db } = useGateways();
  const chefId = useUser().id;
  const modules = useLiveQuery(['publishedModules'], buildPublishedModulesQuery(db));
  const completions = useLiveQuery(['completions', chefId], buildCompletionsQuery(db, chefId));
  return mergeLiveData(modules, completions, (publishedModules, chefCompletions) =>
    publishedModules.map((learningModule) => ({
      ...learningModule,
      completedAt:
        chefCompletions.find(({ moduleId }) => moduleId === learningModule.id)?.completedAt ?? null,
    })),
  );
}

export function useCompleteModule() {
  const { db, getCurrentTime } = useGateways();
  const chefId = useUser().id;
  return useAction(
    (moduleId: string) => {
      const completion = buildModuleCompletion(chefId, moduleId, getCurrentTime());
      const reference = getDocumentReference(db, 'completions', completion.id);
      return writeToServer(db, (transaction) => transaction.set(reference, completion));
    },
    { successMessage: 'Badge added to your profile' },
  );
}

export function useAllModules() {
  const { db } = useGateways();
  return useLiveQuery(['allModules'], buildAllModulesQuery(db));
}

export function useSaveModule() {
  return useCallable(saveModuleContract, { successMessage: 'Module saved', errorDisplay: 'inline' });
}

export function useRetireModule() {
  return useCallable(retireModuleContract, { successMessage: 'Module retired', errorDisplay: 'inline' });
}
