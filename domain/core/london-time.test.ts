import { HOUR_MS } from './durations';
import { getLondonDate, getLondonInstant, getLondonTime } from './london-time';

const intlFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('agrees with Intl at every hour from 2025 to 2040', () => {
  const mismatches = [];
  for (let instant = Date.UTC(2025, 0, 1); instant < Date.UTC(2041, 0, 1); instant += HOUR_MS) {
    if (`${getLondonDate(instant)} ${getLondonTime(instant)}` !== intlFormat.format(instant))
      mismatches.push(instant);
  }

  expect(mismatches).toEqual([]);
});

test('moves a time that the spring change skips one hour later', () => {
  expect(getLondonTime(getLondonInstant('2027-03-28', '01:30'))).toBe('02:30');
});

test('takes the first occurrence of a time that the autumn change repeats', () => {
  expect(getLondonInstant('2027-10-31', '01:30')).toBe(Date.parse('2027-10-31T00:30:00Z'));
});
