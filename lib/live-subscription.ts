import type { FirestoreError, SnapshotMetadata, Unsubscribe } from 'firebase/firestore';

import { calculateBackoffMs } from './backoff';

export interface SnapshotObserver<Snapshot> {
  next: (snapshot: Snapshot) => void;
  error: (error: FirestoreError) => void;
}

/**
 * Keeps a Firestore listener alive: an error ends a listener, so this resubscribes with backoff.
 * Snapshots are withheld until the server has answered, because an offline start emits an empty
 * `fromCache` snapshot that would replace the persisted data.
 */
export function subscribeWithBackoff<Snapshot extends { metadata: SnapshotMetadata }>(
  listen: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
  observer: SnapshotObserver<Snapshot>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function subscribe() {
    let hasServerSnapshot = false;
    unsubscribe = listen({
      next(snapshot) {
        hasServerSnapshot ||= !snapshot.metadata.fromCache;
        if (!hasServerSnapshot) return;
        failureCount = 0;
        observer.next(snapshot);
      },
      error(error) {
        failureCount += 1;
        retryTimer = setTimeout(subscribe, calculateBackoffMs(failureCount));
        observer.error(error);
      },
    });
  }

  subscribe();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
