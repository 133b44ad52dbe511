import { listFilledDates } from './cover';

const DATE = '2027-01-12';
const SHIFT = { date: DATE, status: 'scheduled', clockInAt: null };
const CANCELLED_SHIFT = { ...SHIFT, status: 'cancelled', cancellationCause: 'no_show' };

test.each([
  ['a scheduled shift', SHIFT],
  ['a clocked-out shift', { ...SHIFT, status: 'clocked_out', clockInAt: 1 }],
  ['a cancelled shift with an offer of cover', { ...CANCELLED_SHIFT, coverStatus: 'offered' }],
  ['a cancelled shift with posted cover', { ...CANCELLED_SHIFT, coverStatus: 'posted' }],
  ['a no-show whose clock-in has synced', { ...CANCELLED_SHIFT, status: 'disputed', clockInAt: 1 }],
])('%s fills its date', (_, shift) => {
  expect(listFilledDates([shift], 1)).toEqual([DATE]);
});

test.each([
  ['a cancelled shift', CANCELLED_SHIFT],
  ['a contested no-show without a clock-in', { ...CANCELLED_SHIFT, status: 'disputed' }],
])('%s does not fill its date', (_, shift) => {
  expect(listFilledDates([shift], 1)).toEqual([]);
});

test('a date with fewer shifts than chefsNeeded is not filled', () => {
  expect(listFilledDates([SHIFT, SHIFT, { ...SHIFT, date: '2027-01-13' }], 2)).toEqual([DATE]);
});
