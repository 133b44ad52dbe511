import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../../../domain/core/durations';
import { getLondonInstant } from '../../../domain/core/london-time';
import { isApplicationPending, type Application } from '../../../domain/hiring/application';
import type { LogInterviewRequest } from '../../../domain/hiring/interview-contracts';
import { getEarliestInterviewDate } from '../../../domain/hiring/interview-queue';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification } from '../notifications/add-notification';
import { buildChefNotification, buildClientNotification } from './notifications';

/** The form's default time comes from the device's clock. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

function getClientNotificationTitle(application: Application, isShortlisted: boolean): string {
  const { chefName, status, isInterviewed } = application;
  if (isShortlisted && status === 'applied') return `We’ve shortlisted ${chefName}`;
  if (!isShortlisted && status === 'shortlisted') return `${chefName} is no longer shortlisted`;
  return isInterviewed ? `New interview note for ${chefName}` : `We’ve interviewed ${chefName}`;
}

/** `application` is the state before the change. No text contains the note, which the chef must not read. */
function addInterviewNotifications(
  transaction: Transaction,
  context: CallerContext,
  application: Application,
  isShortlisted: boolean,
): void {
  addNotification(
    transaction,
    context,
    buildClientNotification(`interview_${context.now}`, application, {
      type: 'application',
      title: getClientNotificationTitle(application, isShortlisted),
      body: 'Read our note, then choose who to hire.',
    }),
  );
  if (isShortlisted && application.status === 'applied') {
    addNotification(transaction, context, buildChefNotification('shortlisted', application));
  }
}

/** Creates or replaces the application's interview. A repeat changes nothing. */
export async function logInterview(request: LogInterviewRequest, context: CallerContext): Promise<void> {
  const { applicationId, note, date, time, isShortlisted } = request;
  const { db, now } = context;
  const interviewedAt = getLondonInstant(date, time);
  if (interviewedAt > now + CLOCK_SKEW_TOLERANCE_MS) {
    throw new RefusalError('interview_in_future', `interviewedAt ${interviewedAt} is after ${now}`);
  }
  const status = isShortlisted ? 'shortlisted' : 'applied';
  const applicationReference = getCollection(db, 'applications').doc(applicationId);
  const interviewReference = getCollection(db, 'interviews').doc(applicationId);
  await db.runTransaction(async (transaction) => {
    const application = requireData(await transaction.get(applicationReference));
    if (!isApplicationPending(application)) {
      throw new RefusalError(
        'interview_application_closed',
        `Application ${applicationId} has status ${application.status}`,
      );
    }
    const earliestDate = getEarliestInterviewDate(application);
    if (date < earliestDate) {
      throw new RefusalError('interview_too_long_ago', `date ${date} is before ${earliestDate}`);
    }
    const interview = (await transaction.get(interviewReference)).data();
    const { bookingId, chefId, clientId } = application;
    transaction.set(interviewReference, {
      id: applicationId,
      bookingId,
      chefId,
      clientId,
      interviewNote: note,
      interviewedAt,
    });
    const isUnchanged =
      application.isInterviewed && application.status === status && interview?.interviewNote === note;
    if (isUnchanged) return;
    transaction.update(applicationReference, { status, isInterviewed: true, updatedAt: now });
    addInterviewNotifications(transaction, context, application, isShortlisted);
  });
}
