import { calculateReminderTimes } from '../../domain/shifts/lateness';
import { getCollection, iteratePages } from '../../functions/src/core/firestore';
import { removeRating } from '../../functions/src/shifts/remove-rating';
import { migrateDocuments, type Migration } from './migration';

export const shiftReminderMigration: Migration = {
  name: 'shifts.lateAlertDueAt, shifts.clockOutReminderDueAt',
  run: ({ db }) =>
    migrateDocuments(
      getCollection(db, 'shifts').where('status', 'in', ['scheduled', 'clocked_in']),
      (shift) => (shift.clockOutReminderDueAt === undefined ? calculateReminderTimes(shift) : {}),
    ),
};

export const cancelledShiftRatingMigration: Migration = {
  name: 'ratings of cancelled shifts',
  async run({ db }) {
    const query = getCollection(db, 'shifts').where('status', '==', 'cancelled').where('isRated', '==', true);
    let changedCount = 0;
    for await (const page of iteratePages(query)) {
      for (const shift of page)
        await db.runTransaction((transaction) => removeRating(transaction, db, shift.data()));
      changedCount += page.length;
    }
    return changedCount;
  },
};
