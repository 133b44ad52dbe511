import { isDeepStrictEqual } from 'node:util';

import type { Booking } from '../../../domain/bookings/booking';
import { canReactivateApplication, type Application } from '../../../domain/hiring/application';
import {
  advanceAlertRun,
  buildInitialAlertRun,
  getAlertTerms,
  type AlertPass,
  type AlertRun,
} from '../../../domain/matching/alert-run';
import { maskChefCount } from '../../../domain/matching/match-count';
import { getCollection } from '../core/firestore';
import type { DocumentChange } from '../core/trigger';
import { listExcludedChefIds } from './excluded-chefs';
import { sendAlertPage, type AlertContext } from './send-alert-page';

/** `notifyEarlierApplicants` tells the applicants whose `closeReason` is `booking_filled`. */
function canAlertApplicant(application: Application): boolean {
  return canReactivateApplication(application) && application.closeReason !== 'booking_filled';
}

/** Updates the run from the stored booking, and not from the event, which can be late or repeated. */
function startAlertRun(bookingId: string, previous: Booking | undefined, { db }: AlertContext) {
  const runReference = getCollection(db, 'alertRuns').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const booking = (await transaction.get(getCollection(db, 'bookings').doc(bookingId))).data();
    if (!booking) return null;
    const storedRun = (await transaction.get(runReference)).data();
    const run = advanceAlertRun(
      storedRun ?? buildInitialAlertRun(bookingId, previous),
      getAlertTerms(booking),
    );
    if (!isDeepStrictEqual(run, storedRun)) transaction.set(runReference, run);
    return { booking, run };
  });
}

/**
 * Saves `pass`, and returns the new run. It returns null without saving if the stored run is no longer `run`:
 * the invocation that changed it continues the fan-out.
 */
function saveProgress(
  booking: Booking,
  run: AlertRun,
  { pass, isComplete }: { pass: AlertPass; isComplete: boolean },
  { db }: AlertContext,
): Promise<AlertRun | null> {
  const runReference = getCollection(db, 'alertRuns').doc(run.id);
  return db.runTransaction(async (transaction) => {
    if (!isDeepStrictEqual((await transaction.get(runReference)).data(), run)) return null;
    const nextRun = isComplete
      ? { ...run, pass: null, alertedCount: Math.max(run.alertedCount, pass.alertedCount) }
      : { ...run, pass };
    transaction.set(runReference, nextRun);
    const alertedChefCount = maskChefCount(pass);
    if (isComplete && alertedChefCount > booking.alertedChefCount) {
      transaction.update(getCollection(db, 'bookings').doc(booking.id), { alertedChefCount });
    }
    return nextRun;
  });
}

/** After a timeout the platform delivers the event again, and the fan-out resumes at the saved cursor. */
export async function alertMatchingChefs(
  { before, after }: DocumentChange<Booking>,
  context: AlertContext,
): Promise<void> {
  if (!after || isDeepStrictEqual(getAlertTerms(before), getAlertTerms(after))) return;
  const start = await startAlertRun(after.id, before, context);
  if (!start?.run.pass) return;

  const { booking } = start;
  const excludedChefIds = await listExcludedChefIds(booking, canAlertApplicant, context);
  let run: AlertRun | null = start.run;
  while (run?.pass) {
    const progress = await sendAlertPage({ booking, run, pass: run.pass, excludedChefIds }, context);
    run = await saveProgress(booking, run, progress, context);
  }
}
