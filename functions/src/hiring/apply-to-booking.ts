import type { Transaction } from 'firebase-admin/firestore';

import { isAcceptingApplications } from '../../../domain/bookings/booking-changes';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonDate } from '../../../domain/core/london-time';
import {
  buildNewApplication,
  canReactivateApplication,
  getApplicationId,
  isShortlisted,
  type Application,
} from '../../../domain/hiring/application';
import type { BookingRequest } from '../../../domain/hiring/contracts';
import { findEligibilityRefusal } from '../../../domain/hiring/eligibility';
import { isPriorityApplication } from '../../../domain/hiring/interview-queue';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification, addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { buildClientNotification, buildStaffNotification } from './notifications';
import { findPermanentStartDate, hasShiftClash, readBooking, readUser } from './reads';
import { updateBooking } from './writes';

/** Every applicant is in the staff's interview queue, so staff are notified only of a priority application. */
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

/** Returns the fields that an application keeps from its previous attempt. */
function buildReactivationFields(previous: Application): Partial<Application> {
  return {
    status: isShortlisted(previous) ? 'shortlisted' : 'applied',
    attemptNumber: previous.attemptNumber + 1,
    isInterviewed: previous.isInterviewed,
  };
}

export async function applyToBooking({ bookingId }: BookingRequest, context: CallerContext): Promise<void> {
  const { db, now, caller } = context;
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
    const booking = await readBooking(transaction, context, bookingId);
    // A chef cannot read a draft, so it gets the refusal of a missing booking.
    if (booking.status === 'draft')
      throw new RefusalError('not_found', `Booking ${bookingId} has status draft`);
    if (!isAcceptingApplications(booking, now)) {
      throw new RefusalError('job_closed', `Booking ${bookingId} does not accept applications at ${now}`);
    }
    const clientUser = await readUser(transaction, context, booking.clientId);
    const refusal = findEligibilityRefusal({ chef, booking, chefUser: caller, clientUser }, now);
    if (refusal)
      throw new RefusalError(refusal, `Chef ${chef.id} is refused booking ${bookingId}: ${refusal}`);
    if (await hasShiftClash(transaction, context, chef.id, booking)) {
      throw new RefusalError(
        'shift_clash',
        `Chef ${chef.id} holds a shift that overlaps booking ${bookingId}`,
      );
    }

    const application: Application = {
      ...buildNewApplication(booking, chef, now),
      ...(previous && buildReactivationFields(previous)),
      isChefUnavailable: false,
      otherRoleStartDate:
        booking.type === 'perm' ? await findPermanentStartDate(transaction, context, chef.id) : null,
    };
    transaction.set(reference, application);
    updateBooking(transaction, context, booking, {
      pendingApplicantCount: booking.pendingApplicantCount + 1,
    });
    notifyOfApplicant(transaction, context, application, recruiterIds);
  });
}
