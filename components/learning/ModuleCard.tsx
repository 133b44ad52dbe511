import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import type { LearningModule } from '../../domain/learning/module';
import { formatReadingTime, getModuleSummary } from '../../domain/learning/module-body';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { MetaItem } from '../shared/MetaItem';

interface ModuleCardProps {
  learningModule: LearningModule;
  badge: BadgeProps;
  isComplete?: boolean;
  onPress: () => void;
}

export function ModuleCard({
  learningModule: { title, body },
  badge,
  isComplete = false,
  onPress,
}: ModuleCardProps) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row gap-3">
        <IconTile icon={isComplete ? Award : BookOpen} tone={isComplete ? 'success' : 'brand'} isLarge />
        <View className="flex-1 gap-0.5">
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {getModuleSummary(body)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <MetaItem icon={Clock} text={formatReadingTime(body)} />
        <Badge {...badge} />
      </View>
    </Card>
  );
}
