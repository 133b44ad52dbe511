import { useMutation } from '@tanstack/react-query';
import { updateDoc } from 'firebase/firestore';

import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import type { Notification, NotificationPayload } from '../../domain/notifications/notification';
import { useGateways } from '../../lib/gateways/context';
import { markNotificationsRead } from '../../lib/mark-notifications-read';
import { openPath } from '../../lib/open-path';
import { getDocumentReference } from '../../lib/queries/collections';
import {
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
  buildUnreadPayloadQuery,
} from '../../lib/queries/notifications';
import { getNotificationPath } from '../../lib/routes';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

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

function useMarkNotificationRead() {
  const { db, getCurrentTime } = useGateways();
  return useAction((id: string) =>
    updateDoc(getDocumentReference(db, 'notifications', id), { readAt: getCurrentTime() }),
  );
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (notification: Notification) => void {
  const markRead = useMarkNotificationRead();
  return ({ id, readAt, payload }) => {
    if (readAt === null) markRead.mutate(id);
    openPath(getNotificationPath(payload));
  };
}

/** A push has no notification id, so this marks those with its `payload`. It waits for a connection. */
export function useMarkPushRead(): (payload: NotificationPayload) => void {
  const { db, getCurrentTime } = useGateways();
  const userId = useUser().id;
  return useMutation({
    mutationFn: (payload: NotificationPayload) =>
      markNotificationsRead(
        (limitCount) => buildUnreadPayloadQuery(db, { userId, payload }, limitCount),
        getCurrentTime(),
      ),
    networkMode: 'online',
    retry: 3,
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
