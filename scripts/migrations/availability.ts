import { HELD_SHIFT_STATUSES } from '../../domain/hiring/shift-clash';
import { buildHeldInterval } from '../../domain/matching/availability';
import { calculateAlertRetainUntil } from '../../domain/matching/job-alert';
import { getCollection, iteratePages, listData } from '../../functions/src/core/firestore';
import { syncUnfilledNotice } from '../../functions/src/hiring/unfilled/schedule-unfilled-notice';
import { migrateDocuments, type Migration } from './migration';

export const heldIntervalsMigration: Migration = {
  name: 'Held intervals on chef profiles',
  run: ({ db }) =>
    migrateDocuments(getCollection(db, 'chefProfiles'), async ({ id, heldIntervals }, transaction) => {
      const query = getCollection(db, 'shifts')
        .where('chefId', '==', id)
        .where('status', 'in', HELD_SHIFT_STATUSES);
      const shifts = listData(await transaction.get(query));
      if (shifts.length === 0 && !heldIntervals) return {};
      return {
        heldIntervals: Object.fromEntries(shifts.map((shift) => [shift.id, buildHeldInterval(shift)])),
      };
    }),
};

export const alertExpiryMigration: Migration = {
  name: 'Expiry of job alerts',
  run: ({ db }) =>
    migrateDocuments(
      getCollection(db, 'notifications').where('type', 'in', ['job_alert', 'urgent_job_alert']),
      // The booking is not read, so the alert gets the maximum age.
      ({ retainUntil, createdAt }) =>
        retainUntil ? {} : { retainUntil: calculateAlertRetainUntil(Infinity, createdAt) },
    ),
};

export const unfilledNoticeMigration: Migration = {
  name: 'Notices for bookings without applicants',
  async run(context) {
    const query = getCollection(context.db, 'bookings')
      .where('acceptsApplications', '==', true)
      .where('pendingApplicantCount', '==', 0);
    let changedCount = 0;
    for await (const page of iteratePages(query)) {
      const results = await Promise.all(page.map(({ id }) => syncUnfilledNotice(id, context)));
      changedCount += results.filter(Boolean).length;
    }
    return changedCount;
  },
};
