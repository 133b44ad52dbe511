/**
 * The feed's rules restated over every booking, as the reference for the property test and the benchmark.
 * It reads no stored feed field, and shares only `evaluateMatch` and `buildShiftSchedule` with the feed.
 */
import type { Booking } from '../domain/bookings/booking';
import { buildShiftSchedule } from '../domain/bookings/schedule';
import { getWeekday } from '../domain/core/calendar';
import { getLondonDate } from '../domain/core/london-time';
import { getWorkType } from '../domain/core/work-types';
import type { FeedCriteria } from '../domain/matching/feed/feed';
import type { StartPeriod } from '../domain/matching/feed/filters';
import { evaluateMatch } from '../domain/matching/matching';

function listWorkableShifts(booking: Booking, now: number) {
  return buildShiftSchedule(booking).filter(
    ({ date, endsAt }) => endsAt > now && !booking.filledDates?.includes(date),
  );
}

/** Lower values come first in the feed. */
export function getSortValue(booking: Booking, { chef, filters, now }: FeedCriteria): number {
  if (filters.sortKey === 'rate') return -booking.ratePence;
  if (filters.sortKey === 'distance') return evaluateMatch(chef, booking).distanceKm;
  if (booking.type === 'perm')
    return booking.startDate < getLondonDate(now) ? booking.endsAt : booking.startsAt;
  return Math.min(...listWorkableShifts(booking, now).map(({ startsAt }) => startsAt));
}

function listWorkDates(booking: Booking, now: number): string[] {
  return booking.type === 'perm'
    ? [booking.startDate]
    : listWorkableShifts(booking, now).map(({ date }) => date);
}

function getStartPeriod({ shiftStart }: Booking): StartPeriod {
  const hour = Number(shiftStart.slice(0, 2));
  if (hour < 11) return 'morning';
  return hour < 15 ? 'midday' : 'evening';
}

function isChefFree(booking: Booking, { chef, now }: FeedCriteria): boolean {
  const { weekdaysOff = [], datesOff = [], datesOn = [] } = chef.availability ?? {};
  const heldIntervals = Object.values(chef.heldIntervals ?? {}).filter(({ endsAt }) => endsAt > now);
  return listWorkableShifts(booking, now).every(
    ({ date, startsAt, endsAt }) =>
      !datesOff.includes(date) &&
      (datesOn.includes(date) || !weekdaysOff.includes(getWeekday(date))) &&
      heldIntervals.every((held) => held.endsAt <= startsAt || held.startsAt >= endsAt),
  );
}

/** Ignores `invitedBookingIds`, whose bookings come from a separate query. */
export function listJobsByBruteForce(bookings: Booking[], criteria: FeedCriteria): Booking[] {
  const { chef, filters, now } = criteria;
  const { dates, startPeriods, levels } = filters;
  const toleratedCriteria = filters.isMatchesOnly ? [] : ['workType', 'rate'];
  return bookings
    .filter((booking) => booking.acceptsApplications && booking.endsAt > now)
    .filter((booking) => !chef.blockedClientIds?.includes(booking.clientId))
    .filter((booking) =>
      evaluateMatch(chef, booking).failedCriteria.every((criterion) => toleratedCriteria.includes(criterion)),
    )
    .filter((booking) => booking.ratePence >= (filters.minRatePence ?? 0))
    .filter((booking) => filters.workType === null || getWorkType(booking.type) === filters.workType)
    .filter((booking) => levels.length === 0 || levels.includes(booking.level))
    .filter((booking) => startPeriods.length === 0 || startPeriods.includes(getStartPeriod(booking)))
    .filter(
      (booking) => dates.length === 0 || listWorkDates(booking, now).some((date) => dates.includes(date)),
    )
    .filter((booking) => !filters.isFreeOnly || isChefFree(booking, criteria))
    .sort((first, second) => getSortValue(first, criteria) - getSortValue(second, criteria));
}
