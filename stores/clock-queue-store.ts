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
  /** An event that could not be persisted. A retry saves it with its original time. */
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

/** Resolves with false if `event` could not be persisted. It is then the store's `unsavedEvent`. */
export async function saveClockEvent(event: ShiftClockEvent): Promise<boolean> {
  try {
    await getClockQueue().enqueue(event);
    useClockQueueStore.setState({ hasStorageError: false, unsavedEvent: null });
    showToast(`${formatClockEvent(event)} saved`);
    return true;
  } catch {
    useClockQueueStore.setState({ hasStorageError: true, unsavedEvent: event });
    return false;
  }
}

export async function retryClockStorage(): Promise<void> {
  const { unsavedEvent } = useClockQueueStore.getState();
  if (unsavedEvent) {
    await saveClockEvent(unsavedEvent);
    return;
  }
  useClockQueueStore.setState({ hasStorageError: false });
  await getClockQueue().flush();
}
