import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { useChefModules, useCompleteModule, type ChefModule } from '../../hooks/learning/use-modules';
import { Button } from '../shared/controls/Button';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { ModuleArticle } from './ModuleArticle';

function NextStepButton({ modules }: { modules: ChefModule[] }) {
  const nextModule = modules.find(({ completedAt }) => completedAt === null);
  if (!nextModule) return <Button label="Done" variant="secondary" onPress={navigateBack} />;
  return (
    <Button
      label="Next module"
      variant="secondary"
      onPress={() => router.replace(`/chef/module/${nextModule.id}`)}
    />
  );
}

/** The screen reads the cached list, so every listed module opens offline. */
export function ModuleScreen() {
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const modules = useChefModules();
  const completeModule = useCompleteModule();
  const { data = [] } = modules;
  const index = data.findIndex(({ id }) => id === moduleId);
  const learningModule = data[index];
  if (!learningModule) {
    return (
      <DocumentState
        title="Learning"
        documentQuery={{ ...modules, data: modules.isSynced ? null : undefined }}
      />
    );
  }

  // The list shows a completion at once, before the server has accepted it.
  const isComplete = learningModule.completedAt !== null && !completeModule.isPending;
  return (
    <Screen
      header={<ScreenHeader title="Learning" subtitle={`Module ${index + 1} of ${data.length}`} />}
      footer={
        isComplete ? (
          <NextStepButton modules={data} />
        ) : (
          <Button
            label="Mark as complete"
            icon={Check}
            offlineLabel="Reconnect to complete"
            isLoading={completeModule.isPending}
            onPress={() => completeModule.mutate(moduleId)}
          />
        )
      }
    >
      <ScrollContent>
        <ModuleArticle title={learningModule.title} body={learningModule.body} isComplete={isComplete} />
      </ScrollContent>
    </Screen>
  );
}
