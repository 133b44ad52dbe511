import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking } from '../../dev/builders/bookings';
import { buildScheduledShift } from '../../domain/bookings/schedule';
import { addDays } from '../../domain/core/calendar';
import { DEFAULT_JOB_FILTERS } from '../../domain/matching/feed/filters';

/** Monday 11 January 2027, 08:00 in London. */
export const FEED_NOW = Date.parse('2027-01-11T08:00:00Z');

const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const HOME = buildChefProfile();

/** Returns the position `distanceKm` due north of the default chef's home. */
function getPositionFromHome(distanceKm) {
  return { lat: HOME.lat + distanceKm / KM_PER_DEGREE, lng: HOME.lng };
}

/** Defaults to a CDP shift on 12 January at £16, 2 km from the default chef, whom it matches. */
export function buildJob(id, { distanceKm = 2, ...overrides } = {}, now = FEED_NOW) {
  return buildBooking(buildVenue({ name: id, ...getPositionFromHome(distanceKm) }), now, {
    id,
    ...overrides,
  });
}

/** Returns `count` jobs that match the default chef, one a day from 13 January. */
export function buildDailyJobs(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildJob(`job-${index}`, { startDate: addDays('2027-01-13', index), ...overrides }),
  );
}

/** Returns a profile's `heldIntervals`, with one shift on each of `dates`. */
export function buildHeldIntervals(dates, shiftStart = '09:00', shiftEnd = '17:30') {
  const times = { shiftStart, shiftEnd, endsNextDay: false };
  return Object.fromEntries(
    dates.map((date) => [`held_${date}`, { bookingId: 'held', ...buildScheduledShift(date, times) }]),
  );
}

export function buildDatesOff(datesOff) {
  return { weekdaysOff: [], datesOff, datesOn: [] };
}

/** Defaults to Show all, for a sous chef with a 10 km radius, `workTypes` temp and a £15 minimum. */
export function buildFeedCriteria(filters = {}, chef = {}) {
  return {
    chef: buildChefProfile(chef),
    filters: { ...DEFAULT_JOB_FILTERS, ...filters },
    invitedBookingIds: [],
    now: FEED_NOW,
  };
}
