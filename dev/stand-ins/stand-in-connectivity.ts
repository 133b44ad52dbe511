import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { ConnectivityGateway } from '../../lib/gateways/types';

/** Airplane mode on demand: it reports the state and disconnects Firestore. */
export class StandInConnectivity implements ConnectivityGateway {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly db: Firestore) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
    await (isOnline ? enableNetwork(this.db) : disableNetwork(this.db));
  }
}
