/** The feed's rules restated over every booking, as the reference for the property test and the benchmark. */
import type { Booking } from '../domain/bookings/booking';
import { buildShiftSchedule } from '../domain/bookings/schedule';
import { getWorkType } from '../domain/core/work-types';
import type { FeedCriteria } from '../domain/matching/feed/feed';
import { evaluateMatch } from '../domain/matching/matching';

/** Lower values come first in the feed. */
export function getSortValue(booking: Booking, { chef, filters }: FeedCriteria): number {
  if (filters.sortKey === 'startTime') return booking.startsAt;
  return filters.sortKey === 'rate' ? -booking.ratePence : evaluateMatch(chef, booking).distanceKm;
}

function listWorkDates(booking: Booking): string[] {
  return booking.type === 'perm' ? [booking.startDate] : buildShiftSchedule(booking).map(({ date }) => date);
}

export function listJobsByBruteForce(bookings: Booking[], criteria: FeedCriteria): Booking[] {
  const { chef, filters, now } = criteria;
  const toleratedCriteria = filters.isMatchesOnly ? [] : ['workType', 'rate'];
  return bookings
    .filter((booking) => booking.acceptsApplications && booking.endsAt > now)
    .filter((booking) =>
      evaluateMatch(chef, booking).failedCriteria.every((criterion) => toleratedCriteria.includes(criterion)),
    )
    .filter((booking) => booking.ratePence >= (filters.minRatePence ?? 0))
    .filter((booking) => filters.workType === null || getWorkType(booking.type) === filters.workType)
    .filter((booking) => filters.date === null || listWorkDates(booking).includes(filters.date))
    .sort((first, second) => getSortValue(first, criteria) - getSortValue(second, criteria));
}
