import { HOUR_MS } from '../core/durations';
import { createRequiredTextField } from '../core/fields';
import { truncateText } from '../core/text/truncate-text';
import type { Message, Thread } from './thread';

export const SUPPORT_TEAM_NAME = 'Hotpass team';
export const REMOVED_MESSAGE_TEXT = 'This message was removed by Hotpass.';
const MAX_PREVIEW_LENGTH = 140;
/** From one sender without a reply. firestore.rules has the same number. */
const MAX_MESSAGES_PER_HOUR = 30;

/** firestore.rules enforces the same limit. */
export const messageTextField = createRequiredTextField('your message');

/** Returns the name of the other side, as `userId` sees it. */
export function getCounterpartName({ participantNames }: Thread, userId: string): string {
  const counterpart = Object.entries(participantNames).find(([id]) => id !== userId);
  return counterpart?.[1] ?? SUPPORT_TEAM_NAME;
}

export function hasDeletedParticipant({ kind, participantIds }: Thread): boolean {
  return participantIds.length < (kind === 'booking' ? 2 : 1);
}

export function isThreadClosed(thread: Thread): boolean {
  return thread.isBlocked === true || hasDeletedParticipant(thread);
}

/** All recruiters share one side of a support thread. */
export function isFromOwnSide({ participantIds }: Thread, senderId: string, userId: string): boolean {
  return participantIds.includes(userId) ? senderId === userId : !participantIds.includes(senderId);
}

export function formatMessagePreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_PREVIEW_LENGTH);
}

/** Returns `thread` with `message` as its last message, unless it already has a later one. */
export function applyMessageToThread(thread: Thread, { senderId, text, sentAt }: Message<number>): Thread {
  if (thread.lastMessage !== null && sentAt < thread.updatedAt) return thread;
  const supportStatus = thread.participantIds.includes(senderId) ? 'unanswered' : 'answered';
  return {
    ...thread,
    hasMessages: true,
    lastMessage: { senderId, text: formatMessagePreview(text) },
    supportStatus: thread.kind === 'support' ? supportStatus : null,
    updatedAt: sentAt,
  };
}

function getCurrentSendCounter({ sendCounter }: Thread, senderId: string, now: number) {
  return sendCounter?.senderId === senderId && now < sendCounter.resetsAt ? sendCounter : null;
}

/** Returns `thread` with `message` counted. A reply, or the end of the hour, restarts the count. */
export function countSentMessage(thread: Thread, { senderId, sentAt }: Message<number>): Thread {
  const counter = getCurrentSendCounter(thread, senderId, sentAt);
  const sendCounter = counter
    ? { ...counter, messageCount: counter.messageCount + 1 }
    : { senderId, messageCount: 1, resetsAt: sentAt + HOUR_MS };
  return { ...thread, sendCounter };
}

/** Returns the time from which a sender at the hourly limit can send again, or null if they can send now. */
export function getSendLimitResetTime(thread: Thread, senderId: string, now: number): number | null {
  const counter = getCurrentSendCounter(thread, senderId, now);
  return counter && counter.messageCount >= MAX_MESSAGES_PER_HOUR ? counter.resetsAt : null;
}
