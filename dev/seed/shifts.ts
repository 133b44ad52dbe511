import type { Interval } from '../../domain/bookings/schedule';
import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, listData } from '../../functions/src/core/firestore';
import { SEED_CHEFS, SEED_VENUES } from './core-accounts';
import { reviewPastShifts } from './shift-reviews';
import { saveDocuments } from './writers/document-writers';
import { buildDayInterval, saveSeedShift, type SeedShift } from './writers/shift-writer';

const { amara, tomasz, leila, maximilian } = SEED_CHEFS;
const { copperLarder, marloweHouse, wrenAndAnchor } = SEED_VENUES;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const ON_TIME = { clockIn: { offsetMins: -2 }, clockOut: { offsetMins: 2 } };

/** Starts `startHours` after the latest quarter hour. */
function buildRelativeInterval(now: number, startHours: number, durationHours: number): Interval {
  const startsAt = Math.floor(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS + startHours * HOUR_MS;
  return { startsAt, endsAt: startsAt + durationHours * HOUR_MS };
}

function listCurrentShifts(now: number): SeedShift[] {
  const buildInterval = buildRelativeInterval.bind(null, now);
  return [
    { bookingId: 'clock-in-now', chef: amara, venue: copperLarder, ...buildInterval(0.5, 6.5) },
    {
      bookingId: 'just-finished',
      chef: amara,
      venue: marloweHouse,
      ...buildInterval(-5.5, 4.5),
      ...ON_TIME,
      booking: { ratePence: 1800 },
    },
    {
      bookingId: 'on-shift',
      chef: tomasz,
      venue: copperLarder,
      ...buildInterval(-3, 6.5),
      clockIn: { offsetMins: -2 },
    },
    {
      bookingId: 'off-site',
      chef: maximilian,
      venue: wrenAndAnchor,
      ...buildInterval(-1, 8),
      clockIn: { offsetMins: 4, distanceM: 2000 },
      booking: { level: 'head', ratePence: 2600 },
    },
    { bookingId: 'starts-later', chef: leila, venue: marloweHouse, ...buildInterval(1.5, 6) },
    {
      bookingId: 'tomorrow',
      chef: amara,
      venue: wrenAndAnchor,
      ...buildDayInterval(now, 1),
      booking: { ratePence: 1850 },
    },
    {
      bookingId: 'breakfast',
      chef: amara,
      venue: marloweHouse,
      ...buildDayInterval(now, 2, '07:00', '15:30'),
      booking: { ratePence: 1800 },
    },
    {
      bookingId: 'cancelled-ahead',
      chef: amara,
      venue: copperLarder,
      ...buildDayInterval(now, 3),
      booking: { status: 'cancelled', closeReason: 'cancelled_by_client' },
    },
  ];
}

function listPastShifts(now: number): SeedShift[] {
  const buildInterval = buildDayInterval.bind(null, now);
  const headChefTerms = { level: 'head', ratePence: 2600 } as const;
  return [
    { bookingId: 'rated', chef: amara, venue: copperLarder, ...buildInterval(-2), ...ON_TIME },
    {
      bookingId: 'left-early',
      chef: amara,
      venue: wrenAndAnchor,
      ...buildInterval(-3),
      clockIn: { offsetMins: 1 },
      clockOut: { offsetMins: 5, distanceM: 3000 },
    },
    {
      bookingId: 'corrected',
      chef: amara,
      venue: marloweHouse,
      ...buildInterval(-4),
      clockIn: { offsetMins: -5 },
    },
    {
      bookingId: 'called-off',
      chef: amara,
      venue: copperLarder,
      ...buildInterval(-5),
      booking: { status: 'cancelled', closeReason: 'cancelled_by_client' },
    },
    { bookingId: 'unrated', chef: tomasz, venue: marloweHouse, ...buildInterval(-2), ...ON_TIME },
    {
      bookingId: 'forgot-clock-out',
      chef: tomasz,
      venue: copperLarder,
      ...buildInterval(-3),
      clockIn: { offsetMins: 0 },
      clockOut: { offsetMins: 570, distanceM: 1000 },
    },
    {
      bookingId: 'overdue',
      chef: maximilian,
      venue: marloweHouse,
      ...buildInterval(-4, '09:00', '17:30'),
      clockIn: { offsetMins: 3, distanceM: null },
      clockOut: { offsetMins: 40, syncDelayMins: 90 },
      booking: headChefTerms,
    },
    {
      bookingId: 'worked-cancelled',
      chef: maximilian,
      venue: wrenAndAnchor,
      ...buildInterval(-2),
      clockIn: { offsetMins: -5, syncDelayMins: 420 },
      clockOut: { offsetMins: 2, syncDelayMins: 30 },
      booking: { ...headChefTerms, status: 'cancelled', closeReason: 'cancelled_by_client' },
    },
    { bookingId: 'no-show', chef: leila, venue: wrenAndAnchor, ...buildInterval(-6) },
    { bookingId: 'as-booked', chef: leila, venue: copperLarder, ...buildInterval(-2), ...ON_TIME },
    {
      bookingId: 'slightly-over',
      chef: tomasz,
      venue: copperLarder,
      ...buildInterval(-4, '09:00', '17:30'),
      clockIn: { offsetMins: 0 },
      clockOut: { offsetMins: 14 },
    },
    {
      bookingId: 'zero-hours',
      chef: leila,
      venue: copperLarder,
      ...buildInterval(-4),
      clockIn: { offsetMins: 0 },
      clockOut: { offsetMins: -385 },
    },
    { bookingId: 'late-sync', chef: tomasz, venue: wrenAndAnchor, ...buildInterval(-5, '09:00', '17:00') },
    {
      bookingId: 'overlap',
      chef: maximilian,
      venue: copperLarder,
      ...buildInterval(-4, '06:00', '09:00'),
      clockIn: { offsetMins: 0 },
      booking: headChefTerms,
    },
  ];
}

async function markOldNotificationsRead(context: ServerContext): Promise<void> {
  const notifications = await getCollection(context.db, 'notifications')
    .where('type', 'in', ['clock', 'timesheet', 'dispute', 'rating'])
    .get();
  const oldNotifications = listData(notifications).filter(
    ({ createdAt }) => createdAt < context.now - 2 * HOUR_MS,
  );
  await saveDocuments(
    context,
    'notifications',
    oldNotifications.map((notification) => ({ ...notification, readAt: context.now })),
  );
}

export async function seedShifts(context: ServerContext): Promise<void> {
  const shifts = [...listCurrentShifts(context.now), ...listPastShifts(context.now)];
  // Sequential, because concurrent clock events contend for the same locks in the emulator.
  for (const shift of shifts) await saveSeedShift(context, shift);
  await reviewPastShifts(context);
  await markOldNotificationsRead(context);
}
