/** Which jobs a feed shows. `buildFeedBounds` narrows the query to a superset, and `selectJobs` decides. */
import type { Booking } from '../../bookings/booking';
import { isAcceptingApplications } from '../../bookings/booking-changes';
import { buildShiftSchedule } from '../../bookings/schedule';
import { addDays } from '../../core/calendar';
import { calculateBoundingBox, type BoundingBox } from '../../core/geo';
import { getLevelRank } from '../../core/levels';
import { getLondonDate, getLondonInstant } from '../../core/london-time';
import { BOOKING_TYPES, getWorkType, type BookingType } from '../../core/work-types';
import { evaluateMatch, type MatchPreferences, type MatchResult } from '../matching';
import type { JobFilters, JobSortKey } from './filters';

export interface FeedCriteria {
  chef: MatchPreferences;
  filters: JobFilters;
  now: number;
}

export interface FeedJob extends Booking {
  match: MatchResult;
}

export interface FeedBounds extends BoundingBox {
  /** Empty when the work type filter excludes every type that the chef asked for. */
  bookingTypes: BookingType[];
  maxLevelRank: number;
  minRatePence: number;
  startsBefore: number;
  endsAfter: number;
  /** Bounds `endsAt` or `startsAt`, because a permanent role's listing can expire before its start date. */
  startsOrEndsFrom: number;
}

const getDayStart = (date: string) => getLondonInstant(date, '00:00');

/** Drops the fields of a profile that do not affect matching, so that the result can be a cache key. */
export function pickMatchPreferences(profile: MatchPreferences): MatchPreferences {
  const { level, lat, lng, radiusKm, workTypes, minRatePence } = profile;
  return { level, lat, lng, radiusKm, workTypes, minRatePence };
}

/** Time bounds are whole days, so the query stays the same while `now` moves within a day. */
export function buildFeedBounds({ chef, filters, now }: FeedCriteria, radiusKm: number): FeedBounds {
  const bookingTypes = BOOKING_TYPES.filter(
    (type) =>
      (filters.workType === null || filters.workType === getWorkType(type)) &&
      (!filters.isMatchesOnly || chef.workTypes.includes(getWorkType(type))),
  );
  const today = getLondonDate(now);
  return {
    ...calculateBoundingBox(chef, radiusKm),
    bookingTypes,
    maxLevelRank: getLevelRank(chef.level),
    minRatePence: Math.max(filters.minRatePence ?? 0, filters.isMatchesOnly ? chef.minRatePence : 0),
    startsBefore: filters.date === null ? Number.MAX_SAFE_INTEGER : getDayStart(addDays(filters.date, 1)),
    endsAfter: getDayStart(today),
    startsOrEndsFrom: getDayStart(filters.date ?? today),
  };
}

function isWorkedOn(booking: Booking, date: string): boolean {
  if (booking.type === 'perm') return booking.startDate === date;
  return buildShiftSchedule(booking).some((shift) => shift.date === date);
}

function isJobListed(job: FeedJob, { filters, now }: FeedCriteria): boolean {
  const { isMatch, failedCriteria } = job.match;
  const isWithinReach = !failedCriteria.includes('level') && !failedCriteria.includes('distance');
  return (
    isAcceptingApplications(job, now) &&
    (filters.isMatchesOnly ? isMatch : isWithinReach) &&
    (filters.workType === null || getWorkType(job.type) === filters.workType) &&
    (filters.minRatePence === null || job.ratePence >= filters.minRatePence) &&
    (filters.date === null || isWorkedOn(job, filters.date))
  );
}

const COMPARATORS: Record<JobSortKey, (first: FeedJob, second: FeedJob) => number> = {
  startTime: (first, second) => first.startsAt - second.startsAt,
  rate: (first, second) => second.ratePence - first.ratePence,
  distance: (first, second) => first.match.distanceKm - second.match.distanceKm,
};

/** Returns the listed jobs in order. The sort is stable, so ties keep the query's order from page to page. */
export function selectJobs(bookings: readonly Booking[], criteria: FeedCriteria): FeedJob[] {
  return bookings
    .map((booking) => ({ ...booking, match: evaluateMatch(criteria.chef, booking) }))
    .filter((job) => isJobListed(job, criteria))
    .sort(COMPARATORS[criteria.filters.sortKey]);
}
