import { MINUTE_MS } from '../../domain/core/durations';
import { getApplicationId } from '../../domain/hiring/application';
import {
  applyToBookingContract,
  findCoverContract,
  hireApplicantContract,
  releaseChefContract,
  reportNoShowContract,
  withdrawFromHireContract,
  withdrawFromShiftContract,
} from '../../domain/hiring/contracts';
import { memoizeSetup } from '../support/memoize-setup';
import { createChef, createClientWithVenue } from './accounts';
import { createBooking } from './bookings';

/** Returns an open booking of a new client. */
export async function createPostedBooking(server, overrides = {}) {
  const { client, venue } = await createClientWithVenue(server);
  return { client, venue, booking: await createBooking(server, venue, overrides) };
}

/** Applies through the callable, and returns the application's id. */
export async function submitApplication(server, booking, chef) {
  await server.invokeCallable(applyToBookingContract, chef, { bookingId: booking.id });
  return getApplicationId(booking.id, chef.id);
}

export function hireApplication(server, booking, applicationId) {
  return server.invokeCallable(hireApplicantContract, { id: booking.clientId }, { applicationId });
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

/** Returns the chef's shifts in date order. */
export async function listShifts(server, chef) {
  const shifts = await server.listDocuments('shifts', { chefId: chef.id });
  return shifts.sort((first, second) => first.startsAt - second.startsAt);
}

export async function listShiftStatuses(server, chef) {
  return (await listShifts(server, chef)).map(({ status }) => status);
}

/** Reads everything that hiring writes, to compare before and after a request. */
export function readHiringState(server) {
  const collectionNames = ['bookings', 'applications', 'shifts', 'threads', 'notifications'];
  return Promise.all(collectionNames.map((name) => server.listDocuments(name)));
}

export function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ reason });
}

/** Tuesday 12 to Thursday 14 January 2027, at the default times of 09:00–17:30. */
export const THREE_DAY_TERMS = { type: 'long_temp', startDate: '2027-01-12', endDate: '2027-01-14' };

/** Returns a posted booking with one hired chef, and that chef's `shifts` in date order. */
export const createHire = memoizeSetup(async (server, bookingOverrides = {}) => {
  const posted = await createPostedBooking(server, bookingOverrides);
  const hire = await createHiredChef(server, posted.booking);
  return { ...posted, ...hire, shifts: await listShifts(server, hire.chef) };
});

export function withdrawFromHire(server, { chef, applicationId }, reason = 'I’ve broken my wrist') {
  return server.invokeCallable(withdrawFromHireContract, chef, { applicationId, reason });
}

export function releaseChef(server, { client, applicationId }, reason = 'Covers are down') {
  return server.invokeCallable(releaseChefContract, client, { applicationId, reason });
}

export function withdrawFromShift(server, shift, reason = 'I have flu') {
  return server.invokeCallable(
    withdrawFromShiftContract,
    { id: shift.chefId },
    { shiftId: shift.id, reason },
  );
}

export function findCover(server, shift) {
  return server.invokeCallable(findCoverContract, { id: shift.clientId }, { shiftId: shift.id });
}

/** Reports `shift` at `delayMins` after its start, and moves `server.now` there. */
export function reportNoShow(server, shift, delayMins = 15) {
  server.now = shift.startsAt + delayMins * MINUTE_MS;
  return server.invokeCallable(reportNoShowContract, { id: shift.clientId }, { shiftId: shift.id });
}
