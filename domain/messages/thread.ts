import type { VenueType } from '../accounts/venue';
import type { Booking } from '../bookings/booking';
import { formatBookingDates } from '../bookings/format-booking';
import { LEVEL_LABELS } from '../core/levels';

/** The consecutive messages from the thread's last sender, in the hour before `resetsAt`. */
interface SendCounter {
  senderId: string;
  messageCount: number;
  resetsAt: number;
}

export interface Thread {
  id: string;
  kind: 'booking' | 'support';
  /** The chef and the client; for a support thread, its one user. Deleting an account removes its uid. */
  participantIds: string[];
  /** Display names by uid: the chef's short name, and the venue's or business's name. */
  participantNames: Record<string, string>;
  bookingId: string | null;
  venueType: VenueType | null;
  subject: string;
  /** `text` is a one-line preview. */
  lastMessage: { senderId: string; text: string } | null;
  /** True from the first message on. The Messages tab lists only these threads. */
  hasMessages?: boolean;
  /** True while either participant has blocked the other. */
  isBlocked?: boolean;
  sendCounter?: SendCounter;
  /** Null for a booking thread, and for a support thread without a message. */
  supportStatus: 'unanswered' | 'answered' | null;
  /** The time of the last message, or of creation while there is none. */
  updatedAt: number;
}

/** `threads/{id}/messages/{id}`. `ServerTime` is the SDK's Firestore timestamp. */
export interface Message<ServerTime = { toMillis(): number }> {
  senderId: string;
  text: string;
  shiftId: string | null;
  /** The id of the sender's outbox entry, by which the app recognises a delivered message after a restart. */
  outboxId: string;
  /** The `auth_time` claim of the sign-in that wrote it. Absent if the server wrote it. */
  authTime?: number;
  sentAt: ServerTime;
  /** Set by `deliverMessage`, so that a repeat of the trigger counts nothing twice. */
  isDelivered?: boolean;
  /** True once staff have replaced `text` after a report. */
  isRemoved?: boolean;
}

/** `users/{uid}/threadReadReceipts/{threadId}` */
export interface ThreadReadReceipt {
  id: string;
  /** Incremented by the server, and reset by the owner. */
  unreadCount: number;
  /** The time of the newest message that the server has counted. */
  lastReceivedAt: number;
  /** The time of the newest message that the owner has seen. */
  readUntil: number;
}

export function getBookingThreadId(bookingId: string, chefId: string): string {
  return `${bookingId}_${chefId}`;
}

export function getSupportThreadId(userId: string): string {
  return `support_${userId}`;
}

export function isSupportThreadId(threadId: string): boolean {
  return threadId.startsWith(getSupportThreadId(''));
}

export function buildBookingThread(
  booking: Booking,
  chef: { chefId: string; chefName: string },
  now: number,
): Thread {
  return {
    id: getBookingThreadId(booking.id, chef.chefId),
    kind: 'booking',
    participantIds: [chef.chefId, booking.clientId],
    participantNames: { [chef.chefId]: chef.chefName, [booking.clientId]: booking.venueName },
    bookingId: booking.id,
    venueType: booking.venueType,
    subject: `${LEVEL_LABELS[booking.level]} · ${formatBookingDates(booking)}`,
    lastMessage: null,
    supportStatus: null,
    updatedAt: now,
  };
}

export function buildSupportThread(
  user: { id: string; role: 'chef' | 'client'; name: string },
  now: number,
): Thread {
  return {
    id: getSupportThreadId(user.id),
    kind: 'support',
    participantIds: [user.id],
    participantNames: { [user.id]: user.name },
    bookingId: null,
    venueType: null,
    subject: user.role === 'chef' ? 'Chef' : 'Client',
    lastMessage: null,
    supportStatus: null,
    updatedAt: now,
  };
}

export function buildEmptyReadReceipt(threadId: string): ThreadReadReceipt {
  return { id: threadId, unreadCount: 0, lastReceivedAt: 0, readUntil: 0 };
}
