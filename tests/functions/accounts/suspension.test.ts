import {
  requestDeletionContract,
  restoreUserContract,
  suspendUserContract,
  withdrawDeletionContract,
} from '../../../domain/accounts/contracts';
import { postBookingContract } from '../../../domain/bookings/contracts';
import { rejectChefContract } from '../../../domain/chefs/contracts';
import { pickReviewedProfile } from '../../../domain/chefs/verification';
import { createChef, createRecruiter } from '../../factories/accounts';
import { buildBookingRequest } from '../../factories/booking-requests';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  listNotificationTitles,
  listShiftStatuses,
  submitApplication,
  updateDocument,
} from '../../factories/hiring';
import { sendClockEvent } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const RECRUITER = { id: 'grace' };
const REASON = 'Your visa has expired.';

const suspendUser = ({ id }, reason = REASON) =>
  server.invokeCallable(suspendUserContract, RECRUITER, { userId: id, reason });
const restoreUser = ({ id }) => server.invokeCallable(restoreUserContract, RECRUITER, { userId: id });
const getProfile = ({ id }) => server.getDocument('chefProfiles', id);

async function createHire(bookingOverrides) {
  const posted = await createPostedBooking(server, bookingOverrides);
  return { ...posted, ...(await createHiredChef(server, posted.booking)) };
}

beforeEach(() => createRecruiter(server, RECRUITER));

describe('suspendUser', () => {
  test('stores the reason where the user can read it', async () => {
    const chef = await createChef(server);

    await suspendUser(chef);

    expect((await server.getDocument('users', chef.id)).suspension.reason).toBe('Your visa has expired.');
  });

  test('writes one audit entry when repeated', async () => {
    const chef = await createChef(server, { id: 'amara' });

    await suspendUser(chef);
    await suspendUser(chef);

    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'user_suspended', actorId: 'grace', targetId: 'amara' },
    ]);
  });

  test('notifies the user', async () => {
    const chef = await createChef(server);

    await suspendUser(chef);

    expect(await listNotificationTitles(server, chef)).toEqual(['Your account has been suspended']);
  });

  test('marks the user in the people search', async () => {
    const chef = await createChef(server);

    await suspendUser(chef);

    expect((await server.getDocument('people', chef.id)).isSuspended).toBe(true);
  });

  test('refuses a repeat with another reason', async () => {
    const chef = await createChef(server);
    await suspendUser(chef);

    await expectRefusal(suspendUser(chef, 'Abuse'), 'user_already_suspended');
  });

  test('refuses a recruiter', async () => {
    await expectRefusal(suspendUser(await createRecruiter(server)), 'user_not_suspendable');
  });

  test('refuses an account whose deletion has started', async () => {
    const chef = await createChef(server, {}, { deletionStartedAt: server.now });

    await expectRefusal(suspendUser(chef), 'user_not_suspendable');
  });
});

describe('a suspended chef', () => {
  test('loses their future shifts', async () => {
    const { chef } = await createHire();

    await suspendUser(chef);

    expect(await listShiftStatuses(server, chef)).toEqual(['cancelled']);
  });

  test('leaves a vacancy that accepts applications', async () => {
    const { chef, booking } = await createHire();

    await suspendUser(chef);

    expect((await server.getDocument('bookings', booking.id)).acceptsApplications).toBe(true);
  });

  test('has a reason that appears in no notification or shift', async () => {
    await suspendUser((await createHire()).chef);

    const documents = [await server.listDocuments('notifications'), await server.listDocuments('shifts')];
    expect(JSON.stringify(documents)).not.toContain('visa');
  });

  test('loses the remaining shifts when an interrupted suspension is repeated', async () => {
    const { chef } = await createHire();
    await updateDocument(server, 'users', chef.id, { suspension: { reason: REASON, suspendedAt: 1 } });

    await suspendUser(chef);

    expect(await listShiftStatuses(server, chef)).toEqual(['cancelled']);
  });

  test('can clock out of the shift that they are working', async () => {
    const { chef } = await createHire();
    const [shift] = await server.listDocuments('shifts');
    await sendClockEvent(server, shift, 'clock_in', '2027-01-12T09:00Z');
    await suspendUser(chef);

    await sendClockEvent(server, shift, 'clock_out', '2027-01-12T17:30Z');

    expect(await listShiftStatuses(server, chef)).toEqual(['clocked_out']);
  });

  test('cannot apply', async () => {
    const { booking } = await createPostedBooking(server);
    const chef = await createChef(server);
    await suspendUser(chef);

    await expectRefusal(submitApplication(server, booking, chef), 'account_suspended');
  });

  test('gets no job alerts after withdrawing a deletion request', async () => {
    const chef = await createChef(server);
    await suspendUser(chef);
    await server.invokeCallable(requestDeletionContract, chef);

    await server.invokeCallable(withdrawDeletionContract, chef);

    expect((await getProfile(chef)).receivesJobAlerts).toBe(false);
  });
});

describe('a suspended client', () => {
  test('has their open bookings closed', async () => {
    const { client, booking } = await createPostedBooking(server);

    await suspendUser(client);

    expect((await server.getDocument('bookings', booking.id)).acceptsApplications).toBe(false);
  });

  test('leaves a hired chef their shifts', async () => {
    const { client, chef } = await createHire({ chefsNeeded: 2 });

    await suspendUser(client);

    expect(await listShiftStatuses(server, chef)).toEqual(['scheduled']);
  });

  test('cannot post', async () => {
    const { client, venue } = await createPostedBooking(server);
    await suspendUser(client);

    await expectRefusal(
      server.invokeCallable(postBookingContract, client, buildBookingRequest({ venueId: venue.id })),
      'account_suspended',
    );
  });

  test('cannot hire', async () => {
    const { client, booking } = await createPostedBooking(server);
    const { applicationId } = await createApplicant(server, booking);
    await suspendUser(client);

    await expectRefusal(hireApplication(server, booking, applicationId), 'account_suspended');
  });
});

describe('restoreUser', () => {
  test('lets a chef be alerted again', async () => {
    const chef = await createChef(server);
    await suspendUser(chef);

    await restoreUser(chef);

    expect(await getProfile(chef)).toMatchObject({ isSuspended: false, receivesJobAlerts: true });
  });

  test('keeps job alerts off during a deletion request', async () => {
    const chef = await createChef(server, {}, { deletionRequestedAt: server.now });
    await suspendUser(chef);

    await restoreUser(chef);

    expect((await getProfile(chef)).receivesJobAlerts).toBe(false);
  });

  test('writes one audit entry when repeated', async () => {
    const chef = await createChef(server);
    await suspendUser(chef);

    await restoreUser(chef);
    await restoreUser(chef);

    expect(await server.listDocuments('auditLog', { action: 'user_restored' })).toHaveLength(1);
  });
});

test.each([
  [false, 'scheduled'],
  [true, 'cancelled'],
])('a rejection with shouldSuspend %s leaves a held shift %s', async (shouldSuspend, expectedStatus) => {
  const { chef } = await createHire();
  await updateDocument(server, 'chefProfiles', chef.id, { verification: 'pending' });
  const request = { chefId: chef.id, reviewed: pickReviewedProfile(chef), reason: REASON, shouldSuspend };

  await server.invokeCallable(rejectChefContract, RECRUITER, request);

  expect(await listShiftStatuses(server, chef)).toEqual([expectedStatus]);
});

test('refuses a repeat of a rejection that no longer asks for its suspension', async () => {
  const chef = await createChef(server, { verification: 'pending' });
  const request = { chefId: chef.id, reviewed: pickReviewedProfile(chef), reason: REASON };
  await server.invokeCallable(rejectChefContract, RECRUITER, { ...request, shouldSuspend: true });

  await expectRefusal(server.invokeCallable(rejectChefContract, RECRUITER, request), 'chef_already_reviewed');
});
