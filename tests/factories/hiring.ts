import { getApplicationId } from '../../domain/hiring/application';
import { applyToBookingContract, hireApplicantContract } from '../../domain/hiring/contracts';
import { createChef, createClientWithVenue } from './accounts';
import { createBooking } from './bookings';

/** Returns an open booking of a new client. */
export async function createPostedBooking(server, overrides = {}) {
  const { client, venue } = await createClientWithVenue(server);
  return { client, venue, booking: await createBooking(server, venue, overrides) };
}

/** Applies through the callable, and returns the application's id. */
export async function submitApplication(server, booking, chef) {
  await server.call(applyToBookingContract, chef, { bookingId: booking.id });
  return getApplicationId(booking.id, chef.id);
}

export function hireApplication(server, booking, applicationId) {
  return server.call(hireApplicantContract, { id: booking.clientId }, { applicationId });
}

/** Returns a new chef who has applied to `booking`. */
export async function createApplicant(server, booking, chefOverrides = {}) {
  const chef = await createChef(server, chefOverrides);
  return { chef, applicationId: await submitApplication(server, booking, chef) };
}

/** Returns a new chef who has been hired for `booking`. */
export async function createHiredChef(server, booking, chefOverrides = {}) {
  const applicant = await createApplicant(server, booking, chefOverrides);
  await hireApplication(server, booking, applicant.applicationId);
  return applicant;
}

export async function updateDocument(server, collectionName, id, changes) {
  await server.db.collection(collectionName).doc(id).update(changes);
}

/** Writes the state that a clock-in leaves on the booking, with `status` on the chef's first shift. */
export async function startFirstShift(server, booking, chef, status = 'clocked_in') {
  const clockInAt = booking.startsAt;
  await updateDocument(server, 'shifts', `${booking.id}_${chef.id}_${booking.startDate}`, {
    status,
    clockInAt,
  });
  await updateDocument(server, 'bookings', booking.id, { status: 'in_progress', firstClockInAt: clockInAt });
}

/** Returns the titles in alphabetical order: under a fixed time, notifications share `createdAt`. */
export async function listNotificationTitles(server, user) {
  const notifications = await server.listDocuments('notifications', { userId: user.id });
  return notifications.map(({ title }) => title).sort();
}

/** Returns the statuses in date order. */
export async function listShiftStatuses(server, chef) {
  const shifts = await server.listDocuments('shifts', { chefId: chef.id });
  return shifts.sort((first, second) => first.startsAt - second.startsAt).map(({ status }) => status);
}

/** Reads everything that hiring writes, to compare before and after a request. */
export function readHiringState(server) {
  const collectionNames = ['bookings', 'applications', 'shifts', 'threads', 'notifications'];
  return Promise.all(collectionNames.map((name) => server.listDocuments(name)));
}

export function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ reason });
}
