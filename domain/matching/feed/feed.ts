/** Which jobs a feed lists, and in which order. The query selects a superset, and this module decides. */
import type { Booking } from '../../bookings/booking';
import { isAcceptingApplications } from '../../bookings/booking-changes';
import type { ChefProfile } from '../../chefs/chef-profile';
import { getWorkType } from '../../core/work-types';
import { listRemainingShifts } from '../../hiring/shift-clash';
import { isPairBlocked } from '../../moderation/block';
import { evaluateAvailability, type AvailabilityResult, type ChefCalendar } from '../availability';
import { evaluateMatch, type MatchCriterion, type MatchPreferences, type MatchResult } from '../matching';
import { deriveFeedFields } from './feed-fields';
import { START_PERIOD_RANGES, type JobFilters, type JobSortKey } from './filters';

type FeedChef = MatchPreferences & ChefCalendar & Pick<ChefProfile, 'blockedClientIds'>;

export interface FeedCriteria {
  chef: FeedChef;
  filters: JobFilters;
  invitedBookingIds: readonly string[];
  now: number;
}

export const FILTER_EXCLUSIONS = [
  'dateFilter',
  'startFilter',
  'levelFilter',
  'rateFilter',
  'workTypeFilter',
  'freeFilter',
] as const;
type FilterExclusion = (typeof FILTER_EXCLUSIONS)[number];

/** A filter or match criterion that keeps a job out of the feed. */
export type Exclusion = FilterExclusion | MatchCriterion;

/** A booking evaluated at `FeedCriteria.now`. Its feed fields are current, even if the stored ones are stale. */
export interface FeedJob extends Booking {
  match: MatchResult;
  availability: AvailabilityResult;
  isInvited: boolean;
  /** Empty for a listed job. */
  exclusions: Exclusion[];
}

/** Returns a string that changes with the match preferences or the filters, and not with `now`. */
export function getFeedKey({ chef, filters }: FeedCriteria): string {
  const { level, lat, lng, radiusKm, workTypes, minRatePence } = chef;
  return JSON.stringify([level, lat, lng, radiusKm, workTypes, minRatePence, filters]);
}

function isWorkedOnAny(booking: Booking, dates: string[], now: number): boolean {
  if (booking.type === 'perm') return dates.includes(booking.startDate);
  return listRemainingShifts(booking, now).some(({ date }) => dates.includes(date));
}

function listFailedFilters(booking: Booking, isFree: boolean, { filters, now }: FeedCriteria) {
  const { dates, startPeriods, levels, minRatePence, workType, isFreeOnly } = filters;
  const startRanges = startPeriods.map((period) => START_PERIOD_RANGES[period]);
  const isPassed: Record<FilterExclusion, boolean> = {
    dateFilter: dates.length === 0 || isWorkedOnAny(booking, dates, now),
    startFilter:
      startRanges.length === 0 ||
      startRanges.some(({ from, before }) => booking.shiftStart >= from && booking.shiftStart < before),
    levelFilter: levels.length === 0 || levels.includes(booking.level),
    rateFilter: minRatePence === null || booking.ratePence >= minRatePence,
    workTypeFilter: workType === null || getWorkType(booking.type) === workType,
    freeFilter: !isFreeOnly || isFree,
  };
  return FILTER_EXCLUSIONS.filter((exclusion) => !isPassed[exclusion]);
}

/** Matches requires all four criteria. Show all requires `level` and `distance`, unless the chef is invited. */
function listExcludingCriteria({ failedCriteria }: MatchResult, isInvited: boolean, filters: JobFilters) {
  if (filters.isMatchesOnly) return failedCriteria;
  if (isInvited) return [];
  return failedCriteria.filter((criterion) => criterion === 'level' || criterion === 'distance');
}

function evaluateJob(booking: Booking, criteria: FeedCriteria): FeedJob {
  const { chef, filters, invitedBookingIds, now } = criteria;
  const match = evaluateMatch(chef, booking);
  const availability = evaluateAvailability(chef, booking, now);
  const isInvited = invitedBookingIds.includes(booking.id);
  const exclusions = [
    ...listFailedFilters(booking, availability.isFree, criteria),
    ...listExcludingCriteria(match, isInvited, filters),
  ];
  return { ...booking, ...deriveFeedFields(booking, now), match, availability, isInvited, exclusions };
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Equals the order of the Soonest and Best paid queries in lib/queries/matching.ts, with their implicit id order. */
export function compareInQueryOrder(first: Booking, second: Booking, sortKey: JobSortKey): number {
  return (
    (sortKey === 'rate' ? second.ratePence - first.ratePence : 0) ||
    first.nextStartsAt - second.nextStartsAt ||
    first.lat - second.lat ||
    first.lng - second.lng ||
    first.ratePence - second.ratePence ||
    first.levelRank - second.levelRank ||
    compareStrings(first.shiftStart, second.shiftStart) ||
    first.relevantUntil - second.relevantUntil ||
    compareStrings(first.id, second.id)
  );
}

function compareJobs(first: FeedJob, second: FeedJob, sortKey: JobSortKey): number {
  return (
    Number(second.isInvited) - Number(first.isInvited) ||
    (sortKey === 'distance' ? first.match.distanceKm - second.match.distanceKm : 0) ||
    compareInQueryOrder(first, second, sortKey)
  );
}

/** Evaluates each distinct booking that is open to the chef. Invited jobs come first, then the sort applies. */
export function evaluateJobs(bookings: readonly Booking[], criteria: FeedCriteria): FeedJob[] {
  const { chef, filters, now } = criteria;
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return [...bookingsById.values()]
    .filter((booking) => isAcceptingApplications(booking, now) && !isPairBlocked(chef, booking.clientId))
    .map((booking) => evaluateJob(booking, criteria))
    .sort((first, second) => compareJobs(first, second, filters.sortKey));
}

export function isJobListed({ exclusions }: FeedJob): boolean {
  return exclusions.length === 0;
}

/** True if "I'm free" is the only reason that `job` is not listed. */
export function isJobHiddenAsBusy({ exclusions }: FeedJob): boolean {
  return exclusions.length === 1 && exclusions[0] === 'freeFilter';
}

export function selectJobs(bookings: readonly Booking[], criteria: FeedCriteria): FeedJob[] {
  return evaluateJobs(bookings, criteria).filter(isJobListed);
}
