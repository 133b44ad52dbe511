import { buildChefProfile } from '../../dev/builders/accounts';
import { saveDocuments } from '../../dev/seed/writers/document-writers';
import { DEFAULT_AVAILABILITY } from '../../domain/matching/availability';
import { alertMatchingChefs } from '../../functions/src/matching/alert-matching-chefs';

/** Profile overrides for a chef who is off on 12 January 2027, the date of the default booking. */
export const DAY_OFF = { availability: { ...DEFAULT_AVAILABILITY, datesOff: ['2027-01-12'] } };

/** Saves profiles without accounts. By default they match the default booking. */
export function createProfiles(server, profileCount, overrides = {}) {
  const profiles = Array.from({ length: profileCount }, () => buildChefProfile(overrides));
  return saveDocuments(server, 'chefProfiles', profiles);
}

/** Runs `change`, then the alert trigger with the booking before and after it. Returns that event. */
export async function triggerAlerts(server, bookingId, change) {
  const before = await server.getDocument('bookings', bookingId);
  await change();
  const event = { before, after: await server.getDocument('bookings', bookingId) };
  await alertMatchingChefs(event, server);
  return event;
}
