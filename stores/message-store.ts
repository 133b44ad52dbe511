import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface MessageDraft {
  text: string;
  shiftId: string | null;
}

export type MessageStatus = 'sending' | 'sent' | 'failed';

/** A message that the user has sent and the thread's listener has not confirmed. */
export interface OutboxEntry extends MessageDraft {
  id: string;
  threadId: string;
  createdAt: number;
  status: MessageStatus;
}

interface MessageState {
  /** By thread id, or by `threadId/shiftId` for a draft that was started about a shift. */
  drafts: Record<string, MessageDraft>;
  /** Newest first. */
  outbox: OutboxEntry[];
}

const EMPTY_STATE: MessageState = { drafts: {}, outbox: [] };

export const useMessageStore = create<MessageState>()(
  persist(() => EMPTY_STATE, {
    name: 'hotpass.messages',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Firestore loses a pending write when the app stops, so after a restart the entry needs a retry.
    partialize: ({ drafts, outbox }): MessageState => ({
      drafts,
      outbox: outbox
        .filter(({ status }) => status !== 'sent')
        .map((entry) => ({ ...entry, status: 'failed' })),
    }),
  }),
);

/** Returns the key of the thread's draft about `shiftId`, or of any of its drafts when `shiftId` is null. */
export function findDraftKey(
  drafts: MessageState['drafts'],
  threadId: string,
  shiftId: string | null,
): string {
  const existingKey = Object.keys(drafts).find(
    (key) => key.split('/')[0] === threadId && (shiftId === null || drafts[key]?.shiftId === shiftId),
  );
  return existingKey ?? (shiftId === null ? threadId : `${threadId}/${shiftId}`);
}

/** A draft without text is removed. */
export function saveDraft(draftKey: string, draft: MessageDraft): void {
  useMessageStore.setState(({ drafts: { [draftKey]: _previousDraft, ...otherDrafts } }) => ({
    drafts: draft.text === '' ? otherDrafts : { ...otherDrafts, [draftKey]: draft },
  }));
}

export function addOutboxEntry(entry: OutboxEntry): void {
  useMessageStore.setState(({ outbox }) => ({
    outbox: [entry, ...outbox.filter(({ id }) => id !== entry.id)],
  }));
}

export function setOutboxStatus(id: string, status: MessageStatus): void {
  useMessageStore.setState(({ outbox }) => ({
    outbox: outbox.map((entry) => (entry.id === id ? { ...entry, status } : entry)),
  }));
}

export function removeOutboxEntry(id: string): void {
  useMessageStore.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.id !== id) }));
}

export function clearMessageStore(): void {
  useMessageStore.setState(EMPTY_STATE);
}
