import { applyClockEvent } from '../../domain/shifts/clocking';
import type { Shift } from '../../domain/shifts/shift';
import type { ClockQueueContents, QueuedClockEvent } from './clock-queue-format';

/** A shift as the chef's phone knows it, including the clock events that the server's copy lacks. */
export interface LocalShift extends Shift {
  isWaitingToSync: boolean;
}

export function buildLocalShift(shift: Shift, { accepted, pending }: ClockQueueContents): LocalShift {
  const isForShift = ({ shiftId }: QueuedClockEvent) => shiftId === shift.id;
  // A shift that is cancelled after its events were accepted must not be shown as disputed again.
  const events = shift.status === 'cancelled' ? pending : [...accepted, ...pending];
  const applyEvent = (current: Shift, event: QueuedClockEvent) =>
    applyClockEvent(current, { ...event, receivedAt: event.occurredAt }).shift;
  return {
    ...events.filter(isForShift).reduce(applyEvent, shift),
    isWaitingToSync: pending.some(isForShift),
  };
}
