import { TimeoutError, waitWithTimeout } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const resolveAfter = (delayMs) => new Promise((resolve) => setTimeout(() => resolve('result'), delayMs));

test('returns a result that arrives before the timeout', async () => {
  const result = waitWithTimeout(resolveAfter(14_999), 15_000);

  await jest.advanceTimersByTimeAsync(14_999);

  expect(await result).toBe('result');
});

test('rejects when the result arrives after the timeout', async () => {
  const result = waitWithTimeout(resolveAfter(15_001), 15_000);

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});

test('rejects with the error of the promise', async () => {
  await expect(waitWithTimeout(Promise.reject(new Error('refused')), 15_000)).rejects.toThrow('refused');
});
