import { addDays, getWeekday, listDates } from '../core/calendar';
import { getLondonInstant } from '../core/london-time';
import type { BookingType } from '../core/work-types';

export interface ScheduleTerms {
  type: BookingType;
  startDate: string;
  endDate: string;
  shiftStart: string;
  shiftEnd: string;
  endsNextDay: boolean;
  /** ISO weekdays, 1 to 7. They apply to `long_temp` only. */
  workingWeekdays: readonly number[];
}

export interface Interval {
  startsAt: number;
  endsAt: number;
}

export interface ScheduledShift extends Interval {
  date: string;
}

function listWorkingDates({ type, startDate, endDate, workingWeekdays }: ScheduleTerms): string[] {
  if (type === 'perm') return [];
  if (type === 'temp_shift') return [startDate];
  return listDates(startDate, endDate).filter((date) => workingWeekdays.includes(getWeekday(date)));
}

export function buildScheduledShift(
  date: string,
  times: Pick<ScheduleTerms, 'shiftStart' | 'shiftEnd' | 'endsNextDay'>,
): ScheduledShift {
  return {
    date,
    startsAt: getLondonInstant(date, times.shiftStart),
    endsAt: getLondonInstant(times.endsNextDay ? addDays(date, 1) : date, times.shiftEnd),
  };
}

/** Returns one shift per working date, in order. A permanent role has none. */
export function buildShiftSchedule(terms: ScheduleTerms): ScheduledShift[] {
  return listWorkingDates(terms).map((date) => buildScheduledShift(date, terms));
}

/** Returns the date of the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}
