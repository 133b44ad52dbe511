import type { Transaction } from 'firebase-admin/firestore';

import { isAcceptingApplications } from '../../../domain/bookings/booking-changes';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonDate } from '../../../domain/core/london-time';
import {
  buildNewApplication,
  canReactivateApplication,
  getApplicationId,
  type Application,
} from '../../../domain/hiring/application';
import type { BookingRequest } from '../../../domain/hiring/contracts';
import { isPriorityApplication } from '../../../domain/hiring/interview-queue';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification, addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { buildClientNotification, buildStaffNotification } from './notifications';
import { hasShiftClash, readBooking } from './reads';
import { updateBooking } from './writes';

/** Staff see every applicant in their interview queue, and are notified only where the interview cannot wait. */
function notifyOfApplicant(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  recruiterIds: string[],
): void {
  const { chefName, chefLevel } = application;
  const title = `${chefName} has applied`;
  const body = `They work as a ${LEVEL_LABELS[chefLevel].toLowerCase()}.`;
  addNotification(
    transaction,
    context,
    buildClientNotification('applied', application, { type: 'application', title, body }),
  );
  if (isPriorityApplication(application, getLondonDate(context.now))) {
    const content = buildStaffNotification('applied', application, {
      type: 'application',
      title,
      body: 'Interview them today.',
    });
    addStaffNotifications(transaction, context, recruiterIds, content);
  }
}

export async function applyToBooking({ bookingId }: BookingRequest, context: CallerContext): Promise<void> {
  const { db, now, caller } = context;
  if (caller.deletionRequestedAt !== null) {
    throw new RefusalError('deletion_requested', `User ${caller.id} has an open deletion request`);
  }
  const recruiterIds = await listRecruiterIds(context);
  const reference = getCollection(db, 'applications').doc(getApplicationId(bookingId, caller.id));
  await db.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    const isRepeatedRequest = previous?.closeReason === null;
    if (isRepeatedRequest) return;
    if (previous && !canReactivateApplication(previous)) {
      throw new RefusalError(
        'application_not_reactivatable',
        `Application ${previous.id} has closeReason ${previous.closeReason}`,
      );
    }
    const chef = requireData(await transaction.get(getCollection(db, 'chefProfiles').doc(caller.id)));
    if (chef.verification !== 'verified') {
      throw new RefusalError(
        'verification_required',
        `Chef ${chef.id} has verification ${chef.verification}`,
      );
    }
    const booking = await readBooking(transaction, context, bookingId);
    if (!isAcceptingApplications(booking, now)) {
      throw new RefusalError('job_closed', `Booking ${bookingId} does not accept applications`);
    }
    if (await hasShiftClash(transaction, context, chef.id, booking)) {
      throw new RefusalError(
        'shift_clash',
        `Chef ${chef.id} holds a shift that overlaps booking ${bookingId}`,
      );
    }

    const application = {
      ...buildNewApplication(booking, chef, now),
      ...(previous && { attemptNumber: previous.attemptNumber + 1, isInterviewed: previous.isInterviewed }),
    };
    transaction.set(reference, application);
    updateBooking(transaction, context, booking, {
      pendingApplicantCount: booking.pendingApplicantCount + 1,
    });
    notifyOfApplicant(transaction, context, application, recruiterIds);
  });
}
