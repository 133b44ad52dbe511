import { useState } from 'react';

import { useIsOnline } from './use-connectivity';
import type { LiveData } from './use-live-data';

/**
 * Keeps the first result of `live`, for a form's default values. Online it waits for the server, so
 * that a stale cached copy is not edited. Later results, such as the form's own save, are ignored.
 */
export function useInitialData<Data>(live: LiveData<Data>): LiveData<Data> {
  const isOnline = useIsOnline();
  const [data, setData] = useState<Data>();
  if (data === undefined && live.data !== undefined && (live.isSynced || !isOnline)) setData(live.data);
  return { ...live, data };
}
