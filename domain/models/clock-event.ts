import type { Position } from '../geo';

/** `clockEvents/{id}`: the raw record of one tap. Only the server reads it. */
export interface ClockEvent {
  id: string;
  shiftId: string;
  chefId: string;
  kind: 'clock_in' | 'clock_out';
  occurredAt: number;
  sentAt: number;
  receivedAt: number;
  position: Position | null;
}
