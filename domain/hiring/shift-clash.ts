import {
  buildShiftSchedule,
  type Interval,
  type ScheduledShift,
  type ScheduleTerms,
} from '../bookings/schedule';
import type { ShiftStatus } from '../shifts/shift';

/** A shift with one of these statuses reserves the chef's time until it ends. */
export const HELD_SHIFT_STATUSES: ShiftStatus[] = ['scheduled', 'clocked_in'];

/** Intervals are half-open, so one can start at the instant that another ends. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** Lists the shifts that a chef hired at `now` gets: those that have not ended and are not in `filledDates`. */
export function listRemainingShifts(
  terms: ScheduleTerms & { filledDates?: readonly string[] },
  now: number,
): ScheduledShift[] {
  return buildShiftSchedule(terms).filter(
    ({ date, endsAt }) => endsAt > now && !terms.filledDates?.includes(date),
  );
}

/** Returns the first of `heldShifts` that has not ended and overlaps a remaining shift of `job`. */
export function findClashingShift<HeldShift extends Interval>(
  job: ScheduleTerms & Interval,
  heldShifts: readonly HeldShift[],
  now: number,
): HeldShift | undefined {
  const candidates = heldShifts.filter((heldShift) => heldShift.endsAt > now && hasOverlap(heldShift, job));
  if (candidates.length === 0) return undefined;
  const jobShifts = listRemainingShifts(job, now);
  return candidates.find((heldShift) => jobShifts.some((jobShift) => hasOverlap(heldShift, jobShift)));
}
