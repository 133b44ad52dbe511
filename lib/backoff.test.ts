import { retryWithBackoff } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('repeats a task until it succeeds', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue();

  retryWithBackoff(task);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

test('does not repeat a task that fails after it was cancelled', async () => {
  const task = jest.fn().mockRejectedValue(new Error());

  retryWithBackoff(task)();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
