import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Notification } from '../../domain/notifications/notification';
import { getCollection } from './collections';

export function buildNotificationsQuery(db: Firestore, userId: string, limitCount: number) {
  return query(
    getCollection(db, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(limitCount),
  );
}

export function buildUnreadNotificationsQuery(db: Firestore, userId: string, limitCount: number) {
  return query(
    getCollection(db, 'notifications'),
    where('userId', '==', userId),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
    limit(limitCount),
  );
}

export function buildUnreadPayloadQuery(
  db: Firestore,
  { userId, payload }: Pick<Notification, 'userId' | 'payload'>,
  limitCount: number,
) {
  return query(
    getCollection(db, 'notifications'),
    where('userId', '==', userId),
    where('readAt', '==', null),
    where('payload', '==', payload),
    limit(limitCount),
  );
}
