import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useGateways } from '../../lib/gateways/context';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Feeds the connectivity gateway into TanStack Query's `onlineManager`, the one source of that state. */
export function useConnectivitySync(): void {
  const { connectivity } = useGateways();
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  }, [connectivity]);
}
