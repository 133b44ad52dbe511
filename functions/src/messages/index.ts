import { markSupportDoneContract } from '../../../domain/messages/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { deliverMessage } from './deliver-message';
import { markSupportDone } from './mark-support-done';

export const messagesFeature: Feature = {
  callables: [bindCallable(markSupportDoneContract, markSupportDone)],
  triggers: [bindCreateTrigger('deliverMessage', 'threads/{threadId}/messages/{messageId}', deliverMessage)],
};
