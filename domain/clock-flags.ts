import { HOUR_MS, MINUTE_MS } from './durations';
import { calculateDistanceKm, type Position } from './geo';
import { MAX_SHIFT_HOURS } from './limits';
import type { ClockEvent } from './models/clock-event';
import type { Shift, ShiftFlag } from './models/shift';

const MAX_SYNC_DELAY_MS = 15 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

type ReceivedTap = Pick<ClockEvent, 'kind' | 'occurredAt' | 'sentAt' | 'receivedAt' | 'position'>;

export function calculateClockDistanceM(venue: Position, position: Position): number {
  return calculateDistanceKm(venue, position) * 1000;
}

/** Rounds to 50 m, or to whole kilometres beyond 1 km, so that a client cannot locate the chef. */
export function roundClockDistanceM(distanceM: number): number {
  const stepM = distanceM > 1000 ? 1000 : 50;
  return Math.round(distanceM / stepM) * stepM;
}

/** Returns the flags that `event` raises on `shift`. The unrounded distance decides the geofence. */
export function listClockFlags(shift: Shift, event: ReceivedTap): ShiftFlag[] {
  const { kind, occurredAt, sentAt, receivedAt, position } = event;
  const clockedMs = kind === 'clock_out' && shift.clockInAt !== null ? occurredAt - shift.clockInAt : 0;
  const isRaised: Record<ShiftFlag, boolean> = {
    outside_geofence: position !== null && calculateClockDistanceM(shift, position) > shift.geofenceM,
    location_unavailable: position === null,
    late_sync: receivedAt - occurredAt > MAX_SYNC_DELAY_MS,
    clock_skew: Math.abs(receivedAt - sentAt) > MAX_CLOCK_SKEW_MS || occurredAt > sentAt || clockedMs < 0,
    max_hours_exceeded: clockedMs - shift.breakMins * MINUTE_MS > MAX_SHIFT_HOURS * HOUR_MS,
  };
  return (Object.keys(isRaised) as ShiftFlag[]).filter((flag) => isRaised[flag]);
}
