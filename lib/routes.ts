import type { Href } from 'expo-router';

import type { Role, User } from '../domain/accounts/user';
import type { NotificationPayload } from '../domain/notifications/notification';

const HOME_PATHS: Record<Role, Href> = {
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
} as const;

const LIST_PATHS = {
  ...TAB_PATHS,
  applications: '/chef/applications',
  deletions: '/staff/deletions',
} as const;

/** Matches only the tab paths that a notification can open. */
export function isTabPath(path: Href): boolean {
  return Object.values<Href>(TAB_PATHS).includes(path);
}

export function getStartPath(user: User | null): Href {
  if (!user) return '/welcome';
  const { role, hasCompletedSetup } = user;
  return hasCompletedSetup || role === 'recruiter' ? HOME_PATHS[role] : `/setup/${role}`;
}

export function getNotificationPath(payload: NotificationPayload): Href {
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
