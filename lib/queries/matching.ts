import { getDocsFromServer, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { FeedCriteria } from '../../domain/matching/feed/feed';
import { buildFeedBounds, type FeedBounds } from '../../domain/matching/feed/feed-bounds';
import type { WindowFetcher } from '../../domain/matching/feed/feed-window';
import { getCollection } from './collections';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUE_COUNT = 30;

/** The controls change only the values in `bounds`, so each sort needs one composite index. */
function buildFeedConstraints(bounds: FeedBounds) {
  return [
    where('acceptsApplications', '==', true),
    where('type', 'in', bounds.bookingTypes),
    where('levelRank', '>=', bounds.minLevelRank),
    where('levelRank', '<=', bounds.maxLevelRank),
    where('ratePence', '>=', bounds.minRatePence),
    where('shiftStart', '>=', bounds.shiftStartFrom),
    where('shiftStart', '<', bounds.shiftStartBefore),
    where('nextStartsAt', '<', bounds.nextStartsBefore),
    where('relevantUntil', '>=', bounds.minRelevantUntil),
    where('lat', '>=', bounds.minLat),
    where('lat', '<=', bounds.maxLat),
    where('lng', '>=', bounds.minLng),
    where('lng', '<=', bounds.maxLng),
  ];
}

/** The order must equal that of `compareInQueryOrder`. */
function buildSoonestJobsQuery(db: Firestore, bounds: FeedBounds, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    ...buildFeedConstraints(bounds),
    orderBy('nextStartsAt'),
    orderBy('lat'),
    orderBy('lng'),
    orderBy('ratePence'),
    orderBy('levelRank'),
    orderBy('shiftStart'),
    orderBy('relevantUntil'),
    limit(limitCount),
  );
}

/** The order must equal that of `compareInQueryOrder`. */
function buildBestPaidJobsQuery(db: Firestore, bounds: FeedBounds, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    ...buildFeedConstraints(bounds),
    orderBy('ratePence', 'desc'),
    orderBy('nextStartsAt'),
    orderBy('lat'),
    orderBy('lng'),
    orderBy('levelRank'),
    orderBy('shiftStart'),
    orderBy('relevantUntil'),
    limit(limitCount),
  );
}

/** The bounding box bounds this query. A limit would drop jobs by latitude and not by distance. */
function buildNearestJobsQuery(db: Firestore, bounds: FeedBounds) {
  return query(
    getCollection(db, 'bookings'),
    ...buildFeedConstraints(bounds),
    orderBy('lat'),
    orderBy('lng'),
    orderBy('nextStartsAt'),
    orderBy('ratePence'),
    orderBy('levelRank'),
    orderBy('shiftStart'),
    orderBy('relevantUntil'),
  );
}

/** Returns null when `criteria` allows no booking type, because an empty `in` list throws. */
export function buildJobFeedQuery(db: Firestore, criteria: FeedCriteria, windowSize: number) {
  const { sortKey } = criteria.filters;
  const bounds = buildFeedBounds(criteria, sortKey === 'distance' ? windowSize : criteria.chef.radiusKm);
  if (bounds.bookingTypes.length === 0) return null;
  switch (sortKey) {
    case 'startTime':
      return buildSoonestJobsQuery(db, bounds, windowSize);
    case 'rate':
      return buildBestPaidJobsQuery(db, bounds, windowSize);
    case 'distance':
      return buildNearestJobsQuery(db, bounds);
  }
}

export function createWindowFetcher(db: Firestore): WindowFetcher {
  return async (criteria, windowSize) => {
    const feedQuery = buildJobFeedQuery(db, criteria, windowSize);
    if (!feedQuery) return [];
    const { docs } = await getDocsFromServer(feedQuery);
    return docs.map((document) => document.data());
  };
}

/** Returns null for no `bookingIds`. */
export function buildOpenBookingsQuery(db: Firestore, bookingIds: readonly string[]) {
  if (bookingIds.length === 0) return null;
  return query(
    getCollection(db, 'bookings'),
    where('acceptsApplications', '==', true),
    where('id', 'in', bookingIds),
    limit(bookingIds.length),
  );
}

export function buildJobApplicationsQuery(db: Firestore, chefId: string, bookingIds: readonly string[]) {
  return query(
    getCollection(db, 'applications'),
    where('chefId', '==', chefId),
    where('bookingId', 'in', bookingIds),
    limit(bookingIds.length),
  );
}
