import type { Interval, ScheduledShift, ScheduleTerms } from '../bookings/schedule';
import { ALL_WEEKDAYS, getWeekday } from '../core/calendar';
import { HOUR_MS } from '../core/durations';
import { hasOverlap, listRemainingShifts } from '../hiring/shift-clash';

/** The daily rest of the Working Time Regulations 1998. */
export const MIN_REST_HOURS = 11;

/** "When I can work". A single date overrides its weekday. */
export interface Availability {
  /** ISO weekdays, 1 to 7. */
  weekdaysOff: number[];
  datesOff: string[];
  datesOn: string[];
}

export const DEFAULT_AVAILABILITY: Availability = { weekdaysOff: [], datesOff: [], datesOn: [] };

/** The times of a shift whose status is in `HELD_SHIFT_STATUSES`. */
export interface HeldInterval extends ScheduledShift {
  bookingId: string;
}

/** The fields of a chef's profile that decide whether the chef is free. */
export interface ChefCalendar {
  /** Absent means `DEFAULT_AVAILABILITY`. */
  availability?: Availability;
  /** By shift id. Absent means none. */
  heldIntervals?: Record<string, HeldInterval>;
  /** The chef's last clock-out. That shift has left `heldIntervals`, and still counts for `shortRestDates`. */
  lastWorkedUntil?: number;
}

export interface AvailabilityResult {
  /** True when `clashes` and `dayOffDates` are both empty. */
  isFree: boolean;
  /** The chef's held intervals that overlap a remaining shift of the job, in order. */
  clashes: HeldInterval[];
  /** The dates of the job's remaining shifts that start on a day off. */
  dayOffDates: string[];
  /** The dates of the job's remaining shifts that leave under `MIN_REST_HOURS` beside other work. */
  shortRestDates: string[];
}

export function buildHeldInterval({ bookingId, date, startsAt, endsAt }: HeldInterval): HeldInterval {
  return { bookingId, date, startsAt, endsAt };
}

export function isDayOff({ availability = DEFAULT_AVAILABILITY }: ChefCalendar, date: string): boolean {
  if (availability.datesOff.includes(date)) return true;
  return availability.weekdaysOff.includes(getWeekday(date)) && !availability.datesOn.includes(date);
}

/** Lists the held intervals that have not ended at `now`, in order of start. */
export function listHeldIntervals({ heldIntervals = {} }: ChefCalendar, now: number): HeldInterval[] {
  return Object.values(heldIntervals)
    .filter(({ endsAt }) => endsAt > now)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** Lists the chef's work outside `bookingId`, including work that has ended. */
function listWorkIntervals(
  { heldIntervals = {}, lastWorkedUntil }: ChefCalendar,
  bookingId?: string,
): Interval[] {
  const intervals = Object.values(heldIntervals).filter((held) => held.bookingId !== bookingId);
  if (lastWorkedUntil === undefined) return intervals;
  return [...intervals, { startsAt: lastWorkedUntil, endsAt: lastWorkedUntil }];
}

function hasShortRest(first: Interval, second: Interval): boolean {
  const restMs = Math.max(first.startsAt - second.endsAt, second.startsAt - first.endsAt);
  return restMs >= 0 && restMs < MIN_REST_HOURS * HOUR_MS;
}

/**
 * Decides whether `chef` is free for the shifts of `job` that have not ended at `now`. It ignores the
 * chef's own shifts on `job.id`. A permanent role has no shifts, so every chef is free for it.
 */
export function evaluateAvailability(
  chef: ChefCalendar,
  job: ScheduleTerms & { id?: string },
  now: number,
): AvailabilityResult {
  const jobShifts = listRemainingShifts(job, now);
  const heldIntervals = listHeldIntervals(chef, now).filter(({ bookingId }) => bookingId !== job.id);
  const clashes = heldIntervals.filter((held) => jobShifts.some((shift) => hasOverlap(held, shift)));
  const dayOffDates = jobShifts.map(({ date }) => date).filter((date) => isDayOff(chef, date));
  const workIntervals = listWorkIntervals(chef, job.id);
  const shortRestDates = jobShifts
    .filter((shift) => workIntervals.some((interval) => hasShortRest(interval, shift)))
    .map(({ date }) => date);
  return { isFree: clashes.length === 0 && dayOffDates.length === 0, clashes, dayOffDates, shortRestDates };
}

/** Sorts the lists, and removes duplicates and the dates before `today`. A date in both lists is off. */
export function normalizeAvailability(
  { weekdaysOff, datesOff, datesOn }: Availability,
  today: string,
): Availability {
  const normalizeDates = (dates: string[]) => [...new Set(dates)].filter((date) => date >= today).sort();
  return {
    weekdaysOff: ALL_WEEKDAYS.filter((weekday) => weekdaysOff.includes(weekday)),
    datesOff: normalizeDates(datesOff),
    datesOn: normalizeDates(datesOn.filter((date) => !datesOff.includes(date))),
  };
}

/** Switches `date` between on and off. A date that then agrees with its weekday is in neither list. */
export function toggleDate(availability: Availability, date: string): Availability {
  const isOff = !isDayOff({ availability }, date);
  const isOverride = isOff !== availability.weekdaysOff.includes(getWeekday(date));
  const replaceDate = (dates: string[], isIncluded: boolean) =>
    [...dates.filter((other) => other !== date), ...(isIncluded ? [date] : [])].sort();
  return {
    ...availability,
    datesOff: replaceDate(availability.datesOff, isOverride && isOff),
    datesOn: replaceDate(availability.datesOn, isOverride && !isOff),
  };
}

/** Switches `weekday` between on and off. Single dates keep their on or off state. */
export function toggleWeekday(availability: Availability, weekday: number): Availability {
  const weekdaysOff = ALL_WEEKDAYS.filter(
    (other) => availability.weekdaysOff.includes(other) !== (other === weekday),
  );
  return { ...availability, weekdaysOff };
}
