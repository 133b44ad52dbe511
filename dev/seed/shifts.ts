import { addDays } from '../../domain/calendar';
import { HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { getLondonDate } from '../../domain/london-time';
import { buildScheduledShift, type Interval } from '../../domain/schedule';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, listData } from '../../functions/src/core/firestore';
import { approveTimesheet } from '../../functions/src/shifts/approve-timesheet';
import { cancelDisputedShift } from '../../functions/src/shifts/cancel-disputed-shift';
import { correctShift } from '../../functions/src/shifts/correct-shift';
import { disputeMissedClockOuts } from '../../functions/src/shifts/dispute-missed-clock-outs';
import { disputeTimesheet } from '../../functions/src/shifts/dispute-timesheet';
import { rateShift } from '../../functions/src/shifts/rate-shift';
import { SEED_CHEFS, SEED_VENUES } from './core-accounts';
import { buildCallerContext, saveSeedShift, type SeedShift } from './shift-writer';
import { saveDocuments } from './writers';

const { amara, tomasz, leila, maximilian } = SEED_CHEFS;
const { copperLarder, marloweHouse, wrenAndAnchor } = SEED_VENUES;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const ON_TIME = { clockIn: { offsetMins: -2 }, clockOut: { offsetMins: 2 } };

function buildDayInterval(
  now: number,
  dayOffset: number,
  shiftStart = '17:00',
  shiftEnd = '23:30',
): Interval {
  const date = addDays(getLondonDate(now), dayOffset);
  const { startsAt, endsAt } = buildScheduledShift(date, { shiftStart, shiftEnd, endsNextDay: false });
  return { startsAt, endsAt };
}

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
      ...ON_TIME,
      booking: { ...headChefTerms, status: 'cancelled', closeReason: 'cancelled_by_client' },
    },
    { bookingId: 'no-show', chef: leila, venue: wrenAndAnchor, ...buildInterval(-6) },
  ];
}

async function reviewPastShifts(context: ServerContext): Promise<void> {
  const client = buildCallerContext(context, 'priya', 'client', context.now - 20 * HOUR_MS);
  const recruiter = buildCallerContext(context, 'grace', 'recruiter', context.now - 18 * HOUR_MS);
  const { startsAt, endsAt } = buildDayInterval(context.now, -4);
  await disputeMissedClockOuts(client);
  await approveTimesheet({ shiftId: 'rated-amara' }, client);
  await approveTimesheet({ shiftId: 'unrated-tomasz' }, client);
  await rateShift(
    {
      shiftId: 'rated-amara',
      performance: 5,
      punctuality: 5,
      comment: 'Ran the grill on a full night and left it spotless.',
    },
    client,
  );
  await disputeTimesheet(
    {
      shiftId: 'left-early-amara',
      reason: 'We closed the kitchen at 22:30, so the last hour wasn’t worked.',
    },
    client,
  );
  await correctShift(
    {
      shiftId: 'corrected-amara',
      clockInAt: startsAt,
      clockOutAt: endsAt,
      breakMins: 30,
      note: 'The head chef confirmed a 23:30 finish.',
    },
    recruiter,
  );
  await cancelDisputedShift(
    { shiftId: 'no-show-leila', reason: 'Leila was unwell and told the venue that morning.' },
    recruiter,
  );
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
  await Promise.all(shifts.map((shift) => saveSeedShift(context, shift)));
  await reviewPastShifts(context);
  await markOldNotificationsRead(context);
}
