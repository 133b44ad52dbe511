import fc from 'fast-check';

import { ClockQueueDevice } from '../../tests/support/clock-queue-device';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T17:30:00Z') }));
afterEach(() => jest.useRealTimers());

const ACTIONS = {
  tap: (_, tapNext) => tapNext(1),
  doubleTap: (_, tapNext) => tapNext(2),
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
      void Promise.allSettled([device.tap(tap.kind, tap.shiftId).then(() => confirmedTaps.set(index, tap))]);
    }
  }
  for (const { action, delayMs } of steps) {
    ACTIONS[action](device, tapNext);
    await jest.advanceTimersByTimeAsync(delayMs);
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
