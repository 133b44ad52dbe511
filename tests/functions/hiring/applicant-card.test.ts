import { approveTimesheetContract } from '../../../domain/shifts/contracts';
import { updateVenueCopies } from '../../../functions/src/accounts/update-venue-copies';
import { syncApplicant } from '../../../functions/src/hiring/refresh-applicant';
import { createBooking } from '../../factories/bookings';
import {
  createApplicant,
  createPostedBooking,
  submitApplication,
  updateDocument,
} from '../../factories/hiring';
import { createTimesheet } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createPendingApplication(chefOverrides = {}) {
  const posted = await createPostedBooking(server);
  return { ...posted, ...(await createApplicant(server, posted.booking, chefOverrides)) };
}

/** Writes `changes` to the profile, and runs its trigger. */
async function changeProfile({ chef }, changes) {
  const before = await server.getDocument('chefProfiles', chef.id);
  await updateDocument(server, 'chefProfiles', chef.id, changes);
  await syncApplicant({ before, after: { ...before, ...changes }, params: {} }, server);
}

async function moveVenue({ venue }) {
  await updateDocument(server, 'venues', venue.id, { lat: venue.lat + 0.01 });
  await updateVenueCopies(server.db.collection('venues').doc(venue.id), server);
}

const getApplication = ({ applicationId }) => server.getDocument('applications', applicationId);

test('follows the chef’s level and skills', async () => {
  const pending = await createPendingApplication();

  await changeProfile(pending, { level: 'commis', skills: ['Pastry'] });

  expect(await getApplication(pending)).toMatchObject({ chefLevel: 'commis', chefSkills: ['Pastry'] });
});

test('loses the match when the chef’s level falls below the booking’s', async () => {
  const pending = await createPendingApplication();

  await changeProfile(pending, { level: 'commis' });

  expect(await getApplication(pending)).toMatchObject({ isMatch: false });
});

test.each([
  ['loses verification', { verification: 'pending' }],
  ['asks for deletion', { receivesJobAlerts: false }],
  ['is suspended', { isSuspended: true, receivesJobAlerts: false }],
  ['has a right to work that ends before the shift', { rightToWorkExpiresOn: '2027-01-11' }],
])('marks a chef who %s as unavailable', async (_, changes) => {
  const pending = await createPendingApplication();

  await changeProfile(pending, changes);

  expect(await getApplication(pending)).toMatchObject({ isChefUnavailable: true });
});

test('marks a chef who is verified again as available', async () => {
  const pending = await createPendingApplication();
  await changeProfile(pending, { verification: 'pending' });

  await changeProfile(pending, { verification: 'verified' });

  expect(await getApplication(pending)).toMatchObject({ isChefUnavailable: false });
});

test('has no distance or match after the venue moves', async () => {
  const pending = await createPendingApplication();

  await moveVenue(pending);

  expect(await getApplication(pending)).toMatchObject({ distanceKm: null, isMatch: false });
});

test('does not measure the distance to a moved venue when the profile changes', async () => {
  const pending = await createPendingApplication();
  await moveVenue(pending);

  await changeProfile(pending, { radiusKm: 30 });

  expect(await getApplication(pending)).toMatchObject({ distanceKm: null, isMatch: false });
});

test('does not compare a raised rate with the chef’s minimum after a rating', async () => {
  const pending = await createPendingApplication({ minRatePence: 1700 });
  await updateDocument(server, 'bookings', pending.booking.id, { ratePence: 1700 });

  await changeProfile(pending, { ratingCount: 9 });

  expect(await getApplication(pending)).toMatchObject({ ratingCount: 9, isMatch: false });
});

describe('after the chef has one approved shift', () => {
  async function createApprovedShift() {
    const timesheet = await createTimesheet(server);
    await server.invokeCallable(approveTimesheetContract, timesheet.client, { shiftId: timesheet.shift.id });
    return timesheet;
  }

  test('counts it for that client', async () => {
    const { chef, venue } = await createApprovedShift();

    const applicationId = await submitApplication(server, await createBooking(server, venue), chef);

    expect(await getApplication({ applicationId })).toMatchObject({ clientShiftCount: 1 });
  });

  test('does not count it for another client', async () => {
    const { chef } = await createApprovedShift();

    const applicationId = await submitApplication(server, (await createPostedBooking(server)).booking, chef);

    expect(await getApplication({ applicationId })).toMatchObject({ clientShiftCount: 0 });
  });
});
