import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';

import type { LearningModule } from '../../domain/learning/module';
import { useAllModules } from '../../hooks/learning/use-modules';
import { Button } from '../shared/controls/Button';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { StatStrip } from '../shared/layout/StatStrip';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ModuleCard } from './ModuleCard';

const PUBLISHED_BADGE = { label: 'Published', tone: 'success', icon: Check } as const;
const DRAFT_BADGE = { label: 'Draft' };

function ModuleStats({ modules }: { modules: LearningModule[] }) {
  const publishedCount = modules.filter(({ isPublished }) => isPublished).length;
  return (
    <StatStrip
      stats={[
        { label: 'Published', value: String(publishedCount), color: 'successText' },
        { label: 'In draft', value: String(modules.length - publishedCount) },
      ]}
    />
  );
}

export function StaffModulesScreen() {
  const modules = useAllModules();
  return (
    <Screen
      header={<ScreenHeader title="Learning modules" />}
      footer={
        <Button label="Write a module" icon={Plus} onPress={() => router.navigate('/staff/module/new')} />
      }
    >
      <LiveList
        list={modules}
        header={modules.data?.length ? <ModuleStats modules={modules.data} /> : null}
        emptyState={
          <EmptyState
            icon={GraduationCap}
            title="No modules yet"
            description="Write a short guide. Chefs who finish it get a badge on their profile."
          />
        }
        renderItem={(learningModule) => (
          <ModuleCard
            learningModule={learningModule}
            badge={learningModule.isPublished ? PUBLISHED_BADGE : DRAFT_BADGE}
            onPress={() => router.navigate(`/staff/module/${learningModule.id}`)}
          />
        )}
      />
    </Screen>
  );
}
