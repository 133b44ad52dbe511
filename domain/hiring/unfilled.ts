import type { Booking } from '../bookings/booking';
import { formatWaitTime } from '../chefs/verification-queue';
import { DAY_MS, MINUTE_MS } from '../core/durations';
import { getLondonDate } from '../core/london-time';
import { formatDuration } from '../shifts/format-shift';
import { listRemainingShifts } from './shift-clash';

const NO_APPLICANT_DELAY_MINS = 30;

/** `unfilledNotices/{bookingId}`: when to tell staff that a booking has no applicant. */
export interface UnfilledNotice {
  id: string;
  /** Null while the booking has a pending applicant or accepts no applications. */
  noApplicantSince: number | null;
  /** Null when `noApplicantSince` is null or `isSent` is true. */
  dueAt: number | null;
  isSent: boolean;
}

export function isWaitingForApplicant(booking: Booking): boolean {
  return booking.acceptsApplications && booking.pendingApplicantCount === 0;
}

/** Returns the start of the first shift that a hire at `now` gets, or a permanent role's start. */
function getNextStartsAt(booking: Booking, now: number): number {
  return listRemainingShifts(booking, now).at(0)?.startsAt ?? booking.startsAt;
}

/** Returns the notice of `booking` at `now`. One that is not urgent is due at most a day before its start. */
export function planUnfilledNotice(
  booking: Booking,
  previous: UnfilledNotice | undefined,
  now: number,
): UnfilledNotice {
  const isSent = previous?.isSent ?? false;
  if (isSent || !isWaitingForApplicant(booking)) {
    return { id: booking.id, noApplicantSince: null, dueAt: null, isSent };
  }
  const noApplicantSince = previous?.noApplicantSince ?? now;
  const delayEndsAt = noApplicantSince + NO_APPLICANT_DELAY_MINS * MINUTE_MS;
  const dueAt = booking.urgent ? delayEndsAt : Math.max(delayEndsAt, getNextStartsAt(booking, now) - DAY_MS);
  return { id: booking.id, noApplicantSince, dueAt, isSent };
}

/** Returns `Starts in 3 h 40 min`, `Starts in 2 days`, `Started 20 min ago` or `Start now`. */
export function formatTimeToStart(booking: Booking, now: number): string {
  if (booking.type === 'perm' && booking.startDate < getLondonDate(now)) return 'Start now';
  const startsAt = getNextStartsAt(booking, now);
  if (startsAt <= now) return `Started ${formatWaitTime(startsAt, now)} ago`;
  return `Starts in ${startsAt - now < DAY_MS ? formatDuration(startsAt - now) : formatWaitTime(now, startsAt)}`;
}

/** True for temp work whose next shift is in progress or starts within a day. */
export function isStartingSoon(booking: Booking, now: number): boolean {
  return booking.type !== 'perm' && getNextStartsAt(booking, now) - now <= DAY_MS;
}
