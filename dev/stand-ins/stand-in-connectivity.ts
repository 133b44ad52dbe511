import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { MINUTE_MS } from '../../domain/core/durations';
import type { ConnectivityGateway } from '../../lib/gateways/types';

/** Airplane mode on demand: it reports the state and disconnects Firestore. */
export class StandInConnectivity implements ConnectivityGateway {
  isOnline = true;
  /** Long enough that a busy test machine never counts as a dead signal. */
  responseTimeoutMs = 5 * MINUTE_MS;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly db: Firestore) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  reconnect(): Promise<void> {
    return Promise.resolve();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
    await (isOnline ? enableNetwork(this.db) : disableNetwork(this.db));
  }
}
