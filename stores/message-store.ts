import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface MessageDraft {
  text: string;
  shiftId: string | null;
}

/** A message that the user has sent and the server has not confirmed. */
export interface OutboxEntry extends MessageDraft {
  id: string;
  threadId: string;
  createdAt: number;
  status: 'sending' | 'failed';
}

interface MessageState {
  /** By thread id. */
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
      outbox: outbox.map((entry) => ({ ...entry, status: 'failed' })),
    }),
  }),
);

/** A draft without text is removed. */
export function saveDraft(threadId: string, draft: MessageDraft): void {
  useMessageStore.setState(({ drafts: { [threadId]: _previousDraft, ...otherDrafts } }) => ({
    drafts: draft.text === '' ? otherDrafts : { ...otherDrafts, [threadId]: draft },
  }));
}

export function addOutboxEntry(entry: OutboxEntry): void {
  useMessageStore.setState(({ outbox }) => ({
    outbox: [entry, ...outbox.filter(({ id }) => id !== entry.id)],
  }));
}

export function markOutboxEntryFailed(id: string): void {
  useMessageStore.setState(({ outbox }) => ({
    outbox: outbox.map((entry) => (entry.id === id ? { ...entry, status: 'failed' } : entry)),
  }));
}

export function removeOutboxEntry(id: string): void {
  useMessageStore.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.id !== id) }));
}

export function clearMessageStore(): void {
  useMessageStore.setState(EMPTY_STATE);
}
