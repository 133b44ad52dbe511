import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';

import { SERVER_RESPONSE_TIMEOUT_MS } from '../connection-monitor';
import type { ConnectivityGateway } from './types';

/** On a phone Firestore gets no network events, and its own retry delay grows to a minute. */
async function reconnectFirestore(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

export function createNetInfoGateway(db: Firestore): ConnectivityGateway {
  // `isInternetReachable` is not used. On iOS, NetInfo would poll a Google address to compute it.
  configure({ reachabilityShouldRun: () => false });
  return {
    responseTimeoutMs: SERVER_RESPONSE_TIMEOUT_MS,
    reconnect: () => reconnectFirestore(db),
    subscribe(listener) {
      let wasOnline = true;
      const unsubscribe = addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline && !wasOnline) void reconnectFirestore(db);
        wasOnline = isOnline;
        listener(isOnline);
      });
      // iOS reports no network change while the app is in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
