/** A marketplace that has run for `MARKETPLACE_AGE_DAYS`, for the feed's property test and the matching benchmark. */
import type { Booking } from '../../domain/bookings/booking';
import { buildScheduledShift } from '../../domain/bookings/schedule';
import { addDays, ALL_WEEKDAYS } from '../../domain/core/calendar';
import { DAY_MS } from '../../domain/core/durations';
import type { Position } from '../../domain/core/geo';
import { getLondonDate } from '../../domain/core/london-time';
import type { ChefCalendar } from '../../domain/matching/availability';
import { deriveFeedFields } from '../../domain/matching/feed/feed-fields';
import type { SeededRandom } from '../random';
import { buildVenue } from './accounts';
import { buildRandomBooking } from './marketplace';

const MARKETPLACE_AGE_DAYS = 90;
const CALENDAR_DAY_COUNT = 14;
const MAX_HELD_SHIFT_COUNT = 8;
const HELD_SHIFT_TIMES = [
  { shiftStart: '07:00', shiftEnd: '15:30', endsNextDay: false },
  { shiftStart: '17:00', shiftEnd: '23:30', endsNextDay: false },
  { shiftStart: '18:00', shiftEnd: '01:00', endsNextDay: true },
];

/**
 * Posts bookings at random times before `lastJobRunAt`, and returns the first that is still open then, with
 * the feed fields of that run of the scheduled jobs. Long listings survive more often, as in a real marketplace.
 */
export function buildAgedBooking(
  random: SeededRandom,
  position: Position,
  lastJobRunAt: number,
  overrides: Partial<Booking>,
): Booking {
  const postedAt = lastJobRunAt - Math.round(random.nextFraction() * MARKETPLACE_AGE_DAYS * DAY_MS);
  const booking = buildRandomBooking(random, buildVenue(position), postedAt, overrides);
  if (booking.endsAt <= lastJobRunAt) return buildAgedBooking(random, position, lastJobRunAt, overrides);
  return { ...booking, ...deriveFeedFields(booking, lastJobRunAt) };
}

/** Returns up to two weekdays off, one date off, one date on, and up to 8 held shifts, within 14 days of `now`. */
export function buildRandomCalendar(random: SeededRandom, now: number): ChefCalendar {
  const pickDate = () => addDays(getLondonDate(now), random.nextInteger(0, CALENDAR_DAY_COUNT - 1));
  const listDistinct = <Item>(maxCount: number, pickItem: () => Item) => [
    ...new Set(Array.from({ length: random.nextInteger(0, maxCount) }, pickItem)),
  ];
  const datesOff = listDistinct(1, pickDate);
  const heldEntries = listDistinct(MAX_HELD_SHIFT_COUNT, pickDate).map((date) => {
    const interval = { bookingId: 'held', ...buildScheduledShift(date, random.pickItem(HELD_SHIFT_TIMES)) };
    return [`held_${date}`, interval] as const;
  });
  return {
    availability: {
      weekdaysOff: listDistinct(2, () => random.pickItem(ALL_WEEKDAYS)),
      datesOff,
      datesOn: listDistinct(1, pickDate).filter((date) => !datesOff.includes(date)),
    },
    heldIntervals: Object.fromEntries(heldEntries),
  };
}
