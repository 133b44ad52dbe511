import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ClockKind } from '../../domain/shifts/clock-event';
import { ClockQueue } from '../../lib/clock-queue/clock-queue';
import { sendClockEvent } from '../../lib/clock-queue/send-clock-event';
import { useGateways } from '../../lib/gateways/context';
import { getClockQueue, saveClockEvent, useClockQueueStore } from '../../stores/clock-queue-store';
import { useUser } from '../auth/use-session';
import { useAction } from '../core/use-callable';

/** Opens the signed-in user's queue, and flushes it at start, on reconnect and on return to the foreground. */
export function useClockQueueSync(): void {
  const { functions, location, errors, getCurrentTime } = useGateways();
  const userId = useUser().id;
  useEffect(() => {
    const queue = new ClockQueue({
      userId,
      storage: AsyncStorage,
      location,
      getCurrentTime,
      isOnline: () => onlineManager.isOnline(),
      sendEvent: (request) => sendClockEvent(functions, request),
      onChange: (contents) => useClockQueueStore.setState({ contents }),
      onStorageError: () => useClockQueueStore.setState({ hasStorageError: true }),
      reportError: (error) => errors.report(error, 'clock_queue'),
    });
    useClockQueueStore.setState({ queue });
    const flushQueue = () => void queue.flush();
    const unsubscribeOnline = onlineManager.subscribe(flushQueue);
    const appStateSubscription = AppState.addEventListener('change', flushQueue);
    flushQueue();
    return () => {
      unsubscribeOnline();
      appStateSubscription.remove();
      queue.stop();
      useClockQueueStore.setState(useClockQueueStore.getInitialState());
    };
  }, [userId, functions, location, errors, getCurrentTime]);
}

export function useClockQueueContents() {
  return useClockQueueStore((state) => state.contents);
}

export function useUnsentClockEventCount(): number {
  return useClockQueueContents().pending.length;
}

export function useDismissClockRefusal() {
  return useAction((eventId: string) => getClockQueue().dismissRefusal(eventId));
}

export function useDismissClockQueueReset() {
  return useAction<void, void>(() => getClockQueue().dismissReset());
}

/** Returns a function that saves a clock event at the current time, and resolves with whether it was saved. */
export function useRecordClockEvent(): (shiftId: string, kind: ClockKind) => Promise<boolean> {
  const { getCurrentTime } = useGateways();
  return (shiftId, kind) => saveClockEvent({ id: randomUUID(), shiftId, kind, occurredAt: getCurrentTime() });
}
