import type { Transaction } from 'firebase-admin/firestore';

import { isUserSuspended, type User } from '../../../domain/accounts/user';
import type { Booking } from '../../../domain/bookings/booking';
import { hasRemainingWork } from '../../../domain/bookings/booking-changes';
import {
  buildApplicationJob,
  isApplicationPending,
  isShortlisted,
  PENDING_APPLICATION_STATUSES,
  type Application,
} from '../../../domain/hiring/application';
import type { ApplicationRequest } from '../../../domain/hiring/contracts';
import { listFilledDates } from '../../../domain/hiring/cover';
import { findEligibilityRefusal } from '../../../domain/hiring/eligibility';
import { findClashingShift, listRemainingShifts } from '../../../domain/hiring/shift-clash';
import { buildBookingThread } from '../../../domain/messages/thread';
import { calculateReminderTimes } from '../../../domain/shifts/lateness';
import { buildHiredShift, type Shift } from '../../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addHeldIntervals } from '../matching/held-intervals';
import { addNotification } from '../notifications/add-notification';
import { buildClientNotification, buildHireNotification } from './notifications';
import {
  hasShiftClash,
  listBookingApplications,
  listShiftsOnFillableDates,
  readBooking,
  readOwnApplication,
  readUser,
} from './reads';
import { closeApplication, removeApplicant, updateBooking } from './writes';

function requireVacancy(booking: Booking, now: number): void {
  if (!hasRemainingWork(booking, now)) {
    throw new RefusalError(
      'booking_finished',
      `Booking ${booking.id} has status ${booking.status} and endsAt ${booking.endsAt}`,
    );
  }
  if (booking.hiredCount >= booking.chefsNeeded) {
    throw new RefusalError('no_vacancy', `Booking ${booking.id} has hiredCount ${booking.hiredCount}`);
  }
  if (booking.type !== 'perm' && listRemainingShifts(booking, now).length === 0) {
    throw new RefusalError(
      'dates_filled',
      `Booking ${booking.id} has filledDates ${booking.filledDates?.join()}`,
    );
  }
}

/** Reads the account inside the transaction, so that a hire cannot commit after a suspension or deletion has. */
async function readActiveClient(transaction: Transaction, context: CallerContext): Promise<User> {
  const { id } = context.caller;
  const user = await readUser(transaction, context, id);
  if (!user || user.deletionStartedAt) {
    throw new RefusalError('account_disabled', `The deletion of user ${id} has started`);
  }
  if (isUserSuspended(user)) throw new RefusalError('account_suspended', `User ${id} has a suspension`);
  return user;
}

/** Repeats the checks of `applyToBooking`, because the chef's state can change while the application is pending. */
async function requireAvailableChef(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  { booking, clientUser }: { booking: Booking; clientUser: User },
): Promise<void> {
  const { id, chefId, closeReason } = application;
  if (!isApplicationPending(application)) {
    const reason = closeReason === 'shift_clash' ? 'applicant_shift_clash' : 'application_closed';
    throw new RefusalError(reason, `Application ${id} has closeReason ${closeReason}`);
  }
  if (await hasShiftClash(transaction, context, chefId, booking)) {
    throw new RefusalError(
      'applicant_shift_clash',
      `Chef ${chefId} holds a shift that overlaps booking ${booking.id}`,
    );
  }
  const chef = (await transaction.get(getCollection(context.db, 'chefProfiles').doc(chefId))).data();
  const chefUser = await readUser(transaction, context, chefId);
  const refusal =
    chef && chefUser
      ? findEligibilityRefusal({ chef, booking, chefUser, clientUser }, context.now)
      : 'not_found';
  if (refusal) {
    throw new RefusalError(
      'applicant_unavailable',
      `Chef ${chefId} is refused booking ${booking.id}: ${refusal}`,
    );
  }
}

/** A replacement is often hired after the start, so their lateness is measured from the hire. */
function buildShifts(booking: Booking, application: Application, now: number): Shift[] {
  const isReplacement = booking.isCover || Boolean(booking.endedHireCount);
  return listRemainingShifts(booking, now).map((scheduledShift) => {
    const shift = buildHiredShift(booking, application, scheduledShift);
    if (!isReplacement || shift.startsAt >= now) return shift;
    return { ...shift, expectedAt: now, ...calculateReminderTimes({ ...shift, expectedAt: now }) };
  });
}

/** Lists the chef's other pending applications that overlap `hiredShifts`, or are also for a permanent role. */
async function listConflictingApplications(
  transaction: Transaction,
  { db, now }: ServerContext,
  { id, chefId, job }: Application,
  hiredShifts: Shift[],
): Promise<Application[]> {
  const query = getCollection(db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', 'in', PENDING_APPLICATION_STATUSES);
  const otherApplications = listData(await transaction.get(query)).filter((other) => other.id !== id);
  return otherApplications.filter((other) =>
    job.type === 'perm' ? other.job.type === 'perm' : findClashingShift(other.job, hiredShifts, now),
  );
}

/** Lists the applicants that this hire leaves without a vacancy. */
async function listUnsuccessfulApplications(
  transaction: Transaction,
  context: ServerContext,
  { id }: Application,
  booking: Booking,
): Promise<Application[]> {
  if (booking.hiredCount + 1 < booking.chefsNeeded) return [];
  const pendingApplications = await listBookingApplications(
    transaction,
    context,
    booking.id,
    PENDING_APPLICATION_STATUSES,
  );
  return pendingApplications.filter((other) => other.id !== id);
}

function withdrawConflictingApplication(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
): void {
  const isPermanent = application.job.type === 'perm';
  const closeReason = isPermanent ? 'permanent_hire' : 'shift_clash';
  removeApplicant(transaction, context, application, closeReason);
  const notification = buildClientNotification(closeReason, application, {
    type: 'application',
    title: `${application.chefName} is no longer available`,
    body: isPermanent ? 'They’ve taken another permanent role.' : 'They’ve taken another shift at that time.',
  });
  addNotification(transaction, context, notification);
}

export function hireApplicant({ applicationId }: ApplicationRequest, context: CallerContext): Promise<void> {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.status === 'hired') return;
    const clientUser = await readActiveClient(transaction, context);
    const storedBooking = await readBooking(transaction, context, application.bookingId);
    const otherShifts = await listShiftsOnFillableDates(transaction, context, storedBooking.id);
    const booking = {
      ...storedBooking,
      filledDates: listFilledDates(otherShifts, storedBooking.chefsNeeded),
    };
    requireVacancy(booking, now);
    await requireAvailableChef(transaction, context, application, { booking, clientUser });

    const shifts = buildShifts(booking, application, now);
    const thread = buildBookingThread(booking, application, now);
    const [threadSnapshot, conflictingApplications, unsuccessfulApplications] = await Promise.all([
      transaction.get(getCollection(db, 'threads').doc(thread.id)),
      listConflictingApplications(transaction, context, application, shifts),
      listUnsuccessfulApplications(transaction, context, application, booking),
    ]);

    transaction.update(getCollection(db, 'applications').doc(applicationId), {
      status: 'hired',
      wasShortlisted: isShortlisted(application),
      job: buildApplicationJob(booking),
      updatedAt: now,
    });
    const hiredCount = booking.hiredCount + 1;
    updateBooking(transaction, context, booking, {
      hiredCount,
      pendingApplicantCount: booking.pendingApplicantCount - 1 - unsuccessfulApplications.length,
      filledDates:
        hiredCount < booking.chefsNeeded
          ? listFilledDates([...otherShifts, ...shifts], booking.chefsNeeded)
          : [],
    });
    for (const shift of shifts) transaction.create(getCollection(db, 'shifts').doc(shift.id), shift);
    addHeldIntervals(transaction, context, shifts);
    if (!threadSnapshot.exists) transaction.create(threadSnapshot.ref, thread);
    addNotification(transaction, context, buildHireNotification(application));
    for (const other of conflictingApplications) withdrawConflictingApplication(transaction, context, other);
    for (const other of unsuccessfulApplications) {
      closeApplication(transaction, context, other, 'booking_filled');
    }
  });
}
