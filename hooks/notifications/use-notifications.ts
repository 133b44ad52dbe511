import { useMutation } from '@tanstack/react-query';

import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import type { Notification, NotificationPayload } from '../../domain/notifications/notification';
import { useGateways } from '../../lib/gateways/context';
import { markNotificationsRead, markPayloadRead } from '../../lib/mark-notifications-read';
import { getDocumentReference } from '../../lib/queries/collections';
import { buildNotificationsQuery, buildUnreadNotificationsQuery } from '../../lib/queries/notifications';
import { writeToServer } from '../../lib/server-write';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';
import { useOpenPayload } from './use-open-payload';

/** Opening a notification works offline, so its write waits for a connection and reports no failure. */
const DEFERRED_WRITE_OPTIONS = { networkMode: 'online', retry: 3 } as const;

export function useNotifications() {
  const { db } = useGateways();
  const userId = useUser().id;
  return usePagedQuery(['notifications', userId], (limitCount) =>
    buildNotificationsQuery(db, userId, limitCount),
  );
}

/** Returns the newest unread notifications: enough for the bell's count. */
export function useUnreadNotifications() {
  const { db } = useGateways();
  const userId = useUser().id;
  return useLiveQuery(
    ['unreadNotifications', userId],
    buildUnreadNotificationsQuery(db, userId, MAX_BADGE_COUNT + 1),
  );
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (notification: Notification) => void {
  const { db, getCurrentTime } = useGateways();
  const openPayload = useOpenPayload();
  const markReadMutation = useMutation({
    ...DEFERRED_WRITE_OPTIONS,
    mutationFn: (id: string) =>
      writeToServer(db, (transaction) =>
        transaction.update(getDocumentReference(db, 'notifications', id), { readAt: getCurrentTime() }),
      ),
  });
  return ({ id, readAt, payload }) => {
    if (readAt === null) markReadMutation.mutate(id);
    openPayload(payload);
  };
}

/** A push has no notification id, so this marks the notifications that have its `payload`. */
export function useMarkPushRead(): (payload: NotificationPayload) => void {
  const { db, getCurrentTime } = useGateways();
  const userId = useUser().id;
  return useMutation({
    ...DEFERRED_WRITE_OPTIONS,
    mutationFn: (payload: NotificationPayload) => markPayloadRead(db, { userId, payload }, getCurrentTime()),
  }).mutate;
}

export function useMarkAllNotificationsRead() {
  const { db, getCurrentTime } = useGateways();
  const userId = useUser().id;
  const markAllRead = () =>
    markNotificationsRead(
      (limitCount) => buildUnreadNotificationsQuery(db, userId, limitCount),
      getCurrentTime(),
    );
  return useAction<void, void>(markAllRead, { successMessage: 'All marked as read' });
}
