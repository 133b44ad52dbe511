import type { Transaction } from 'firebase-admin/firestore';

import { DELETED_VENUE_NAME } from '../../../domain/accounts/deletion';
import type { Booking } from '../../../domain/bookings/booking';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import type { Application } from '../../../domain/hiring/application';
import { getBookingThreadId } from '../../../domain/messages/thread';
import type { ServerContext } from '../core/context';
import {
  addNotification,
  addStaffNotifications,
  type NotificationContent,
} from '../notifications/add-notification';

type NotificationText = Pick<NotificationContent, 'type' | 'title' | 'body'>;

const CHEF_TEXTS = {
  hired: { type: 'hire', title: 'You’re hired', body: 'You can now message the venue.' },
  shortlisted: {
    type: 'application',
    title: 'You’ve been shortlisted',
    body: 'The venue now chooses who to hire.',
  },
  booking_filled: {
    type: 'application',
    title: 'This job has been filled',
    body: 'The venue hired someone else this time.',
  },
  booking_closed: {
    type: 'application',
    title: 'This job has closed',
    body: 'The venue is no longer hiring for it.',
  },
  booking_cancelled: {
    type: 'booking_change',
    title: 'Booking cancelled',
    body: 'The venue no longer needs a chef.',
  },
  booking_ended: {
    type: 'booking_change',
    title: 'Booking ended early',
    body: 'Any shifts you haven’t started are cancelled.',
  },
  declined_by_client: {
    type: 'application',
    title: 'Not this time',
    body: 'The venue isn’t taking your application further.',
  },
  released_by_client: {
    type: 'booking_change',
    title: 'You’ve been released',
    body: 'Any shifts you haven’t started are cancelled.',
  },
  shift_clash: {
    type: 'application',
    title: 'Application withdrawn',
    body: 'It clashes with a job you’ve just been hired for.',
  },
  permanent_hire: {
    type: 'application',
    title: 'Application withdrawn',
    body: 'You’ve been hired for another permanent role. You can apply again.',
  },
  vacancy_reopened: {
    type: 'application',
    title: 'This job is open again',
    body: 'Apply again if you’re still free.',
  },
} satisfies Record<string, NotificationText>;

/** `attemptNumber` gives the events of a reactivated application new ids, and so new pushes. */
function getNotificationId(eventName: string, { id, attemptNumber }: Application): string {
  return `${eventName}_${id}_${attemptNumber}`;
}

export function formatReason(reason: string): string {
  return `Their reason: “${reason}”`;
}

export function buildChefNotification(
  eventName: keyof typeof CHEF_TEXTS,
  application: Application,
): NotificationContent {
  const { type, title, body } = CHEF_TEXTS[eventName];
  const { job, hireEnd } = application;
  const reasonText = hireEnd?.reason ? ` ${formatReason(hireEnd.reason)}` : '';
  return {
    id: getNotificationId(`chef_${eventName}`, application),
    userId: application.chefId,
    type,
    title,
    body: `${formatBookingSummary(job)}. ${body}${reasonText}`,
    payload: { screen: 'job', bookingId: application.bookingId },
    // A text that does not name the client outlasts the client's deletion.
    subjectUserId: job.venueName === DELETED_VENUE_NAME ? null : application.clientId,
  };
}

/** Opens the new shifts or, for a permanent role, which has none, the thread. */
export function buildHireNotification(application: Application): NotificationContent {
  const { bookingId, chefId, job } = application;
  const threadId = getBookingThreadId(bookingId, chefId);
  return {
    ...buildChefNotification('hired', application),
    payload: job.type === 'perm' ? { screen: 'thread', threadId } : { screen: 'shifts' },
  };
}

/** Builds a notification about the application's chef for its client. `body` follows the job's summary. */
export function buildClientNotification(
  eventName: string,
  application: Application,
  { type, title, body }: NotificationText,
): NotificationContent {
  return {
    id: getNotificationId(`client_${eventName}`, application),
    userId: application.clientId,
    type,
    title,
    body: `${formatBookingSummary(application.job)}. ${body}`,
    payload: { screen: 'booking', bookingId: application.bookingId },
    subjectUserId: application.chefId,
  };
}

/** Returns the client's notification in the form that `addStaffNotifications` takes. */
export function buildStaffNotification(
  eventName: string,
  application: Application,
  text: NotificationText,
): Omit<NotificationContent, 'userId'> {
  const { userId, ...content } = buildClientNotification(eventName, application, text);
  return {
    ...content,
    id: getNotificationId(`staff_${eventName}`, application),
    payload: { screen: 'staffBooking', bookingId: application.bookingId },
    secondSubjectUserId: application.clientId,
  };
}

/** Sends `text` to the application's client and to every recruiter. */
export function notifyClientAndStaff(
  transaction: Transaction,
  context: ServerContext,
  {
    eventName,
    application,
    recruiterIds,
  }: { eventName: string; application: Application; recruiterIds: string[] },
  text: NotificationText,
): void {
  addNotification(transaction, context, buildClientNotification(eventName, application, text));
  addStaffNotifications(
    transaction,
    context,
    recruiterIds,
    buildStaffNotification(eventName, application, text),
  );
}

export function buildExpiryNotification(booking: Booking): NotificationContent {
  return {
    id: `booking_expired_${booking.id}`,
    userId: booking.clientId,
    type: 'booking_change',
    title: 'Booking expired',
    body: `${formatBookingSummary(booking)}. It ended with ${booking.endedHireCount ? 'no replacement' : 'nobody'} hired.`,
    payload: { screen: 'booking', bookingId: booking.id },
    subjectUserId: null,
  };
}
