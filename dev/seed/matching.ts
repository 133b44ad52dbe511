/** Seed data: a marketplace of open jobs and verified chefs across the UK. */
import type { Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { addDays } from '../../domain/core/calendar';
import { getLondonDate } from '../../domain/core/london-time';
import type { ServerContext } from '../../functions/src/core/context';
import { buildChefProfile } from '../builders/accounts';
import { buildBooking } from '../builders/bookings';
import { buildRandomBooking } from '../builders/marketplace';
import { SeededRandom } from '../random';
import { seedBusyChef } from './busy-chef';
import { buildLocalChefs } from './marketplace/chefs';
import { buildVenueOwner, LONDON_VENUES, NEAR_RIPON_VENUES, REGIONAL_VENUES } from './marketplace/venues';
import { saveChef, saveClient, saveDocuments } from './writers/document-writers';

const RANDOM_SEED = 7;

/** Chefs whose Jobs tab shows a state that no core account has. */
const JOB_STATE_CHEFS = [
  buildChefProfile({ id: 'jobs-high-rate', fullName: 'Rafael Duarte', minRatePence: 4000 }),
  buildChefProfile({
    id: 'jobs-remote',
    fullName: 'Morag MacLeod',
    postcode: 'HS1 2AA',
    lat: 58.209,
    lng: -6.387,
  }),
  buildChefProfile({
    id: 'jobs-rejected',
    fullName: 'Nadia Petrova',
    verification: 'rejected',
    rejectReason: 'The photo of your passport is too blurred to read.',
  }),
];

function buildRandomBookings(
  random: SeededRandom,
  venues: Venue[],
  countPerVenue: number,
  now: number,
): Booking[] {
  return venues.flatMap((venue) =>
    Array.from({ length: countPerVenue }, (_, index) =>
      buildRandomBooking(random, venue, now, { id: `${venue.id}-job-${index}` }),
    ),
  );
}

/** One job for each state of Job detail, at the first London venues. */
function buildFeaturedBookings(now: number): Booking[] {
  const today = getLondonDate(now);
  const variants: Partial<Booking>[] = [
    // This shift ends after midnight, so the job is open at any hour of today.
    {
      id: 'job-urgent',
      startDate: today,
      shiftStart: '17:00',
      shiftEnd: '00:30',
      endsNextDay: true,
      ratePence: 1950,
      urgent: true,
    },
    {
      id: 'job-long-term',
      type: 'long_temp',
      level: 'demi',
      endDate: addDays(today, 16),
      workingWeekdays: [1, 2, 3, 4, 5],
      ratePence: 1800,
      notes: 'Use the staff entrance on the side street. Staff meal at 11:00.',
    },
    { id: 'job-under-rate', level: 'commis', shiftStart: '12:00', shiftEnd: '20:00', ratePence: 1550 },
    { id: 'job-permanent', type: 'perm', level: 'sous', startDate: addDays(today, 21), ratePence: 2200 },
    { id: 'job-cancelled', status: 'cancelled', closeReason: 'cancelled_by_client', ratePence: 2000 },
  ];
  return LONDON_VENUES.flatMap((venue, index) =>
    variants[index] ? [buildBooking(venue, now, variants[index])] : [],
  );
}

/** Six jobs that match `hannah` once her radius is 25 km. */
function buildNearRiponBookings(now: number): Booking[] {
  return [...NEAR_RIPON_VENUES, ...NEAR_RIPON_VENUES].map((venue, index) =>
    buildBooking(venue, now, {
      id: `ripon-job-${index}`,
      startDate: addDays(getLondonDate(now), index + 1),
      ratePence: 1700 + index * 50,
    }),
  );
}

export async function seedMatching(context: ServerContext): Promise<void> {
  const { now } = context;
  const random = new SeededRandom(RANDOM_SEED);
  const venues = [...LONDON_VENUES, ...REGIONAL_VENUES, ...NEAR_RIPON_VENUES];
  const bookings = [
    ...buildFeaturedBookings(now),
    ...buildNearRiponBookings(now),
    ...buildRandomBookings(random, LONDON_VENUES, 6, now),
    ...buildRandomBookings(random, REGIONAL_VENUES, 5, now),
  ];
  const chefs = [
    ...buildLocalChefs(random, LONDON_VENUES, 'london', 45),
    ...buildLocalChefs(random, REGIONAL_VENUES, 'regional', 15),
    ...JOB_STATE_CHEFS,
  ];
  await Promise.all([
    saveDocuments(context, 'venues', venues),
    saveDocuments(context, 'bookings', bookings),
    ...venues.map((venue) => saveClient(context, buildVenueOwner(venue))),
    ...chefs.map((chef) => saveChef(context, chef)),
    seedBusyChef(context),
  ]);
}
