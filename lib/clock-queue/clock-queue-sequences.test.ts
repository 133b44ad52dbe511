import fc from 'fast-check';

import { ClockQueueDevice } from '../../tests/support/clock-queue-device';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T17:30:00Z') }));
afterEach(() => jest.useRealTimers());

const ACTIONS = {
  tap: (_, enqueueNextEvent) => enqueueNextEvent(1),
  doubleTap: (_, enqueueNextEvent) => enqueueNextEvent(2),
  goOffline: (device) => device.setOnline(false),
  goOnline: (device) => device.setOnline(true),
  restart: (device) => device.restart(),
  loseRequest: (device) => device.requestFaults.push('request_lost'),
  loseResponse: (device) => device.requestFaults.push('response_lost'),
  toggleStorage: (device) => (device.isStorageFull = !device.isStorageFull),
  stallPrompt: (device) => (device.requestAccess = () => new Promise(() => {})),
  stallPosition: (device) => (device.getPosition = () => new Promise(() => {})),
};
// With a latency of 10 ms, the short delays interrupt storage operations and requests.
const stepArbitrary = fc.record({
  action: fc.constantFrom('tap', 'doubleTap', ...Object.keys(ACTIONS)),
  delayMs: fc.constantFrom(0, 5, 15, 25, 45, 75, 500, 12_000),
});

/** Returns the first event of each shift and kind that the queue confirmed, and what the server received. */
async function runSequence(steps) {
  const device = new ClockQueueDevice();
  device.latencyMs = 10;
  const confirmedEvents = new Map();
  let eventIndex = 0;
  function enqueueNextEvent(repeatCount) {
    const index = eventIndex++;
    const event = {
      shiftId: `shift-${Math.floor(index / 2)}`,
      kind: index % 2 ? 'clock_out' : 'clock_in',
      occurredAt: Date.now(),
    };
    for (let count = 0; count < repeatCount; count += 1) {
      void Promise.allSettled([
        device.enqueueEvent(event.kind, event.shiftId).then(() => confirmedEvents.set(index, event)),
      ]);
    }
  }
  for (const { action, delayMs } of steps) {
    ACTIONS[action](device, enqueueNextEvent);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  device.isStorageFull = false;
  device.setOnline(true);
  await jest.runAllTimersAsync();
  return { device, expectedEvents: [...confirmedEvents.values()] };
}

test('no event is lost, duplicated, reordered or re-timed in 1,000 sequences', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 20, size: 'max' }),
    async (steps) => {
      const { device, expectedEvents } = await runSequence(steps);

      expect(device.receivedEvents).toMatchObject(expectedEvents);
      expect(device.contents.pending).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 1000 });
});
