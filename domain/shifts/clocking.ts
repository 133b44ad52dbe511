/** What a tap does to a shift. The server applies it, and the phone uses it to show unsent taps. */
import type { Interval } from '../bookings/schedule';
import { HOUR_MS, MINUTE_MS } from '../core/durations';
import { calculateGrossPence, calculateWorkedHours, type WorkedPeriod } from '../pay/pay';
import type { ClockOutcome, ClockRefusal, ClockTap } from './clock-event';
import type { Shift } from './shift';

const CLOCK_IN_LEAD_MS = 30 * MINUTE_MS;
/** How long after a shift's end a clock-out is accepted without a dispute. */
export const CLOCK_OUT_GRACE_MS = 4 * HOUR_MS;

export const NO_CLOCK_OUT_DISPUTE = {
  status: 'disputed',
  disputeSource: 'no_clock_out',
  disputeNote: 'no clock-out',
} satisfies Partial<Shift>;

const CANCELLED_SHIFT_DISPUTE = {
  status: 'disputed',
  disputeSource: 'cancelled_shift',
  disputeNote: 'clocked on a cancelled shift',
  resolutionNote: null,
} satisfies Partial<Shift>;

const NO_DISPUTE = { disputeSource: null, disputeNote: null };

interface ClockResult {
  outcome: ClockOutcome;
  shift: Shift;
}

export function getClockInOpensAt({ startsAt }: Interval): number {
  return startsAt - CLOCK_IN_LEAD_MS;
}

export function getClockRefusal(outcome: ClockOutcome): ClockRefusal | null {
  return outcome === 'applied' || outcome === 'duplicate' || outcome === 'needs_review' ? null : outcome;
}

export function calculateShiftPay(
  period: WorkedPeriod,
  ratePence: number,
): { hours: number; grossPence: number } {
  const hours = calculateWorkedHours(period);
  return { hours, grossPence: calculateGrossPence(hours, ratePence) };
}

/** True once a person has approved or disputed the shift. No tap changes it after that. */
function isReviewed({ status, disputeSource }: Shift): boolean {
  if (status === 'disputed') return disputeSource === 'client' || disputeSource === 'staff';
  return status === 'approved' || status === 'paid';
}

export function canClockIn(shift: Shift, now: number): boolean {
  return shift.status === 'scheduled' && now >= getClockInOpensAt(shift) && now <= shift.endsAt;
}

export function canClockOut(shift: Shift): boolean {
  if (shift.status === 'cancelled' || isReviewed(shift)) return false;
  return shift.clockInAt !== null && shift.clockOutAt === null;
}

function applyClockIn(shift: Shift, clockInAt: number): ClockResult {
  if (shift.clockInAt !== null) return { outcome: 'duplicate', shift };
  if (clockInAt < getClockInOpensAt(shift)) return { outcome: 'clock_in_too_early', shift };
  if (clockInAt > shift.endsAt) return { outcome: 'clock_in_too_late', shift };
  // An automatic dispute stays until the clock-out arrives.
  const status = shift.status === 'scheduled' ? 'clocked_in' : shift.status;
  return { outcome: 'applied', shift: { ...shift, status, clockInAt } };
}

function applyClockOut(shift: Shift, clockOutAt: number): ClockResult {
  const { clockInAt, breakMins, ratePence } = shift;
  if (shift.clockOutAt !== null) return { outcome: 'duplicate', shift };
  if (clockInAt === null) return { outcome: 'not_clocked_in', shift };
  if (clockOutAt > shift.endsAt + CLOCK_OUT_GRACE_MS) {
    return { outcome: 'needs_review', shift: { ...shift, ...NO_CLOCK_OUT_DISPUTE, clockOutAt } };
  }
  const pay = calculateShiftPay({ clockInAt, clockOutAt, breakMins }, ratePence);
  return {
    outcome: 'applied',
    shift: { ...shift, ...NO_DISPUTE, ...pay, status: 'clocked_out', clockOutAt },
  };
}

function applyTapToCancelledShift(shift: Shift, { kind, occurredAt }: ClockTap): ClockResult {
  const field = kind === 'clock_in' ? 'clockInAt' : 'clockOutAt';
  return {
    outcome: 'needs_review',
    shift: { ...shift, ...CANCELLED_SHIFT_DISPUTE, [field]: shift[field] ?? occurredAt },
  };
}

/** Returns the shift after `tap`. A clocked time that is already set never changes. */
export function applyClockTap(shift: Shift, tap: ClockTap): ClockResult {
  if (isReviewed(shift)) return { outcome: 'needs_review', shift };
  if (shift.status === 'cancelled' || shift.disputeSource === 'cancelled_shift') {
    return applyTapToCancelledShift(shift, tap);
  }
  return tap.kind === 'clock_in' ? applyClockIn(shift, tap.occurredAt) : applyClockOut(shift, tap.occurredAt);
}
