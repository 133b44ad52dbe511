import type { Interval, ScheduleTerms } from '../../bookings/schedule';
import { addDays } from '../../core/calendar';
import { getLondonInstant } from '../../core/london-time';
import { listRemainingShifts } from '../../hiring/shift-clash';

/** The fields that a booking stores for the feed's query. */
export interface FeedFields {
  /** The Soonest sort key. It only increases with time, so a stale stored value is a lower bound. */
  nextStartsAt: number;
  /** When `nextStartsAt` next changes. Null if it never will. */
  feedRefreshAt: number | null;
  /** The later of `startsAt` and `endsAt`: a permanent role's listing can end before the role starts. */
  relevantUntil: number;
}

/**
 * Returns the fields to store with a booking's schedule at `now`. `nextStartsAt` is the start of the first
 * shift that a new hire would get. For a permanent role it is `startsAt` until `startDate` has passed, then `endsAt`.
 */
export function deriveFeedFields(
  booking: ScheduleTerms & Interval & { filledDates?: readonly string[] },
  now: number,
): FeedFields {
  const relevantUntil = Math.max(booking.startsAt, booking.endsAt);
  if (booking.type === 'perm') {
    const startDateEndsAt = getLondonInstant(addDays(booking.startDate, 1), '00:00');
    return now < startDateEndsAt
      ? { nextStartsAt: booking.startsAt, feedRefreshAt: startDateEndsAt, relevantUntil }
      : { nextStartsAt: relevantUntil, feedRefreshAt: null, relevantUntil };
  }
  const [nextShift, followingShift] = listRemainingShifts(booking, now);
  return {
    nextStartsAt: nextShift?.startsAt ?? relevantUntil,
    feedRefreshAt: nextShift && followingShift ? nextShift.endsAt : null,
    relevantUntil,
  };
}
