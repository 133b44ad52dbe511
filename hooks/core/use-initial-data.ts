import { useState } from 'react';

import { useIsOnline } from './use-connectivity';
import type { LiveData } from './use-live-data';

/**
 * Keeps the first result of `liveData`, for a form's default values. Online it waits for the server, so
 * that a stale cached copy is not edited. Later results, such as the form's own save, are ignored.
 */
export function useInitialData<Data>(liveData: LiveData<Data>): LiveData<Data> {
  const isOnline = useIsOnline();
  const [data, setData] = useState<Data>();
  if (data === undefined && liveData.data !== undefined && (liveData.isSynced || !isOnline))
    setData(liveData.data);
  return { ...liveData, data };
}
