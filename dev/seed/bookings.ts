/** Seed data: Priya's bookings that have no applicants. */
import type { Booking } from '../../domain/bookings/booking';
import { NO_RATE_PENCE } from '../../domain/bookings/booking-limits';
import { getWeekStart } from '../../domain/bookings/schedule';
import { addDays } from '../../domain/core/calendar';
import { DAY_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import type { ServerContext } from '../../functions/src/core/context';
import { buildVenue } from '../builders/accounts';
import { buildBooking } from '../builders/bookings';
import { SEED_VENUES } from './core-accounts';
import { saveDocuments } from './writers/document-writers';

const { copperLarder, marloweHouse, wrenAndAnchor } = SEED_VENUES;

function buildOpenBookings(now: number): Booking[] {
  const today = getLondonDate(now);
  const monday = addDays(getWeekStart(today), 14);
  return [
    buildBooking(copperLarder, now, {
      id: 'booking-open',
      shiftStart: '17:00',
      shiftEnd: '01:00',
      endsNextDay: true,
      ratePence: 1800,
      urgent: true,
      duties: 'Fish section for a private party of 70. Prep is done.',
      notes: 'Use the staff door on Saffron Passage. Staff meal at 17:30.',
      alertedChefCount: 20,
    }),
    buildBooking(marloweHouse, now, {
      id: 'booking-long-term',
      type: 'long_temp',
      level: 'demi',
      startDate: monday,
      endDate: addDays(monday, 25),
      workingWeekdays: [1, 2, 3, 4, 5],
      shiftStart: '06:00',
      shiftEnd: '14:00',
      chefsNeeded: 2,
      ratePence: 1550,
      duties: 'Breakfast buffet and room service for up to 140 guests.',
      alertedChefCount: 19,
    }),
    buildBooking(wrenAndAnchor, now, {
      id: 'booking-permanent',
      type: 'perm',
      level: 'head',
      startDate: addDays(monday, 21),
      shiftStart: '11:00',
      shiftEnd: '22:00',
      breakMins: 60,
      ratePence: 2400,
      duties: 'Lead a team of four and write a seasonal pub menu.',
    }),
  ];
}

function buildDrafts(now: number): Booking[] {
  const today = getLondonDate(now);
  return [
    buildBooking(marloweHouse, now, {
      id: 'booking-draft',
      status: 'draft',
      startDate: addDays(today, 20),
      shiftStart: '14:00',
      shiftEnd: '23:00',
      chefsNeeded: 4,
      ratePence: 1850,
      duties: 'Plating a three-course wedding dinner for 160.',
    }),
    buildBooking(wrenAndAnchor, now, {
      id: 'booking-draft-roast',
      status: 'draft',
      level: 'commis',
      startDate: addDays(getWeekStart(today), 27),
      ratePence: NO_RATE_PENCE,
      duties: 'Vegetable prep and Yorkshire puddings for the Sunday roast.',
    }),
  ];
}

function buildClosedBookings(now: number): Booking[] {
  const today = getLondonDate(now);
  const postedAt = now - 7 * DAY_MS;
  const removedVenue = buildVenue({ id: 'old-creamery', clientId: 'priya', name: 'The Old Creamery' });
  return [
    buildBooking(removedVenue, postedAt, {
      id: 'booking-removed-venue',
      status: 'cancelled',
      closeReason: 'cancelled_by_client',
    }),
    buildBooking(wrenAndAnchor, postedAt, {
      id: 'booking-expired',
      status: 'cancelled',
      closeReason: 'expired',
      level: 'sous',
      startDate: addDays(today, -2),
      ratePence: 1500,
    }),
    buildBooking(copperLarder, postedAt, {
      id: 'booking-cancelled',
      status: 'cancelled',
      closeReason: 'cancelled_by_client',
      startDate: addDays(today, -1),
      shiftStart: '16:00',
      shiftEnd: '23:00',
      ratePence: 1900,
      alertedChefCount: 19,
    }),
  ];
}

export async function seedBookings(context: ServerContext): Promise<void> {
  const { now } = context;
  await saveDocuments(context, 'bookings', [
    ...buildOpenBookings(now),
    ...buildDrafts(now),
    ...buildClosedBookings(now),
  ]);
}
