import { create } from 'zustand';

import { formatClockTap } from '../domain/shifts/format-shift';
import type { ClockQueue, ShiftTap } from '../lib/clock-queue/clock-queue';
import { EMPTY_CLOCK_QUEUE, type ClockQueueContents } from '../lib/clock-queue/clock-queue-format';
import { showToast } from './toast-store';

interface ClockQueueState {
  /** The signed-in user's queue. */
  queue: ClockQueue | null;
  /** A copy of what `queue` last read or wrote. */
  contents: ClockQueueContents;
  hasStorageError: boolean;
  /** A tap that could not be persisted. A retry saves it with its original time. */
  failedTap: ShiftTap | null;
}

export const useClockQueueStore = create<ClockQueueState>(() => ({
  queue: null,
  contents: EMPTY_CLOCK_QUEUE,
  hasStorageError: false,
  failedTap: null,
}));

export function getClockQueue(): ClockQueue {
  const { queue } = useClockQueueStore.getState();
  if (!queue) throw new Error('getClockQueue was called while signed out');
  return queue;
}

export async function saveClockTap(tap: ShiftTap): Promise<void> {
  try {
    await getClockQueue().enqueue(tap);
    useClockQueueStore.setState({ hasStorageError: false, failedTap: null });
    showToast(`${formatClockTap(tap)} saved`);
  } catch {
    useClockQueueStore.setState({ hasStorageError: true, failedTap: tap });
  }
}

export function retryClockStorage(): Promise<void> {
  const { failedTap } = useClockQueueStore.getState();
  if (failedTap) return saveClockTap(failedTap);
  useClockQueueStore.setState({ hasStorageError: false });
  return getClockQueue().flush();
}
