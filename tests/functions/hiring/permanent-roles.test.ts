import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { cancelBookingContract } from '../../../domain/hiring/contracts';
import { closeEndedBookings } from '../../../functions/src/hiring/close-ended-bookings';
import { createRecruiter } from '../../factories/accounts';
import {
  createApplicant,
  createHire,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  releaseChef,
  submitApplication,
  withdrawFromHire,
} from '../../factories/hiring';
import { memoizeSetup } from '../../support/memoize-setup';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

const ROLE_TERMS = { type: 'perm', startDate: '2027-02-01' };
const ROLE_STARTS_AT = Date.parse('2027-02-01T09:00Z');

const getApplication = (id) => server.getDocument('applications', id);
const getBooking = ({ booking }) => server.getDocument('bookings', booking.id);

/** Hires a chef for a permanent role while they have applied for a booking with `otherTerms`. */
const hireWithOtherApplication = memoizeSetup(async (server, otherTerms) => {
  const other = await createPostedBooking(server, otherTerms);
  const { chef, applicationId: otherApplicationId } = await createApplicant(server, other.booking);
  const { client, booking } = await createPostedBooking(server, ROLE_TERMS);
  const applicationId = await submitApplication(server, booking, chef);
  await hireApplication(server, booking, applicationId);
  return { chef, client, booking, applicationId, otherBooking: other.booking, otherApplicationId };
});

test('a hire withdraws the chef’s other permanent application', async () => {
  const { otherApplicationId } = await hireWithOtherApplication(server, ROLE_TERMS);

  expect(await getApplication(otherApplicationId)).toMatchObject({
    status: 'withdrawn',
    closeReason: 'permanent_hire',
  });
});

test('a hire keeps the chef’s application for a temporary job', async () => {
  const { otherApplicationId } = await hireWithOtherApplication(server, {});

  expect(await getApplication(otherApplicationId)).toMatchObject({ status: 'applied' });
});

test('a later permanent application shows the start date of the hire', async () => {
  const { chef, otherBooking } = await hireWithOtherApplication(server, ROLE_TERMS);

  const applicationId = await submitApplication(server, otherBooking, chef);

  expect(await getApplication(applicationId)).toMatchObject({
    status: 'applied',
    otherRoleStartDate: '2027-02-01',
  });
});

test('a later temporary application does not reveal the hire', async () => {
  const { chef } = await createHire(server, ROLE_TERMS);
  const { booking } = await createPostedBooking(server);

  const applicationId = await submitApplication(server, booking, chef);

  expect(await getApplication(applicationId)).toMatchObject({ otherRoleStartDate: null });
});

test.each([
  ['a withdrawal', (hire) => withdrawFromHire(server, hire)],
  ['a release', (hire) => releaseChef(server, hire)],
  [
    'a cancellation',
    ({ client, booking }) => server.invokeCallable(cancelBookingContract, client, { bookingId: booking.id }),
  ],
])('%s removes the start date from the later application', async (_, endHire) => {
  const hire = await hireWithOtherApplication(server, ROLE_TERMS);
  await submitApplication(server, hire.otherBooking, hire.chef);

  await endHire(hire);

  expect(await getApplication(hire.otherApplicationId)).toMatchObject({ otherRoleStartDate: null });
});

test.each([
  ['filled just before', ROLE_STARTS_AT - 1, 'filled'],
  ['completed at', ROLE_STARTS_AT, 'completed'],
])('a filled role is %s its start', async (_, now, expectedStatus) => {
  const hire = await createHire(server, ROLE_TERMS);
  server.now = now;

  await closeEndedBookings(server);

  expect(await getBooking(hire)).toMatchObject({ status: expectedStatus });
});

test('a filled role that starts after its 90-day listing stays filled until then', async () => {
  const hire = await createHire(server, { type: 'perm', startDate: '2027-07-01' });
  server.now = Date.parse('2027-06-01T09:00Z');

  await closeEndedBookings(server);

  expect(await getBooking(hire)).toMatchObject({ status: 'filled' });
});

test('a reopened role is listed for the rest of its 90 days', async () => {
  const hire = await createHire(server, ROLE_TERMS);

  await withdrawFromHire(server, hire);

  expect(await getBooking(hire)).toMatchObject({ status: 'open', endsAt: Date.parse('2027-04-11T08:00Z') });
});

test('a hire cannot end once the role has started', async () => {
  const hire = await createHire(server, ROLE_TERMS);
  server.now = ROLE_STARTS_AT;

  await expectRefusal(withdrawFromHire(server, hire), 'hire_started');
});

describe.each(['chef', 'client'])('the deletion of the %s', (role) => {
  async function deleteAccountAt(now) {
    const user = (await createHire(server, ROLE_TERMS))[role];
    await server.invokeCallable(requestDeletionContract, user);
    server.now = now;
    await server.invokeCallable(completeDeletionContract, await createRecruiter(server), { userId: user.id });
    return user;
  }

  test('is refused before the role starts', async () => {
    await expectRefusal(deleteAccountAt(ROLE_STARTS_AT - 1), 'deletion_has_outstanding_items');
  });

  test('completes once the role has started', async () => {
    const user = await deleteAccountAt(ROLE_STARTS_AT);

    expect(await server.getDocument('users', user.id)).toBeUndefined();
  });
});
