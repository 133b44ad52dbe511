import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/durations';
import { formatWaitTime } from './verification-queue';

test.each([
  [-MINUTE_MS, '1 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [DAY_MS - 1, '23 h'],
  [DAY_MS, '1 day'],
  [3 * DAY_MS, '3 days'],
])('formats a wait of %i ms as %s', (waitMs, expectedText) => {
  expect(formatWaitTime(0, waitMs)).toBe(expectedText);
});
