import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { MINUTE_MS } from '../../domain/core/durations';
import type { ConnectivityGateway } from '../../lib/gateways/types';

/** Simulates airplane mode: `setOnline` notifies the listeners, and disconnects or reconnects Firestore. */
export class StandInConnectivity implements ConnectivityGateway {
  isOnline = true;
  /** The timeout is long, so that the app does not treat a slow test machine as offline. */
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
