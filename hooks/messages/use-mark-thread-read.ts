import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { retryWithBackoff } from '../../lib/backoff';
import { useGateways } from '../../lib/gateways/context';
import { markPayloadRead } from '../../lib/mark-notifications-read';
import { saveReadReceipt } from '../../lib/read-receipt';
import { useUser } from '../auth/use-session';
import { useIsOnline } from '../core/use-connectivity';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the screen is visible, marks the thread and its notifications as read up to `readUntil`. */
export function useMarkThreadRead(threadId: string, readUntil: number | null): void {
  const { db, getCurrentTime } = useGateways();
  const userId = useUser().id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const canMarkRead = isFocused && isOnline && !isInBackground;
  useEffect(() => {
    if (!canMarkRead || readUntil === null) return;
    return retryWithBackoff(async () => {
      await saveReadReceipt(db, { userId, threadId, readUntil });
      await markPayloadRead(db, { userId, payload: { screen: 'thread', threadId } }, getCurrentTime());
    });
  }, [canMarkRead, db, getCurrentTime, readUntil, threadId, userId]);
}
