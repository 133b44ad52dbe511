/** Seed data: Priya's bookings with a late chef, a no-show, an illness or an ended hire. */
import type { Booking } from '../../domain/bookings/booking';
import { buildShiftSchedule } from '../../domain/bookings/schedule';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays } from '../../domain/core/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { getApplicationId } from '../../domain/hiring/application';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection } from '../../functions/src/core/firestore';
import { cancelBooking } from '../../functions/src/hiring/cancel-booking';
import { closeEndedBooking } from '../../functions/src/hiring/close-ended-bookings';
import { contestNoShow } from '../../functions/src/hiring/cover/contest-no-show';
import { findCover } from '../../functions/src/hiring/cover/find-cover';
import { reportNoShow } from '../../functions/src/hiring/cover/report-no-show';
import { withdrawFromShift } from '../../functions/src/hiring/cover/withdraw-from-shift';
import { withdrawFromHire } from '../../functions/src/hiring/withdraw-from-hire';
import { reportRunningLate } from '../../functions/src/shifts/report-running-late';
import { HIRING_MIGRATIONS } from '../../scripts/migrations/hiring';
import { buildChefProfile } from '../builders/accounts';
import { buildBooking, buildShift } from '../builders/bookings';
import { SEED_VENUES } from './core-accounts';
import { saveChef } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';
import { buildCallerContext, buildIntervalTerms, recordSeedClockEvent } from './writers/shift-writer';

const CHEFS = {
  finn: buildChefProfile({ id: 'finn', fullName: 'Finn Brennan', level: 'cdp', shiftsCompleted: 8 }),
  sofia: buildChefProfile({ id: 'sofia', fullName: 'Sofia Marchetti', shiftsCompleted: 15 }),
  yusuf: buildChefProfile({ id: 'yusuf', fullName: 'Yusuf Demir', level: 'cdp', shiftsCompleted: 4 }),
  ines: buildChefProfile({ id: 'ines', fullName: 'Inês Carvalho', level: 'cdp', shiftsCompleted: 11 }),
  dylan: buildChefProfile({ id: 'dylan', fullName: 'Dylan Moss', level: 'cdp' }),
};
const { finn, sofia, yusuf, ines, dylan } = CHEFS;

/** Returns the terms of `dayCount` seven-hour shifts. The first starts `offsetMins` after the current minute. */
function buildTerms(now: number, offsetMins: number, dayCount = 1): Partial<Booking> {
  const firstStartsAt = (Math.floor(now / MINUTE_MS) + offsetMins) * MINUTE_MS;
  const { startsAt, endsAt, ...terms } = buildIntervalTerms({
    startsAt: firstStartsAt,
    endsAt: firstStartsAt + 7 * HOUR_MS,
  });
  if (dayCount === 1) return terms;
  return { ...terms, type: 'long_temp', endDate: addDays(getLondonDate(firstStartsAt), dayCount - 1) };
}

/** Saves a booking that `chefs` fill. The id of a chef's shift is `<bookingId>-<chefId>-<day number>`. */
async function saveFilledBooking(
  context: ServerContext,
  id: string,
  chefs: ChefProfile[],
  terms: Partial<Booking>,
) {
  const counts = { chefsNeeded: chefs.length, hiredCount: chefs.length };
  const booking = buildBooking(SEED_VENUES.marloweHouse, context.now - 14 * DAY_MS, {
    id,
    ratePence: 2000,
    ...counts,
    ...terms,
  });
  for (const chef of chefs) {
    const shifts = buildShiftSchedule(booking).map(({ date }, index) =>
      buildShift(booking, chef, { id: `${id}-${chef.id}-${index + 1}`, date }),
    );
    await saveHire(context, booking, chef, shifts);
  }
  return booking;
}

function clockIn(context: ServerContext, booking: Booking, chef: ChefProfile): Promise<void> {
  const shift = buildShift(booking, chef, { id: `${booking.id}-${chef.id}-1` });
  return recordSeedClockEvent(context, shift, 'clock_in', { offsetMins: -8 });
}

const buildClientContext = (context: ServerContext, now = context.now) =>
  buildCallerContext(context, 'priya', 'client', now);
const buildChefContext = (context: ServerContext, { id }: ChefProfile, now = context.now) =>
  buildCallerContext(context, id, 'chef', now);

async function seedLateness(context: ServerContext): Promise<void> {
  const shifts = getCollection(context.db, 'shifts');
  const booking = await saveFilledBooking(
    context,
    'cover-late',
    [finn, sofia],
    buildTerms(context.now, -25, 2),
  );
  await clockIn(context, booking, sofia);
  await shifts.doc('cover-late-finn-1').update({ lateAlertDueAt: null });

  await saveFilledBooking(context, 'cover-running-late', [yusuf], buildTerms(context.now, 20));
  await reportRunningLate(
    { shiftId: 'cover-running-late-yusuf-1', delayMins: 20 },
    buildChefContext(context, yusuf),
  );
}

async function seedNoShows(context: ServerContext): Promise<void> {
  const { now } = context;
  await saveFilledBooking(context, 'cover-no-show', [dylan], buildTerms(now, -70));
  await reportNoShow({ shiftId: 'cover-no-show-dylan-1' }, buildClientContext(context));

  const { startsAt } = await saveFilledBooking(context, 'cover-contested', [yusuf], {
    startDate: addDays(getLondonDate(now), -1),
  });
  const shiftId = 'cover-contested-yusuf-1';
  await reportNoShow({ shiftId }, buildClientContext(context, startsAt + HOUR_MS));
  await contestNoShow(
    { shiftId, reason: 'I was in the basement prep kitchen from 08:50, with no signal.' },
    buildChefContext(context, yusuf, startsAt + 9 * HOUR_MS),
  );
  await closeEndedBooking({ ...context, now: startsAt + 9 * HOUR_MS }, 'cover-contested');
}

async function seedWithdrawals(context: ServerContext): Promise<void> {
  const { now } = context;
  const today = getLondonDate(now);
  await saveFilledBooking(context, 'cover-needed', [dylan], {
    type: 'long_temp',
    startDate: addDays(today, 5),
    endDate: addDays(today, 8),
  });
  const dylanContext = buildChefContext(context, dylan);
  await withdrawFromShift(
    { shiftId: 'cover-needed-dylan-2', reason: 'I have a hospital appointment.' },
    dylanContext,
  );
  await withdrawFromShift(
    { shiftId: 'cover-needed-dylan-4', reason: 'It’s my sister’s wedding.' },
    dylanContext,
  );
  await findCover({ shiftId: 'cover-needed-dylan-4' }, buildClientContext(context));

  const booking = await saveFilledBooking(context, 'cover-pulled-out', [ines], buildTerms(now, -120, 3));
  await clockIn(context, booking, ines);
  await withdrawFromHire(
    { applicationId: getApplicationId(booking.id, ines.id), reason: 'I have to travel home tomorrow.' },
    buildChefContext(context, ines),
  );

  await saveFilledBooking(context, 'cover-stood-down', [sofia, ines], { startDate: addDays(today, 10) });
  await cancelBooking({ bookingId: 'cover-stood-down' }, buildClientContext(context));
}

export async function seedCover(context: ServerContext): Promise<void> {
  await Promise.all(Object.values(CHEFS).map((chef) => saveChef(context, chef)));
  await seedLateness(context);
  await seedNoShows(context);
  await seedWithdrawals(context);
}

/** Derives each chef's shifts per client and each applicant's card. It follows every step that writes either source. */
export async function seedHiringCopies(context: ServerContext): Promise<void> {
  for (const { run } of HIRING_MIGRATIONS) await run(context);
}
