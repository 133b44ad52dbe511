/** The rules for a booking's dates and times. Issue messages are shown to users. */
import { ALL_WEEKDAYS, countDaysBetween } from '../core/calendar';
import { HOUR_MS, MINUTE_MS } from '../core/durations';
import { MAX_SHIFT_HOURS } from '../core/limits';
import { getLondonDate } from '../core/london-time';
import { listRemainingShifts } from '../hiring/shift-clash';
import { MAX_BOOKING_DAYS, MAX_BOOKING_WEEKS, MAX_LEAD_DAYS } from './booking-limits';
import { bookingRefusals } from './refusals';
import { buildScheduledShift, buildShiftSchedule, type ScheduleTerms } from './schedule';

export interface BookingSchedule extends ScheduleTerms {
  workingWeekdays: number[];
  breakMins: number;
}

export interface ScheduleIssue {
  field: 'startDate' | 'endDate' | 'workingWeekdays' | 'shiftEnd' | 'breakMins';
  message: string;
}

type TimingRefusal = 'booking_in_past' | 'role_start_in_past' | 'booking_too_far_ahead';

function findDateRangeIssue(schedule: BookingSchedule): ScheduleIssue | null {
  if (schedule.type !== 'long_temp') return null;
  const dayCount = countDaysBetween(schedule.startDate, schedule.endDate) + 1;
  if (dayCount < 1) return { field: 'endDate', message: 'The last day can’t be before the first day' };
  if (dayCount > MAX_BOOKING_DAYS) {
    return { field: 'endDate', message: `A booking can run for at most ${MAX_BOOKING_WEEKS} weeks` };
  }
  if (buildShiftSchedule(schedule).length === 0) {
    return { field: 'workingWeekdays', message: 'Choose a working day that falls between these dates' };
  }
  return null;
}

/** Measures every shift on instants, because a clock change makes one an hour longer or shorter. */
function findShiftLengthIssue(schedule: BookingSchedule): ScheduleIssue | null {
  if (!schedule.endsNextDay && schedule.shiftEnd <= schedule.shiftStart) {
    return {
      field: 'shiftEnd',
      message: 'The end time must be after the start time. Past midnight? Turn on “Finishes the next day”.',
    };
  }
  const shifts =
    schedule.type === 'perm'
      ? [buildScheduledShift(schedule.startDate, schedule)]
      : buildShiftSchedule(schedule);
  const durationsMs = shifts.map(({ startsAt, endsAt }) => endsAt - startsAt);
  if (Math.max(...durationsMs) > MAX_SHIFT_HOURS * HOUR_MS) {
    return { field: 'shiftEnd', message: `A shift can be at most ${MAX_SHIFT_HOURS} hours long` };
  }
  if (Math.min(...durationsMs) <= schedule.breakMins * MINUTE_MS) {
    return { field: 'breakMins', message: 'The shift must be longer than its break' };
  }
  return null;
}

/** Checks the rules that do not depend on the current time. */
export function findScheduleIssue(schedule: BookingSchedule): ScheduleIssue | null {
  return findDateRangeIssue(schedule) ?? findShiftLengthIssue(schedule);
}

/** Checks a `schedule` that passed `findScheduleIssue` against `now`. A shift in progress is allowed. */
export function findTimingRefusal(schedule: BookingSchedule, now: number): TimingRefusal | null {
  const leadDayCount = countDaysBetween(getLondonDate(now), schedule.startDate);
  if (leadDayCount > MAX_LEAD_DAYS) return 'booking_too_far_ahead';
  if (schedule.type === 'perm') return leadDayCount < 0 ? 'role_start_in_past' : null;
  return listRemainingShifts(schedule, now).length === 0 ? 'booking_in_past' : null;
}

/** Returns the refusal of `findTimingRefusal` as an issue for the form. */
export function findTimingIssue(schedule: BookingSchedule, now: number): ScheduleIssue | null {
  const reason = findTimingRefusal(schedule, now);
  return reason && { field: 'startDate', message: bookingRefusals[reason] };
}

/**
 * Returns the schedule to store. A long-term booking runs from its first remaining shift to its last;
 * the other types ignore `endDate` and `workingWeekdays`.
 */
export function normalizeSchedule(schedule: BookingSchedule, now: number): BookingSchedule {
  if (schedule.type !== 'long_temp') {
    return { ...schedule, endDate: schedule.startDate, workingWeekdays: ALL_WEEKDAYS };
  }
  const shifts = listRemainingShifts(schedule, now);
  return {
    ...schedule,
    startDate: shifts.at(0)?.date ?? schedule.startDate,
    endDate: shifts.at(-1)?.date ?? schedule.endDate,
    workingWeekdays: ALL_WEEKDAYS.filter((weekday) => schedule.workingWeekdays.includes(weekday)),
  };
}
