import { MINUTE_MS } from '../../../domain/core/durations';
import { applyMessageToThread } from '../../../domain/messages/thread-rules';
import type { ServerContext } from '../../../functions/src/core/context';
import { getCollection, requireData } from '../../../functions/src/core/firestore';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import { buildMessage } from '../../builders/messages';

export type SeedMessage = [senderId: string, minutesAgo: number, text: string, shiftId?: string];

/** Writes `messages`, oldest first. The last `unreadCount` go through the trigger's handler, as new ones do. */
export async function saveConversation(
  context: ServerContext,
  threadId: string,
  messages: SeedMessage[],
  { unreadCount }: { unreadCount: number },
): Promise<void> {
  const threadReference = getCollection(context.db, 'threads').doc(threadId);
  for (const [index, [senderId, minutesAgo, text, shiftId = null]] of messages.entries()) {
    const messageId = `${threadId}-${index}`;
    const sentAt = context.now - minutesAgo * MINUTE_MS;
    const message = buildMessage(senderId, sentAt, { text, shiftId });
    await getCollection(threadReference, 'messages').doc(messageId).set(message);
    if (index >= messages.length - unreadCount) {
      await deliverMessage({ params: { threadId, messageId } }, { ...context, now: sentAt });
    } else {
      const thread = requireData(await threadReference.get());
      await threadReference.set(applyMessageToThread(thread, { ...message, sentAt }));
    }
  }
}
