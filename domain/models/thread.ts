import { formatBookingDates } from '../format-booking';
import { LEVEL_LABELS } from '../levels';
import type { Booking } from './booking';

export interface Thread {
  id: string;
  kind: 'booking' | 'support';
  /** The chef and the client; for a support thread, its one user. */
  participantIds: string[];
  /** Display names by uid: the chef's short name, and the venue's or business's name. */
  participantNames: Record<string, string>;
  bookingId: string | null;
  subject: string;
  lastMessage: { senderId: string; text: string } | null;
  updatedAt: number;
}

/** `threads/{id}/messages/{id}`. `ServerTime` is the SDK's Firestore timestamp. */
export interface Message<ServerTime = { toMillis(): number }> {
  senderId: string;
  text: string;
  shiftId: string | null;
  sentAt: ServerTime;
}

/** `users/{uid}/threadReadReceipts/{threadId}` */
export interface ThreadReadReceipt {
  id: string;
  readMessageCount: number;
}

export function getBookingThreadId(bookingId: string, chefId: string): string {
  return `${bookingId}_${chefId}`;
}

export function getSupportThreadId(userId: string): string {
  return `support_${userId}`;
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
    subject: `${LEVEL_LABELS[booking.level]} · ${formatBookingDates(booking)}`,
    lastMessage: null,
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
    subject: user.role === 'chef' ? 'Chef' : 'Client',
    lastMessage: null,
    updatedAt: now,
  };
}
