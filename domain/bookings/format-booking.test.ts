import { formatBookingSummary } from './format-booking';

test.each([
  ['temp_shift', 'Sous chef at Saltmarsh, Mon 11 Jan'],
  ['perm', 'Sous chef at Saltmarsh, from 11 Jan'],
])('summarises a %s booking', (type, expected) => {
  const dates = { startDate: '2027-01-11', endDate: '2027-01-11' };

  expect(formatBookingSummary({ level: 'sous', venueName: 'Saltmarsh', type, ...dates })).toBe(expected);
});
