/** Text about shifts, shared by screens and notifications. */
import { MINUTE_MS } from '../core/durations';
import { MAX_SHIFT_HOURS } from '../core/limits';
import { getLondonTime } from '../core/london-time';
import { formatTimeRange } from '../core/text/format-dates';
import { preventLineBreaks } from '../core/text/format-text';
import type { ClockKind, ClockEventInput } from './clock-event';
import { roundClockDistanceM } from './clock-flags';
import type { CancellationCause, Shift, ShiftFlag } from './shift';

export const CLOCK_KIND_LABELS: Record<ClockKind, string> = { clock_in: 'Clock-in', clock_out: 'Clock-out' };

/** Returns `Clock-in at 16:58`. */
export function formatClockEvent({ kind, occurredAt }: ClockEventInput): string {
  return `${CLOCK_KIND_LABELS[kind]} at ${getLondonTime(occurredAt)}`;
}

/** Returns `3 h 12 min` or `12 min`, rounded down and never negative. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount === 0 ? `${minuteCount} min` : `${hourCount} h ${minuteCount % 60} min`;
}

/** Returns `about 250 m from the venue`, for a value from `roundClockDistanceM`. */
export function formatClockDistance(distanceM: number): string {
  if (distanceM === 0) return 'at the venue';
  const distance = distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`;
  return `about ${preventLineBreaks(distance)} ${preventLineBreaks('from the venue')}`;
}

/** Returns the corrected times, else the clocked ones, else the booked ones. */
export function formatShiftTimes({ correction, clockInAt, clockOutAt, startsAt, endsAt }: Shift): string {
  if (correction) return formatTimeRange(correction.clockInAt, correction.clockOutAt);
  if (clockInAt === null) return formatTimeRange(startsAt, endsAt);
  return clockOutAt === null ? `From ${getLondonTime(clockInAt)}` : formatTimeRange(clockInAt, clockOutAt);
}

function listClockedEvents(shift: Shift) {
  return [
    { action: 'Clocked in', occurredAt: shift.clockInAt, distanceM: shift.clockInDistanceM },
    { action: 'Clocked out', occurredAt: shift.clockOutAt, distanceM: shift.clockOutDistanceM },
  ].filter(({ occurredAt }) => occurredAt !== null);
}

/** Stored distances are rounded, so one that equals the rounded geofence can be on either side of it. */
function describeOutsideGeofence(shift: Shift): string[] {
  const roundedGeofenceM = roundClockDistanceM(shift.geofenceM);
  const events = listClockedEvents(shift);
  const outsideDescriptions = events.flatMap(({ action, distanceM }) =>
    distanceM !== null && distanceM > roundedGeofenceM ? `${action} ${formatClockDistance(distanceM)}` : [],
  );
  if (outsideDescriptions.length > 0) return outsideDescriptions;
  const [firstEvent, secondEvent] = events.filter(({ distanceM }) => distanceM === roundedGeofenceM);
  const action = firstEvent && !secondEvent ? firstEvent.action : 'Clocked in or out';
  return [`${action} ${formatClockDistance(roundedGeofenceM)}`];
}

function describeFlag(flag: ShiftFlag, shift: Shift): string[] {
  switch (flag) {
    case 'outside_geofence':
      return describeOutsideGeofence(shift);
    case 'location_unavailable':
      return listClockedEvents(shift).flatMap(({ action, distanceM }) =>
        distanceM === null ? `${action} with no reliable location` : [],
      );
    case 'late_sync':
      return ['Sent over 15 minutes after the tap'];
    case 'clock_skew':
      return ['The phone’s clock was wrong'];
    case 'max_hours_exceeded':
      return [`Over the limit of ${MAX_SHIFT_HOURS} paid hours`];
  }
}

export function describeShiftFlags(shift: Shift): string[] {
  return shift.flags.flatMap((flag) => describeFlag(flag, shift));
}

function describeClockOnCancelledShift({ clockInAt, cancelledAt }: Shift): string {
  if (clockInAt === null || cancelledAt === undefined) return 'Clocked on a shift that was cancelled';
  const order = clockInAt < cancelledAt ? 'before' : 'after';
  return `Clocked in at ${getLondonTime(clockInAt)}, ${order} the shift was cancelled`;
}

export const LATE_SYNC_DESCRIPTION = 'Clocked times arrived after other times were approved';

export function describeDispute(shift: Shift): string {
  switch (shift.disputeSource) {
    case 'cancelled_shift':
      return describeClockOnCancelledShift(shift);
    case 'late_sync':
      return LATE_SYNC_DESCRIPTION;
    // The client reads this text, so it does not mention the chef's other work.
    case 'overlap':
      return 'The clocked times don’t add up';
    case 'no_clock_out':
      if (shift.clockInAt === null) return 'No clock-in and no clock-out';
      return shift.clockOutAt === null ? 'No clock-out' : 'Clocked out over 4 hours late';
    default:
      return shift.disputeNote ?? '';
  }
}

const CANCELLATION_LABELS: Record<CancellationCause, string> = {
  booking_cancelled: 'Cancelled by the venue',
  booking_ended_early: 'Booking ended early',
  released_by_client: 'Released by the venue',
  withdrawn_by_chef: 'Cancelled by the chef',
  no_show: 'Reported as a no-show',
  cancelled_by_staff: 'Cancelled by Hotpass',
  not_worked: 'Cancelled as not worked',
};

export function formatCancellationCause(cause: CancellationCause | null | undefined): string {
  return cause ? CANCELLATION_LABELS[cause] : 'Cancelled';
}
