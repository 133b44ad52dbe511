/**
 * The stored form of the clock queue. Queued events are wages, so every later release must read
 * version 1. It can gain optional fields; any other change needs a new version beside it, and a conversion.
 */
import * as z from 'zod';

const eventSchema = z.object({
  id: z.string(),
  shiftId: z.string(),
  kind: z.enum(['clock_in', 'clock_out']),
  occurredAt: z.number(),
  position: z.object({ lat: z.number(), lng: z.number(), accuracyM: z.number().optional() }).nullable(),
});

const version1Schema = z.object({
  version: z.literal(1),
  /** Not yet answered by the server, oldest first. */
  pending: z.array(eventSchema),
  /** The latest accepted events. They are shown over a cached shift that does not include them yet. */
  accepted: z.array(eventSchema),
  /** Kept until the chef dismisses them. */
  refused: z.array(eventSchema.extend({ message: z.string() })),
  /** True from when an unreadable value moved to a backup key, until the chef dismisses the notice. */
  wasReset: z.boolean().optional(),
});

export type QueuedClockEvent = z.output<typeof eventSchema>;
export type ClockQueueContents = z.output<typeof version1Schema>;

export const EMPTY_CLOCK_QUEUE: ClockQueueContents = { version: 1, pending: [], accepted: [], refused: [] };

export function getClockQueueKey(userId: string): string {
  return `hotpass.clockQueue.${userId}`;
}

export function getClockQueueBackupKey(userId: string, createdAt: number): string {
  return `hotpass.clockQueueBackup.${userId}.${createdAt}`;
}

/** Throws for unreadable `text`, so that it is never mistaken for an empty queue. */
export function parseClockQueue(text: string | null): ClockQueueContents {
  return text === null ? EMPTY_CLOCK_QUEUE : version1Schema.parse(JSON.parse(text));
}
