/** Writes a seeded shift, and clocks it with the real handlers. */
import type { Role } from '../../../domain/accounts/user';
import type { Venue } from '../../../domain/accounts/venue';
import type { Booking } from '../../../domain/bookings/booking';
import { buildScheduledShift, type Interval } from '../../../domain/bookings/schedule';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { addDays } from '../../../domain/core/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../domain/core/durations';
import { getLondonDate, getLondonTime } from '../../../domain/core/london-time';
import type { ClockKind } from '../../../domain/shifts/clock-event';
import type { Shift } from '../../../domain/shifts/shift';
import { buildCancellationChanges } from '../../../domain/shifts/shift-history';
import type { CallerContext, ServerContext } from '../../../functions/src/core/context';
import { recordClockEvent } from '../../../functions/src/shifts/record-clock-event';
import { buildUser } from '../../builders/accounts';
import { buildBooking, buildShift } from '../../builders/bookings';
import { saveHire } from './hire-writer';

const METRES_PER_DEGREE = 111_195;

interface SeedClockEvent {
  /** Minutes after the booked start or end. */
  offsetMins: number;
  /** Null for an event without a position. */
  distanceM?: number | null;
  syncDelayMins?: number;
}

export interface SeedShift extends Interval {
  bookingId: string;
  chef: ChefProfile;
  venue: Venue;
  booking?: Partial<Booking>;
  clockIn?: SeedClockEvent;
  clockOut?: SeedClockEvent;
}

export function buildCallerContext(
  context: ServerContext,
  id: string,
  role: Role,
  now: number,
): CallerContext {
  return { ...context, now, caller: buildUser({ id, role }) };
}

export function buildDayInterval(
  now: number,
  dayOffset: number,
  shiftStart = '17:00',
  shiftEnd = '23:30',
): Interval {
  const date = addDays(getLondonDate(now), dayOffset);
  const { startsAt, endsAt } = buildScheduledShift(date, { shiftStart, shiftEnd, endsNextDay: false });
  return { startsAt, endsAt };
}

/** Returns the schedule fields of a one-shift booking that covers exactly `interval`. */
export function buildIntervalTerms({ startsAt, endsAt }: Interval): Partial<Booking> {
  const startDate = getLondonDate(startsAt);
  return {
    startDate,
    shiftStart: getLondonTime(startsAt),
    shiftEnd: getLondonTime(endsAt),
    endsNextDay: getLondonDate(endsAt) !== startDate,
    startsAt,
    endsAt,
  };
}

export async function recordSeedClockEvent(
  context: ServerContext,
  shift: Shift,
  kind: ClockKind,
  event: SeedClockEvent,
) {
  const { offsetMins, distanceM = 15, syncDelayMins = 0 } = event;
  const occurredAt = (kind === 'clock_in' ? shift.startsAt : shift.endsAt) + offsetMins * MINUTE_MS;
  const sentAt = occurredAt + syncDelayMins * MINUTE_MS;
  const position =
    distanceM === null ? null : { lat: shift.lat + distanceM / METRES_PER_DEGREE, lng: shift.lng };
  await recordClockEvent(
    { id: `${shift.id}-${kind}`, shiftId: shift.id, kind, occurredAt, sentAt, position },
    buildCallerContext(context, shift.chefId, 'chef', sentAt),
  );
}

/** The shift's id is `<bookingId>-<chefId>`, so that it is the same on any date. */
export async function saveSeedShift(context: ServerContext, seed: SeedShift): Promise<void> {
  const { bookingId, chef, venue, startsAt, endsAt, clockIn, clockOut } = seed;
  const booking = buildBooking(venue, Math.min(context.now, startsAt) - 600 * MINUTE_MS, {
    id: bookingId,
    ...buildIntervalTerms(seed),
    ratePence: 1950,
    hiredCount: 1,
    status: endsAt < context.now ? 'completed' : 'filled',
    ...seed.booking,
  });
  const hiredShift = buildShift(booking, chef, { id: `${bookingId}-${chef.id}`, startsAt, endsAt });
  // A shift with a clock-in is cancelled two hours after it starts, and any other in advance.
  const occurredAt = clockIn ? startsAt + 2 * HOUR_MS : booking.createdAt + HOUR_MS;
  const cancellation = buildCancellationChanges(hiredShift, {
    cause: 'booking_cancelled',
    reason: null,
    occurredAt,
  });
  const shift = booking.status === 'cancelled' ? { ...hiredShift, ...cancellation } : hiredShift;
  await saveHire(context, booking, chef, [shift]);
  if (clockIn) await recordSeedClockEvent(context, shift, 'clock_in', clockIn);
  if (clockOut) await recordSeedClockEvent(context, shift, 'clock_out', clockOut);
}
