import { ConnectionMonitor } from './connection-monitor';

function startMonitor() {
  const probes = [];
  const states = [];
  const reconnect = jest.fn();
  const monitor = new ConnectionMonitor({
    sendProbe(respond) {
      probes.push({ respond });
      return () => undefined;
    },
    connectivity: { reconnect, responseTimeoutMs: 4000 },
    onChange: (isServerResponding) => states.push(isServerResponding),
  });
  monitor.check();
  return { monitor, probes, states, reconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports no response once the timeout has passed', () => {
  const { states } = startMonitor();

  jest.advanceTimersByTime(4000);

  expect(states).toEqual([false]);
});

test('reports only a response that arrives within the timeout', () => {
  const { probes, states } = startMonitor();
  jest.advanceTimersByTime(3999);

  probes[0].respond();
  jest.runAllTimers();

  expect(states).toEqual([true]);
});

test('recovers when a response arrives after the timeout', () => {
  const { probes, states } = startMonitor();
  jest.advanceTimersByTime(60_000);

  probes[0].respond();

  expect(states).toEqual([false, true]);
});

test('sends no second probe while one is pending', () => {
  const { monitor, probes } = startMonitor();

  monitor.check();

  expect(probes).toHaveLength(1);
});

test('detects a connection that stops answering after a response', () => {
  const { monitor, probes, states } = startMonitor();
  probes[0].respond();

  monitor.check();
  jest.advanceTimersByTime(4000);

  expect(states).toEqual([true, false]);
});

test('restarts an unresponsive connection at most every 15 seconds', () => {
  const { monitor, reconnect } = startMonitor();

  for (let second = 1; second <= 44; second += 1) {
    jest.advanceTimersByTime(1000);
    monitor.check();
  }

  expect(reconnect).toHaveBeenCalledTimes(2);
});

test('reports nothing after it is stopped', () => {
  const { monitor, states } = startMonitor();

  monitor.stop();
  jest.runAllTimers();

  expect(states).toEqual([]);
});
