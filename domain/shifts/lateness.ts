import type { Interval } from '../bookings/schedule';
import { DAY_MS, MINUTE_MS } from '../core/durations';

export const RUNNING_LATE_MINS = [10, 20, 30] as const;
export type RunningLateMins = (typeof RUNNING_LATE_MINS)[number];

/** The delay between a shift's start or end and the reminder about a missing clock event. */
const REMINDER_DELAY_MS = 15 * MINUTE_MS;

interface ShiftTiming extends Interval {
  expectedAt?: number;
  runningLateMins?: RunningLateMins;
}

/** Returns when a chef who is `delayMins` late arrives. */
export function getArrivalTime({ startsAt, expectedAt = startsAt }: ShiftTiming, delayMins: number): number {
  return expectedAt + delayMins * MINUTE_MS;
}

/** Returns the instant from which a chef without a clock-in is late. `runningLateMins` delays it. */
export function getLateAt(shift: ShiftTiming): number {
  return getArrivalTime(shift, shift.runningLateMins ?? 0) + REMINDER_DELAY_MS;
}

export function isShiftLate(shift: ShiftTiming & { status: string }, now: number): boolean {
  return shift.status === 'scheduled' && now >= getLateAt(shift);
}

export function calculateReminderTimes(shift: ShiftTiming) {
  return { lateAlertDueAt: getLateAt(shift), clockOutReminderDueAt: shift.endsAt + REMINDER_DELAY_MS };
}

/** Lists the delays that the chef can still announce: longer than the last one, and not yet elapsed. */
export function listRunningLateOptions(
  shift: ShiftTiming & { status: string },
  now: number,
): RunningLateMins[] {
  if (shift.status !== 'scheduled' || now < shift.startsAt - DAY_MS) return [];
  return RUNNING_LATE_MINS.filter(
    (delayMins) => delayMins > (shift.runningLateMins ?? 0) && now < getArrivalTime(shift, delayMins),
  );
}
