import { buildScheduledShift } from '../bookings/schedule';
import { ALL_WEEKDAYS } from '../core/calendar';
import {
  DEFAULT_AVAILABILITY,
  evaluateAvailability,
  normalizeAvailability,
  toggleDate,
  toggleWeekday,
} from './availability';

/** Monday 11 January 2027. */
const NOW = Date.parse('2027-01-11T08:00:00Z');
const FRIDAY = 5;
const SATURDAY = 6;

/** Defaults to Friday 15 January, 17:00–23:00. */
function buildJob(overrides = {}) {
  return {
    id: 'job',
    type: 'temp_shift',
    startDate: '2027-01-15',
    endDate: '2027-01-15',
    shiftStart: '17:00',
    shiftEnd: '23:00',
    endsNextDay: false,
    workingWeekdays: ALL_WEEKDAYS,
    ...overrides,
  };
}

function buildBookedChef(date, shiftStart, shiftEnd, bookingId = 'other') {
  const shift = buildScheduledShift(date, { shiftStart, shiftEnd, endsNextDay: false });
  return { heldIntervals: { shift: { bookingId, ...shift } } };
}

const buildAvailability = (overrides) => ({ ...DEFAULT_AVAILABILITY, ...overrides });
const buildChef = (overrides) => ({ availability: buildAvailability(overrides) });

describe('evaluateAvailability', () => {
  test('a chef with no stored calendar is free', () => {
    expect(evaluateAvailability({}, buildJob(), NOW)).toEqual({
      isFree: true,
      clashes: [],
      dayOffDates: [],
      shortRestDates: [],
    });
  });

  test('names the held shift that overlaps one date of a long job', () => {
    const job = buildJob({ type: 'long_temp', startDate: '2027-01-11', endDate: '2027-01-24' });

    expect(evaluateAvailability(buildBookedChef('2027-01-20', '12:00', '18:00'), job, NOW)).toMatchObject({
      isFree: false,
      clashes: [{ date: '2027-01-20' }],
    });
  });

  test('ignores the chef’s own shift on the job', () => {
    const chef = buildBookedChef('2027-01-15', '17:00', '23:00', 'job');

    expect(evaluateAvailability(chef, buildJob(), NOW).isFree).toBe(true);
  });

  test('names each date that falls on a weekday off', () => {
    const job = buildJob({ type: 'long_temp', endDate: '2027-01-24' });

    expect(evaluateAvailability(buildChef({ weekdaysOff: [FRIDAY] }), job, NOW)).toMatchObject({
      isFree: false,
      dayOffDates: ['2027-01-15', '2027-01-22'],
    });
  });

  test('a single date off makes the chef unavailable', () => {
    expect(evaluateAvailability(buildChef({ datesOff: ['2027-01-15'] }), buildJob(), NOW).isFree).toBe(false);
  });

  test('a single date on overrides its weekday', () => {
    const chef = buildChef({ weekdaysOff: [FRIDAY], datesOn: ['2027-01-15'] });

    expect(evaluateAvailability(chef, buildJob(), NOW).isFree).toBe(true);
  });

  test('a shift that only ends on a day off is allowed', () => {
    const job = buildJob({ shiftEnd: '02:00', endsNextDay: true });

    expect(evaluateAvailability(buildChef({ weekdaysOff: [SATURDAY] }), job, NOW).isFree).toBe(true);
  });

  test('ignores a day off on a shift that has ended', () => {
    const job = buildJob({ type: 'long_temp', startDate: '2027-01-08', endDate: '2027-01-12' });

    expect(evaluateAvailability(buildChef({ weekdaysOff: [FRIDAY] }), job, NOW).isFree).toBe(true);
  });

  test('every chef is free for a permanent role', () => {
    const chef = buildChef({ weekdaysOff: ALL_WEEKDAYS });

    expect(evaluateAvailability(chef, buildJob({ type: 'perm' }), NOW).isFree).toBe(true);
  });

  test('reports short rest after a shift that the chef has clocked out of', () => {
    const chef = { lastWorkedUntil: Date.parse('2027-01-11T07:00:00Z') };

    expect(evaluateAvailability(chef, buildJob({ startDate: '2027-01-11' }), NOW).shortRestDates).toEqual([
      '2027-01-11',
    ]);
  });

  test.each([
    ['starts 10 h 59 min after it', ['2027-01-16', '09:59', '15:00'], ['2027-01-15']],
    ['starts 11 hours after it', ['2027-01-16', '10:00', '15:00'], []],
    ['ends as it starts', ['2027-01-15', '09:00', '17:00'], ['2027-01-15']],
  ])('reports the rest when a held shift %s', (_description, heldShift, shortRestDates) => {
    expect(evaluateAvailability(buildBookedChef(...heldShift), buildJob(), NOW)).toMatchObject({
      isFree: true,
      shortRestDates,
    });
  });
});

describe('editing', () => {
  test('toggling a working date stores it as off', () => {
    expect(toggleDate(DEFAULT_AVAILABILITY, '2027-01-15').datesOff).toEqual(['2027-01-15']);
  });

  test('toggling a date on a weekday off stores it as on', () => {
    expect(toggleDate(buildAvailability({ weekdaysOff: [FRIDAY] }), '2027-01-15').datesOn).toEqual([
      '2027-01-15',
    ]);
  });

  test('toggling a date twice removes its override', () => {
    expect(toggleDate(toggleDate(DEFAULT_AVAILABILITY, '2027-01-15'), '2027-01-15')).toEqual(
      DEFAULT_AVAILABILITY,
    );
  });

  test('toggling a weekday keeps the single dates', () => {
    expect(toggleWeekday(buildAvailability({ datesOff: ['2027-01-15'] }), FRIDAY)).toEqual({
      weekdaysOff: [FRIDAY],
      datesOff: ['2027-01-15'],
      datesOn: [],
    });
  });

  test('normalizing removes past, repeated and contradictory dates', () => {
    const availability = {
      weekdaysOff: [7, 2, 7],
      datesOff: ['2027-01-20', '2027-01-10', '2027-01-11', '2027-01-20'],
      datesOn: ['2027-01-20', '2027-01-17'],
    };

    expect(normalizeAvailability(availability, '2027-01-11')).toEqual({
      weekdaysOff: [2, 7],
      datesOff: ['2027-01-11', '2027-01-20'],
      datesOn: ['2027-01-17'],
    });
  });
});
