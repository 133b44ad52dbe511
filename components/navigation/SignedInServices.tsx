import { usePushNavigation } from '../../hooks/notifications/use-push';
import { useClockQueueSync } from '../../hooks/shifts/use-clock-queue';
import { NotificationBanner } from '../notifications/NotificationBanner';

/** Mounts the subscriptions and the banner that stay active while a user is signed in. */
export function SignedInServices() {
  usePushNavigation();
  useClockQueueSync();
  return <NotificationBanner />;
}
