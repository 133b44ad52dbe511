import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking } from '../../dev/builders/bookings';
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

/** Defaults to Show all, for a sous chef with a 10 km radius who wants temp work from £15. */
export function buildFeedCriteria(filters = {}, chef = {}) {
  return { chef: buildChefProfile(chef), filters: { ...DEFAULT_JOB_FILTERS, ...filters }, invitedBookingIds: [], now: FEED_NOW };
}
