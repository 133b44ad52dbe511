/** Seed data: what the client and staff did with the past shifts, through the real handlers. */
import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { getBookedPeriod } from '../../domain/shifts/payable-period';
import type { Shift } from '../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../../functions/src/core/context';
import { getCollection, listData, requireData } from '../../functions/src/core/firestore';
import { approveTimesheet } from '../../functions/src/shifts/approve-timesheet';
import { cancelDisputedShift } from '../../functions/src/shifts/cancel-disputed-shift';
import { correctShift } from '../../functions/src/shifts/correct-shift';
import { disputeMissedClockOuts } from '../../functions/src/shifts/dispute-missed-clock-outs';
import { disputeTimesheet } from '../../functions/src/shifts/dispute-timesheet';
import { rateShift } from '../../functions/src/shifts/rate-shift';
import { SEED_CHEFS } from './core-accounts';
import { buildCallerContext, buildDayInterval, recordSeedClockEvent } from './writers/shift-writer';

const { amara, tomasz } = SEED_CHEFS;

/** The totals in `SEED_CHEFS`, which applications copy, already include the shifts that this file approves. */
async function restoreChefTotals({ db }: ServerContext): Promise<void> {
  for (const { id, shiftsCompleted, ratingAvg, ratingCount, ratingScoreTotal } of [amara, tomasz]) {
    await getCollection(db, 'chefProfiles')
      .doc(id)
      .update({ shiftsCompleted, ratingAvg, ratingCount, ratingScoreTotal });
  }
}

async function readShift({ db }: ServerContext, shiftId: string): Promise<Shift> {
  return requireData(await getCollection(db, 'shifts').doc(shiftId).get());
}

/** Staff approve the booked times of a shift that was clocked offline, and its events arrive afterwards. */
async function syncAfterCorrection(recruiter: CallerContext): Promise<void> {
  const shift = await readShift(recruiter, 'late-sync-tomasz');
  const note = 'The venue confirmed the booked times.';
  await correctShift({ shiftId: shift.id, ...getBookedPeriod(shift), note }, recruiter);
  const syncDelayMins = (recruiter.now + HOUR_MS - shift.startsAt) / MINUTE_MS;
  await recordSeedClockEvent(recruiter, shift, 'clock_in', { offsetMins: -5, syncDelayMins });
  await recordSeedClockEvent(recruiter, shift, 'clock_out', {
    offsetMins: 150,
    syncDelayMins: syncDelayMins - 600,
  });
}

/** Gives Tomasz's latest paid shift a corrected finish, and a later clock-out that syncs after the pay run. */
export async function seedAwaitingAdjustment(context: ServerContext): Promise<void> {
  const shifts = getCollection(context.db, 'shifts');
  const paidShifts = listData(
    await shifts.where('chefId', '==', tomasz.id).where('status', '==', 'paid').get(),
  );
  const [shift] = paidShifts.sort((first, second) => second.endsAt - first.endsAt);
  if (!shift) throw new Error(`Chef ${tomasz.id} has no paid shift`);
  await shifts.doc(shift.id).update({
    clockOutAt: null,
    correction: getBookedPeriod(shift),
    resolutionNote: 'The venue confirmed the booked times.',
  });
  const syncDelayMins = (context.now - 5 * HOUR_MS - shift.endsAt) / MINUTE_MS;
  await recordSeedClockEvent(context, shift, 'clock_out', { offsetMins: 60, syncDelayMins });
}

export async function reviewPastShifts(context: ServerContext): Promise<void> {
  const client = buildCallerContext(context, 'priya', 'client', context.now - 20 * HOUR_MS);
  const recruiter = buildCallerContext(context, 'grace', 'recruiter', context.now - 18 * HOUR_MS);
  const { startsAt, endsAt } = buildDayInterval(context.now, -4);
  const overlappingShift = await readShift(context, 'overlap-maximilian');
  await recordSeedClockEvent(context, overlappingShift, 'clock_out', { offsetMins: 180, distanceM: 2000 });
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
  await syncAfterCorrection(recruiter);
  await restoreChefTotals(context);
}
