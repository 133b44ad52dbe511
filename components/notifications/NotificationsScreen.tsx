import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import { getLondonDate } from '../../domain/core/london-time';
import { formatRelativeDate } from '../../domain/core/text/format-dates';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useToday } from '../../hooks/core/use-now';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotifications,
} from '../../hooks/notifications/use-notifications';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { Button } from '../shared/controls/Button';
import { IconButton } from '../shared/controls/IconButton';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { NotificationCard } from './NotificationCard';
import { PushPermissionNotice } from './PushPermissionNotice';

function MarkAllReadButton() {
  const markAllRead = useMarkAllNotificationsRead();
  const isNarrowScreen = useIsNarrowScreen();
  const isOnline = useIsOnline();
  if (!useUnreadNotifications().data?.length) return null;
  if (isNarrowScreen) {
    return (
      <IconButton
        icon={CheckCheck}
        label="Mark all read"
        isDisabled={!isOnline || markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
      />
    );
  }
  return (
    <Button
      label="Mark all read"
      isDisabled={!isOnline}
      variant="text"
      isCompact
      className="-mx-4"
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );
}

export function NotificationsScreen() {
  const notifications = useNotifications();
  const openNotification = useOpenNotification();
  const today = useToday();
  return (
    <Screen header={<ScreenHeader title="Notifications" action={<MarkAllReadButton />} />}>
      <LiveList
        list={notifications}
        header={<PushPermissionNotice />}
        skeleton="rows"
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            description="News about your jobs, shifts and pay will appear here."
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
        renderItem={(notification, index) => {
          const date = getLondonDate(notification.createdAt);
          const previous = notifications.data?.[index - 1];
          const isFirstOfDay = !previous || getLondonDate(previous.createdAt) !== date;
          return (
            <View className="gap-3">
              {isFirstOfDay && <SectionHeading title={formatRelativeDate(date, today)} />}
              <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
            </View>
          );
        }}
      />
    </Screen>
  );
}
