import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import type { ServerContext } from '../../functions/src/core/context';
import {
  buildNotification,
  type NotificationContent,
} from '../../functions/src/notifications/add-notification';
import { saveDocuments } from './writers/document-writers';

const SEED_NOTIFICATIONS: (Omit<NotificationContent, 'id' | 'subjectUserId'> & { ageMs: number })[] = [
  {
    userId: 'amara',
    type: 'urgent_job_alert',
    title: 'Urgent: Chef de partie, £19.50 an hour',
    body: 'The Copper Larder needs a chef this evening.',
    payload: { screen: 'jobs' },
    ageMs: 12 * MINUTE_MS,
  },
  {
    userId: 'amara',
    type: 'hire',
    title: 'You’re hired',
    body: 'Marlowe House has booked you. Your shifts are ready.',
    payload: { screen: 'shifts' },
    ageMs: 50 * MINUTE_MS,
  },
  {
    userId: 'amara',
    type: 'rating',
    title: 'You have a new rating',
    body: 'A venue rated your last shift 5 out of 5.',
    payload: { screen: 'profile' },
    ageMs: 26 * HOUR_MS,
  },
  {
    userId: 'amara',
    type: 'verification',
    title: 'You’re verified',
    body: 'You can now apply for jobs.',
    payload: { screen: 'jobs' },
    ageMs: 96 * HOUR_MS,
  },
  {
    userId: 'grace',
    type: 'verification',
    title: 'A chef is waiting',
    body: 'A new profile is ready to verify.',
    payload: { screen: 'verificationQueue' },
    ageMs: 30 * MINUTE_MS,
  },
];

export async function seedNotifications(context: ServerContext): Promise<void> {
  const notifications = SEED_NOTIFICATIONS.map(({ ageMs, ...content }, index) => ({
    ...buildNotification({ ...content, id: `seed-${index}`, subjectUserId: null }, context.now - ageMs),
    readAt: ageMs > HOUR_MS ? context.now : null,
  }));
  await saveDocuments(context, 'notifications', notifications);
}
