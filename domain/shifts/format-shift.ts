/** Text about shifts, shared by screens and notifications. */
import { MINUTE_MS } from '../core/durations';
import { formatTimeRange } from '../core/format-dates';
import { preventLineBreaks } from '../core/format-text';
import { MAX_SHIFT_HOURS } from '../core/limits';
import { getLondonTime } from '../core/london-time';
import type { ClockKind, ClockTap } from './clock-event';
import { roundClockDistanceM } from './clock-flags';
import type { Shift, ShiftFlag } from './shift';

export const CLOCK_KIND_LABELS: Record<ClockKind, string> = { clock_in: 'Clock-in', clock_out: 'Clock-out' };

/** Returns `Clock-in at 16:58`. */
export function formatClockTap({ kind, occurredAt }: ClockTap): string {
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

function describeFlag(flag: ShiftFlag, shift: Shift): string[] {
  const taps = [
    { action: 'Clocked in', occurredAt: shift.clockInAt, distanceM: shift.clockInDistanceM },
    { action: 'Clocked out', occurredAt: shift.clockOutAt, distanceM: shift.clockOutDistanceM },
  ].filter(({ occurredAt }) => occurredAt !== null);
  switch (flag) {
    case 'outside_geofence':
      return taps.flatMap(({ action, distanceM }) =>
        distanceM !== null && distanceM >= roundClockDistanceM(shift.geofenceM)
          ? `${action} ${formatClockDistance(distanceM)}`
          : [],
      );
    case 'location_unavailable':
      return taps.flatMap(({ action, distanceM }) =>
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

export function describeDispute({ disputeSource, disputeNote, clockInAt, clockOutAt }: Shift): string {
  if (disputeSource === 'cancelled_shift') return 'Clocked after the shift was cancelled';
  if (disputeSource !== 'no_clock_out') return disputeNote ?? '';
  if (clockInAt === null) return 'No clock-in and no clock-out';
  return clockOutAt === null ? 'No clock-out' : 'Clocked out over 4 hours late';
}
