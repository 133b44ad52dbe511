/** Seed data: what the client and staff did with the past shifts, through the real handlers. */
import { HOUR_MS } from '../../domain/core/durations';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection } from '../../functions/src/core/firestore';
import { approveTimesheet } from '../../functions/src/shifts/approve-timesheet';
import { cancelDisputedShift } from '../../functions/src/shifts/cancel-disputed-shift';
import { correctShift } from '../../functions/src/shifts/correct-shift';
import { disputeMissedClockOuts } from '../../functions/src/shifts/dispute-missed-clock-outs';
import { disputeTimesheet } from '../../functions/src/shifts/dispute-timesheet';
import { rateShift } from '../../functions/src/shifts/rate-shift';
import { SEED_CHEFS } from './core-accounts';
import { buildCallerContext, buildDayInterval } from './shift-writer';

const { amara, tomasz } = SEED_CHEFS;

/** The totals in `SEED_CHEFS`, which applications copy, already include the shifts that this file approves. */
async function restoreChefTotals({ db }: ServerContext): Promise<void> {
  for (const { id, shiftsCompleted, ratingAvg, ratingCount, ratingScoreTotal } of [amara, tomasz]) {
    await getCollection(db, 'chefProfiles')
      .doc(id)
      .update({ shiftsCompleted, ratingAvg, ratingCount, ratingScoreTotal });
  }
}

export async function reviewPastShifts(context: ServerContext): Promise<void> {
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
  await restoreChefTotals(context);
}
