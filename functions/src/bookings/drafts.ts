import type { Transaction } from 'firebase-admin/firestore';

import { buildVenueCopy } from '../../../domain/accounts/venue';
import type { Booking } from '../../../domain/bookings/booking';
import { findTimingRefusal, normalizeSchedule } from '../../../domain/bookings/booking-schedule';
import { calculateBookingInterval } from '../../../domain/bookings/booking-state';
import type { SaveBookingRequest } from '../../../domain/bookings/contracts';
import { buildShiftSchedule } from '../../../domain/bookings/schedule';
import { uuidField } from '../../../domain/core/fields';
import { getLevelRank } from '../../../domain/core/levels';
import { deriveFeedFields } from '../../../domain/matching/feed/feed-fields';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';

/** Returns null for the caller's draft or an unused UUID, and refuses any other id that is not theirs. */
export async function findPostedBooking(
  transaction: Transaction,
  bookingId: string,
  { db, caller }: CallerContext,
): Promise<Booking | null> {
  const booking = (await transaction.get(getCollection(db, 'bookings').doc(bookingId))).data();
  // This precedes `requireOwner`, so that the refusal does not reveal whether such an id exists.
  if (booking?.clientId !== caller.id && !uuidField.safeParse(bookingId).success) {
    throw new RefusalError('invalid_request', `The new bookingId ${bookingId} is not a UUID`);
  }
  if (booking) requireOwner(booking.clientId, caller);
  return booking && booking.status !== 'draft' ? booking : null;
}

export function refuseAsPosted({ id, status }: Booking): never {
  throw new RefusalError('booking_already_posted', `Booking ${id} has status ${status}`);
}

/** Checks the venue's owner and the schedule's timing, and returns the request as a draft. */
export async function buildDraft(
  transaction: Transaction,
  { bookingId, venueId, schedule: requestedSchedule, rate: ratePence, ...details }: SaveBookingRequest,
  { db, now, caller }: CallerContext,
): Promise<Booking> {
  const venue = requireData(await transaction.get(getCollection(db, 'venues').doc(venueId)));
  requireOwner(venue.clientId, caller);
  const timingRefusal = findTimingRefusal(requestedSchedule, now);
  if (timingRefusal) {
    throw new RefusalError(
      timingRefusal,
      `startDate ${requestedSchedule.startDate} is out of range at ${now}`,
    );
  }
  const schedule = normalizeSchedule(requestedSchedule, now);
  const interval = calculateBookingInterval(schedule, now);
  return {
    id: bookingId,
    clientId: caller.id,
    ...buildVenueCopy(venue),
    ...details,
    ...schedule,
    ...interval,
    ...deriveFeedFields({ ...schedule, ...interval }, now),
    levelRank: getLevelRank(details.level),
    shiftCount: buildShiftSchedule(schedule).length,
    ratePence,
    status: 'draft',
    acceptsApplications: false,
    closeReason: null,
    hiredCount: 0,
    pendingApplicantCount: 0,
    alertedChefCount: 0,
    firstClockInAt: null,
    createdAt: now,
    postedAt: null,
  };
}
