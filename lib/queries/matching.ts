import { and, getDocsFromServer, limit, or, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { Booking } from '../../domain/bookings/booking';
import { buildFeedBounds, type FeedBounds, type FeedCriteria } from '../../domain/matching/feed/feed';
import { getCollection } from './collections';

/** Filters and "Show all" change only the values, so each sort needs one composite index. */
function buildFeedConstraints(bounds: FeedBounds) {
  return [
    where('acceptsApplications', '==', true),
    where('type', 'in', bounds.bookingTypes),
    where('levelRank', '<=', bounds.maxLevelRank),
    where('ratePence', '>=', bounds.minRatePence),
    where('startsAt', '<', bounds.startsBefore),
    where('endsAt', '>', bounds.endsAfter),
    or(where('endsAt', '>', bounds.startsOrEndsFrom), where('startsAt', '>=', bounds.startsOrEndsFrom)),
    where('lat', '>=', bounds.minLat),
    where('lat', '<=', bounds.maxLat),
    where('lng', '>=', bounds.minLng),
    where('lng', '<=', bounds.maxLng),
  ];
}

function buildSoonestJobsQuery(db: Firestore, bounds: FeedBounds, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    and(...buildFeedConstraints(bounds)),
    orderBy('startsAt', 'asc'),
    orderBy('lat', 'asc'),
    orderBy('lng', 'asc'),
    orderBy('ratePence', 'asc'),
    orderBy('levelRank', 'asc'),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

function buildBestPaidJobsQuery(db: Firestore, bounds: FeedBounds, limitCount: number) {
  return query(
    getCollection(db, 'bookings'),
    and(...buildFeedConstraints(bounds)),
    orderBy('ratePence', 'desc'),
    orderBy('startsAt', 'asc'),
    orderBy('lat', 'asc'),
    orderBy('lng', 'asc'),
    orderBy('levelRank', 'asc'),
    orderBy('endsAt', 'asc'),
    limit(limitCount),
  );
}

/** The box bounds this query. A limit would drop jobs by latitude and not by distance. */
function buildNearestJobsQuery(db: Firestore, bounds: FeedBounds) {
  return query(
    getCollection(db, 'bookings'),
    and(...buildFeedConstraints(bounds)),
    orderBy('lat', 'asc'),
    orderBy('lng', 'asc'),
    orderBy('startsAt', 'asc'),
    orderBy('ratePence', 'asc'),
    orderBy('levelRank', 'asc'),
    orderBy('endsAt', 'asc'),
  );
}

/** Returns null when no booking type is allowed, because an empty `in` list throws. */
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

export async function fetchFeedWindow(
  db: Firestore,
  criteria: FeedCriteria,
  windowSize: number,
): Promise<Booking[]> {
  const feedQuery = buildJobFeedQuery(db, criteria, windowSize);
  if (!feedQuery) return [];
  const { docs } = await getDocsFromServer(feedQuery);
  return docs.map((document) => document.data());
}
