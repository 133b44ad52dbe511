/** The screen that a notification opens. */
export type NotificationPayload =
  | { screen: 'job' | 'booking'; bookingId: string }
  | { screen: 'shift' | 'timesheet' | 'dispute'; shiftId: string }
  | { screen: 'statement'; statementId: string }
  | { screen: 'invoice'; invoiceId: string }
  | { screen: 'thread'; threadId: string }
  | {
      screen:
        'jobs' | 'profile' | 'applications' | 'shifts' | 'verificationQueue' | 'interviews' | 'deletions';
    };

/** The category, which selects the icon and tone. */
export type NotificationType =
  | 'job_alert'
  | 'urgent_job_alert'
  | 'verification'
  | 'application'
  | 'hire'
  | 'booking_change'
  | 'clock'
  | 'timesheet'
  | 'dispute'
  | 'rating'
  | 'pay'
  | 'message'
  | 'account';

export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  title: string;
  body: string;
  payload: NotificationPayload;
  /** The other user whose name or words the text contains. Deleting that account deletes this too. */
  subjectUserId: string | null;
  /** The same, for a staff notification that names both a chef and a venue. */
  secondSubjectUserId?: string;
  createdAt: number;
  readAt: number | null;
}
