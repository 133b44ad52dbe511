import { randomUUID } from 'expo-crypto';
import { addDoc, serverTimestamp, type QueryDocumentSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';

import type { Message } from '../../domain/messages/thread';
import { useGateways } from '../../lib/gateways/context';
import { getCollection } from '../../lib/queries/collections';
import { buildMessagesQuery } from '../../lib/queries/messages';
import {
  addOutboxEntry,
  markOutboxEntryFailed,
  removeOutboxEntry,
  useMessageStore,
  type MessageDraft,
} from '../../stores/message-store';
import { useUser } from '../auth/use-session';
import { usePagedQuery, type PagedData } from '../core/use-live-query';

export interface ThreadMessage extends Message<number> {
  id: string;
  status: 'sending' | 'sent' | 'failed';
}

function readMessage(document: QueryDocumentSnapshot<Message>): ThreadMessage {
  const message = document.data({ serverTimestamps: 'estimate' });
  return {
    ...message,
    id: document.id,
    // The server's SDK rounds down too, and read receipts compare the two.
    sentAt: Math.floor(message.sentAt.toMillis()),
    status: document.metadata.hasPendingWrites ? 'sending' : 'sent',
  };
}

/** Returns the thread's messages, newest first, preceded by the user's own that are not stored yet. */
export function useMessages(threadId: string): PagedData<ThreadMessage> {
  const { db } = useGateways();
  const senderId = useUser().id;
  const outbox = useMessageStore((state) => state.outbox);
  const stored = usePagedQuery(
    ['messages', threadId],
    (limitCount) => buildMessagesQuery(db, threadId, limitCount),
    { readItem: readMessage },
  );
  // The cache can hold a pending write that Firestore lost when the app stopped. Its outbox entry replaces it.
  const isLost = ({ status, outboxId }: ThreadMessage) =>
    status === 'sending' && outbox.some((entry) => entry.id === outboxId && entry.status === 'failed');
  const data = stored.data?.filter((message) => !isLost(message));

  // The app can stop after the server has stored a message and before `addDoc` has resolved.
  useEffect(() => {
    for (const { id } of outbox) {
      if (data?.some(({ outboxId, status }) => outboxId === id && status === 'sent')) removeOutboxEntry(id);
    }
  }, [data, outbox]);

  const unstoredMessages = outbox
    .filter((entry) => entry.threadId === threadId && !data?.some(({ outboxId }) => outboxId === entry.id))
    .map(({ id, text, shiftId, createdAt, status }) => ({
      id,
      outboxId: id,
      senderId,
      text,
      shiftId,
      sentAt: createdAt,
      status,
    }));
  return { ...stored, data: unstoredMessages.length > 0 ? [...unstoredMessages, ...(data ?? [])] : data };
}

/** Returns a function that sends a message, or sends it again when given its `outboxId`. */
export function useSendMessage(threadId: string): (draft: MessageDraft, outboxId?: string) => void {
  const { auth, db, getCurrentTime } = useGateways();
  const senderId = useUser().id;
  return ({ text, shiftId }, outboxId = randomUUID()) => {
    addOutboxEntry({ id: outboxId, threadId, text, shiftId, createdAt: getCurrentTime(), status: 'sending' });
    const message = { senderId, text, shiftId, outboxId, sentAt: serverTimestamp() };
    auth.currentUser
      ?.getIdTokenResult()
      .then(({ claims }) =>
        addDoc(getCollection(db, 'messages', `threads/${threadId}`), {
          ...message,
          authTime: Number(claims.auth_time),
        }),
      )
      .then(
        () => removeOutboxEntry(outboxId),
        () => markOutboxEntryFailed(outboxId),
      );
  };
}
