import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { useGateways } from '../../lib/gateways/context';
import { markNotificationsRead } from '../../lib/mark-notifications-read';
import {
  buildBookingThreadsQuery,
  buildSupportInboxQuery,
  buildUnansweredThreadsQuery,
  buildUnreadReceiptsQuery,
} from '../../lib/queries/messages';
import { buildUnreadPayloadQuery } from '../../lib/queries/notifications';
import { saveReadReceipt } from '../../lib/read-receipt';
import { useUser } from '../auth/use-session';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

const MAX_UNREAD_THREAD_COUNT = 100;

export function useBookingThreads() {
  const { db } = useGateways();
  const userId = useUser().id;
  return usePagedQuery(['bookingThreads', userId], (limitCount) =>
    buildBookingThreadsQuery(db, userId, limitCount),
  );
}

export function useSupportInbox() {
  const { db } = useGateways();
  return usePagedQuery(['supportInbox'], (limitCount) => buildSupportInboxQuery(db, limitCount));
}

/** Returns the number of unread messages by thread id, for the threads that have any. */
export function useUnreadCounts(): Map<string, number> {
  const { db } = useGateways();
  const userId = useUser().id;
  const { data = [] } = useLiveQuery(
    ['unreadReceipts', userId],
    buildUnreadReceiptsQuery(db, userId, MAX_UNREAD_THREAD_COUNT),
  );
  return new Map(data.map(({ id, unreadCount }) => [id, unreadCount]));
}

/** The count on a chef's or client's Messages tab. */
export function useUnreadThreadCount(): number {
  return useUnreadCounts().size;
}

/** The count on the staff Support tab. */
export function useUnansweredThreadCount(): number {
  const { db } = useGateways();
  const { data } = useLiveQuery(['unansweredThreads'], buildUnansweredThreadsQuery(db, MAX_BADGE_COUNT + 1));
  return data?.length ?? 0;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the screen is visible, marks the thread and its notifications as read up to `readUntil`. */
export function useMarkThreadRead(threadId: string, readUntil: number | null): void {
  const { db, getCurrentTime } = useGateways();
  const userId = useUser().id;
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  // A query and not a mutation, because it waits for a connection and stops when the screen closes.
  useQuery({
    queryKey: ['markThreadRead', threadId, readUntil],
    async queryFn() {
      if (readUntil === null) return null;
      await saveReadReceipt(db, { userId, threadId, readUntil });
      await markNotificationsRead(
        (limitCount) =>
          buildUnreadPayloadQuery(db, { userId, payload: { screen: 'thread', threadId } }, limitCount),
        getCurrentTime(),
      );
      return readUntil;
    },
    enabled: isFocused && !isInBackground,
    gcTime: 0,
    retry: 3,
  });
}
