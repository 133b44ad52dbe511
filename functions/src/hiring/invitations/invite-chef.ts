import type { Booking } from '../../../../domain/bookings/booking';
import { formatBookingSummary, formatBookingTimes } from '../../../../domain/bookings/format-booking';
import { getApplicationId } from '../../../../domain/hiring/application';
import {
  findInvitationRefusal,
  getInvitationId,
  type Invitation,
} from '../../../../domain/hiring/invitation';
import type { InviteChefRequest } from '../../../../domain/hiring/invitation-contracts';
import { calculateAlertRetainUntil } from '../../../../domain/matching/job-alert';
import type { CallerContext } from '../../core/context';
import { getCollection, requireData } from '../../core/firestore';
import { RefusalError, requireOwner } from '../../core/refusal';
import { addNotification, type NotificationContent } from '../../notifications/add-notification';

function buildInvitationNotification(
  { id, chefId, isFromClient, createdAt }: Invitation,
  booking: Booking,
): NotificationContent {
  return {
    id: `invitation_${id}`,
    userId: chefId,
    type: booking.urgent ? 'urgent_invitation' : 'invitation',
    title: isFromClient ? `${booking.venueName} would like you back` : 'Our team picked you for a job',
    body: `${formatBookingSummary(booking)}, ${formatBookingTimes(booking)}. Apply if you’re free.`,
    payload: { screen: 'job', bookingId: booking.id },
    subjectUserId: booking.clientId,
    retainUntil: calculateAlertRetainUntil(booking.endsAt, createdAt),
  };
}

export function inviteChef({ bookingId, chefId }: InviteChefRequest, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  const isFromClient = caller.role === 'client';
  const reference = getCollection(db, 'invitations').doc(getInvitationId(bookingId, chefId));
  return db.runTransaction(async (transaction) => {
    const booking = requireData(await transaction.get(getCollection(db, 'bookings').doc(bookingId)));
    if (isFromClient) requireOwner(booking.clientId, caller);
    const previous = (await transaction.get(reference)).data();
    // An invitation from staff is not a repeat for the client, who must not learn that it exists.
    const isRepeatedRequest = previous && (previous.isFromClient || !isFromClient);
    if (isRepeatedRequest) return;

    const chef = (await transaction.get(getCollection(db, 'chefProfiles').doc(chefId))).data();
    const applicationReference = getCollection(db, 'applications').doc(getApplicationId(bookingId, chefId));
    const application = (await transaction.get(applicationReference)).data();
    const reason = chef
      ? findInvitationRefusal({ booking, chef, application, isFromClient }, now)
      : 'invitee_unavailable';
    if (reason) throw new RefusalError(reason, `Invitation ${reference.id} is refused with ${reason}`);

    const { clientId, endsAt } = booking;
    const invitation = {
      id: reference.id,
      bookingId,
      chefId,
      clientId,
      isFromClient,
      endsAt,
      createdAt: now,
    };
    transaction.set(reference, invitation);
    if (!previous) addNotification(transaction, context, buildInvitationNotification(invitation, booking));
  });
}
