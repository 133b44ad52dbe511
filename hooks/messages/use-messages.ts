import { randomUUID } from 'expo-crypto';
import type { QueryDocumentSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';

import type { Message } from '../../domain/messages/thread';
import { useGateways } from '../../lib/gateways/context';
import { buildMessagesQuery } from '../../lib/queries/messages';
import { sendMessage } from '../../lib/send-message';
import {
  addOutboxEntry,
  removeOutboxEntry,
  setOutboxStatus,
  useMessageStore,
  type MessageDraft,
  type MessageStatus,
  type OutboxEntry,
} from '../../stores/message-store';
import { useUser } from '../auth/use-session';
import { usePagedQuery, type PagedData } from '../core/use-live-query';

export interface ThreadMessage extends Message<number> {
  id: string;
  status: MessageStatus;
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

/** The cache can hold a pending write that a restart lost or that the user discarded. */
function isFailedPendingWrite({ status, outboxId }: ThreadMessage, outbox: OutboxEntry[]): boolean {
  return status === 'sending' && !outbox.some((entry) => entry.id === outboxId && entry.status !== 'failed');
}

/** Returns the thread's messages, newest first, preceded by the user's own that are not stored yet. */
export function useMessages(threadId: string): PagedData<ThreadMessage> {
  const { db } = useGateways();
  const senderId = useUser().id;
  const outbox = useMessageStore((state) => state.outbox);
  const messagesQuery = usePagedQuery(
    ['messages', threadId],
    (limitCount) => buildMessagesQuery(db, threadId, limitCount),
    { readItem: readMessage },
  );
  const data = messagesQuery.data?.filter((message) => !isFailedPendingWrite(message, outbox));

  // The listener confirms an entry, because the app can stop before `sendMessage` resolves.
  useEffect(() => {
    for (const { id } of outbox) {
      if (data?.some(({ outboxId, status }) => outboxId === id && status === 'sent')) removeOutboxEntry(id);
    }
  }, [data, outbox]);

  const unstoredMessages = outbox
    .filter((entry) => entry.threadId === threadId && entry.status !== 'sent')
    .filter((entry) => !data?.some(({ outboxId }) => outboxId === entry.id))
    .map(({ id, text, shiftId, createdAt, status }) => ({
      id,
      outboxId: id,
      senderId,
      text,
      shiftId,
      sentAt: createdAt,
      status,
    }));
  return {
    ...messagesQuery,
    data: unstoredMessages.length > 0 ? [...unstoredMessages, ...(data ?? [])] : data,
  };
}

export function useSendMessage(threadId: string) {
  const gateways = useGateways();

  function sendEntry({ text, shiftId }: MessageDraft, outboxId: string, options: { isRetry: boolean }) {
    const createdAt = gateways.getCurrentTime();
    addOutboxEntry({ id: outboxId, threadId, text, shiftId, createdAt, status: 'sending' });
    sendMessage(gateways, threadId, { text, shiftId, outboxId }, options).then(
      () => setOutboxStatus(outboxId, 'sent'),
      () => setOutboxStatus(outboxId, 'failed'),
    );
  }

  return {
    sendDraft: (draft: MessageDraft) => sendEntry(draft, randomUUID(), { isRetry: false }),
    /** Resends the outbox entry `outboxId` if its status is `failed`. */
    retryMessage: (outboxId: string) => {
      const entry = useMessageStore.getState().outbox.find(({ id }) => id === outboxId);
      if (entry?.status === 'failed') sendEntry(entry, outboxId, { isRetry: true });
    },
  };
}

export function useUnsentMessageCount(): number {
  return useMessageStore(({ outbox }) => outbox.filter(({ status }) => status !== 'sent').length);
}
