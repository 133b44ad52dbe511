import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useUser } from '../../hooks/auth/use-session';
import { useBookingThreads, useUnreadCounts } from '../../hooks/messages/use-threads';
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
  chef: {
    description: 'Once a venue hires you, open the shift to message them.',
    action: 'Go to my shifts',
    path: '/chef/shifts',
  },
  client: {
    description: 'Once you hire a chef, open the booking to message them.',
    action: 'Go to bookings',
    path: '/client/bookings',
  },
} as const;

export function MessagesScreen() {
  const threads = useBookingThreads();
  const unreadCounts = useUnreadCounts();
  const isChef = useUser().role === 'chef';
  const { description, action, path } = isChef ? EMPTY_STATE_TEXT.chef : EMPTY_STATE_TEXT.client;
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
            <Button label={action} variant="secondary" onPress={() => router.navigate(path)} />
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
