import { useClockQueueSync } from '../../hooks/use-clock-queue';
import { usePushSync } from '../../hooks/use-push';
import { NotificationBanner } from '../notifications/NotificationBanner';

/** What runs on every screen for as long as a user is signed in. */
export function SignedInServices() {
  usePushSync();
  useClockQueueSync();
  return <NotificationBanner />;
}
