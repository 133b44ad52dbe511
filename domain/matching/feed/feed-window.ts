/** A feed is one query, whose window doubles until it holds enough jobs. */
import type { Booking } from '../../bookings/booking';
import {
  compareInQueryOrder,
  evaluateJobs,
  isJobHiddenAsBusy,
  isJobListed,
  type FeedCriteria,
  type FeedJob,
} from './feed';

export const FIRST_PAGE_JOB_COUNT = 20;

const INITIAL_RADIUS_KM = 1;
/** Allows for results in the corners of the bounding box. */
const DOCUMENTS_PER_JOB = 1.5;

export interface FeedWindow {
  /** The query's results, in its order. */
  bookings: readonly Booking[];
  /** A radius in kilometres for the distance sort, and a document limit for the other sorts. */
  size: number;
}

export type WindowFetcher = (criteria: FeedCriteria, windowSize: number) => Promise<Booking[]>;

export function getInitialWindowSize({ filters }: FeedCriteria, requiredCount: number): number {
  return filters.sortKey === 'distance' ? INITIAL_RADIUS_KM : Math.ceil(requiredCount * DOCUMENTS_PER_JOB);
}

/** Returns null when `window` already covers every job. */
export function getNextWindowSize(
  { bookings, size }: FeedWindow,
  { chef, filters }: FeedCriteria,
): number | null {
  if (filters.sortKey !== 'distance') return bookings.length === size ? size * 2 : null;
  return size < chef.radiusKm ? Math.min(size * 2, chef.radiusKm) : null;
}

/**
 * True if no booking outside `window` can sort before `job`. This compares the current `nextStartsAt` of
 * `job` with the stored one of the window's last booking, which is a lower bound for every later booking.
 */
function isCoveredByWindow(job: FeedJob, { bookings, size }: FeedWindow, { filters }: FeedCriteria): boolean {
  if (filters.sortKey === 'distance') return job.match.distanceKm <= size;
  const lastBooking = bookings[size - 1];
  return lastBooking === undefined || compareInQueryOrder(job, lastBooking, filters.sortKey) <= 0;
}

/** Evaluates the bookings whose position in the feed is certain. The others wait for a larger window. */
export function evaluateWindow(
  window: FeedWindow,
  criteria: FeedCriteria,
  invitedBookings: readonly Booking[] = [],
): FeedJob[] {
  return evaluateJobs([...window.bookings, ...invitedBookings], criteria).filter(
    (job) => job.isInvited || isCoveredByWindow(job, window, criteria),
  );
}

/** Returns the window size to query next, or null when `window` lists `requiredCount` jobs or no more exist. */
export function chooseNextWindowSize(window: FeedWindow, criteria: FeedCriteria, requiredCount: number) {
  const listedCount = evaluateWindow(window, criteria).filter(isJobListed).length;
  return listedCount < requiredCount ? getNextWindowSize(window, criteria) : null;
}

/** Lists the ids of the `cachedBookings` that `window` would contain if they were still open. */
export function listClosedJobIds(
  cachedBookings: readonly Booking[],
  window: FeedWindow,
  criteria: FeedCriteria,
): string[] {
  const openIds = new Set(window.bookings.map(({ id }) => id));
  const absentBookings = cachedBookings.filter(({ id }) => !openIds.has(id));
  // The query ignores invitations, so it omits an invited job beyond the chef's level or radius.
  return evaluateJobs(absentBookings, { ...criteria, invitedBookingIds: [] })
    .filter((job) => (isJobListed(job) || isJobHiddenAsBusy(job)) && isCoveredByWindow(job, window, criteria))
    .map(({ id }) => id);
}

/** Pages without a listener. Returns at least `requiredCount` jobs, or all of them if fewer exist. */
export async function collectJobs(
  criteria: FeedCriteria,
  requiredCount: number,
  fetchWindow: WindowFetcher,
  size = getInitialWindowSize(criteria, requiredCount),
): Promise<FeedJob[]> {
  const window = { bookings: await fetchWindow(criteria, size), size };
  const nextSize = chooseNextWindowSize(window, criteria, requiredCount);
  return nextSize === null
    ? evaluateWindow(window, criteria).filter(isJobListed)
    : collectJobs(criteria, requiredCount, fetchWindow, nextSize);
}
