import type { Message, Thread } from '../messages/thread';

export const REPORT_REASONS = ['abuse', 'discrimination', 'safety', 'misleading', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  abuse: 'Abuse or harassment',
  discrimination: 'Discrimination',
  safety: 'Unsafe or illegal',
  misleading: 'Untrue or misleading',
  spam: 'Spam or a scam',
  other: 'Something else',
};

export const REPORT_OUTCOMES = ['dismissed', 'content_removed', 'author_suspended'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

/** The number of earlier messages that staff see with a reported one. */
export const CONTEXT_MESSAGE_COUNT = 4;

export type ReportTarget =
  | { kind: 'message'; threadId: string; messageId: string }
  | { kind: 'job'; bookingId: string }
  | { kind: 'review'; shiftId: string }
  | { kind: 'person'; userId: string };

export interface ExcerptEntry {
  /** A message's sender, or the name of a job's or review's field. */
  label: string;
  text: string;
  /** Null unless the entry is a message. */
  sentAt: number | null;
}

/** `reports/{id}`. Only staff can read it. */
export interface Report {
  id: string;
  target: ReportTarget;
  reason: ReportReason;
  details: string;
  reporterId: string;
  reporterName: string;
  /** The reported person, or the author of the reported content. */
  authorId: string;
  authorName: string;
  /** A copy of the content, which later edits do not change. A reported message is its last entry. */
  excerpt: ExcerptEntry[];
  /** Everyone whose name or words the report holds. Deleting any of these accounts deletes it. */
  userIds: string[];
  status: 'open' | ReportOutcome;
  createdAt: number;
  resolvedAt: number | null;
}

export function hasRemovableContent({ target }: Pick<Report, 'target'>): boolean {
  return target.kind !== 'person';
}

/** A user can report the other participant's message in a booking thread. */
export function canReportMessage(
  { kind, participantIds }: Thread,
  { senderId, isRemoved }: Pick<Message, 'senderId' | 'isRemoved'>,
  userId: string,
): boolean {
  return kind === 'booking' && participantIds.includes(userId) && senderId !== userId && !isRemoved;
}
