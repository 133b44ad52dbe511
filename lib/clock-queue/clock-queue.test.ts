import { ClockQueueDevice, VENUE_POSITION } from '../../tests/support/clock-queue-device';

const START_TIME = Date.parse('2027-01-12T17:30:00Z');
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listReceivedKinds = (device) => device.receivedEvents.map(({ kind }) => kind);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('sends an event with its time, position and accuracy', async () => {
  const device = new ClockQueueDevice();

  await device.enqueueEvent('clock_in');
  await advanceTime();

  expect(device.receivedEvents).toMatchObject([
    { occurredAt: START_TIME, position: { ...VENUE_POSITION, accuracyM: 10 } },
  ]);
});

test('persists the time before it asks for location access', async () => {
  const device = new ClockQueueDevice();
  let pendingAtRequest;
  device.requestAccess = async () => {
    pendingAtRequest = device.contents.pending;
    return false;
  };

  await device.enqueueEvent('clock_out');

  expect(pendingAtRequest).toMatchObject([{ occurredAt: START_TIME }]);
});

test('sends the event’s time without a position after 15 s when the request never settles', async () => {
  const device = new ClockQueueDevice();
  device.getPosition = () => new Promise(() => {});

  await device.enqueueEvent('clock_out');
  await advanceTime(15_000);

  expect(device.receivedEvents).toMatchObject([
    { occurredAt: START_TIME, sentAt: START_TIME + 15_000, position: null },
  ]);
});

test('sends the position when the permission prompt is answered after 30 s', async () => {
  const device = new ClockQueueDevice();
  device.requestAccess = () => new Promise((resolve) => setTimeout(() => resolve(true), 30_000));

  await device.enqueueEvent('clock_in');
  await advanceTime(30_000);

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME, position: VENUE_POSITION }]);
});

test('sends the event without a position after 60 s when the permission prompt is left open', async () => {
  const device = new ClockQueueDevice();
  device.requestAccess = () => new Promise(() => {});

  await device.enqueueEvent('clock_in');
  await advanceTime(60_000);

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME, position: null }]);
});

test('discards a position that arrives after the app was suspended for 10 minutes', async () => {
  const device = new ClockQueueDevice();
  device.requestAccess = async () => {
    // The clock moves and no timer fires.
    jest.setSystemTime(START_TIME + 600_000);
    return true;
  };

  await device.enqueueEvent('clock_in');
  await advanceTime();

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME, position: null }]);
});

test('ends empty after a double tap, a replay and a clock-out', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = ['response_lost'];

  await device.enqueueEvent('clock_in');
  await advanceTime(500);
  await device.enqueueEvent('clock_in');
  await device.enqueueEvent('clock_out');
  await advanceTime(1000);

  expect(listReceivedKinds(device)).toEqual(['clock_in', 'clock_out']);
  expect(device.contents.pending).toEqual([]);
});

test('keeps an event through 50 failed requests', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = Array(50).fill('request_lost');

  await device.enqueueEvent('clock_in');
  await jest.runAllTimersAsync();

  expect(device.receivedEvents).toMatchObject([{ occurredAt: START_TIME }]);
});

test('reports the cause of a series of failed requests once', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = Array(3).fill('request_lost');

  await device.enqueueEvent('clock_in');
  await jest.runAllTimersAsync();

  expect(device.reportedErrors).toEqual([new Error('The request was lost')]);
});

test('reports the cause of a failed write', async () => {
  const device = new ClockQueueDevice();
  device.isStorageFull = true;

  await Promise.allSettled([device.enqueueEvent('clock_in')]);

  expect(device.reportedErrors).toEqual([new Error('The storage is full')]);
});

test('keeps a refusal for display and sends the next event', async () => {
  const device = new ClockQueueDevice();
  device.requestFaults = ['refused'];

  await device.enqueueEvent('clock_in', 'first');
  await device.enqueueEvent('clock_in', 'second');
  await advanceTime();

  expect(device.contents).toMatchObject({
    refused: [{ shiftId: 'first', message: 'Too early' }],
    accepted: [{ shiftId: 'second' }],
  });
});

test('rejects an event that cannot be persisted', async () => {
  const device = new ClockQueueDevice();
  device.isStorageFull = true;

  await expect(device.enqueueEvent('clock_in')).rejects.toThrow('The storage is full');
});

test('reports a storage failure while it removes a sent event', async () => {
  const device = new ClockQueueDevice();
  device.setOnline(false);
  await device.enqueueEvent('clock_in');
  await advanceTime();
  device.isStorageFull = true;

  device.setOnline(true);
  await advanceTime();

  expect(device.storageErrorCount).toBe(1);
});

test('sends a user’s events only once that user signs in again', async () => {
  const device = new ClockQueueDevice();
  device.setOnline(false);
  await device.enqueueEvent('clock_in');

  device.restart('other-chef');
  device.setOnline(true);
  await advanceTime();
  expect(device.receivedEvents).toEqual([]);

  device.restart('chef');
  await advanceTime();
  expect(listReceivedKinds(device)).toEqual(['clock_in']);
});

test('sends an event that was stored in version 1 of the format, without an accuracy', async () => {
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

describe('a stored queue that is truncated', () => {
  const TRUNCATED_TEXT = '{"version":1,"pending":[{"id":"a","shi';

  function createDevice() {
    const device = new ClockQueueDevice();
    device.storedItems.set('hotpass.clockQueue.chef', TRUNCATED_TEXT);
    return device;
  }

  test('moves to a backup key', async () => {
    const device = createDevice();

    await advanceTime();

    expect(device.storedItems.get('hotpass.clockQueueBackup.chef.1799775000000')).toBe(TRUNCATED_TEXT);
  });

  test('is reported until the notice is dismissed', async () => {
    const device = createDevice();
    await advanceTime();
    expect(device.contents.wasReset).toBe(true);

    await device.queue.dismissReset();

    expect(device.contents.wasReset).toBe(false);
  });

  test('does not prevent clocking', async () => {
    const device = createDevice();

    await device.enqueueEvent('clock_in');
    await advanceTime();

    expect(listReceivedKinds(device)).toEqual(['clock_in']);
  });

  test('is not overwritten when its backup cannot be written', async () => {
    const device = createDevice();
    device.isStorageFull = true;

    await advanceTime();

    expect(device.storedItems.get('hotpass.clockQueue.chef')).toBe(TRUNCATED_TEXT);
  });
});
