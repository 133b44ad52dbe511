import type { Role, User } from '../domain/accounts/user';
import type { NotificationPayload } from '../domain/notifications/notification';

const HOME_PATHS: Record<Role, string> = {
  chef: '/chef/jobs',
  client: '/client/bookings',
  recruiter: '/staff/verify',
};

const TAB_PATHS = {
  jobs: '/chef/jobs',
  profile: '/chef/profile',
  account: '/client/account',
  shifts: '/chef/shifts',
  timesheets: '/client/timesheets',
  verificationQueue: '/staff/verify',
  interviews: '/staff/interviews',
};

const LIST_PATHS = { ...TAB_PATHS, applications: '/chef/applications', deletions: '/staff/deletions' };

/** Matches only the tab paths that a notification can open. */
export function isTabPath(path: string): boolean {
  return Object.values(TAB_PATHS).includes(path);
}

export function getStartPath(user: User | null): string {
  if (!user) return '/welcome';
  return user.hasCompletedSetup ? HOME_PATHS[user.role] : `/setup/${user.role}`;
}

export function getNotificationPath(payload: NotificationPayload): string {
  switch (payload.screen) {
    case 'job':
      return `/chef/job/${payload.bookingId}`;
    case 'booking':
      return `/client/booking/${payload.bookingId}`;
    case 'staffBooking':
      return `/staff/booking/${payload.bookingId}`;
    case 'shift':
      return `/chef/shift/${payload.shiftId}`;
    case 'timesheet':
      return `/client/timesheet/${payload.shiftId}`;
    case 'dispute':
      return `/staff/dispute/${payload.shiftId}`;
    case 'statement':
      return `/chef/statement/${payload.statementId}`;
    case 'invoice':
      return `/client/invoice/${payload.invoiceId}`;
    case 'report':
      return `/staff/report/${payload.reportId}`;
    case 'person':
      return `/staff/person/${payload.userId}`;
    case 'staffInvoice':
      return `/staff/invoice/${payload.invoiceId}`;
    case 'thread':
      return `/thread/${payload.threadId}`;
    default:
      return LIST_PATHS[payload.screen];
  }
}
