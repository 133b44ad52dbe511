import { declineApplicantContract, withdrawApplicationContract } from '../../../domain/hiring/contracts';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  listNotificationTitles,
  releaseChef,
  submitApplication,
  updateDocument,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('stores an application with the whole-kilometre distance and the match', async () => {
  const { booking } = await createPostedBooking(server);

  const { applicationId } = await createApplicant(server, booking);

  expect(await server.getDocument('applications', applicationId)).toMatchObject({
    status: 'applied',
    chefName: 'Amara O.',
    distanceKm: 5,
    isMatch: true,
  });
});

test('counts the application on its booking', async () => {
  const { booking } = await createPostedBooking(server);

  await createApplicant(server, booking);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 1 });
});

test('accepts a chef whom the job does not match', async () => {
  const { booking } = await createPostedBooking(server);

  const { applicationId } = await createApplicant(server, booking, { minRatePence: 2500 });

  expect(await server.getDocument('applications', applicationId)).toMatchObject({ isMatch: false });
});

test('notifies the client of an applicant', async () => {
  const { client, booking } = await createPostedBooking(server);

  await createApplicant(server, booking);

  expect(await listNotificationTitles(server, client)).toEqual(['Amara O. has applied']);
});

test.each([
  ['an urgent booking', { urgent: true }, ['Amara O. has applied']],
  ['a same-day booking', { startDate: '2027-01-11' }, ['Amara O. has applied']],
  [
    'a booking that has already started',
    { type: 'long_temp', startDate: '2027-01-10', endDate: '2027-01-14' },
    ['Amara O. has applied'],
  ],
  ['any other booking', {}, []],
])('notifies staff only of a priority application: %s', async (_, overrides, expectedTitles) => {
  const recruiter = await createRecruiter(server);
  const { booking } = await createPostedBooking(server, overrides);

  await createApplicant(server, booking);

  expect(await listNotificationTitles(server, recruiter)).toEqual(expectedTitles);
});

test.each(['pending', 'rejected'])('refuses a chef whose verification is %s', async (verification) => {
  const { booking } = await createPostedBooking(server);

  await expectRefusal(createApplicant(server, booking, { verification }), 'verification_required');
});

test('refuses a chef who has requested deletion', async () => {
  const { booking } = await createPostedBooking(server);
  const chef = await createChef(server, {}, { deletionRequestedAt: server.now });

  await expectRefusal(submitApplication(server, booking, chef), 'deletion_requested');
});

test.each([{ status: 'cancelled' }, { hiredCount: 1 }])('refuses a booking with %j', async (overrides) => {
  const { booking } = await createPostedBooking(server, overrides);

  await expectRefusal(createApplicant(server, booking), 'job_closed');
});

test('refuses a draft like a missing booking', async () => {
  const { booking } = await createPostedBooking(server, { status: 'draft' });

  await expectRefusal(createApplicant(server, booking), 'not_found');
});

test('refuses a booking that has ended before the scheduled job closes it', async () => {
  const { booking } = await createPostedBooking(server);
  server.now = booking.endsAt;

  await expectRefusal(createApplicant(server, booking), 'job_closed');
});

describe('for a chef who holds Friday 22:00–04:00', () => {
  async function applyWithHeldShift(terms, shiftOverrides = {}) {
    const { venue, booking } = await createPostedBooking(server, {
      startDate: '2027-01-15',
      shiftStart: '22:00',
      shiftEnd: '04:00',
      endsNextDay: true,
    });
    const chef = await createChef(server);
    await createShift(server, booking, chef, shiftOverrides);
    const applicationId = await submitApplication(server, await createBooking(server, venue, terms), chef);
    return server.getDocument('applications', applicationId);
  }

  const OVERLAPPING_TERMS = { startDate: '2027-01-16', shiftStart: '02:00', shiftEnd: '08:00' };

  test('allows Friday 02:00–08:00', async () => {
    const terms = { startDate: '2027-01-15', shiftStart: '02:00', shiftEnd: '08:00' };

    expect(await applyWithHeldShift(terms)).toMatchObject({ status: 'applied' });
  });

  test('refuses Saturday 02:00–08:00', async () => {
    await expectRefusal(applyWithHeldShift(OVERLAPPING_TERMS), 'shift_clash');
  });

  test('allows Saturday 04:00–10:00', async () => {
    const terms = { startDate: '2027-01-16', shiftStart: '04:00', shiftEnd: '10:00' };

    expect(await applyWithHeldShift(terms)).toMatchObject({ status: 'applied' });
  });

  test('allows an overlap once that shift is cancelled', async () => {
    expect(await applyWithHeldShift(OVERLAPPING_TERMS, { status: 'cancelled' })).toMatchObject({
      status: 'applied',
    });
  });
});

describe('reactivation', () => {
  async function createReopenedBooking(applicationChanges = { status: 'applied' }) {
    const { client, booking } = await createPostedBooking(server);
    const applicant = await createApplicant(server, booking, { fullName: 'Leila Mansour' });
    await updateDocument(server, 'applications', applicant.applicationId, applicationChanges);
    const { applicationId } = await createHiredChef(server, booking);
    await releaseChef(server, { client, applicationId });
    return { client, booking, ...applicant };
  }

  test('reopens an application that closed when the booking filled', async () => {
    const { booking, chef, applicationId } = await createReopenedBooking();

    await submitApplication(server, booking, chef);

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      status: 'applied',
      closeReason: null,
    });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 1 });
  });

  test('keeps the shortlisting and the interview of the earlier attempt', async () => {
    const { booking, chef, applicationId } = await createReopenedBooking({
      status: 'shortlisted',
      isInterviewed: true,
    });

    await submitApplication(server, booking, chef);

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      status: 'shortlisted',
      isInterviewed: true,
    });
  });

  test('sends the client a second notification', async () => {
    const { client, booking, chef } = await createReopenedBooking();

    await submitApplication(server, booking, chef);

    expect(await listNotificationTitles(server, client)).toEqual([
      'Amara O. has applied',
      'Leila M. has applied',
      'Leila M. has applied',
    ]);
  });

  test('is refused after the chef withdrew', async () => {
    const { booking } = await createPostedBooking(server);
    const { chef, applicationId } = await createApplicant(server, booking);
    await server.invokeCallable(withdrawApplicationContract, chef, { applicationId });

    await expectRefusal(submitApplication(server, booking, chef), 'application_not_reactivatable');
  });

  test('is refused after the client declined', async () => {
    const { client, booking } = await createPostedBooking(server);
    const { chef, applicationId } = await createApplicant(server, booking);
    await server.invokeCallable(declineApplicantContract, client, { applicationId });

    await expectRefusal(submitApplication(server, booking, chef), 'application_not_reactivatable');
  });
});
