import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';

import { useChefModules, type ChefModule } from '../../hooks/learning/use-modules';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { HeroCard } from '../shared/layout/HeroCard';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ModuleCard } from './ModuleCard';

const COMPLETED_BADGE = { label: 'Completed', tone: 'success', icon: Check } as const;
const OPEN_BADGE = { label: 'To read', tone: 'info' } as const;

function ProgressHero({ modules }: { modules: ChefModule[] }) {
  const completedCount = modules.filter(({ completedAt }) => completedAt !== null).length;
  const isFinished = completedCount === modules.length;
  return (
    <HeroCard gradient={isFinished ? 'success' : 'brand'}>
      <AppText variant="label" color="onFill">
        Modules completed
      </AppText>
      <AppText variant="figure" color="onFill">
        {completedCount} of {modules.length}
      </AppText>
      <View aria-hidden className="my-1.5 h-2 rounded-full bg-onFillShade">
        <View
          className="h-2 rounded-full bg-onFill"
          style={{ width: `${(100 * completedCount) / modules.length}%` }}
        />
      </View>
      <AppText variant="caption" color="onFill">
        {isFinished ? 'You have every badge. Nice work.' : 'Each one adds a badge to your profile.'}
      </AppText>
    </HeroCard>
  );
}

export function LearningScreen() {
  const modules = useChefModules();
  return (
    <Screen header={<ScreenHeader title="Learning" />}>
      <LiveList
        list={modules}
        header={modules.data?.length ? <ProgressHero modules={modules.data} /> : null}
        emptyState={
          <EmptyState
            icon={GraduationCap}
            title="No modules yet"
            description="Our recruiters’ short guides will appear here. Each earns a badge for your profile."
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
        renderItem={(learningModule) => {
          const isComplete = learningModule.completedAt !== null;
          return (
            <ModuleCard
              learningModule={learningModule}
              badge={isComplete ? COMPLETED_BADGE : OPEN_BADGE}
              isComplete={isComplete}
              onPress={() => router.navigate(`/chef/module/${learningModule.id}`)}
            />
          );
        }}
      />
    </Screen>
  );
}
