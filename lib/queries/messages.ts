import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './collections';

export function buildBookingThreadsQuery(db: Firestore, userId: string, limitCount: number) {
  return query(
    getCollection(db, 'threads'),
    where('participantIds', 'array-contains', userId),
    where('kind', '==', 'booking'),
    where('hasMessages', '==', true),
    orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
}

/** In descending order, `unanswered` precedes `answered`. */
export function buildSupportInboxQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'threads'),
    where('kind', '==', 'support'),
    where('supportStatus', '!=', null),
    orderBy('supportStatus', 'desc'),
    orderBy('updatedAt', 'desc'),
    limit(limitCount),
  );
}

export function buildUnansweredThreadsQuery(db: Firestore, limitCount: number) {
  return query(
    getCollection(db, 'threads'),
    where('kind', '==', 'support'),
    where('supportStatus', '==', 'unanswered'),
    limit(limitCount),
  );
}

export function buildMessagesQuery(db: Firestore, threadId: string, limitCount: number) {
  return query(
    getCollection(db, 'messages', `threads/${threadId}`),
    orderBy('sentAt', 'desc'),
    limit(limitCount),
  );
}

export function buildOutboxMessageQuery(db: Firestore, threadId: string, outboxId: string) {
  return query(
    getCollection(db, 'messages', `threads/${threadId}`),
    where('outboxId', '==', outboxId),
    limit(1),
  );
}

export function buildUnreadReceiptsQuery(db: Firestore, userId: string, limitCount: number) {
  return query(
    getCollection(db, 'threadReadReceipts', `users/${userId}`),
    where('unreadCount', '>', 0),
    orderBy('lastReceivedAt', 'desc'),
    orderBy('unreadCount', 'desc'),
    limit(limitCount),
  );
}
