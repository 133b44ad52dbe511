import { HOUR_MS, MINUTE_MS } from '../core/durations';
import { calculateDistanceKm } from '../core/geo';
import { MAX_SHIFT_HOURS } from '../core/limits';
import type { ClockEvent, ClockPosition } from './clock-event';
import type { Shift, ShiftFlag } from './shift';

const MAX_SYNC_DELAY_MS = 15 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A device's accuracy is a 68% confidence radius. Twice that covers over 95%. */
const ACCURACY_MULTIPLIER = 2;

type ReceivedEvent = Pick<ClockEvent, 'kind' | 'occurredAt' | 'sentAt' | 'receivedAt' | 'position'>;

/** Returns the unrounded distance from the venue, or null unless `position` shows which side of the geofence it is on. */
function calculateReliableDistanceM(shift: Shift, position: ClockPosition | null): number | null {
  if (position === null) return null;
  const { accuracyM = 0 } = position;
  const distanceM = calculateDistanceKm(shift, position) * 1000;
  const isInside = distanceM <= shift.geofenceM && accuracyM <= shift.geofenceM;
  const isOutside = distanceM - ACCURACY_MULTIPLIER * accuracyM > shift.geofenceM;
  return isInside || isOutside ? distanceM : null;
}

/** Rounds to 50 m, or to whole kilometres beyond 1 km, so that a client cannot locate the chef. */
export function roundClockDistanceM(distanceM: number): number {
  const stepM = distanceM > 1000 ? 1000 : 50;
  return Math.round(distanceM / stepM) * stepM;
}

/** Returns the rounded distance that users see, or null for a missing or unreliable `position`. */
export function getClockDistanceM(shift: Shift, position: ClockPosition | null): number | null {
  const distanceM = calculateReliableDistanceM(shift, position);
  return distanceM === null ? null : roundClockDistanceM(distanceM);
}

/** Returns the flags that `event` raises on `shift`. The unrounded distance decides the geofence. */
export function listClockFlags(shift: Shift, event: ReceivedEvent): ShiftFlag[] {
  const { kind, occurredAt, sentAt, receivedAt, position } = event;
  const clockedMs = kind === 'clock_out' && shift.clockInAt !== null ? occurredAt - shift.clockInAt : 0;
  const distanceM = calculateReliableDistanceM(shift, position);
  const isRaised: Record<ShiftFlag, boolean> = {
    outside_geofence: distanceM !== null && distanceM > shift.geofenceM,
    location_unavailable: distanceM === null,
    late_sync: receivedAt - occurredAt > MAX_SYNC_DELAY_MS,
    clock_skew: Math.abs(receivedAt - sentAt) > MAX_CLOCK_SKEW_MS || occurredAt > sentAt || clockedMs < 0,
    max_hours_exceeded: clockedMs - shift.breakMins * MINUTE_MS > MAX_SHIFT_HOURS * HOUR_MS,
  };
  return (Object.keys(isRaised) as ShiftFlag[]).filter((flag) => isRaised[flag]);
}
