/** Seed data: a chef whose feed has clashes, days off, a short rest and an invitation from outside their radius. */
import type { Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { buildShiftSchedule } from '../../domain/bookings/schedule';
import { addDays } from '../../domain/core/calendar';
import { getLondonDate } from '../../domain/core/london-time';
import { getInvitationId } from '../../domain/hiring/invitation';
import type { ServerContext } from '../../functions/src/core/context';
import { buildChefProfile } from '../builders/accounts';
import { buildBooking, buildShift } from '../builders/bookings';
import { LONDON_VENUES } from './marketplace/venues';
import { saveChef, saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

const EVENING = { shiftStart: '17:00', shiftEnd: '23:30' };

function requireVenue(name: string): Venue {
  const venue = LONDON_VENUES.find((candidate) => candidate.name === name);
  if (!venue) throw new Error(`LONDON_VENUES has no venue with name ${name}`);
  return venue;
}

export async function seedBusyChef(context: ServerContext): Promise<void> {
  const { now } = context;
  const getDate = (dayOffset: number) => addDays(getLondonDate(now), dayOffset);
  function buildJob(venueName: string, [firstDay, lastDay]: [number, number], overrides: Partial<Booking>) {
    const type = firstDay === lastDay ? 'temp_shift' : 'long_temp';
    const terms = { type, startDate: getDate(firstDay), endDate: getDate(lastDay) } as const;
    return buildBooking(requireVenue(venueName), now, { ...terms, ...overrides });
  }

  const chef = buildChefProfile({
    id: 'jobs-busy',
    fullName: 'Imogen Clarke',
    shiftCountsByClient: { [requireVenue('Kewfield Lodge').clientId]: 2 },
    shiftsCompleted: 2,
    availability: { weekdaysOff: [], datesOff: [getDate(5)], datesOn: [] },
  });
  const heldBooking = buildJob('Saltmarsh', [2, 3], {
    id: 'job-held',
    ...EVENING,
    hiredCount: 1,
    ratePence: 2000,
  });
  const invitedBooking = buildJob('Kewfield Lodge', [4, 4], {
    id: 'job-invited',
    ...EVENING,
    level: 'sous',
    ratePence: 2200,
  });
  const invitation = {
    id: getInvitationId(invitedBooking.id, chef.id),
    bookingId: invitedBooking.id,
    chefId: chef.id,
    clientId: invitedBooking.clientId,
    isFromClient: true,
    endsAt: invitedBooking.endsAt,
    createdAt: now,
  };
  const heldShifts = buildShiftSchedule(heldBooking).map(({ date }) =>
    buildShift(heldBooking, chef, { date }),
  );
  await Promise.all([
    saveChef(context, chef),
    saveHire(context, heldBooking, chef, heldShifts),
    saveDocuments(context, 'invitations', [invitation]),
    saveDocuments(context, 'bookings', [
      invitedBooking,
      buildJob('Casa Nespola', [2, 4], { id: 'job-clash', ...EVENING, ratePence: 1900 }),
      buildJob('Northlight Studios Canteen', [4, 5], {
        id: 'job-day-off',
        shiftStart: '07:00',
        shiftEnd: '15:30',
      }),
      buildJob('The Meridian Tap', [-10, -10], { id: 'job-start-now', type: 'perm', ratePence: 2100 }),
    ]),
  ]);
}
