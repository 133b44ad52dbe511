import { isAcceptingApplications } from '../../../../domain/bookings/booking-changes';
import { formatBookingSummary, formatBookingTimes } from '../../../../domain/bookings/format-booking';
import { isWaitingForApplicant, type UnfilledNotice } from '../../../../domain/hiring/unfilled';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { addStaffNotifications, listRecruiterIds } from '../../notifications/add-notification';

/** A sent notice leaves the query, so the next run takes any remainder. */
const MAX_NOTICES_PER_RUN = 100;

function sendNotice(bookingId: string, recruiterIds: string[], context: ServerContext): Promise<void> {
  const { db, now } = context;
  const reference = getCollection(db, 'unfilledNotices').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const dueAt = (await transaction.get(reference)).data()?.dueAt ?? null;
    if (dueAt === null || dueAt > now) return;
    const booking = (await transaction.get(getCollection(db, 'bookings').doc(bookingId))).data();
    // The trigger that clears `dueAt` can lag behind an application or a closure.
    const isSent =
      booking !== undefined && isWaitingForApplicant(booking) && isAcceptingApplications(booking, now);
    const notice: UnfilledNotice = { id: bookingId, noApplicantSince: null, dueAt: null, isSent };
    transaction.set(reference, notice);
    if (!isSent) return;
    addStaffNotifications(transaction, context, recruiterIds, {
      id: `unfilled_${bookingId}`,
      type: 'booking_change',
      title: booking.urgent ? 'An urgent booking has no applicants' : 'A booking needs applicants soon',
      body: `${formatBookingSummary(booking)}, ${formatBookingTimes(booking)}. See who’s free.`,
      payload: { screen: 'staffBooking', bookingId },
      subjectUserId: booking.clientId,
    });
  });
}

export async function sendUnfilledNotices(context: ServerContext): Promise<void> {
  const dueNotices = await getCollection(context.db, 'unfilledNotices')
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt')
    .limit(MAX_NOTICES_PER_RUN)
    .get();
  if (dueNotices.empty) return;
  const recruiterIds = await listRecruiterIds(context);
  await Promise.all(dueNotices.docs.map(({ id }) => sendNotice(id, recruiterIds, context)));
}
