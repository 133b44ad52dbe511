import { estimateBookingCost } from './booking-cost';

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
