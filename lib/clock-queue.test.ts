import fc from 'fast-check';

import { ClockQueueDevice, VENUE_POSITION } from '../tests/support/clock-queue-device';

const START_TIME = Date.parse('2027-01-12T17:30:00Z');
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listReceivedKinds = (device) => device.receivedEvents.map(({ kind }) => kind);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('sends a tap with its time and position', async () => {
  const device = new ClockQueueDevice();

  await device.tap('clock_in');
  await advanceTime();

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME, position: VENUE_POSITION }]);
});

test('persists the time before it requests the position', async () => {
  const device = new ClockQueueDevice();
  let pendingAtRequest;
  device.getPosition = async () => {
    pendingAtRequest = device.contents.pending;
    return { status: 'denied' };
  };

  await device.tap('clock_out');

  expect(pendingAtRequest).toMatchObject([{ occurredAt: START_TIME }]);
});

test('sends the tap’s time without a position after 10 s when the request never settles', async () => {
  const device = new ClockQueueDevice();
  device.getPosition = () => new Promise(() => {});

  await device.tap('clock_out');
  await advanceTime(10_000);

  expect(device.receivedEvents).toMatchObject([
    { occurredAt: START_TIME, sentAt: START_TIME + 10_000, position: null },
  ]);
});

test('ends empty after a double tap, a replay and a clock-out', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = ['response_lost'];

  await device.tap('clock_in');
  await advanceTime(500);
  await device.tap('clock_in');
  await device.tap('clock_out');
  await advanceTime(1000);

  expect(listReceivedKinds(device)).toEqual(['clock_in', 'clock_out']);
  expect(device.contents.pending).toEqual([]);
});

test('keeps an event through 50 failed requests', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = Array(50).fill('request_lost');

  await device.tap('clock_in');
  await jest.runAllTimersAsync();

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME }]);
});

test('keeps a refusal for display and sends the next event', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = ['refused'];

  await device.tap('clock_in', 'first');
  await device.tap('clock_in', 'second');
  await advanceTime();

  expect(device.contents).toMatchObject({
    refused: [{ shiftId: 'first', message: 'Too early' }],
    accepted: [{ shiftId: 'second' }],
  });
});

test('rejects a tap that cannot be persisted', async () => {
  const device = new ClockQueueDevice();
  device.isStorageFull = true;

  await expect(device.tap('clock_in')).rejects.toThrow('The storage is full');
});

test('reports a storage failure while it removes a sent event', async () => {
  const device = new ClockQueueDevice();
  device.setOnline(false);
  await device.tap('clock_in');
  await advanceTime();
  device.isStorageFull = true;

  device.setOnline(true);
  await advanceTime();

  expect(device.storageErrorCount).toBe(1);
});

test('sends a user’s events only once that user signs in again', async () => {
  const device = new ClockQueueDevice();
  device.setOnline(false);
  await device.tap('clock_in');

  device.restart('other-chef');
  device.setOnline(true);
  await advanceTime();
  expect(device.receivedEvents).toEqual([]);

  device.restart('chef');
  await advanceTime();
  expect(listReceivedKinds(device)).toEqual(['clock_in']);
});

test('sends an event that was stored in version 1 of the format', async () => {
  const device = new ClockQueueDevice();
  device.storedItems.set(
    'hotpass.clockQueue.chef',
    '{"version":1,"pending":[{"id":"a","shiftId":"s","kind":"clock_in","occurredAt":1799744400000,"position":{"lat":51.5,"lng":0}}],"accepted":[],"refused":[]}',
  );

  device.restart();
  await advanceTime();

  expect(device.receivedEvents).toMatchObject([
    { id: 'a', occurredAt: 1799744400000, position: { lat: 51.5, lng: 0 } },
  ]);
});

test('never overwrites a queue that it cannot read', async () => {
  const device = new ClockQueueDevice();
  device.storedItems.set('hotpass.clockQueue.chef', '{"version":2}');

  await expect(device.tap('clock_in')).rejects.toThrow();

  expect(device.storedItems.get('hotpass.clockQueue.chef')).toBe('{"version":2}');
});

describe('over random sequences', () => {
  const ACTIONS = {
    tap: (_, tapNext) => tapNext(1),
    doubleTap: (_, tapNext) => tapNext(2),
    goOffline: (device) => device.setOnline(false),
    goOnline: (device) => device.setOnline(true),
    restart: (device) => device.restart(),
    loseRequest: (device) => device.requestFaults.push('request_lost'),
    loseResponse: (device) => device.requestFaults.push('response_lost'),
    toggleStorage: (device) => (device.isStorageFull = !device.isStorageFull),
    stallPosition: (device) => (device.getPosition = () => new Promise(() => {})),
  };
  // With a latency of 10 ms, the short delays interrupt storage operations and requests.
  const stepArbitrary = fc.record({
    action: fc.constantFrom('tap', 'doubleTap', ...Object.keys(ACTIONS)),
    delayMs: fc.constantFrom(0, 5, 15, 25, 45, 75, 500, 12_000),
  });

  /** Returns the first tap of each shift and kind that the queue confirmed, and what the server received. */
  async function runSequence(steps) {
    const device = new ClockQueueDevice();
    device.latencyMs = 10;
    const confirmedTaps = new Map();
    let tapIndex = 0;
    function tapNext(repeatCount) {
      const index = tapIndex++;
      const tap = {
        shiftId: `shift-${Math.floor(index / 2)}`,
        kind: index % 2 ? 'clock_out' : 'clock_in',
        occurredAt: Date.now(),
      };
      for (let count = 0; count < repeatCount; count += 1) {
        void Promise.allSettled([
          device.tap(tap.kind, tap.shiftId).then(() => confirmedTaps.set(index, tap)),
        ]);
      }
    }
    for (const { action, delayMs } of steps) {
      ACTIONS[action](device, tapNext);
      await advanceTime(delayMs);
    }
    device.isStorageFull = false;
    device.setOnline(true);
    await jest.runAllTimersAsync();
    return { device, expectedTaps: [...confirmedTaps.values()] };
  }

  test('no event is lost, duplicated, reordered or re-timed in 1,000 sequences', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20, size: 'max' }),
      async (steps) => {
        const { device, expectedTaps } = await runSequence(steps);

        expect(device.receivedEvents).toMatchObject(expectedTaps);
        expect(device.contents.pending).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20270112, numRuns: 1000 });
  });
});
