import { DELETED_VENUE_NAME } from '../../../../domain/accounts/deletion';
import { isBookingActive } from '../../../../domain/bookings/booking-state';
import { buildReasonErasure } from '../../../../domain/shifts/shift-history';
import { refreshPublicChefProfile } from '../../chefs/public-profile';
import { deleteInPages, writeInPages } from '../../core/batch-writes';
import type { ServerContext } from '../../core/context';
import { getCollection, iteratePages } from '../../core/firestore';
import { closeEndedBooking } from '../../hiring/close-ended-bookings';
import { emptyBookingThreads } from './delete-threads';
import { retainPayRecords } from './retention';
import type { DeletingUser } from './start-deletion';

/** A comment can name its author, and the chef's public profile holds a copy. The scores stay. */
async function removeRatingComments(clientId: string, context: ServerContext): Promise<void> {
  const ratings = getCollection(context.db, 'ratings').where('clientId', '==', clientId);
  const chefIds = new Set<string>();
  await writeInPages(ratings, (batch, rating) => {
    chefIds.add(rating.data().chefId);
    batch.update(rating.ref, { comment: '' });
  });
  for (const chefId of chefIds) await refreshPublicChefProfile(context, chefId);
}

/** Past bookings and shifts keep the venue's address and position. Its name, and all free text, are removed. */
export async function deleteClientData(
  { id, deletionStartedAt }: DeletingUser,
  context: ServerContext,
): Promise<void> {
  const { db } = context;
  const bookings = getCollection(db, 'bookings').where('clientId', '==', id);
  const applications = getCollection(db, 'applications').where('clientId', '==', id);
  const shifts = getCollection(db, 'shifts').where('clientId', '==', id);
  const venueName = DELETED_VENUE_NAME;

  // First, because applications and job alerts copy from a booking only while it is active.
  for await (const page of iteratePages(bookings)) {
    const activeBookings = page.filter((booking) => isBookingActive(booking.data()));
    await Promise.all(activeBookings.map((booking) => closeEndedBooking(context, booking.id)));
  }
  await getCollection(db, 'clients').doc(id).delete();
  await deleteInPages(getCollection(db, 'venues').where('clientId', '==', id));
  await retainPayRecords(shifts, deletionStartedAt, context);

  await writeInPages(bookings, (batch, booking) => {
    if (booking.data().status === 'draft') batch.delete(booking.ref);
    else batch.update(booking.ref, { venueName, duties: '', dressCode: '', notes: '' });
  });
  await writeInPages(applications, (batch, application) => {
    const { hireEnd } = application.data();
    batch.update(application.ref, { 'job.venueName': venueName, ...(hireEnd && { 'hireEnd.reason': null }) });
  });
  await writeInPages(shifts, (batch, shift) =>
    batch.update(shift.ref, { venueName, ...buildReasonErasure(shift.data()) }),
  );
  await emptyBookingThreads(applications, { userId: id, replacementName: venueName }, context);
  await deleteInPages(getCollection(db, 'interviews').where('clientId', '==', id));
  await deleteInPages(getCollection(db, 'invitations').where('clientId', '==', id));
  await removeRatingComments(id, context);
}
