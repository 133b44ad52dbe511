import type { Booking } from '../../../domain/bookings/booking';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import type { Application } from '../../../domain/hiring/application';
import { getBookingThreadId } from '../../../domain/messages/thread';
import type { NotificationContent } from '../notifications/add-notification';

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

export function buildChefNotification(
  eventName: keyof typeof CHEF_TEXTS,
  application: Application,
): NotificationContent {
  const { type, title, body } = CHEF_TEXTS[eventName];
  return {
    id: getNotificationId(`chef_${eventName}`, application),
    userId: application.chefId,
    type,
    title,
    body: `${formatBookingSummary(application.job)}. ${body}`,
    payload: { screen: 'job', bookingId: application.bookingId },
    subjectUserId: application.clientId,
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

/** The id includes `endedHire`, because a booking can reopen more than once for the same `application`. */
export function buildVacancyNotification(
  application: Application,
  endedHire: Application,
): NotificationContent {
  const notification = buildChefNotification('vacancy_reopened', application);
  return { ...notification, id: getNotificationId(notification.id, endedHire) };
}

/** Tells the client about the application's chef. `body` follows the job's summary. */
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
    payload: { screen: 'interviews' },
    secondSubjectUserId: application.clientId,
  };
}

export function buildExpiryNotification(booking: Booking): NotificationContent {
  return {
    id: `booking_expired_${booking.id}`,
    userId: booking.clientId,
    type: 'booking_change',
    title: 'Booking expired',
    body: `${formatBookingSummary(booking)}. It ended with nobody hired.`,
    payload: { screen: 'booking', bookingId: booking.id },
    subjectUserId: null,
  };
}
