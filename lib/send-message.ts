import { addDoc, getDocsFromServer, serverTimestamp } from 'firebase/firestore';

import type { Message } from '../domain/messages/thread';
import type { FirebaseConnection } from './gateways/types';
import { getCollection } from './queries/collections';
import { buildOutboxMessageQuery } from './queries/messages';

/**
 * Resolves once the server has the message. The rules compare its `authTime` with the current sign-in's,
 * so a write that is still pending at sign-out is refused when the SDK sends it later.
 */
export async function sendMessage(
  { auth, db }: FirebaseConnection,
  threadId: string,
  content: Pick<Message, 'text' | 'shiftId' | 'outboxId'>,
  { isRetry }: { isRetry: boolean },
): Promise<void> {
  const user = auth.currentUser;
  if (!user) throw new Error(`auth.currentUser is null, so message ${content.outboxId} has no sender`);
  const authTime = Number((await user.getIdTokenResult()).claims.auth_time);
  // An earlier attempt can have been stored without the app receiving the response.
  if (isRetry && !(await getDocsFromServer(buildOutboxMessageQuery(db, threadId, content.outboxId))).empty)
    return;
  await addDoc(getCollection(db, 'messages', `threads/${threadId}`), {
    ...content,
    senderId: user.uid,
    authTime,
    sentAt: serverTimestamp(),
  });
}
