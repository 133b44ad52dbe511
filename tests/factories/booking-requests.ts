export const BOOKING_ID = '3f2b8c1e-6d4a-4b7f-9e15-0a8c7d6e5b43';

/** Defaults to Tuesday 12 January 2027, 09:00–17:30: the day after the test server's time. */
function buildSchedule(overrides = {}) {
  return {
    type: 'temp_shift',
    startDate: '2027-01-12',
    endDate: '2027-01-12',
    shiftStart: '09:00',
    shiftEnd: '17:30',
    endsNextDay: false,
    workingWeekdays: [1, 2, 3, 4, 5, 6, 7],
    breakMins: 30,
    ...overrides,
  };
}

/** Builds the request of `postBooking` and `saveBookingDraft`. `schedule` overrides only the fields that it has. */
export function buildBookingRequest({ schedule = {}, ...overrides } = {}) {
  return {
    bookingId: BOOKING_ID,
    venueId: 'venue',
    level: 'cdp',
    chefsNeeded: 1,
    schedule: buildSchedule(schedule),
    rate: '£18',
    urgent: false,
    duties: 'Grill section',
    dressCode: 'Whites',
    notes: '',
    ...overrides,
  };
}
