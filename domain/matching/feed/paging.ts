/**
 * A feed is one query whose window doubles until it holds enough jobs. The window size is a radius
 * in kilometres for the distance sort, and a document limit for the other sorts.
 */
import type { Booking } from '../../bookings/booking';
import { selectJobs, type FeedCriteria, type FeedJob } from './feed';

export const FIRST_PAGE_JOB_COUNT = 20;

const INITIAL_LIMIT = 30;
const INITIAL_RADIUS_KM = 1;

export interface FeedPage {
  jobs: FeedJob[];
  /** Null when the window already covers every job. */
  nextWindowSize: number | null;
}

export function getInitialWindowSize({ filters }: FeedCriteria): number {
  return filters.sortKey === 'distance' ? INITIAL_RADIUS_KM : INITIAL_LIMIT;
}

/** `bookings` is the result of the feed query for `windowSize`. */
export function buildFeedPage(
  bookings: readonly Booking[],
  criteria: FeedCriteria,
  windowSize: number,
): FeedPage {
  const jobs = selectJobs(bookings, criteria);
  if (criteria.filters.sortKey !== 'distance') {
    return { jobs, nextWindowSize: bookings.length === windowSize ? windowSize * 2 : null };
  }
  const { radiusKm } = criteria.chef;
  return {
    // A job in a corner of the box waits for a larger window, because a nearer one may lie outside the box.
    jobs: jobs.filter((job) => job.match.distanceKm <= windowSize),
    nextWindowSize: windowSize < radiusKm ? Math.min(windowSize * 2, radiusKm) : null,
  };
}

/** Returns the window to query next, or null when `page` has `requiredCount` jobs or no more exist. */
export function chooseNextWindowSize(page: FeedPage, requiredCount: number): number | null {
  return page.jobs.length < requiredCount ? page.nextWindowSize : null;
}

/** Pages without a listener. Returns at least `requiredCount` jobs, or all of them if fewer exist. */
export async function collectJobs(
  criteria: FeedCriteria,
  requiredCount: number,
  fetchWindow: (windowSize: number) => Promise<Booking[]>,
  windowSize = getInitialWindowSize(criteria),
): Promise<FeedJob[]> {
  const page = buildFeedPage(await fetchWindow(windowSize), criteria, windowSize);
  const nextWindowSize = chooseNextWindowSize(page, requiredCount);
  return nextWindowSize === null
    ? page.jobs
    : collectJobs(criteria, requiredCount, fetchWindow, nextWindowSize);
}
