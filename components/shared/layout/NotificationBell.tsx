import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { useUnreadNotifications } from '../../../hooks/notifications/use-notifications';
import { IconButton } from '../controls/IconButton';
import { formatBadgeCount } from '../CountBadge';

export function NotificationBell() {
  const unreadCount = useUnreadNotifications().data?.length ?? 0;
  const label = unreadCount > 0 ? `Notifications, ${formatBadgeCount(unreadCount)} unread` : 'Notifications';
  return (
    <IconButton
      icon={Bell}
      label={label}
      count={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
