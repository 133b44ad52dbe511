import { buildVenue } from '../../dev/builders/accounts';
import { buildBooking } from '../../dev/builders/bookings';
import { buildBlankValues, buildPrefilledValues, buildRepeatValues } from './booking-form-values';

const TODAY = '2027-01-11';
const buildSource = (overrides) => buildBooking(buildVenue(), Date.parse(TODAY), overrides);

test.each([
  ['2027-06-07T15:59:00Z', '2027-06-07'],
  ['2027-06-07T16:00:00Z', '2027-06-08'],
])('a blank form opened at %s starts on %s', (openedAt, expectedDate) => {
  const values = buildBlankValues({ bookingId: 'new', venueId: 'venue' }, Date.parse(openedAt));

  expect(values.schedule.startDate).toBe(expectedDate);
});

test.each([
  ['a past shift', '2026-12-19', '2027-01-16'],
  ['today’s shift', '2027-01-11', '2027-01-18'],
  ['a future shift', '2027-02-03', '2027-02-10'],
])('repeating %s keeps its weekday', (_name, startDate, expectedDate) => {
  const values = buildRepeatValues(buildSource({ startDate }), 'new', TODAY);

  expect(values.schedule.startDate).toBe(expectedDate);
});

test('repeating a long-term booking starts after its last day and keeps its length', () => {
  const source = buildSource({ type: 'long_temp', startDate: '2027-01-04', endDate: '2027-01-22' });

  const values = buildRepeatValues(source, 'new', TODAY);

  expect(values.schedule).toMatchObject({ startDate: '2027-01-25', endDate: '2027-02-12' });
});

test('repeating an urgent booking gives one that is not urgent', () => {
  expect(buildRepeatValues(buildSource({ urgent: true }), 'new', TODAY).urgent).toBe(false);
});

test('a new booking starts from the last one’s venue, rate, duties and dress code', () => {
  const lastBooking = buildSource({
    venueId: 'annex',
    ratePence: 2150,
    duties: 'Grill',
    dressCode: 'Blacks',
  });

  expect(buildPrefilledValues(lastBooking, 'new', Date.parse(TODAY))).toMatchObject({
    venueId: 'annex',
    rate: '£21.50',
    duties: 'Grill',
    dressCode: 'Blacks',
  });
});
