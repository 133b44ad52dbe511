import { router, useLocalSearchParams } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { View } from 'react-native';

import { useSupportInbox, useUnansweredThreadCount, useUnreadCounts } from '../../hooks/messages/use-threads';
import { useOpenReportCount } from '../../hooks/moderation/use-reports';
import { ReportQueue } from '../moderation/ReportQueue';
import { Button } from '../shared/controls/Button';
import { SegmentedControl } from '../shared/controls/SegmentedControl';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { TabHeader } from '../shared/layout/TabHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ThreadRow } from './ThreadRow';

function SupportThreadList() {
  const inbox = useSupportInbox();
  const unreadCounts = useUnreadCounts();
  return (
    <LiveList
      list={inbox}
      skeleton="rows"
      emptyState={
        <EmptyState
          icon={LifeBuoy}
          title="No messages"
          description="When a chef or client writes to the team, it appears here."
        >
          <Button label="Verify chefs" variant="secondary" onPress={() => router.navigate('/staff/verify')} />
        </EmptyState>
      }
      renderItem={(thread, index) => {
        const isUnanswered = thread.supportStatus === 'unanswered';
        const isFirstOfSection = inbox.data?.[index - 1]?.supportStatus !== thread.supportStatus;
        return (
          <View className="gap-3">
            {isFirstOfSection && <SectionHeading title={isUnanswered ? 'Waiting for a reply' : 'Done'} />}
            <Card isFlush>
              {/* Once a colleague has answered, the thread needs nobody else's attention. */}
              <ThreadRow thread={thread} unreadCount={isUnanswered ? unreadCounts.get(thread.id) : 0} />
            </Card>
          </View>
        );
      }}
    />
  );
}

export function SupportInboxScreen() {
  const segment = useLocalSearchParams().segment === 'reports' ? 'reports' : 'messages';
  const setSegment = (value: typeof segment) => router.setParams({ segment: value });
  const segments = [
    { value: 'messages', label: 'Messages', count: useUnansweredThreadCount() },
    { value: 'reports', label: 'Reports', count: useOpenReportCount() },
  ] as const;
  return (
    <Screen
      header={
        <TabHeader title="Support">
          <SegmentedControl segments={segments} value={segment} onChange={setSegment} />
        </TabHeader>
      }
    >
      {segment === 'messages' ? (
        <SupportThreadList />
      ) : (
        <ReportQueue onShowMessages={() => setSegment('messages')} />
      )}
    </Screen>
  );
}
