/** How a clock event changes a shift. The server stores the result, and the phone shows it for unsent events. */
import type { Interval } from '../bookings/schedule';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../core/durations';
import type { ClockEventInput, ClockOutcome, ClockRefusal } from './clock-event';
import { calculateShiftPay, hasPayableOverlap } from './payable-period';
import type { DisputeSource, Shift } from './shift';
import { appendHistory, buildDisputeChanges } from './shift-history';

const CLOCK_IN_LEAD_MS = 30 * MINUTE_MS;
/** How long after a shift's end a clock-out is accepted without a dispute. */
export const CLOCK_OUT_GRACE_MS = 4 * HOUR_MS;
/** The most by which a clocked or corrected time can follow the server's time. */
export const MAX_FUTURE_OFFSET_MS = HOUR_MS;

const CLOCK_TIME_FIELDS = { clock_in: 'clockInAt', clock_out: 'clockOutAt' } as const;

interface ReceivedEvent extends ClockEventInput {
  receivedAt: number;
}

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

/** Returns true while clock events, and not staff, decide the shift's status. */
function isClockable({ status, disputeSource }: Shift): boolean {
  if (status === 'disputed') return disputeSource === 'no_clock_out';
  return status === 'scheduled' || status === 'clocked_in' || status === 'clocked_out';
}

export function canClockIn(shift: Shift, now: number): boolean {
  return shift.status === 'scheduled' && now >= getClockInOpensAt(shift) && now <= shift.endsAt;
}

export function canClockOut(shift: Shift): boolean {
  const { status, disputeSource, clockInAt, clockOutAt } = shift;
  // A chef can be at work on a shift that was cancelled, or on a no-show that they contest.
  const isWorkedInDispute =
    status === 'disputed' && (disputeSource === 'cancelled_shift' || disputeSource === 'chef');
  return (isClockable(shift) || isWorkedInDispute) && clockInAt !== null && clockOutAt === null;
}

function disputeShift(shift: Shift, source: DisputeSource, occurredAt: number): Shift {
  if (shift.status === 'disputed' && shift.disputeSource === source) return shift;
  return { ...shift, ...buildDisputeChanges(shift, { source, reason: null, occurredAt }) };
}

function applyClockIn(shift: Shift, { occurredAt: clockInAt }: ReceivedEvent): ClockResult {
  if (shift.clockInAt !== null) return { outcome: 'duplicate', shift };
  if (clockInAt < getClockInOpensAt(shift)) return { outcome: 'clock_in_too_early', shift };
  if (clockInAt > shift.endsAt) return { outcome: 'clock_in_too_late', shift };
  // A `no_clock_out` dispute stays until the clock-out arrives.
  const status = shift.status === 'scheduled' ? 'clocked_in' : shift.status;
  return { outcome: 'applied', shift: { ...shift, status, clockInAt } };
}

function applyClockOut(shift: Shift, event: ReceivedEvent, otherShifts: readonly Shift[]): ClockResult {
  const { clockInAt, breakMins, ratePence } = shift;
  const { occurredAt: clockOutAt, receivedAt } = event;
  if (shift.clockOutAt !== null) return { outcome: 'duplicate', shift };
  if (clockInAt === null) return { outcome: 'not_clocked_in', shift };
  const clockedShift = { ...shift, clockOutAt };
  const period = { clockInAt, clockOutAt, breakMins };
  if (clockOutAt > shift.endsAt + CLOCK_OUT_GRACE_MS) {
    return { outcome: 'needs_review', shift: disputeShift(clockedShift, 'no_clock_out', receivedAt) };
  }
  if (hasPayableOverlap(period, otherShifts)) {
    return { outcome: 'needs_review', shift: disputeShift(clockedShift, 'overlap', receivedAt) };
  }
  const pay = calculateShiftPay(period, ratePence);
  return {
    outcome: 'applied',
    shift: { ...clockedShift, ...pay, status: 'clocked_out', disputeSource: null, disputeNote: null },
  };
}

/** A pay run's amounts never change, so its shift keeps its status and waits for an adjustment. */
function markAwaitingAdjustment(shift: Shift, occurredAt: number): Shift {
  if (shift.isAwaitingAdjustment) return shift;
  const history = appendHistory(shift, { kind: 'disputed', source: 'late_sync', reason: null, occurredAt });
  return { ...shift, isAwaitingAdjustment: true, history };
}

/** Stores a time that the shift lacks, and reopens the shift if that time contradicts its resolution. */
function addMissingTime(shift: Shift, { kind, occurredAt, receivedAt }: ReceivedEvent): Shift {
  const field = CLOCK_TIME_FIELDS[kind];
  if (shift[field] !== null) return shift;
  const clockedShift = { ...shift, [field]: occurredAt };
  const { status, correction, payRunId } = shift;
  if (status === 'disputed') return clockedShift;
  if (status === 'cancelled') return disputeShift(clockedShift, 'cancelled_shift', receivedAt);
  if (correction && floorToMinute(correction[field]) === floorToMinute(occurredAt)) return clockedShift;
  return status === 'paid' || payRunId !== null
    ? markAwaitingAdjustment(clockedShift, receivedAt)
    : disputeShift(clockedShift, 'late_sync', receivedAt);
}

/**
 * Returns the shift after `event`, which is the same object if nothing changes. A clocked time that is
 * already set never changes. `otherShifts` are the chef's, for the overlap check.
 */
export function applyClockEvent(
  shift: Shift,
  event: ReceivedEvent,
  otherShifts: readonly Shift[] = [],
): ClockResult {
  if (event.occurredAt > event.receivedAt + MAX_FUTURE_OFFSET_MS) {
    return { outcome: 'clock_event_in_future', shift };
  }
  if (!isClockable(shift)) return { outcome: 'needs_review', shift: addMissingTime(shift, event) };
  return event.kind === 'clock_in' ? applyClockIn(shift, event) : applyClockOut(shift, event, otherShifts);
}
