import { SECOND_MS } from '../domain/core/durations';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Returns 1 s after the first consecutive failure, doubling up to 30 s. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** (failureCount - 1));
}

/** Runs `task` until it succeeds, or until the returned function is called. */
export function retryWithBackoff(task: () => Promise<unknown>): () => void {
  let isCancelled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  function runAttempt(attemptNumber: number) {
    task().catch(() => {
      if (isCancelled) return;
      retryTimer = setTimeout(() => runAttempt(attemptNumber + 1), calculateBackoffMs(attemptNumber));
    });
  }
  runAttempt(1);
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}
