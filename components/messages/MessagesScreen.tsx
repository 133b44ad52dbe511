import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useUser } from '../../hooks/auth/use-session';
import { useBookingThreads, useUnreadCounts } from '../../hooks/messages/use-threads';
import { getStartPath } from '../../lib/routes';
import { Button } from '../shared/controls/Button';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { TabHeader } from '../shared/layout/TabHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { SupportCard } from './SupportCard';
import { ThreadRow } from './ThreadRow';

const EMPTY_STATE_TEXT = {
  chef: { description: 'Once a venue hires you, you can message them here.', action: 'Find a job' },
  client: { description: 'Once you hire a chef, you can message them here.', action: 'Go to bookings' },
};

export function MessagesScreen() {
  const user = useUser();
  const threads = useBookingThreads();
  const unreadCounts = useUnreadCounts();
  const isChef = user.role === 'chef';
  const { description, action } = isChef ? EMPTY_STATE_TEXT.chef : EMPTY_STATE_TEXT.client;
  return (
    <Screen header={<TabHeader title="Messages" />}>
      <LiveList
        list={threads}
        header={
          <>
            <SupportCard />
            {Boolean(threads.data?.length) && (
              <SectionHeading title={isChef ? 'Your venues' : 'Your chefs'} />
            )}
          </>
        }
        skeleton="rows"
        emptyState={
          <EmptyState icon={MessageCircle} title="No messages" description={description}>
            <Button label={action} variant="secondary" onPress={() => router.navigate(getStartPath(user))} />
          </EmptyState>
        }
        renderItem={(thread) => (
          <Card isFlush>
            <ThreadRow thread={thread} unreadCount={unreadCounts.get(thread.id)} />
          </Card>
        )}
      />
    </Screen>
  );
}
