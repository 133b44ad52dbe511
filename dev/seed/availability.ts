/** Seed data: days off, held intervals, invitations and alerts. It runs after every step that writes shifts. */
import { addDays, getWeekday } from '../../domain/core/calendar';
import { MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { buildInitialAlertRun } from '../../domain/matching/alert-run';
import { normalizeAvailability } from '../../domain/matching/availability';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, requireData } from '../../functions/src/core/firestore';
import { inviteChef } from '../../functions/src/hiring/invitations/invite-chef';
import { buildJobAlert } from '../../functions/src/matching/send-alert-page';
import { heldIntervalsMigration } from '../../scripts/migrations/availability';
import { saveDocuments } from './writers/document-writers';

const SUNDAY = 7;

/** Amara never works on a Sunday unless she already has a shift on it, and is away for three days. */
async function seedDaysOff({ db, now }: ServerContext): Promise<void> {
  const reference = getCollection(db, 'chefProfiles').doc('amara');
  const { heldIntervals = {} } = requireData(await reference.get());
  const bookedDates = Object.values(heldIntervals).map(({ date }) => date);
  const today = getLondonDate(now);
  const availability = {
    weekdaysOff: [SUNDAY],
    datesOff: [19, 20, 21].map((dayCount) => addDays(today, dayCount)),
    datesOn: bookedDates.filter((date) => getWeekday(date) === SUNDAY),
  };
  await reference.update({ availability: normalizeAvailability(availability, today) });
}

/** Leila has an alert for an open job and one for a job that was cancelled. */
async function seedAlerts(context: ServerContext): Promise<void> {
  const alerts = await Promise.all(
    ['job-long-term', 'job-cancelled'].map(async (bookingId, index) => {
      const booking = requireData(await getCollection(context.db, 'bookings').doc(bookingId).get());
      const createdAt = context.now - (index + 1) * 20 * MINUTE_MS;
      return buildJobAlert(booking, buildInitialAlertRun(bookingId, booking), 'leila', createdAt);
    }),
  );
  await saveDocuments(context, 'notifications', alerts);
}

async function seedInvitations(context: ServerContext): Promise<void> {
  const caller = requireData(await getCollection(context.db, 'users').doc('grace').get());
  for (const chefId of ['amara', 'leila']) {
    await inviteChef({ bookingId: 'booking-open', chefId }, { ...context, caller });
  }
}

export async function seedAvailability(context: ServerContext): Promise<void> {
  await heldIntervalsMigration.run(context);
  await Promise.all([seedDaysOff(context), seedAlerts(context), seedInvitations(context)]);
}
