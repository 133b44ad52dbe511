import { accountsFeature } from './accounts';
import { authFeature } from './auth';
import { bookingsFeature } from './bookings';
import { chefsFeature } from './chefs';
import { errorReportingFeature } from './core/report-app-error';
import { hiringFeature } from './hiring';
import { invitationsFeature } from './hiring/invitations';
import { unfilledFeature } from './hiring/unfilled';
import { learningFeature } from './learning';
import { matchingFeature } from './matching';
import { messagesFeature } from './messages';
import { moderationFeature } from './moderation';
import { notificationsFeature } from './notifications';
import { payFeature } from './pay';
import { postcodesFeature } from './core/postcodes';
import { shiftsFeature } from './shifts';

const features = [
  accountsFeature,
  authFeature,
  bookingsFeature,
  chefsFeature,
  errorReportingFeature,
  hiringFeature,
  invitationsFeature,
  learningFeature,
  matchingFeature,
  messagesFeature,
  moderationFeature,
  notificationsFeature,
  payFeature,
  postcodesFeature,
  shiftsFeature,
  unfilledFeature,
];

export const callables = features.flatMap((feature) => feature.callables ?? []);
export const triggers = features.flatMap((feature) => feature.triggers ?? []);
export const scheduledJobs = features.flatMap((feature) => feature.scheduledJobs ?? []);
