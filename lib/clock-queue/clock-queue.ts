import { MINUTE_MS } from '../../domain/core/durations';
import type { ClockRequest } from '../../domain/shifts/contracts';
import { calculateBackoffMs } from '../backoff';
import type { LocationGateway } from '../gateways/types';
import { requestPosition } from '../request-position';
import {
  EMPTY_CLOCK_QUEUE,
  getClockQueueBackupKey,
  getClockQueueKey,
  parseClockQueue,
  type ClockQueueContents,
  type QueuedClockEvent,
} from './clock-queue-format';

const MAX_ACCEPTED_EVENT_COUNT = 10;
/** A later position, as after the app was suspended, does not show where the chef was at `occurredAt`. */
const MAX_POSITION_DELAY_MS = 2 * MINUTE_MS;

export type ShiftClockEvent = Omit<QueuedClockEvent, 'position'>;

interface ClockQueueOptions {
  userId: string;
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  location: LocationGateway;
  getCurrentTime: () => number;
  isOnline: () => boolean;
  /** Resolves with the user text of a refusal, or null if accepted. Rejects if the server did neither. */
  sendEvent: (request: ClockRequest) => Promise<string | null>;
  /** Called after every successful storage operation. */
  onChange: (contents: ClockQueueContents) => void;
  onStorageError: () => void;
  /** Receives the cause of each storage failure, and of the first failed request in a series. */
  reportError: (error: unknown) => void;
}

/** Returns a function that starts each task once the previous one has settled. */
function createSerialExecutor() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}

/** Shared by all instances, because one can finish its work after the same user has signed in again. */
const runStorageTask = createSerialExecutor();

/** One user's clock events: persisted first, then sent in order until the server accepts or refuses each. */
export class ClockQueue {
  private readonly runFlushTask = createSerialExecutor();
  /** In memory only: after a restart, an event without a position is sent as it is. */
  private readonly idsAwaitingPosition = new Set<string>();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: ClockQueueOptions) {}

  /** Resolves once `event` is persisted, and rejects if it is not. A repeat for its shift and kind is ignored. */
  async enqueue(event: ShiftClockEvent): Promise<void> {
    const isRepeat = ({ shiftId, kind }: QueuedClockEvent) =>
      shiftId === event.shiftId && kind === event.kind;
    const { pending } = await this.updateContents((contents) => {
      if ([...contents.pending, ...contents.accepted].some(isRepeat)) return contents;
      return { ...contents, pending: [...contents.pending, { ...event, position: null }] };
    });
    if (pending.some(({ id }) => id === event.id)) void this.attachPosition(event);
  }

  /** Loads the queue and sends what it can. It never rejects: a failure schedules another flush. */
  flush(): Promise<void> {
    return this.runFlushTask(async () => {
      clearTimeout(this.retryTimer);
      try {
        await this.sendPendingEvents();
        this.failureCount = 0;
      } catch {
        this.failureCount += 1;
        if (this.isStopped) return;
        this.retryTimer = setTimeout(() => void this.flush(), calculateBackoffMs(this.failureCount));
      }
    });
  }

  async dismissRefusal(eventId: string): Promise<void> {
    await this.updateContents((contents) => ({
      ...contents,
      refused: contents.refused.filter(({ id }) => id !== eventId),
    }));
  }

  async dismissReset(): Promise<void> {
    await this.updateContents((contents) => ({ ...contents, wasReset: false }));
  }

  /** Ends sending and callbacks. The stored events stay for the user's next sign-in. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attachPosition({ id: eventId, occurredAt }: ShiftClockEvent): Promise<void> {
    const { location, getCurrentTime } = this.options;
    this.idsAwaitingPosition.add(eventId);
    const result = await requestPosition(location);
    const isUsable = result.status === 'found' && getCurrentTime() - occurredAt <= MAX_POSITION_DELAY_MS;
    const position = isUsable ? { ...result.position, accuracyM: result.accuracyM } : null;
    // `onStorageError` reports a failed write, and the event is then sent without a position.
    await Promise.allSettled([
      this.updateContents((contents) => ({
        ...contents,
        pending: contents.pending.map((event) => (event.id === eventId ? { ...event, position } : event)),
      })),
    ]);
    this.idsAwaitingPosition.delete(eventId);
    await this.flush();
  }

  private async sendPendingEvents(): Promise<void> {
    const { isOnline, sendEvent, getCurrentTime, reportError } = this.options;
    const [event] = (await this.updateContents((contents) => contents)).pending;
    if (!event || this.isStopped || !isOnline() || this.idsAwaitingPosition.has(event.id)) return;
    const message = await sendEvent({ ...event, sentAt: getCurrentTime() }).catch((error: unknown) => {
      if (this.failureCount === 0) reportError(error);
      throw error;
    });
    await this.updateContents(({ pending, accepted, refused, ...contents }) => ({
      ...contents,
      pending: pending.filter(({ id }) => id !== event.id),
      accepted:
        message === null
          ? [...accepted, { ...event, position: null }].slice(-MAX_ACCEPTED_EVENT_COUNT)
          : accepted,
      refused: message === null ? refused : [...refused, { ...event, position: null, message }],
    }));
    await this.sendPendingEvents();
  }

  /** Moves an unreadable value to a backup key, so that it is kept and does not block new events. */
  private async readContents(): Promise<ClockQueueContents> {
    const { userId, storage, getCurrentTime, reportError } = this.options;
    const key = getClockQueueKey(userId);
    const text = await storage.getItem(key);
    if (text === null) return EMPTY_CLOCK_QUEUE;
    try {
      return parseClockQueue(text);
    } catch (error) {
      reportError(error);
      const contents = { ...EMPTY_CLOCK_QUEUE, wasReset: true };
      await storage.setItem(getClockQueueBackupKey(userId, getCurrentTime()), text);
      await storage.setItem(key, JSON.stringify(contents));
      return contents;
    }
  }

  /** Reads, changes and writes the stored queue as one step. Storage is the only copy. */
  private updateContents(
    change: (contents: ClockQueueContents) => ClockQueueContents,
  ): Promise<ClockQueueContents> {
    const { userId, storage, onChange, onStorageError, reportError } = this.options;
    const key = getClockQueueKey(userId);
    return runStorageTask(async () => {
      try {
        const storedContents = await this.readContents();
        const contents = change(storedContents);
        if (contents !== storedContents) await storage.setItem(key, JSON.stringify(contents));
        if (!this.isStopped) onChange(contents);
        return contents;
      } catch (error) {
        reportError(error);
        if (!this.isStopped) onStorageError();
        throw error;
      }
    });
  }
}
