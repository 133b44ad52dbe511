import type { Position } from '../core/geo';

export const CLOCK_KINDS = ['clock_in', 'clock_out'] as const;
export type ClockKind = (typeof CLOCK_KINDS)[number];

export interface ClockTap {
  kind: ClockKind;
  /** The device's time at the tap. */
  occurredAt: number;
}

export interface ClockPosition extends Position {
  /** The device's radius of uncertainty. Earlier releases do not send it, and their positions count as exact. */
  accuracyM?: number;
}

export type ClockRefusal = 'clock_in_too_early' | 'clock_in_too_late' | 'not_clocked_in';

/**
 * `applied`: the shift now has the time. `duplicate`: it already had a time of that kind.
 * `needs_review`: the shift is disputed or closed, so staff are notified and decide.
 */
export type ClockOutcome = 'applied' | 'duplicate' | 'needs_review' | ClockRefusal;

/** `clockEvents/{chefId_eventId}`: the raw record of one tap. Only the server reads it. */
export interface ClockEvent extends ClockTap {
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
