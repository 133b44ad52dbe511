import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { pushNotification } from './push-notification';

export const notificationsFeature: Feature = {
  triggers: [bindCreateTrigger('pushNotification', 'notifications/{notificationId}', pushNotification)],
};
