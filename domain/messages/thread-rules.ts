import { createRequiredTextField } from '../core/fields';
import type { Message, Thread } from './thread';

export const SUPPORT_TEAM_NAME = 'Hotpass team';
const MAX_PREVIEW_LENGTH = 140;

/** firestore.rules enforces the same limit. */
export const messageTextField = createRequiredTextField('your message');

/** Returns the name of the other side, as `userId` sees it. */
export function getCounterpartName({ participantNames }: Thread, userId: string): string {
  const counterpart = Object.entries(participantNames).find(([id]) => id !== userId);
  return counterpart?.[1] ?? SUPPORT_TEAM_NAME;
}

/** A thread closes when a participant's account is deleted. */
export function isThreadClosed({ kind, participantIds }: Thread): boolean {
  return participantIds.length < (kind === 'booking' ? 2 : 1);
}

/** All recruiters share one side of a support thread. */
export function isFromOwnSide({ participantIds }: Thread, senderId: string, userId: string): boolean {
  return participantIds.includes(userId) ? senderId === userId : !participantIds.includes(senderId);
}

/** Returns `text` on one line, shortened between code points so that no emoji is split. */
export function formatMessagePreview(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Returns `thread` with `message` as its last message, unless it already has a later one. */
export function applyMessageToThread(thread: Thread, { senderId, text, sentAt }: Message<number>): Thread {
  if (thread.lastMessage !== null && sentAt < thread.updatedAt) return thread;
  const supportStatus = thread.participantIds.includes(senderId) ? 'unanswered' : 'answered';
  return {
    ...thread,
    lastMessage: { senderId, text: formatMessagePreview(text) },
    supportStatus: thread.kind === 'support' ? supportStatus : null,
    updatedAt: sentAt,
  };
}
