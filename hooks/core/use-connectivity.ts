import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { ConnectionMonitor } from '../../lib/connection-monitor';
import { useGateways } from '../../lib/gateways/context';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

/** True while the phone has a network and the server answers on it. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** No other listener reads this document, so the SDK cannot answer from memory. A denial is a response too. */
function sendProbe(db: Firestore, onResponse: () => void): () => void {
  return onSnapshot(
    doc(db, 'probes/connectivity'),
    { includeMetadataChanges: true },
    ({ metadata }) => {
      if (!metadata.fromCache) onResponse();
    },
    onResponse,
  );
}

/**
 * Keeps TanStack Query's `onlineManager`, the one source of the online state, current. The server is
 * probed whenever the user expects fresh data: on navigation, a new list, an action or a return to the app.
 */
export function useConnectivitySync(): void {
  const { connectivity, db } = useGateways();
  const queryClient = useQueryClient();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    const state = { hasNetwork: true, isServerResponding: true };
    function updateState(changes: Partial<typeof state>) {
      Object.assign(state, changes);
      onlineManager.setOnline(state.hasNetwork && state.isServerResponding);
    }
    const monitor = new ConnectionMonitor({
      sendProbe: (onResponse) => sendProbe(db, onResponse),
      connectivity,
      onChange: (isServerResponding) => updateState({ isServerResponding }),
    });
    const checkServer = () => monitor.check();

    // This replaces TanStack's default source, the browser's `online` event.
    onlineManager.setEventListener(() => connectivity.subscribe((hasNetwork) => updateState({ hasNetwork })));
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkServer();
    });
    const unsubscribers = [
      navigation.addListener('state', checkServer),
      queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'observerAdded') checkServer();
      }),
      queryClient.getMutationCache().subscribe(({ type }) => {
        if (type === 'added') checkServer();
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      appStateSubscription.remove();
      monitor.stop();
    };
  }, [connectivity, db, navigation, queryClient]);
}
