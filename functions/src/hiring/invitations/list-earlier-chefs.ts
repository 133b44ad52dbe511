import type { Booking } from '../../../../domain/bookings/booking';
import { MAX_CHEF_COUNT } from '../../../../domain/bookings/booking-limits';
import { formatShortName } from '../../../../domain/core/text/format-text';
import { getApplicationId } from '../../../../domain/hiring/application';
import { findInvitationRefusal, getClientShiftCount } from '../../../../domain/hiring/invitation';
import type { EarlierChef, ListEarlierChefsRequest } from '../../../../domain/hiring/invitation-contracts';
import type { CallerContext } from '../../core/context';
import { getCollection, listData, requireData } from '../../core/firestore';
import { requireOwner } from '../../core/refusal';

/** Returns null for a chef whom `inviteChef` would refuse. */
async function readInvitableChef(
  chefId: string,
  booking: Booking,
  { db, now }: CallerContext,
): Promise<EarlierChef | null> {
  const [profileSnapshot, applicationSnapshot] = await Promise.all([
    getCollection(db, 'chefProfiles').doc(chefId).get(),
    getCollection(db, 'applications').doc(getApplicationId(booking.id, chefId)).get(),
  ]);
  const chef = profileSnapshot.data();
  const application = applicationSnapshot.data();
  if (!chef || findInvitationRefusal({ booking, chef, application, isFromClient: true }, now)) return null;
  return {
    id: chefId,
    chefName: formatShortName(chef.fullName),
    level: chef.level,
    clientShiftCount: getClientShiftCount(chef, booking.clientId),
  };
}

export async function listEarlierChefs(
  { bookingId, earlierBookingId }: ListEarlierChefsRequest,
  context: CallerContext,
): Promise<EarlierChef[]> {
  const { db, caller } = context;
  const booking = requireData(await getCollection(db, 'bookings').doc(bookingId).get());
  requireOwner(booking.clientId, caller);
  const hires = await getCollection(db, 'applications')
    .where('clientId', '==', caller.id)
    .where('bookingId', '==', earlierBookingId)
    .where('status', '==', 'hired')
    .limit(MAX_CHEF_COUNT)
    .get();
  const chefs = await Promise.all(
    listData(hires).map(({ chefId }) => readInvitableChef(chefId, booking, context)),
  );
  return chefs
    .filter((chef) => chef !== null)
    .sort((first, second) => second.clientShiftCount - first.clientShiftCount);
}
