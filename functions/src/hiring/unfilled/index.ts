import type { Feature } from '../../core/feature';
import { bindWriteTrigger } from '../../core/trigger';
import { scheduleUnfilledNotice } from './schedule-unfilled-notice';
import { sendUnfilledNotices } from './send-unfilled-notices';

export const unfilledFeature: Feature = {
  triggers: [bindWriteTrigger('scheduleUnfilledNotice', 'bookings/{bookingId}', scheduleUnfilledNotice)],
  scheduledJobs: [{ name: 'sendUnfilledNotices', handler: sendUnfilledNotices }],
};
