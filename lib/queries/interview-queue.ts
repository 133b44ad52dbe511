import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { PENDING_APPLICATION_STATUSES } from '../../domain/models/application';
import { getCollection } from './collections';

/** Pending applications: urgent bookings first, then by start, which puts today's bookings next. */
export function buildInterviewQueueQuery(db: Firestore, isInterviewed: boolean, limitCount: number) {
  return query(
    getCollection(db, 'applications'),
    where('status', 'in', PENDING_APPLICATION_STATUSES),
    where('isInterviewed', '==', isInterviewed),
    orderBy('job.urgent', 'desc'),
    orderBy('job.startsAt'),
    limit(limitCount),
  );
}

/** A query and not a get, so that the listener stays open while the interview does not exist. */
export function buildApplicationInterviewQuery(db: Firestore, applicationId: string) {
  return query(getCollection(db, 'interviews'), where('id', '==', applicationId), limit(1));
}
