import * as z from 'zod';

export const notificationPayloadSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['job', 'booking', 'staffBooking']), bookingId: z.string() }),
  z.object({ screen: z.enum(['shift', 'timesheet', 'dispute']), shiftId: z.string() }),
  z.object({ screen: z.literal('statement'), statementId: z.string() }),
  z.object({ screen: z.enum(['invoice', 'staffInvoice']), invoiceId: z.string() }),
  z.object({ screen: z.literal('person'), userId: z.string() }),
  z.object({ screen: z.literal('thread'), threadId: z.string() }),
  z.object({ screen: z.literal('report'), reportId: z.string() }),
  z.object({
    screen: z.enum([
      'jobs',
      'profile',
      'account',
      'applications',
      'shifts',
      'timesheets',
      'verificationQueue',
      'interviews',
      'deletions',
    ]),
  }),
]);

/** The screen that a notification opens. */
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

/** The category, which selects the icon and tone. */
export type NotificationType =
  | 'job_alert'
  | 'urgent_job_alert'
  | 'invitation'
  | 'urgent_invitation'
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
  | 'report'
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
  /** A second `subjectUserId`, for a staff notification that names both a chef and a venue. */
  secondSubjectUserId?: string;
  /** The TTL field of a job alert or an invitation. */
  retainUntil?: Date;
  createdAt: number;
  readAt: number | null;
  /** Set before the push is sent, so that a repeat of the trigger sends none. */
  pushedAt?: number;
}
