import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { deliverMessage } from './deliver-message';

export const messagesFeature: Feature = {
  triggers: [bindCreateTrigger('deliverMessage', 'threads/{threadId}/messages/{messageId}', deliverMessage)],
};
