/** The values that the booking form starts with. */
import { addDays, ALL_WEEKDAYS, countDaysBetween } from '../core/calendar';
import { getLondonDate, getLondonTime } from '../core/london-time';
import { formatPence } from '../core/money';
import type { Booking } from './booking';
import { NO_RATE_PENCE } from './booking-limits';
import type { BookingFormValues } from './contracts';

const DEFAULT_SHIFT_START = '17:00';
const DEFAULT_SHIFT_END = '23:00';
const DAYS_PER_WEEK = 7;

/** Starts with the next evening service. */
export function buildBlankValues(
  ids: { bookingId: string; venueId: string },
  now: number,
): BookingFormValues {
  const today = getLondonDate(now);
  const startDate = getLondonTime(now) < DEFAULT_SHIFT_START ? today : addDays(today, 1);
  return {
    ...ids,
    level: 'cdp',
    chefsNeeded: 1,
    schedule: {
      type: 'temp_shift',
      startDate,
      endDate: addDays(startDate, DAYS_PER_WEEK - 1),
      shiftStart: DEFAULT_SHIFT_START,
      shiftEnd: DEFAULT_SHIFT_END,
      endsNextDay: false,
      workingWeekdays: ALL_WEEKDAYS,
      breakMins: 30,
    },
    rate: '',
    urgent: false,
    duties: '',
    dressCode: '',
    notes: '',
  };
}

export function buildDraftValues(booking: Booking): BookingFormValues {
  const { id, venueId, level, chefsNeeded, ratePence, urgent, duties, dressCode, notes } = booking;
  const { type, startDate, endDate, shiftStart, shiftEnd, endsNextDay, workingWeekdays, breakMins } = booking;
  return {
    bookingId: id,
    venueId,
    level,
    chefsNeeded,
    schedule: { type, startDate, endDate, shiftStart, shiftEnd, endsNextDay, workingWeekdays, breakMins },
    rate: ratePence === NO_RATE_PENCE ? '' : formatPence(ratePence),
    urgent,
    duties,
    dressCode,
    notes,
  };
}

/** Starts with the next evening service, and the venue, level, rate, duties and dress code of `lastBooking`. */
export function buildPrefilledValues(
  lastBooking: Booking,
  bookingId: string,
  now: number,
): BookingFormValues {
  const { venueId, level, rate, duties, dressCode } = buildDraftValues(lastBooking);
  return { ...buildBlankValues({ bookingId, venueId }, now), level, rate, duties, dressCode };
}

/** Copies `source` to a new booking, moved by whole weeks to start after both `today` and its own last day. */
export function buildRepeatValues(source: Booking, bookingId: string, today: string): BookingFormValues {
  const values = buildDraftValues(source);
  const latestDate = source.endDate > today ? source.endDate : today;
  const weekCount = Math.floor(countDaysBetween(source.startDate, latestDate) / DAYS_PER_WEEK) + 1;
  const moveDate = (date: string) => addDays(date, weekCount * DAYS_PER_WEEK);
  return {
    ...values,
    bookingId,
    urgent: false,
    schedule: {
      ...values.schedule,
      startDate: moveDate(source.startDate),
      endDate: moveDate(source.endDate),
    },
  };
}
