import { ClockQueue } from '../../lib/clock-queue/clock-queue';
import { getClockQueueKey, parseClockQueue } from '../../lib/clock-queue/clock-queue-format';

export const VENUE_POSITION = { lat: 51.5, lng: -0.12 };

/**
 * A phone and a server around the real `ClockQueue`, under Jest's fake timers. The server records the
 * first copy of each event id. The public fields inject faults.
 */
export class ClockQueueDevice {
  isOnline = true;
  isStorageFull = false;
  /** The fault of each following request, in order: `request_lost`, `response_lost` or `refused`. */
  requestFaults = [];
  requestAccess = async () => true;
  getPosition = async () => ({ status: 'found', position: VENUE_POSITION, accuracyM: 10 });
  /** Milliseconds that each storage operation and each direction of a request takes. */
  latencyMs = 0;

  storedItems = new Map();
  receivedEvents = [];
  storageErrorCount = 0;
  reportedErrors = [];
  private eventCount = 0;
  private process;

  constructor() {
    this.restart();
  }

  get contents() {
    return parseClockQueue(this.storedItems.get(getClockQueueKey('chef')) ?? null);
  }

  get queue() {
    return this.process.queue;
  }

  /** Simulates a process restart: the pending storage operations of the previous process fail. */
  restart(userId = 'chef') {
    if (this.process) {
      this.process.isKilled = true;
      this.process.queue.stop();
    }
    const process = { isKilled: false };
    const runStorageOperation = async (operation) => {
      await this.waitForLatency();
      if (process.isKilled) throw new Error('The process was killed');
      return operation();
    };
    process.queue = new ClockQueue({
      userId,
      storage: {
        getItem: (key) => runStorageOperation(() => this.storedItems.get(key) ?? null),
        setItem: (key, value) => runStorageOperation(() => this.writeItem(key, value)),
      },
      location: {
        requestAccess: () => this.requestAccess(),
        getPosition: () => this.getPosition(),
        getLastKnownPosition: async () => ({ status: 'unavailable' }),
      },
      getCurrentTime: () => Date.now(),
      isOnline: () => this.isOnline,
      sendEvent: (request) => this.sendEvent(request),
      reportError: (error) => this.reportedErrors.push(error),
      onChange: () => {},
      onStorageError: () => (this.storageErrorCount += 1),
    });
    this.process = process;
    void process.queue.flush();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    void this.queue.flush();
  }

  enqueueEvent(kind, shiftId = 'shift') {
    this.eventCount += 1;
    return this.queue.enqueue({ id: `event-${this.eventCount}`, shiftId, kind, occurredAt: Date.now() });
  }

  private writeItem(key, value) {
    if (this.isStorageFull) throw new Error('The storage is full');
    this.storedItems.set(key, value);
  }

  private async sendEvent(request) {
    const fault = this.requestFaults.shift();
    await this.waitForLatency();
    if (fault === 'request_lost' || !this.isOnline) throw new Error('The request was lost');
    if (!this.receivedEvents.some(({ id }) => id === request.id)) this.receivedEvents.push(request);
    await this.waitForLatency();
    if (fault === 'response_lost' || !this.isOnline) throw new Error('The response was lost');
    return fault === 'refused' ? 'Too early' : null;
  }

  private async waitForLatency() {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }
}
