import { create } from 'zustand';

import { formatClockEvent } from '../domain/shifts/format-shift';
import type { ClockQueue, ShiftClockEvent } from '../lib/clock-queue/clock-queue';
import { EMPTY_CLOCK_QUEUE, type ClockQueueContents } from '../lib/clock-queue/clock-queue-format';
import { showToast } from './toast-store';

interface ClockQueueState {
  /** The signed-in user's queue. */
  queue: ClockQueue | null;
  /** A copy of what `queue` last read or wrote. */
  contents: ClockQueueContents;
  hasStorageError: boolean;
  /** A tap that could not be persisted. A retry saves it with its original time. */
  unsavedEvent: ShiftClockEvent | null;
}

export const useClockQueueStore = create<ClockQueueState>(() => ({
  queue: null,
  contents: EMPTY_CLOCK_QUEUE,
  hasStorageError: false,
  unsavedEvent: null,
}));

export function getClockQueue(): ClockQueue {
  const { queue } = useClockQueueStore.getState();
  if (!queue) throw new Error('getClockQueue was called while signed out');
  return queue;
}

export async function saveClockEvent(tap: ShiftClockEvent): Promise<void> {
  try {
    await getClockQueue().enqueue(tap);
    useClockQueueStore.setState({ hasStorageError: false, unsavedEvent: null });
    showToast(`${formatClockEvent(tap)} saved`);
  } catch {
    useClockQueueStore.setState({ hasStorageError: true, unsavedEvent: tap });
  }
}

export function retryClockStorage(): Promise<void> {
  const { unsavedEvent } = useClockQueueStore.getState();
  if (unsavedEvent) return saveClockEvent(unsavedEvent);
  useClockQueueStore.setState({ hasStorageError: false });
  return getClockQueue().flush();
}
