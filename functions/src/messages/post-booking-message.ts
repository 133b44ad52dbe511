import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getBookingThreadId } from '../../../domain/messages/thread';
import { isThreadClosed } from '../../../domain/messages/thread-rules';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

interface BookingMessage {
  /** Derived from the event, so that a repeat of the event adds no second message. */
  id: string;
  senderId: string;
  text: string;
  shift: Pick<Shift, 'id' | 'bookingId' | 'chefId'>;
}

/**
 * Adds a message to the thread of `shift`, for `deliverMessage` to deliver. It reads and then writes, so
 * it must follow the transaction's other reads and precede its writes. Returns false for a closed thread.
 */
export async function postBookingMessage(
  transaction: Transaction,
  { db }: ServerContext,
  { id, senderId, text, shift }: BookingMessage,
): Promise<boolean> {
  const threadReference = getCollection(db, 'threads').doc(getBookingThreadId(shift.bookingId, shift.chefId));
  const thread = (await transaction.get(threadReference)).data();
  if (!thread || isThreadClosed(thread)) return false;
  transaction.set(getCollection(threadReference, 'messages').doc(id), {
    senderId,
    text,
    shiftId: shift.id,
    outboxId: id,
    sentAt: FieldValue.serverTimestamp(),
  });
  return true;
}
