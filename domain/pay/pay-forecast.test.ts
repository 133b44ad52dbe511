import { forecastPay } from './pay-forecast';

const MONDAY = '2027-01-11';
const FRIDAY_WEEKDAY = 5;

function buildShift(date, overrides = {}) {
  return { id: date, date, status: 'approved', hours: 8, ratePence: 1600, grossPence: 12_800, ...overrides };
}

function buildAdjustment(hours) {
  return { ...buildShift('2026-12-28'), party: 'chef', hours, grossPence: hours * 1600 };
}

function buildStatement(status) {
  return {
    status,
    weekStart: '2027-01-04',
    lines: [],
    grossPence: 12_800,
    holidayPayPence: 1545,
    totalPence: 14_345,
  };
}

function getForecast(input) {
  return forecastPay({
    shifts: [],
    adjustments: [],
    statements: [],
    payWeekday: FRIDAY_WEEKDAY,
    today: MONDAY,
    ...input,
  });
}

test('the next pay has last week’s shifts and not this week’s', () => {
  const shifts = [buildShift('2027-01-10'), buildShift(MONDAY, { hours: 4, grossPence: 6400 })];

  expect(getForecast({ shifts })).toMatchObject({
    payDate: '2027-01-15',
    next: { totalPence: 14_345 },
    later: { totalPence: 7172 },
  });
});

test.each([
  ['2027-01-15', '2027-01-15'],
  ['2027-01-16', '2027-01-22'],
])('on %s, an unpaid shift of last week is due on %s', (today, expectedDate) => {
  expect(getForecast({ today, shifts: [buildShift('2027-01-10')] }).payDate).toBe(expectedDate);
});

test('a chef who has worked only this week is next paid in the following week', () => {
  expect(getForecast({ shifts: [buildShift(MONDAY)] })).toMatchObject({
    payDate: '2027-01-22',
    next: { totalPence: 14_345 },
  });
});

test('an unpaid statement is the next pay, and a shift approved since then is for later', () => {
  const shifts = [buildShift('2027-01-10', { hours: 4, grossPence: 6400 })];

  expect(getForecast({ shifts, statements: [buildStatement('sent')] })).toMatchObject({
    payDate: '2027-01-15',
    next: { totalPence: 14_345 },
    later: { totalPence: 7172 },
  });
});

test('an unpaid statement for the current week is the next pay', () => {
  const statements = [{ ...buildStatement('draft'), weekStart: MONDAY }];

  expect(getForecast({ statements })).toMatchObject({ payDate: '2027-01-22', next: { totalPence: 14_345 } });
});

test.each([
  ['sent', '2027-01-15', 0],
  ['sent', '2027-01-16', 14_345],
  ['paid', '2027-01-16', 0],
])('a %s statement that is due on 15 January is, on %s, overdue by %ip', (status, today, expectedPence) => {
  expect(getForecast({ today, statements: [buildStatement(status)] }).overdue.totalPence).toBe(expectedPence);
});

test('the date moves on a week once the statement is paid', () => {
  expect(getForecast({ statements: [buildStatement('paid')] }).payDate).toBe('2027-01-22');
});

test('a shift that waits for approval is not in the next pay', () => {
  expect(getForecast({ shifts: [buildShift('2027-01-10', { status: 'clocked_out' })] })).toMatchObject({
    next: { totalPence: 0 },
    unapproved: { totalPence: 14_345 },
  });
});

test('a disputed shift without hours is estimated from its booked times', () => {
  const times = { startsAt: 0, endsAt: 4 * 3_600_000, breakMins: 0 };
  const shift = buildShift('2027-01-10', { status: 'disputed', hours: null, grossPence: null, ...times });

  expect(getForecast({ shifts: [shift] }).unapproved.grossPence).toBe(6400);
});

test('a reduction comes off a next pay that can absorb it', () => {
  const forecast = getForecast({ shifts: [buildShift('2027-01-10')], adjustments: [buildAdjustment(-2)] });

  expect(forecast.next.grossPence).toBe(9600);
});

test('a reduction above the next pay waits', () => {
  expect(
    getForecast({ shifts: [buildShift('2027-01-10')], adjustments: [buildAdjustment(-9)] }),
  ).toMatchObject({
    next: { grossPence: 12_800 },
    waitingAdjustments: { grossPence: -14_400 },
  });
});
