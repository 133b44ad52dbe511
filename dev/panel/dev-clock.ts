import { httpsCallable, type Functions } from 'firebase/functions';
import { create } from 'zustand';

/** The app's copy of the stack's clock offset. */
export const useDevClockStore = create(() => ({ offsetMs: 0 }));

export function getDevClockTime(): number {
  return Date.now() + useDevClockStore.getState().offsetMs;
}

export async function syncDevClock(functions: Functions): Promise<void> {
  const { data: offsetMs } = await httpsCallable<void, number>(functions, 'getDevClockOffset')();
  useDevClockStore.setState({ offsetMs });
}

/** Moves the functions' clock forward to `instant`, runs the scheduled jobs, then moves this app's clock. */
export async function advanceDevClock(functions: Functions, instant: number): Promise<void> {
  await httpsCallable(functions, 'advanceDevClock')({ instant });
  await syncDevClock(functions);
}
