import type { Transaction } from 'firebase-admin/firestore';

import { isUserSuspended } from '../../../domain/accounts/user';
import type { Booking } from '../../../domain/bookings/booking';
import { normalizeSchedule } from '../../../domain/bookings/booking-schedule';
import type { SaveBookingRequest } from '../../../domain/bookings/contracts';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { hasFields } from '../core/has-fields';
import { RefusalError } from '../core/refusal';
import { saveBookingFee } from '../pay/booking-fees';
import { buildDraft, findPostedBooking, refuseAsPosted } from './drafts';

/** Reads the account in `transaction`, so that a simultaneous suspension or deletion cannot miss the booking. */
export async function requirePostingAllowed(
  transaction: Transaction,
  { db, caller }: CallerContext,
): Promise<void> {
  const client = requireData(await transaction.get(getCollection(db, 'users').doc(caller.id)));
  if (isUserSuspended(client))
    throw new RefusalError('account_suspended', `Client ${client.id} is suspended`);
  if (client.deletionRequestedAt !== null) {
    throw new RefusalError('deletion_requested', `Client ${client.id} has an open deletion request`);
  }
}

/** Reads, then writes the open booking and its fee. A trigger sends the job alerts. */
export async function writePostedBooking(
  transaction: Transaction,
  request: SaveBookingRequest,
  context: CallerContext,
  extraFields: Partial<Booking> = {},
): Promise<Booking> {
  await requirePostingAllowed(transaction, context);
  const booking: Booking = {
    ...(await buildDraft(transaction, request, context)),
    ...extraFields,
    status: 'open',
    acceptsApplications: true,
    postedAt: context.now,
  };
  transaction.set(getCollection(context.db, 'bookings').doc(booking.id), booking);
  saveBookingFee(transaction, context, booking);
  return booking;
}

function hasRequestedTerms(booking: Booking, { bookingId, schedule, rate, ...details }: SaveBookingRequest) {
  const terms = { ...details, ...normalizeSchedule(schedule, booking.createdAt), ratePence: rate };
  return hasFields(booking, terms);
}

/** A repeat with the posted terms succeeds and changes nothing; one with other terms is refused. */
export function postBooking(request: SaveBookingRequest, context: CallerContext): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const postedBooking = await findPostedBooking(transaction, request.bookingId, context);
    if (!postedBooking) await writePostedBooking(transaction, request, context);
    else if (!hasRequestedTerms(postedBooking, request)) refuseAsPosted(postedBooking);
  });
}
