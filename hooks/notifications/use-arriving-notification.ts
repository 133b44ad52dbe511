import { useCallback, useState } from 'react';

import type { Notification } from '../../domain/notifications/notification';
import { useUnreadNotifications } from './use-notifications';

/** Returns the newest notification that arrived while the app was open, until it is dismissed or read. */
export function useArrivingNotification(): { notification: Notification | null; dismiss: () => void } {
  const { data, isSynced } = useUnreadNotifications();
  const newest = data?.[0];
  const newestCreatedAt = newest?.createdAt ?? 0;
  // Server times are compared with each other, so the device's clock has no effect.
  const [seenUntil, setSeenUntil] = useState<number | null>(null);
  if (seenUntil === null && isSynced) setSeenUntil(newestCreatedAt);
  const dismiss = useCallback(() => setSeenUntil(newestCreatedAt), [newestCreatedAt]);
  const isNew = seenUntil !== null && newestCreatedAt > seenUntil;
  return { notification: isNew && newest ? newest : null, dismiss };
}
