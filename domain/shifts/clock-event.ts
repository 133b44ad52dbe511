import type { Position } from '../core/geo';

export const CLOCK_KINDS = ['clock_in', 'clock_out'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

export interface ClockEventInput {
  kind: ClockKind;
  /** The device's time when the chef pressed the button. */
  occurredAt: number;
}

export interface ClockPosition extends Position {
  /** The device's radius of uncertainty. A stored event without it counts as exact. */
  accuracyM?: number;
}

export type ClockRefusal =
  'clock_in_too_early' | 'clock_in_too_late' | 'not_clocked_in' | 'clock_event_in_future';

/**
 * `applied`: the shift now has the time. `duplicate`: it already had a time of that kind.
 * `needs_review`: the shift is disputed or closed, so staff are notified and decide.
 */
export type ClockOutcome = 'applied' | 'duplicate' | 'needs_review' | ClockRefusal;

/** `clockEvents/{chefId_eventId}`: the raw record of one event. Only the server reads it. */
export interface ClockEvent extends ClockEventInput {
  id: string;
  shiftId: string;
  chefId: string;
  /** The device's time when it sent the request. */
  sentAt: number;
  receivedAt: number;
  position: ClockPosition | null;
  /** From `getClockDistanceM`. */
  distanceM: number | null;
  outcome: ClockOutcome;
}
