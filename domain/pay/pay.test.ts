import { MINUTE_MS } from '../core/durations';
import { calculateCharges, calculateGrossPence, calculateHolidayPayPence, calculateWorkedHours } from './pay';

const calculateHours = (clockedMinutes) =>
  calculateWorkedHours({ clockInAt: 0, clockOutAt: clockedMinutes * MINUTE_MS, breakMins: 30 });

test.each([
  [487, 8],
  [487.5, 8],
  [488, 8.25],
])('%d minutes after the break round to %d hours', (workedMinutes, expectedHours) => {
  expect(calculateHours(workedMinutes + 30)).toBe(expectedHours);
});

test('a shift shorter than its break is 0 hours', () => {
  expect(calculateHours(20)).toBe(0);
});

test('hours are capped at 16 after the break', () => {
  expect(calculateHours(18 * 60)).toBe(16);
});

test.each([
  [7.5, 1800, 13_500],
  [7.5, 1615, 12_113],
])('%d hours at %d pence is %d pence', (hours, ratePence, expectedPence) => {
  expect(calculateGrossPence(hours, ratePence)).toBe(expectedPence);
});

test.each([
  [13_500, 1629],
  [27_000, 3259],
  [35_000, 4225],
])('holiday pay on %d pence is %d pence', (grossPence, expectedPence) => {
  expect(calculateHolidayPayPence(grossPence)).toBe(expectedPence);
});

test('VAT applies to wages and holiday pay together', () => {
  expect(calculateCharges([{ grossPence: 12_800 }])).toEqual({
    grossPence: 12_800,
    holidayPayPence: 1545,
    feePence: 0,
    vatPence: 2869,
    totalPence: 17_214,
  });
});

test('the fee applies to wages and holiday pay, and VAT applies to the fee', () => {
  expect(calculateCharges([{ grossPence: 12_800, feeBasisPoints: 1500 }])).toEqual({
    grossPence: 12_800,
    holidayPayPence: 1545,
    feePence: 2152,
    vatPence: 3299,
    totalPence: 19_796,
  });
});

test('fees at different rates are rounded once', () => {
  const wages = [
    { grossPence: 12_800, feeBasisPoints: 1500 },
    { grossPence: 12_800, feeBasisPoints: 1000 },
  ];

  // 2151.75 + 1434.5; rounding each would give 3587.
  expect(calculateCharges(wages).feePence).toBe(3586);
});
