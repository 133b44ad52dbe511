import { DAY_MS } from '../core/durations';
import { getLondonInstant } from '../core/london-time';
import { getClockInOpensAt } from '../shifts/clocking';
import type { Booking, BookingStatus } from './booking';
import { PERMANENT_LISTING_DAYS } from './booking-limits';
import { buildShiftSchedule, type Interval, type ScheduleTerms } from './schedule';

const PERMANENT_LISTING_MS = PERMANENT_LISTING_DAYS * DAY_MS;

/** An active booking is posted, and neither completed nor cancelled. */
export const ACTIVE_BOOKING_STATUSES: BookingStatus[] = ['open', 'filled', 'in_progress'];

type BookingProgress = Pick<Booking, 'status' | 'hiredCount' | 'chefsNeeded' | 'firstClockInAt' | 'endsAt'>;

/** Returns the `startsAt` and `endsAt` of a booking that is posted at `postedAt`. */
export function calculateBookingInterval(terms: ScheduleTerms, postedAt: number): Interval {
  if (terms.type === 'perm') {
    return {
      startsAt: getLondonInstant(terms.startDate, terms.shiftStart),
      endsAt: postedAt + PERMANENT_LISTING_MS,
    };
  }
  const shifts = buildShiftSchedule(terms);
  const firstShift = shifts.at(0);
  const lastShift = shifts.at(-1);
  if (!firstShift || !lastShift) {
    throw new RangeError(`No working date from startDate ${terms.startDate} to endDate ${terms.endDate}`);
  }
  return { startsAt: firstShift.startsAt, endsAt: lastShift.endsAt };
}

/**
 * Returns the `endsAt` of a permanent role after its `hiredCount` or `chefsNeeded` changes. A filled role
 * completes at its start. One with a vacancy stays listed at least until then.
 */
export function calculatePermanentEndsAt(booking: Booking): number {
  const { hiredCount, chefsNeeded, startsAt, postedAt, createdAt } = booking;
  if (hiredCount >= chefsNeeded) return startsAt;
  return Math.max(startsAt, (postedAt ?? createdAt) + PERMANENT_LISTING_MS);
}

/** Returns the fields of a booking that ends at `now`. It keeps the shifts whose clock-in has opened. */
export function truncateSchedule(
  terms: ScheduleTerms,
  now: number,
): Pick<Booking, 'endsAt' | 'endDate' | 'shiftCount'> {
  const keptShifts = buildShiftSchedule(terms).filter((shift) => getClockInOpensAt(shift) <= now);
  return {
    endsAt: now,
    endDate: keptShifts.at(-1)?.date ?? terms.startDate,
    shiftCount: Math.max(keptShifts.length, 1),
  };
}

export function isBookingActive({ status }: Pick<Booking, 'status'>): boolean {
  return ACTIVE_BOOKING_STATUSES.includes(status);
}

/** Returns the fields to store whenever `hiredCount`, `firstClockInAt` or `endsAt` changes. */
export function deriveBookingState(
  booking: BookingProgress,
  now: number,
): Pick<Booking, 'status' | 'acceptsApplications'> {
  if (!isBookingActive(booking)) return { status: booking.status, acceptsApplications: false };
  const hasVacancy = booking.hiredCount < booking.chefsNeeded;
  const acceptsApplications = hasVacancy && booking.endsAt > now;
  if (booking.firstClockInAt !== null) return { status: 'in_progress', acceptsApplications };
  return { status: hasVacancy ? 'open' : 'filled', acceptsApplications };
}

/** A hired chef accepted the posted rate, so it can change only while nobody is hired. */
export function canRaiseRate({ hiredCount }: Pick<Booking, 'hiredCount'>): boolean {
  return hiredCount === 0;
}

/** Returns the changes that leave `booking` without a vacancy. Hired chefs keep their shifts. */
export function buildVacancyClosure(booking: Booking, now: number): Partial<Booking> {
  if (!isBookingActive(booking)) return {};
  if (booking.hiredCount > 0) return { chefsNeeded: booking.hiredCount };
  if (booking.firstClockInAt === null) return { status: 'cancelled', closeReason: 'closed_by_staff' };
  return { ...truncateSchedule(booking, now), closeReason: 'closed_by_staff' };
}
