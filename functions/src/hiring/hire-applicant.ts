import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { hasRemainingWork } from '../../../domain/bookings/booking-changes';
import type { Interval } from '../../../domain/bookings/schedule';
import {
  buildApplicationJob,
  isApplicationPending,
  PENDING_APPLICATION_STATUSES,
  type Application,
} from '../../../domain/hiring/application';
import type { ApplicationRequest } from '../../../domain/hiring/contracts';
import { findClashingShift, listRemainingShifts } from '../../../domain/hiring/shift-clash';
import { buildBookingThread } from '../../../domain/messages/thread';
import { buildHiredShift } from '../../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addHeldIntervals } from '../matching/held-intervals';
import { addNotification } from '../notifications/add-notification';
import { buildClientNotification, buildHireNotification } from './notifications';
import { hasShiftClash, listBookingApplications, readBooking, readOwnApplication } from './reads';
import { closeApplication, removeApplicant, updateBooking } from './writes';

function requireVacancy(booking: Booking, now: number): void {
  if (!hasRemainingWork(booking, now)) {
    throw new RefusalError('booking_finished', `Booking ${booking.id} has no remaining work`);
  }
  if (booking.hiredCount >= booking.chefsNeeded) {
    throw new RefusalError('no_vacancy', `Booking ${booking.id} has hiredCount ${booking.hiredCount}`);
  }
}

/** Repeats the checks of `applyToBooking`, because the chef's state can change while the application is pending. */
async function requireAvailableChef(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  booking: Booking,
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
  const profile = (await transaction.get(getCollection(context.db, 'chefProfiles').doc(chefId))).data();
  const user = (await transaction.get(getCollection(context.db, 'users').doc(chefId))).data();
  if (profile?.verification !== 'verified' || user?.deletionRequestedAt !== null) {
    throw new RefusalError('applicant_unavailable', `Chef ${chefId} cannot be hired`);
  }
}

/** Lists the chef's other pending applications that overlap `hiredShifts`. */
async function listClashingApplications(
  transaction: Transaction,
  { db, now }: ServerContext,
  { id, chefId }: Application,
  hiredShifts: Interval[],
): Promise<Application[]> {
  const query = getCollection(db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', 'in', PENDING_APPLICATION_STATUSES);
  return listData(await transaction.get(query)).filter(
    (other) => other.id !== id && findClashingShift(other.job, hiredShifts, now),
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

function withdrawClashingApplication(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
): void {
  removeApplicant(transaction, context, application, 'shift_clash');
  const notification = buildClientNotification('shift_clash', application, {
    type: 'application',
    title: `${application.chefName} is no longer available`,
    body: 'They’ve taken another shift at that time.',
  });
  addNotification(transaction, context, notification);
}

export function hireApplicant({ applicationId }: ApplicationRequest, context: CallerContext): Promise<void> {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const application = await readOwnApplication(transaction, context, applicationId);
    if (application.status === 'hired') return;
    const booking = await readBooking(transaction, context, application.bookingId);
    requireVacancy(booking, now);
    await requireAvailableChef(transaction, context, application, booking);

    const shifts = listRemainingShifts(booking, now).map((shift) =>
      buildHiredShift(booking, application, shift),
    );
    const thread = buildBookingThread(booking, application, now);
    const [threadSnapshot, clashingApplications, unsuccessfulApplications] = await Promise.all([
      transaction.get(getCollection(db, 'threads').doc(thread.id)),
      listClashingApplications(transaction, context, application, shifts),
      listUnsuccessfulApplications(transaction, context, application, booking),
    ]);

    transaction.update(getCollection(db, 'applications').doc(applicationId), {
      status: 'hired',
      job: buildApplicationJob(booking),
      updatedAt: now,
    });
    updateBooking(transaction, context, booking, {
      hiredCount: booking.hiredCount + 1,
      pendingApplicantCount: booking.pendingApplicantCount - 1 - unsuccessfulApplications.length,
    });
    for (const shift of shifts) transaction.create(getCollection(db, 'shifts').doc(shift.id), shift);
    addHeldIntervals(transaction, context, shifts);
    if (!threadSnapshot.exists) transaction.create(threadSnapshot.ref, thread);
    addNotification(transaction, context, buildHireNotification(application));
    for (const other of clashingApplications) withdrawClashingApplication(transaction, context, other);
    for (const other of unsuccessfulApplications)
      closeApplication(transaction, context, other, 'booking_filled');
  });
}
