import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { formatAlertTitle } from '../../domain/matching/job-alert';
import type { Notification, NotificationType } from '../../domain/notifications/notification';
import { useLiveDocument } from '../core/use-live-document';
import { useNow } from '../core/use-now';

const ALERT_TYPES: NotificationType[] = ['job_alert', 'urgent_job_alert'];
const JOB_OFFER_TYPES: NotificationType[] = [...ALERT_TYPES, 'invitation', 'urgent_invitation'];

/**
 * Derives the text of an alert or an invitation from its booking, at one read per visible row. Updating the
 * stored notifications would cost a write per alerted chef. Any other notification keeps its stored text.
 */
export function useCurrentJobText({ type, title, payload }: Notification) {
  const bookingId = JOB_OFFER_TYPES.includes(type) && payload.screen === 'job' ? payload.bookingId : null;
  const booking = useLiveDocument('bookings', bookingId).data;
  const now = useNow();
  if (!booking) return { title, isJobClosed: false };
  return {
    title: ALERT_TYPES.includes(type) ? formatAlertTitle(booking) : title,
    isJobClosed: !isAcceptingApplications(booking, now),
  };
}
