import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { markSupportDoneContract } from '../../domain/messages/contracts';
import type { Thread } from '../../domain/messages/thread';
import { useGateways } from '../../lib/gateways/context';
import {
  buildBookingThreadsQuery,
  buildSupportInboxQuery,
  buildUnansweredThreadsQuery,
  buildUnreadReceiptsQuery,
} from '../../lib/queries/messages';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';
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

/** Returns the number of unread messages by thread id, for the latest `limitCount` threads that have any. */
export function useUnreadCounts(limitCount = MAX_UNREAD_THREAD_COUNT): Map<string, number> {
  const { db } = useGateways();
  const userId = useUser().id;
  const { data = [] } = useLiveQuery(
    ['unreadReceipts', userId, limitCount],
    buildUnreadReceiptsQuery(db, userId, limitCount),
  );
  return new Map(data.map(({ id, unreadCount }) => [id, unreadCount]));
}

export function useUnreadThreadCount(): number {
  return useUnreadCounts(MAX_BADGE_COUNT + 1).size;
}

export function useUnansweredThreadCount(): number {
  const { db } = useGateways();
  const { data } = useLiveQuery(['unansweredThreads'], buildUnansweredThreadsQuery(db, MAX_BADGE_COUNT + 1));
  return data?.length ?? 0;
}

export function useIsBookingCancelled({ bookingId }: Thread): boolean {
  return useLiveDocument('bookings', bookingId).data?.status === 'cancelled';
}

export function useMarkSupportDone() {
  return useCallable(markSupportDoneContract, { successMessage: 'Marked as done for the whole team' });
}
