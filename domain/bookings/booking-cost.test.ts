import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { estimateBookingCost, estimateRemainingCost } from './booking-cost';

const OVERNIGHT_SHIFT = {
  startsAt: Date.parse('2027-01-16T17:00Z'),
  endsAt: Date.parse('2027-01-17T01:00Z'),
};

test('adds holiday pay and VAT to the paid hours', () => {
  const cost = estimateBookingCost([OVERNIGHT_SHIFT], { breakMins: 30, ratePence: 1800, chefsNeeded: 1 }, 0);

  expect(cost).toMatchObject({
    hoursPerChef: 7.5,
    grossPence: 13_500,
    holidayPayPence: 1629,
    totalPence: 18_155,
  });
});

test('rounds holiday pay once across all chefs', () => {
  const cost = estimateBookingCost([OVERNIGHT_SHIFT], { breakMins: 30, ratePence: 1800, chefsNeeded: 2 }, 0);

  expect(cost).toMatchObject({ grossPence: 27_000, holidayPayPence: 3259 });
});

test('adds the agency fee before VAT', () => {
  const cost = estimateBookingCost(
    [OVERNIGHT_SHIFT],
    { breakMins: 0, ratePence: 1600, chefsNeeded: 1 },
    1500,
  );

  expect(cost).toMatchObject({ feePence: 2152, vatPence: 3299, totalPence: 19_796 });
});

test('subtracts a shift that one of two chefs cancelled', () => {
  const terms = { breakMins: 30, ratePence: 1800, chefsNeeded: 2 };

  const cost = estimateBookingCost([OVERNIGHT_SHIFT], terms, 0, [OVERNIGHT_SHIFT]);

  expect(cost).toMatchObject({ cancelledHours: 7.5, grossPence: 13_500, totalPence: 18_155 });
});

describe('the remaining cost of 8 paid hours at £16 on 12, 13 and 14 January', () => {
  const booking = buildBooking({}, Date.parse('2027-01-11T08:00Z'), {
    type: 'long_temp',
    endDate: '2027-01-14',
  });
  const buildCoveredShift = (date) =>
    buildShift(
      booking,
      { id: 'chef', fullName: 'Sam Reed' },
      { date, status: 'cancelled', coverStatus: 'posted' },
    );
  const estimateCostAt = (time, hiredShifts = []) =>
    estimateRemainingCost(booking, hiredShifts, 0, Date.parse(time));

  test('includes a shift that is in progress', () => {
    expect(estimateCostAt('2027-01-12T17:29Z')).toMatchObject({ shiftsPerChef: 3, grossPence: 38_400 });
  });

  test('omits a shift that has ended', () => {
    expect(estimateCostAt('2027-01-12T17:30Z')).toMatchObject({ shiftsPerChef: 2, grossPence: 25_600 });
  });

  test('omits a shift that has cover', () => {
    expect(estimateCostAt('2027-01-12T17:30Z', [buildCoveredShift('2027-01-14')]).grossPence).toBe(12_800);
  });

  test('includes a covered date that another chef works', () => {
    const workedShift = buildShift(booking, { id: 'other', fullName: 'Jo Lee' }, { date: '2027-01-14' });

    expect(
      estimateCostAt('2027-01-12T17:30Z', [buildCoveredShift('2027-01-14'), workedShift]).grossPence,
    ).toBe(25_600);
  });

  test('omits a date once when it has more cover than chefsNeeded', () => {
    const shifts = [buildCoveredShift('2027-01-14'), buildCoveredShift('2027-01-14')];

    expect(estimateCostAt('2027-01-12T17:30Z', shifts).grossPence).toBe(12_800);
  });

  test('does not subtract a covered shift that has ended', () => {
    expect(estimateCostAt('2027-01-12T17:30Z', [buildCoveredShift('2027-01-12')]).grossPence).toBe(25_600);
  });

  test('is null for a permanent role', () => {
    expect(estimateRemainingCost({ ...booking, type: 'perm' }, [], 0, booking.createdAt)).toBeNull();
  });

  test('is null after the last shift', () => {
    expect(estimateCostAt('2027-01-14T17:30Z')).toBeNull();
  });
});
