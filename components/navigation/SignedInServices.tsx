import { usePushNavigation } from '../../hooks/notifications/use-push';
import { useClockQueueSync } from '../../hooks/shifts/use-clock-queue';
import { NotificationBanner } from '../notifications/NotificationBanner';

/** What runs on every screen for as long as a user is signed in. */
export function SignedInServices() {
  usePushNavigation();
  useClockQueueSync();
  return <NotificationBanner />;
}
