import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useArrivingNotification } from '../../hooks/notifications/use-arriving-notification';
import { useOpenNotification } from '../../hooks/notifications/use-notifications';
import { useTransientMessage } from '../../hooks/ui/use-transient-message';
import { getNotificationPath } from '../../lib/routes';
import { SHADOWS } from '../../lib/theme';
import { TopOverlay } from '../shared/overlays/TopOverlay';
import { NotificationCard } from './NotificationCard';

/** These screens show the notified change prominently, so a banner would repeat it. */
const BANNER_SUPPRESSING_SCREENS = ['thread', 'invoice'];

/** Shows a notification that arrives while the app is open, unless its content is already on screen. */
export function NotificationBanner() {
  const { notification, dismiss } = useArrivingNotification();
  const openNotification = useOpenNotification();
  const pathname = usePathname();
  const isAlreadyVisible =
    notification !== null &&
    (pathname === '/notifications' ||
      (BANNER_SUPPRESSING_SCREENS.includes(notification.payload.screen) &&
        pathname === getNotificationPath(notification.payload)));
  useEffect(() => {
    if (isAlreadyVisible) dismiss();
  }, [isAlreadyVisible, dismiss]);
  const isShown = notification !== null && !isAlreadyVisible;
  useTransientMessage(isShown ? `${notification.title}. ${notification.body}` : null, dismiss);
  if (!isShown) return null;
  return (
    <TopOverlay>
      <View role="status" className="rounded-card" style={SHADOWS.floating}>
        <NotificationCard
          notification={notification}
          onPress={() => {
            dismiss();
            openNotification(notification);
          }}
        />
      </View>
    </TopOverlay>
  );
}
