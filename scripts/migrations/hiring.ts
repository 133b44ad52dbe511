import { ACTIVE_BOOKING_STATUSES, calculatePermanentEndsAt } from '../../domain/bookings/booking-state';
import { PENDING_APPLICATION_STATUSES } from '../../domain/hiring/application';
import { isWorkedShift } from '../../domain/hiring/cover';
import { deriveFeedFields } from '../../domain/matching/feed/feed-fields';
import { getBookingThreadId } from '../../domain/messages/thread';
import { getCollection, listData } from '../../functions/src/core/firestore';
import { listHireShifts, readBooking } from '../../functions/src/hiring/reads';
import { deriveApplicantFields } from '../../functions/src/hiring/refresh-applicant';
import { migrateDocuments, type Migration } from './migration';

const clientShiftCountMigration: Migration = {
  name: 'chefProfiles.shiftCountsByClient',
  run: ({ db }) =>
    migrateDocuments(getCollection(db, 'chefProfiles'), async ({ id }, transaction) => {
      const query = getCollection(db, 'shifts')
        .where('chefId', '==', id)
        .where('status', 'in', ['approved', 'paid']);
      const shiftCountsByClient: Record<string, number> = {};
      for (const { clientId } of listData(await transaction.get(query))) {
        shiftCountsByClient[clientId] = (shiftCountsByClient[clientId] ?? 0) + 1;
      }
      return { shiftCountsByClient };
    }),
};

const applicantMigration: Migration = {
  name: 'the chef fields of pending applications',
  run: (context) =>
    migrateDocuments(
      getCollection(context.db, 'applications').where('status', 'in', PENDING_APPLICATION_STATUSES),
      (application, transaction) => deriveApplicantFields(transaction, context, application),
      // `deriveApplicantFields` queries the collection that is being written, so concurrent transactions contend.
      { pageSize: 1 },
    ),
};

/** Format 1 kept an application `hired` when an early end cancelled all of its shifts. */
const cancelledHireMigration: Migration = {
  name: 'hired applications with only cancelled shifts',
  run: ({ db }) =>
    migrateDocuments(
      getCollection(db, 'applications').where('status', '==', 'hired'),
      async (application, transaction) => {
        const { closeReason } = await readBooking(transaction, { db }, application.bookingId);
        if (closeReason === null) return {};
        const shifts = await listHireShifts(transaction, { db }, application);
        const isCancelled = shifts.length > 0 && shifts.every(({ status }) => status === 'cancelled');
        return isCancelled ? ({ status: 'declined', closeReason: 'booking_cancelled' } as const) : {};
      },
    ),
};

/** Only a hire creates a thread, so a closed application that has one is an ended hire. */
const hireEndMigration: Migration = {
  name: 'applications.hireEnd',
  run: ({ db }) =>
    migrateDocuments(
      getCollection(db, 'applications').where('status', 'in', ['declined', 'withdrawn']),
      async (application, transaction) => {
        const { bookingId, chefId, hireEnd, updatedAt } = application;
        const threadReference = getCollection(db, 'threads').doc(getBookingThreadId(bookingId, chefId));
        if (hireEnd || !(await transaction.get(threadReference)).exists) return {};
        const shifts = await listHireShifts(transaction, { db }, application);
        return {
          hireEnd: {
            endedAt: updatedAt,
            reason: null,
            workedShiftCount: shifts.filter(isWorkedShift).length,
          },
        };
      },
    ),
};

/** `endedHireCount` is never lowered: notification ids include it. */
const hireCountMigration: Migration = {
  name: 'bookings.endedHireCount, bookings.hiredCount',
  run: ({ db }) =>
    migrateDocuments(getCollection(db, 'bookings'), async ({ id, endedHireCount = 0 }, transaction) => {
      const applications = listData(
        await transaction.get(getCollection(db, 'applications').where('bookingId', '==', id)),
      );
      const endedHires = applications.filter(({ hireEnd }) => hireEnd);
      if (endedHires.length <= endedHireCount) return {};
      return {
        endedHireCount: endedHires.length,
        hiredCount: applications.filter(({ status }) => status === 'hired').length,
      };
    }),
};

const permanentRoleMigration: Migration = {
  name: 'bookings.endsAt of permanent roles with a hire',
  run: ({ db, now }) =>
    migrateDocuments(
      getCollection(db, 'bookings')
        .where('type', '==', 'perm')
        .where('status', 'in', ACTIVE_BOOKING_STATUSES),
      (booking) => {
        if (booking.hiredCount === 0) return {};
        const endsAt = calculatePermanentEndsAt(booking);
        return { endsAt, ...deriveFeedFields({ ...booking, endsAt }, now) };
      },
    ),
};

export const HIRING_MIGRATIONS = [
  clientShiftCountMigration,
  applicantMigration,
  cancelledHireMigration,
  hireEndMigration,
  hireCountMigration,
  permanentRoleMigration,
];
