/** Seed data: Priya's bookings with applicants and hires, and Amara's applications in every status. */
import type { Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { buildShiftSchedule } from '../../domain/bookings/schedule';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays } from '../../domain/core/calendar';
import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { isApplicationPending, type Application } from '../../domain/hiring/application';
import type { ServerContext } from '../../functions/src/core/context';
import { buildApplication } from '../builders/applications';
import { buildBooking, buildShift } from '../builders/bookings';
import { SEED_CHEFS, SEED_VENUES } from './core-accounts';
import { LONDON_VENUES } from './marketplace/venues';
import { saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

const { amara, tomasz, leila, maximilian, callum } = SEED_CHEFS;
const { copperLarder, marloweHouse, wrenAndAnchor } = SEED_VENUES;
const EVENING = { shiftStart: '17:00', shiftEnd: '23:30' };

type ApplicationState = Pick<Application, 'status'> &
  Partial<Pick<Application, 'closeReason'>> & { interviewNote?: string };

interface SeedBooking {
  venue: Venue;
  terms: Partial<Booking>;
  hiredChefs?: ChefProfile[];
  applicants?: (ApplicationState & { chef: ChefProfile })[];
}

function listClientBookings(today: string): SeedBooking[] {
  return [
    {
      venue: copperLarder,
      // It ends after midnight, so that it is open at any hour of today.
      terms: {
        id: 'hiring-urgent',
        startDate: today,
        shiftStart: '18:00',
        shiftEnd: '01:00',
        endsNextDay: true,
        ratePence: 2100,
        urgent: true,
        alertedChefCount: 31,
      },
      applicants: [
        { chef: leila, status: 'applied' },
        { chef: maximilian, status: 'applied' },
        {
          chef: tomasz,
          status: 'shortlisted',
          interviewNote: 'Five years on grill. Can be there within the hour.',
        },
      ],
    },
    {
      venue: copperLarder,
      terms: {
        id: 'hiring-partly-hired',
        startDate: addDays(today, 4),
        ...EVENING,
        chefsNeeded: 2,
        ratePence: 1950,
        alertedChefCount: 27,
      },
      hiredChefs: [amara],
      applicants: [
        {
          chef: tomasz,
          status: 'shortlisted',
          interviewNote: 'Calm on a busy pass, and has his own knives.',
        },
        { chef: leila, status: 'applied' },
      ],
    },
    {
      venue: marloweHouse,
      terms: {
        id: 'hiring-filled',
        type: 'long_temp',
        startDate: addDays(today, 6),
        endDate: addDays(today, 9),
        shiftStart: '07:00',
        shiftEnd: '15:30',
        chefsNeeded: 2,
        ratePence: 2200,
        duties: 'Conference lunches for 200, plated.',
      },
      hiredChefs: [amara, maximilian],
      applicants: [{ chef: leila, status: 'declined', closeReason: 'booking_filled' }],
    },
    {
      venue: wrenAndAnchor,
      // It overlaps Amara's shift on `hiring-partly-hired`.
      terms: {
        id: 'hiring-clash',
        startDate: addDays(today, 4),
        shiftStart: '12:00',
        shiftEnd: '20:00',
        ratePence: 2000,
      },
    },
    {
      venue: copperLarder,
      terms: { id: 'hiring-permanent', type: 'perm', startDate: addDays(today, 30), ratePence: 1900 },
      // Tomasz is hired for `hiring-permanent-filled`, and Callum is not verified.
      applicants: [
        { chef: tomasz, status: 'applied' },
        { chef: callum, status: 'applied' },
      ],
    },
    {
      venue: marloweHouse,
      terms: {
        id: 'hiring-permanent-filled',
        type: 'perm',
        level: 'sous',
        startDate: addDays(today, 22),
        ratePence: 2300,
      },
      hiredChefs: [tomasz],
    },
  ];
}

/** One booking at another client's venue for each remaining status of Amara's applications. */
function listChefBookings(today: string): SeedBooking[] {
  const variants: (Omit<SeedBooking, 'venue' | 'applicants'> & { state: ApplicationState })[] = [
    { terms: { id: 'hiring-applied' }, state: { status: 'applied' } },
    {
      terms: { id: 'hiring-shortlisted' },
      state: { status: 'shortlisted', interviewNote: 'Strong on sauces and fish. Free all that week.' },
    },
    { terms: { id: 'hiring-declined' }, state: { status: 'declined', closeReason: 'declined_by_client' } },
    {
      terms: { id: 'hiring-missed' },
      hiredChefs: [tomasz],
      state: { status: 'declined', closeReason: 'booking_filled' },
    },
    { terms: { id: 'hiring-reopened' }, state: { status: 'declined', closeReason: 'booking_filled' } },
    { terms: { id: 'hiring-withdrawn' }, state: { status: 'withdrawn', closeReason: 'withdrawn_by_chef' } },
    {
      terms: { id: 'hiring-cancelled', status: 'cancelled', closeReason: 'cancelled_by_client' },
      state: { status: 'declined', closeReason: 'booking_cancelled' },
    },
  ];
  return LONDON_VENUES.flatMap((venue, index) => {
    const variant = variants[index];
    if (!variant) return [];
    const terms = {
      startDate: addDays(today, 11 + index),
      ...EVENING,
      ratePence: 1800 + index * 25,
      ...variant.terms,
    };
    return [
      { venue, terms, hiredChefs: variant.hiredChefs, applicants: [{ chef: amara, ...variant.state }] },
    ];
  });
}

async function saveSeedBooking(
  context: ServerContext,
  { venue, terms, hiredChefs = [], applicants = [] }: SeedBooking,
  postedAt: number,
): Promise<void> {
  const booking = buildBooking(venue, postedAt, {
    ...terms,
    hiredCount: hiredChefs.length,
    pendingApplicantCount: applicants.filter(isApplicationPending).length,
  });
  await saveDocuments(context, 'bookings', [booking]);
  for (const chef of hiredChefs) {
    const shifts = buildShiftSchedule(booking).map(({ date }) => buildShift(booking, chef, { date }));
    await saveHire(context, booking, chef, shifts);
  }
  for (const [index, { chef, interviewNote, ...state }] of applicants.entries()) {
    const appliedAt = postedAt + (index + 1) * MINUTE_MS;
    const application = buildApplication(booking, chef, {
      ...state,
      appliedAt,
      updatedAt: appliedAt,
      isInterviewed: interviewNote !== undefined,
    });
    await saveDocuments(context, 'applications', [application]);
    if (interviewNote === undefined) continue;
    const { id, bookingId, chefId, clientId } = application;
    await saveDocuments(context, 'interviews', [
      { id, bookingId, chefId, clientId, interviewNote, interviewedAt: appliedAt + MINUTE_MS },
    ]);
  }
}

export async function seedHiring(context: ServerContext): Promise<void> {
  const today = getLondonDate(context.now);
  const saveNewestFirst = (bookings: SeedBooking[]) =>
    bookings.map((booking, index) =>
      saveSeedBooking(context, booking, context.now - (index + 0.5) * HOUR_MS),
    );
  await Promise.all([
    ...saveNewestFirst(listClientBookings(today)),
    ...saveNewestFirst(listChefBookings(today)),
  ]);
}
