import { formatPhoneNumber } from './format-phone';

test.each([
  ['+447700900123', '07700 900123'],
  ['+442079460123', '020 7946 0123'],
])('formats %s as %s', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});
