import type { Interval } from '../bookings/schedule';
import { MINUTE_MS } from '../core/durations';

export const RUNNING_LATE_MINS = [10, 20, 30] as const;
export type RunningLateMins = (typeof RUNNING_LATE_MINS)[number];

/** The delay between a shift's start or end and the reminder about a missing clock event. */
export const REMINDER_DELAY_MS = 15 * MINUTE_MS;

interface ShiftTiming extends Interval {
  expectedAt?: number;
  runningLateMins?: RunningLateMins;
}

/** Returns the instant from which a chef without a clock-in is late. `runningLateMins` delays it. */
export function getLateAt({ startsAt, expectedAt = startsAt, runningLateMins }: ShiftTiming): number {
  return expectedAt + (runningLateMins ?? 0) * MINUTE_MS + REMINDER_DELAY_MS;
}

export function isShiftLate(shift: ShiftTiming & { status: string }, now: number): boolean {
  return shift.status === 'scheduled' && now >= getLateAt(shift);
}

export function calculateReminderTimes(shift: ShiftTiming) {
  return { lateAlertDueAt: getLateAt(shift), clockOutReminderDueAt: shift.endsAt + REMINDER_DELAY_MS };
}
