import { GrpcStatus } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { formatBookingDates, formatBookingTimes } from '../../../domain/bookings/format-booking';
import { getAlertId, type AlertPass, type AlertRun } from '../../../domain/matching/alert-run';
import {
  calculateAlertRetainUntil,
  formatAlertTitle,
  meetsAlertPreference,
} from '../../../domain/matching/job-alert';
import { evaluateMatch } from '../../../domain/matching/matching';
import { isPairBlocked } from '../../../domain/moderation/block';
import type { Notification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { buildNotification } from '../notifications/add-notification';
import { buildCandidateChefsQuery, getCandidateCursor, isChefAvailable, tallyChefs } from './matching-chefs';

const PAGE_SIZE = 200;

export type AlertContext = Pick<ServerContext, 'db' | 'now'>;

interface AlertPageRequest {
  booking: Booking;
  run: AlertRun;
  pass: AlertPass;
  excludedChefIds: Set<string>;
}

export function buildJobAlert(booking: Booking, run: AlertRun, chefId: string, now: number): Notification {
  return buildNotification(
    {
      id: getAlertId(run, chefId),
      userId: chefId,
      type: booking.urgent ? 'urgent_job_alert' : 'job_alert',
      title: formatAlertTitle(booking),
      body: `${booking.venueName} · ${formatBookingDates(booking)} · ${formatBookingTimes(booking)}`,
      payload: { screen: 'job', bookingId: booking.id },
      subjectUserId: booking.clientId,
      retainUntil: calculateAlertRetainUntil(booking.endsAt, now),
    },
    now,
  );
}

/** `ALREADY_EXISTS` means that an earlier attempt or a lower rate alerted the chef in this round. */
function ignoreExistingAlert(error: Error & { code: GrpcStatus }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}

async function createAlerts(alerts: Notification[], { db }: AlertContext): Promise<void> {
  const writer = db.bulkWriter();
  const writes = alerts.map((alert) =>
    writer.create(getCollection(db, 'notifications').doc(alert.id), alert).catch(ignoreExistingAlert),
  );
  await Promise.all([writer.close(), ...writes]);
}

/** Alerts the page of candidates after `pass.cursor`, and returns the pass with that page added. */
export async function sendAlertPage(
  { booking, run, pass, excludedChefIds }: AlertPageRequest,
  context: AlertContext,
): Promise<{ pass: AlertPass; isComplete: boolean }> {
  const { db, now } = context;
  const query = buildCandidateChefsQuery(db, booking).limit(PAGE_SIZE);
  const candidates = listData(await (pass.cursor ? query.startAfter(...pass.cursor) : query).get());
  const availableChefs = candidates.filter(
    (chef) =>
      evaluateMatch(chef, booking).isMatch &&
      !excludedChefIds.has(chef.id) &&
      meetsAlertPreference(chef, booking) &&
      isChefAvailable(chef, booking, now),
  );
  const recipients = availableChefs.filter((chef) => !isPairBlocked(chef, booking.clientId));
  await createAlerts(
    recipients.map(({ id }) => buildJobAlert(booking, run, id, now)),
    context,
  );

  // The client sees this tally, so it ignores blocks, as `countMatchingChefs` does.
  const tally = tallyChefs(candidates, availableChefs, booking);
  const lastCandidate = candidates.at(-1);
  return {
    isComplete: candidates.length < PAGE_SIZE,
    pass: {
      cursor: lastCandidate ? getCandidateCursor(lastCandidate) : pass.cursor,
      matchingCount: pass.matchingCount + tally.matchingCount,
      unavailableCount: pass.unavailableCount + tally.unavailableCount,
      alertedCount: pass.alertedCount + recipients.length,
    },
  };
}
