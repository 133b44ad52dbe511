import { removePushTokenContract } from '../../../domain/notifications/contracts';
import { bindPublicCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { pushNotification } from './push-notification';
import { removePushToken } from './remove-push-token';

export const notificationsFeature: Feature = {
  callables: [bindPublicCallable(removePushTokenContract, removePushToken)],
  triggers: [bindCreateTrigger('pushNotification', 'notifications/{notificationId}', pushNotification)],
};
