import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/durations';
import { formatCount } from '../core/text/format-text';

/** A chef who has waited a day or longer is overdue. */
export function isVerificationOverdue(submittedAt: number, now: number): boolean {
  return now - submittedAt >= DAY_MS;
}

/** Returns `25 min`, `3 h` or `2 days`, rounded down, and at least `1 min`. */
export function formatWaitTime(submittedAt: number, now: number): string {
  const waitMs = now - submittedAt;
  if (waitMs >= DAY_MS) return formatCount(Math.floor(waitMs / DAY_MS), 'day');
  if (waitMs >= HOUR_MS) return `${Math.floor(waitMs / HOUR_MS)} h`;
  return `${Math.max(1, Math.floor(waitMs / MINUTE_MS))} min`;
}
