import { SECOND_MS } from '../domain/core/durations';
import type { ConnectivityGateway } from './gateways/types';

export const SERVER_RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;
/** The time for which a probe must be pending before `check` can restart the connection. */
const MIN_RECONNECT_INTERVAL_MS = 15 * SECOND_MS;

interface ConnectionMonitorOptions {
  /** Sends a request that stays pending until the server answers. Returns a function that cancels it. */
  sendProbe: (onResponse: () => void) => () => void;
  connectivity: Pick<ConnectivityGateway, 'responseTimeoutMs' | 'reconnect'>;
  onChange: (isServerResponding: boolean) => void;
}

/** Detects a network on which nothing answers. A late response ends that state, so a slow server recovers. */
export class ConnectionMonitor {
  private cancelProbe: (() => void) | null = null;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private attemptStartedAt = 0;

  constructor(private readonly options: ConnectionMonitorOptions) {}

  /** Sends a probe unless one is pending. If that one is long overdue, it restarts the connection. */
  check(): void {
    const { sendProbe, connectivity, onChange } = this.options;
    if (this.cancelProbe === null) {
      this.attemptStartedAt = Date.now();
      this.timeoutTimer = setTimeout(() => onChange(false), connectivity.responseTimeoutMs);
      this.cancelProbe = sendProbe(() => {
        this.stop();
        onChange(true);
      });
    } else if (Date.now() - this.attemptStartedAt >= MIN_RECONNECT_INTERVAL_MS) {
      this.attemptStartedAt = Date.now();
      void connectivity.reconnect();
    }
  }

  stop(): void {
    clearTimeout(this.timeoutTimer);
    this.cancelProbe?.();
    this.cancelProbe = null;
  }
}
