import type { Booking } from '../../../domain/bookings/booking';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { buildBookingThread } from '../../../domain/messages/thread';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../../../functions/src/core/context';
import { buildApplication } from '../../builders/applications';
import { saveDocuments } from './document-writers';

/** Writes what a hire leaves behind: the booking as given, the hired application, the thread and `shifts`. */
export async function saveHire(
  context: Pick<ServerContext, 'db'>,
  booking: Booking,
  chef: ChefProfile,
  shifts: Shift[],
): Promise<void> {
  const application = buildApplication(booking, chef, { status: 'hired' });
  await Promise.all([
    saveDocuments(context, 'bookings', [booking]),
    saveDocuments(context, 'applications', [application]),
    saveDocuments(context, 'threads', [buildBookingThread(booking, application, booking.createdAt)]),
    saveDocuments(context, 'shifts', shifts),
  ]);
}
