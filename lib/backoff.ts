import { SECOND_MS } from '../domain/core/durations';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Returns 1 s after the first consecutive failure, doubling up to 30 s. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** (failureCount - 1));
}
