import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { SnapshotMetadata, Unsubscribe } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/core/durations';
import { useGateways } from '../../lib/gateways/context';
import { subscribeWithBackoff, type SnapshotObserver } from '../../lib/live-subscription';
import type { PersistPriority } from '../../lib/query-cache';

const FIRST_SNAPSHOT_TIMEOUT_MS = 15 * SECOND_MS;

export interface LiveData<Data> {
  /** The latest result, which may be the persisted copy. Undefined until there is one. */
  data: Data | undefined;
  /** True once the server has answered the current subscription. */
  isSynced: boolean;
  /** The listener failed or timed out. It keeps resubscribing, and `data` stays available. */
  isError: boolean;
  retry: () => void;
}

export interface LiveSource<Snapshot, Data> {
  listen: (observer: SnapshotObserver<Snapshot>) => Unsubscribe;
  /** The result must survive JSON serialization. */
  readData: (snapshot: Snapshot) => Data;
  /** When set, a `permission-denied` error gives this result instead of the error state. */
  deniedData?: Data;
}

/** Returns the previous value for as long as `isEqual` holds, so that it can be an effect's dependency. */
export function useStableValue<Value>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean,
): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

const isSameKey = (first: QueryKey, second: QueryKey) => hashKey(first) === hashKey(second);

/**
 * Subscribes to a memoized `source` and writes each result into the persisted query cache.
 * Features use it through `useLiveQuery`, `usePagedQuery` and `useLiveDocument`.
 */
export function useLiveData<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  key: QueryKey,
  source: LiveSource<Snapshot, Data> | null,
  persistPriority: PersistPriority = 'normal',
): LiveData<Data> {
  const { errors } = useGateways();
  const queryClient = useQueryClient();
  const queryKey = useStableValue(key, isSameKey);
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken, meta: { persistPriority } });
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{ source: unknown; status: 'synced' | 'error' } | null>(null);

  useEffect(() => {
    if (!source) return;
    function reportStatus(status: 'synced' | 'error') {
      clearTimeout(timeoutTimer);
      setOutcome((current) =>
        current?.source === source && current?.status === status ? current : { source, status },
      );
    }
    function storeData(nextData: Data) {
      queryClient.setQueryData(queryKey, nextData);
      reportStatus('synced');
    }
    const timeoutTimer = setTimeout(() => reportStatus('error'), FIRST_SNAPSHOT_TIMEOUT_MS);
    const unsubscribe = subscribeWithBackoff(source.listen, {
      next: (snapshot) => storeData(source.readData(snapshot)),
      error(error) {
        // The rules deny a listener whenever its document is deleted or its user signs out.
        const isDenied = error.code === 'permission-denied';
        if (!isDenied) errors.report(error, 'listener');
        if (isDenied && source.deniedData !== undefined) storeData(source.deniedData);
        else reportStatus('error');
      },
    });
    return () => {
      clearTimeout(timeoutTimer);
      unsubscribe();
    };
  }, [errors, queryClient, queryKey, source, retryCount]);

  const status = outcome?.source === source ? outcome?.status : undefined;
  return {
    data,
    isSynced: status === 'synced',
    isError: status === 'error',
    retry() {
      setOutcome(null);
      setRetryCount((count) => count + 1);
    },
  };
}
