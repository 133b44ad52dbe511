import { buildBookingRequest } from '../../tests/factories/booking-requests';
import { createBookingFormSchema, createEditBookingFormSchema } from './contracts';

const MONDAY_MORNING = Date.parse('2027-01-11T08:00:00Z');

function listInvalidFields(overrides, now = MONDAY_MORNING) {
  const result = createBookingFormSchema(now).safeParse(buildBookingRequest(overrides));
  return result.error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('fields', () => {
  test.each([
    ['the minimum rate', { rate: '10' }],
    ['the maximum rate', { rate: '£200.00' }],
    ['20 chefs', { chefsNeeded: 20 }],
    ['2,000 characters of notes', { notes: 'a'.repeat(2000) }],
    ['empty duties and dress code', { duties: '', dressCode: '' }],
  ])('accepts %s', (_name, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
  });

  test.each([
    ['a rate below the minimum', { rate: '9.99' }, 'rate'],
    ['a rate above the maximum', { rate: '200.01' }, 'rate'],
    ['an empty rate', { rate: '' }, 'rate'],
    ['0 chefs', { chefsNeeded: 0 }, 'chefsNeeded'],
    ['21 chefs', { chefsNeeded: 21 }, 'chefsNeeded'],
    ['2,001 characters of duties', { duties: 'a'.repeat(2001) }, 'duties'],
    ['2,001 characters of dress code', { dressCode: 'a'.repeat(2001) }, 'dressCode'],
    ['2,001 characters of notes', { notes: 'a'.repeat(2001) }, 'notes'],
  ])('rejects %s', (_name, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });

  test('reports an invalid rate and an invalid schedule together', () => {
    expect(listInvalidFields({ rate: '', schedule: { shiftEnd: '08:00' } })).toEqual([
      'rate',
      'schedule.shiftEnd',
    ]);
  });
});

describe('schedule', () => {
  const overnight = { shiftStart: '17:00', shiftEnd: '09:00', endsNextDay: true };

  test.each([
    ['a 16-hour shift', overnight],
    ['a shift one minute longer than its break', { shiftEnd: '09:31' }],
    ['no break', { breakMins: 0 }],
    ['26 weeks', { type: 'long_temp', endDate: '2027-07-12' }],
    ['a start one year ahead', { startDate: '2028-01-11' }],
    ['a shift that has started', { startDate: '2027-01-11', shiftStart: '06:00', shiftEnd: '08:01' }],
    ['an overnight shift that started yesterday', { ...overnight, startDate: '2027-01-10' }],
    ['a permanent role that starts today', { type: 'perm', startDate: '2027-01-11' }],
    ['a single shift with no working weekdays', { workingWeekdays: [] }],
  ])('accepts %s', (_name, schedule) => {
    expect(listInvalidFields({ schedule })).toEqual([]);
  });

  test.each([
    ['an end before the start', { shiftEnd: '08:59' }, 'shiftEnd'],
    ['an end at the start', { shiftEnd: '09:00' }, 'shiftEnd'],
    ['a permanent role that ends before it starts', { type: 'perm', shiftEnd: '08:00' }, 'shiftEnd'],
    ['a shift over 16 hours', { ...overnight, shiftEnd: '09:01' }, 'shiftEnd'],
    [
      'a shift that the autumn clock change makes 17 hours',
      { ...overnight, startDate: '2027-10-30' },
      'shiftEnd',
    ],
    ['a shift as long as its break', { shiftEnd: '09:30' }, 'breakMins'],
    [
      'a shift inside the hour that the spring clock change skips',
      { startDate: '2027-03-28', shiftStart: '01:00', shiftEnd: '02:00', breakMins: 0 },
      'breakMins',
    ],
    ['a break over 4 hours', { breakMins: 241 }, 'breakMins'],
    ['a last day before the first', { type: 'long_temp', endDate: '2027-01-11' }, 'endDate'],
    ['26 weeks and a day', { type: 'long_temp', endDate: '2027-07-13' }, 'endDate'],
    [
      'dates without a working day',
      { type: 'long_temp', endDate: '2027-01-14', workingWeekdays: [6] },
      'workingWeekdays',
    ],
    ['a start a year and a day ahead', { startDate: '2028-01-12' }, 'startDate'],
    [
      'a shift that ends now',
      { startDate: '2027-01-11', shiftStart: '06:00', shiftEnd: '08:00' },
      'startDate',
    ],
    ['a permanent role that started yesterday', { type: 'perm', startDate: '2027-01-10' }, 'startDate'],
    ['a date that does not exist', { startDate: '2027-02-30' }, 'startDate'],
    ['text in place of a date', { ...overnight, startDate: 'soon' }, 'startDate'],
  ])('rejects %s', (_name, schedule, expectedField) => {
    expect(listInvalidFields({ schedule })).toEqual([`schedule.${expectedField}`]);
  });
});

test('the edit form rejects a rate below the posted one', () => {
  const result = createEditBookingFormSchema(1800).safeParse(buildBookingRequest({ rate: '17.99' }));

  expect(result.error.issues).toMatchObject([{ message: 'The rate can only go up from £18.00' }]);
});
