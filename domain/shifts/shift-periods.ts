import { addDays } from '../core/calendar';
import { getDayStart, getLondonDate } from '../core/london-time';
import { canClockOut, getClockInOpensAt } from './clocking';
import type { Shift } from './shift';

/** Clocking works offline for this many days after today. */
const OFFLINE_DAY_COUNT = 14;

export type ShiftPeriod = 'today' | 'upcoming' | 'past';

/** Returns the earliest `endsAt` of a current shift. It covers last night's, which may lack a clock-out. */
export function getCurrentShiftsStart(today: string): number {
  return getDayStart(addDays(today, -1));
}

/** Returns the latest `endsAt` of a current shift. It covers an overnight shift on the last offline day. */
export function getCurrentShiftsEnd(today: string): number {
  return getDayStart(addDays(today, OFFLINE_DAY_COUNT + 2));
}

/**
 * A shift is under Today from its date, or the opening of clock-in if that is earlier, until the end
 * of the day on which it finishes. A current shift that lacks a clock-out stays there.
 */
export function getShiftPeriod(shift: Shift, now: number): ShiftPeriod {
  const today = getLondonDate(now);
  if (shift.date > today && now < getClockInOpensAt(shift)) return 'upcoming';
  if (canClockOut(shift) && shift.endsAt >= getCurrentShiftsStart(today)) return 'today';
  return shift.endsAt >= getDayStart(today) ? 'today' : 'past';
}

/** True while the chef still has to clock in or out. */
export function isShiftUnfinished(shift: Shift, now: number): boolean {
  return canClockOut(shift) || (shift.status === 'scheduled' && now <= shift.endsAt);
}

/** Picks the shift that a chef's clock status describes, from `shifts` in time order. */
export function selectStatusShift(shifts: Shift[], now: number): Shift | undefined {
  const todayShifts = shifts.filter((shift) => getShiftPeriod(shift, now) === 'today');
  return (
    shifts.find(({ status }) => status === 'clocked_in') ??
    todayShifts.findLast((shift) => now >= getClockInOpensAt(shift)) ??
    shifts.find(({ startsAt }) => startsAt > now) ??
    shifts.at(-1)
  );
}
