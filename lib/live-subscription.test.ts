import { subscribeWithBackoff } from './live-subscription';

const SERVER_SNAPSHOT = { metadata: { fromCache: false } };
const CACHED_SNAPSHOT = { metadata: { fromCache: true } };

function startSubscription() {
  const listeners = [];
  const snapshots = [];
  const unsubscribe = subscribeWithBackoff(
    (listener) => {
      listeners.push(listener);
      return () => undefined;
    },
    { next: (snapshot) => snapshots.push(snapshot), error: () => undefined },
  );

  /** Fails the current listener, and returns the delay until its replacement. */
  function measureRetryDelayMs() {
    const failedAt = jest.now();
    listeners.at(-1).error(new Error('unavailable'));
    jest.runOnlyPendingTimers();
    return jest.now() - failedAt;
  }

  return { listeners, snapshots, unsubscribe, measureRetryDelayMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers snapshots from a new listener after an error', () => {
  const { listeners, snapshots, measureRetryDelayMs } = startSubscription();
  measureRetryDelayMs();

  listeners[1].next(SERVER_SNAPSHOT);

  expect(snapshots).toEqual([SERVER_SNAPSHOT]);
});

test('doubles the delay after each consecutive error, up to 30 seconds', () => {
  const { measureRetryDelayMs } = startSubscription();

  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay once the server has answered', () => {
  const { listeners, measureRetryDelayMs } = startSubscription();
  measureRetryDelayMs();
  measureRetryDelayMs();

  listeners.at(-1).next(SERVER_SNAPSHOT);

  expect(measureRetryDelayMs()).toBe(1000);
});

test('cancels a pending retry when unsubscribed', () => {
  const { listeners, unsubscribe } = startSubscription();
  listeners[0].error(new Error('unavailable'));

  unsubscribe();
  jest.runAllTimers();

  expect(listeners).toHaveLength(1);
});

test('withholds a cached snapshot until the server has answered', () => {
  const { listeners, snapshots } = startSubscription();

  listeners[0].next(CACHED_SNAPSHOT);

  expect(snapshots).toEqual([]);
});

test('delivers a cached snapshot after the server has answered', () => {
  const { listeners, snapshots } = startSubscription();
  listeners[0].next(SERVER_SNAPSHOT);

  listeners[0].next(CACHED_SNAPSHOT);

  expect(snapshots).toEqual([SERVER_SNAPSHOT, CACHED_SNAPSHOT]);
});
