/** Seed data: the invented work behind the seeded pay runs. Every shift is at least eight days old. */
import type { Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { buildShiftSchedule, getWeekStart } from '../../domain/bookings/schedule';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays } from '../../domain/core/calendar';
import { DAY_MS, HOUR_MS } from '../../domain/core/durations';
import { getLondonDate, getLondonInstant } from '../../domain/core/london-time';
import { addWeeks } from '../../domain/pay/pay-weeks';
import type { Rating } from '../../domain/shifts/rating';
import type { Shift } from '../../domain/shifts/shift';
import type { ServerContext } from '../../functions/src/core/context';
import { buildClient, buildVenue } from '../builders/accounts';
import { buildBooking } from '../builders/bookings';
import { buildApprovedShift } from '../builders/pay';
import { SEED_CHEFS, SEED_VENUES } from './core-accounts';
import { saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

export const EVENTS_CLIENT = buildClient({
  id: 'saltmarsh',
  businessName: 'Saltmarsh & Thistledown Banqueting Company Ltd',
  contactName: 'Nadia Ferreira',
  billingAddress: '7 Cooperage Walk',
  billingPostcode: 'SE1 7PB',
});

/** The events client's bookings are the only seeded ones with a fee. */
const EVENTS_FEE_BASIS_POINTS = 1500;

export const EVENTS_VENUE = buildVenue({
  id: 'saltmarsh-hall',
  clientId: EVENTS_CLIENT.id,
  name: 'Saltmarsh Hall',
  type: 'events',
  address: '7 Cooperage Walk',
  town: 'Waterloo',
  postcode: 'SE1 7PB',
  lat: 51.503,
  lng: -0.119,
});

interface Job {
  venue: Venue;
  terms: Partial<Booking>;
}

const DINNER: Job = {
  venue: SEED_VENUES.copperLarder,
  terms: { shiftStart: '15:00', shiftEnd: '23:30', ratePence: 1850 },
};
const BREAKFAST: Job = {
  venue: SEED_VENUES.marloweHouse,
  terms: { shiftStart: '07:00', shiftEnd: '15:30', ratePence: 1800, duties: 'Breakfast and lunch service.' },
};
const PUB: Job = {
  venue: SEED_VENUES.wrenAndAnchor,
  terms: { shiftStart: '12:00', shiftEnd: '20:00', ratePence: 1725, duties: 'Roasts and bar food.' },
};
const CANAPES: Job = {
  venue: EVENTS_VENUE,
  terms: { shiftStart: '14:00', shiftEnd: '21:00', ratePence: 1900, duties: 'Canapés for a reception.' },
};
const BANQUET: Job = {
  venue: EVENTS_VENUE,
  terms: {
    level: 'head',
    shiftStart: '11:00',
    shiftEnd: '23:00',
    ratePence: 2600,
    duties: 'Banquet for 180.',
  },
};

interface Work {
  weeksAgo: number;
  chef: ChefProfile;
  job: Job;
  /** ISO weekdays, in order. */
  weekdays: number[];
  /** The client's comment on the first shift. */
  review?: string;
  shiftOverrides?: Partial<Shift>;
}

const { amara, tomasz, leila, maximilian } = SEED_CHEFS;

export const WEEKLY_WORK: Work[] = [
  { weeksAgo: 7, chef: amara, job: BREAKFAST, weekdays: [2, 3, 4] },
  { weeksAgo: 7, chef: tomasz, job: DINNER, weekdays: [5, 6] },
  {
    weeksAgo: 6,
    chef: amara,
    job: DINNER,
    weekdays: [4, 5, 6],
    review: 'Picked up our menu in one briefing.',
  },
  { weeksAgo: 6, chef: maximilian, job: BANQUET, weekdays: [6] },
  { weeksAgo: 5, chef: amara, job: BREAKFAST, weekdays: [1, 2, 3, 4] },
  { weeksAgo: 5, chef: tomasz, job: PUB, weekdays: [6, 7], review: 'Ninety roasts and not one late plate.' },
  { weeksAgo: 4, chef: amara, job: PUB, weekdays: [6, 7] },
  { weeksAgo: 4, chef: tomasz, job: DINNER, weekdays: [3, 4, 5] },
  { weeksAgo: 3, chef: amara, job: BREAKFAST, weekdays: [1, 2, 3], review: 'Early, calm and quick on eggs.' },
  { weeksAgo: 3, chef: maximilian, job: BANQUET, weekdays: [5, 6] },
  { weeksAgo: 2, chef: amara, job: DINNER, weekdays: [4, 5, 6] },
  { weeksAgo: 2, chef: amara, job: PUB, weekdays: [7] },
  {
    weeksAgo: 2,
    chef: tomasz,
    job: BREAKFAST,
    weekdays: [1, 2],
    review: 'Fitted straight into the brigade.',
  },
  { weeksAgo: 2, chef: maximilian, job: BANQUET, weekdays: [6] },
];

/** Approved after its week's run, and paid by a second run for that week. */
export const SUPPLEMENTARY_WORK: Work = { weeksAgo: 2, chef: tomasz, job: DINNER, weekdays: [7] };

/** Approved after every seeded run, or still waiting for approval. */
export const UNPAID_WORK: Work[] = [
  { weeksAgo: 2, chef: amara, job: BREAKFAST, weekdays: [3] },
  { weeksAgo: 2, chef: leila, job: PUB, weekdays: [4, 5] },
  {
    weeksAgo: 2,
    chef: tomasz,
    job: CANAPES,
    weekdays: [4],
    shiftOverrides: { status: 'clocked_out', approvedAt: null },
  },
  {
    weeksAgo: 2,
    chef: leila,
    job: CANAPES,
    weekdays: [6],
    shiftOverrides: {
      status: 'disputed',
      approvedAt: null,
      disputeSource: 'client',
      disputeNote: 'The kitchen closed an hour before this clock-out.',
    },
  },
];

export function getPastWeekStart(now: number, weeksAgo: number): string {
  return addWeeks(getWeekStart(getLondonDate(now)), -weeksAgo);
}

function buildCompletedBooking({ weeksAgo, chef, job, weekdays }: Work, now: number): Booking {
  const weekStart = getPastWeekStart(now, weeksAgo);
  const booking = buildBooking(job.venue, getLondonInstant(weekStart, '10:00') - 4 * DAY_MS, {
    ...job.terms,
    id: `${job.venue.id}-${chef.id}-week-${weeksAgo}`,
    type: weekdays.length > 1 ? 'long_temp' : 'temp_shift',
    startDate: addDays(weekStart, Math.min(...weekdays) - 1),
    endDate: addDays(weekStart, Math.max(...weekdays) - 1),
    workingWeekdays: weekdays,
    status: 'completed',
    hiredCount: 1,
  });
  return { ...booking, firstClockInAt: booking.startsAt };
}

/** Writes a completed booking with its shifts and, if it has a review, its rating. */
export async function saveWork(context: ServerContext, work: Work): Promise<void> {
  const { chef, review } = work;
  const booking = buildCompletedBooking(work, context.now);
  const shifts = buildShiftSchedule(booking).map(({ date }, index) =>
    buildApprovedShift(booking, chef, {
      date,
      isRated: index === 0 && review !== undefined,
      ...work.shiftOverrides,
    }),
  );
  const ratings = shifts
    .filter((shift) => shift.isRated)
    .map(({ id, clientId, endsAt }): Rating => ({
      id,
      shiftId: id,
      chefId: chef.id,
      clientId,
      performance: 5,
      punctuality: 5,
      comment: review ?? '',
      createdAt: endsAt + 2 * HOUR_MS,
    }));
  const { id, clientId } = booking;
  const feeBasisPoints = clientId === EVENTS_CLIENT.id ? EVENTS_FEE_BASIS_POINTS : 0;
  await Promise.all([
    saveHire(context, booking, chef, shifts),
    saveDocuments(context, 'ratings', ratings),
    saveDocuments(context, 'bookingFees', [{ id, clientId, feeBasisPoints }]),
  ]);
}
