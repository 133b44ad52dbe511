import { createPayableShift, createPayParties, createPayRun } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ getStartTime: () => Date.parse('2027-11-08T08:00:00Z') });
const OVERNIGHT_TERMS = { shiftStart: '17:00', shiftEnd: '01:00', endsNextDay: true, ratePence: 1800 };
const NIGHT_TERMS = { shiftStart: '22:00', shiftEnd: '06:00', endsNextDay: true };
let parties;

beforeEach(async () => {
  parties = await createPayParties(server);
});

async function runWeek(weekStart, ...bookings) {
  for (const booking of bookings) await createPayableShift(server, parties, booking);
  await createPayRun(server, parties, { weekStart });
  return server.listDocuments('payStatements');
}

test('an 8-hour shift at £16 is a statement of £128.00 and £15.45', async () => {
  expect(await runWeek('2027-01-04', { startDate: '2027-01-04' })).toMatchObject([
    { hours: 8, grossPence: 12_800, holidayPayPence: 1545, totalPence: 14_345, status: 'draft' },
  ]);
});

test('an 8-hour shift at £16 is an invoice of £172.14, with £28.69 VAT', async () => {
  await runWeek('2027-01-04', { startDate: '2027-01-04' });

  expect(await server.listDocuments('invoices')).toMatchObject([
    { grossPence: 12_800, holidayPayPence: 1545, vatPence: 2869, totalPence: 17_214 },
  ]);
});

test('an overnight shift pays 7.50 hours', async () => {
  expect(await runWeek('2027-01-11', { startDate: '2027-01-16', ...OVERNIGHT_TERMS })).toMatchObject([
    { hours: 7.5, grossPence: 13_500, holidayPayPence: 1629 },
  ]);
});

test.each([
  ['2027-03-27', '2027-03-22', 6.5, 10_400],
  ['2027-10-30', '2027-10-25', 8.5, 13_600],
])('a night across the clock change of %s pays elapsed time', async (startDate, week, hours, grossPence) => {
  expect(await runWeek(week, { startDate, ...NIGHT_TERMS })).toMatchObject([{ hours, grossPence }]);
});

test('a shift that starts on Sunday evening belongs to that week', async () => {
  const sundayNight = { startDate: '2027-01-17', shiftStart: '18:00', shiftEnd: '02:00', endsNextDay: true };

  expect(await runWeek('2027-01-11', sundayNight)).toMatchObject([{ weekStart: '2027-01-11' }]);
});

describe('a shift that starts on Monday at 00:30 in summer', () => {
  const earlyMonday = { startDate: '2027-06-07', shiftStart: '00:30', shiftEnd: '08:00' };

  test('is not in the week before', async () => {
    await expect(runWeek('2027-05-31', earlyMonday)).rejects.toMatchObject({ reason: 'pay_run_empty' });
  });

  test('is in its own week', async () => {
    expect(await runWeek('2027-06-07', earlyMonday)).toMatchObject([{ weekStart: '2027-06-07' }]);
  });
});

test('a week across New Year is one statement', async () => {
  expect(await runWeek('2026-12-28', { startDate: '2026-12-31' }, { startDate: '2027-01-03' })).toMatchObject(
    [{ weekStart: '2026-12-28', hours: 16 }],
  );
});

test('8.25 hours reach the statement unrounded', async () => {
  expect(await runWeek('2027-01-04', { startDate: '2027-01-04', shiftEnd: '17:38' })).toMatchObject([
    { hours: 8.25, grossPence: 13_200 },
  ]);
});

test('a shift of 20 minutes pays nothing, and never less', async () => {
  expect(await runWeek('2027-01-04', { startDate: '2027-01-04', shiftEnd: '09:20' })).toMatchObject([
    { hours: 0, totalPence: 0 },
  ]);
});

test('7.50 hours at £16.15 are £121.13', async () => {
  const booking = { startDate: '2027-01-04', shiftEnd: '17:00', ratePence: 1615 };

  expect(await runWeek('2027-01-04', booking)).toMatchObject([{ grossPence: 12_113 }]);
});

test('holiday pay on £350.00 is £42.25', async () => {
  const booking = { startDate: '2027-01-04', shiftEnd: '19:30', ratePence: 3500 };

  expect(await runWeek('2027-01-04', booking)).toMatchObject([{ grossPence: 35_000, holidayPayPence: 4225 }]);
});

test('holiday pay on two shifts of £135.00 is rounded once, to £32.59', async () => {
  const bookings = ['2027-01-15', '2027-01-16'].map((startDate) => ({ startDate, ...OVERNIGHT_TERMS }));

  expect(await runWeek('2027-01-11', ...bookings)).toMatchObject([{ holidayPayPence: 3259 }]);
});
