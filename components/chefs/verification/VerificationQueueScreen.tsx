import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { formatWaitTime, isVerificationOverdue } from '../../../domain/chefs/verification-queue';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatCount } from '../../../domain/core/text/format-text';
import { useVerificationQueue } from '../../../hooks/chefs/use-verification';
import { useNow } from '../../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../../shared/Avatar';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { Screen } from '../../shared/layout/Screen';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { StatStrip } from '../../shared/layout/StatStrip';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';

/** The figures come from the loaded page, so a count that may continue beyond it ends in `+`. */
function QueueStats({ chefs, hasMore, now }: { chefs: ChefProfile[]; hasMore: boolean; now: number }) {
  const [oldestChef] = chefs;
  if (!oldestChef) return null;
  const overdueCount = chefs.filter(({ submittedAt }) => isVerificationOverdue(submittedAt, now)).length;
  const formatLoadedCount = (count: number) =>
    hasMore && count === chefs.length ? `${count}+` : String(count);
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Waiting', value: formatLoadedCount(chefs.length) },
          {
            label: 'Over a day',
            value: formatLoadedCount(overdueCount),
            color: overdueCount > 0 ? 'accentText' : undefined,
          },
          { label: 'Longest wait', value: formatWaitTime(oldestChef.submittedAt, now) },
        ]}
      />
      <SectionHeading title="Oldest first" />
    </>
  );
}

function PendingChefCard({ chef, now }: { chef: ChefProfile; now: number }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card onPress={() => router.navigate(`/staff/verification/${chef.id}`)}>
      <View className="flex-row items-center gap-3">
        {!isNarrowScreen && <Avatar name={chef.fullName} />}
        <RowLabel
          title={chef.fullName}
          titleVariant="subheading"
          description={`${LEVEL_LABELS[chef.level]} · ${chef.postcode}`}
        />
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon={Clock}
          label={`Waiting ${formatWaitTime(chef.submittedAt, now)}`}
          tone={isVerificationOverdue(chef.submittedAt, now) ? 'accent' : 'neutral'}
        />
        {chef.rejectedSubmission && <Badge label="Resubmitted" tone="warning" />}
        {chef.shiftsCompleted > 0 && (
          <Badge label={`${formatCount(chef.shiftsCompleted, 'shift')} worked`} tone="success" />
        )}
        {chef.foodHygieneDocumentId !== null && <Badge label="Hygiene certificate" tone="info" />}
      </View>
    </Card>
  );
}

export function VerificationQueueScreen() {
  const queue = useVerificationQueue();
  const now = useNow();
  return (
    <Screen header={<TabHeader title="Verify chefs" />}>
      <LiveList
        list={queue}
        header={<QueueStats chefs={queue.data ?? []} hasMore={queue.hasMore} now={now} />}
        renderItem={(chef) => <PendingChefCard chef={chef} now={now} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title="Nobody’s waiting"
            description="New chefs appear here as soon as they send their profile."
          >
            <Button
              label="Go to interviews"
              variant="secondary"
              onPress={() => router.navigate('/staff/interviews')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
