import { withdrawApplicationContract } from '../../../domain/hiring/contracts';
import { buildBookingThread } from '../../../domain/messages/thread';
import { createBooking, createShift } from '../../factories/bookings';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  listNotificationTitles,
  submitApplication,
  THREE_DAY_TERMS,
  updateDocument,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('creates a shift for each working date', async () => {
  const { booking } = await createPostedBooking(server, { ...THREE_DAY_TERMS, workingWeekdays: [2, 4] });

  await createHiredChef(server, booking);

  expect(await server.listDocuments('shifts')).toMatchObject([
    { date: '2027-01-12', status: 'scheduled', ratePence: 1600 },
    { date: '2027-01-14', status: 'scheduled', ratePence: 1600 },
  ]);
});

test('creates the 182 shifts of a 26-week booking', async () => {
  const { booking } = await createPostedBooking(server, { ...THREE_DAY_TERMS, endDate: '2027-07-12' });

  await createHiredChef(server, booking);

  expect(await server.listDocuments('shifts')).toHaveLength(182);
});

test('gives a late hire only the shifts that have not ended', async () => {
  const { booking } = await createPostedBooking(server, THREE_DAY_TERMS);
  server.now = Date.parse('2027-01-13T12:00:00Z');

  await createHiredChef(server, booking);

  expect(await server.listDocuments('shifts')).toMatchObject([
    { date: '2027-01-13' },
    { date: '2027-01-14' },
  ]);
});

test('fills a permanent role without creating shifts', async () => {
  const { booking } = await createPostedBooking(server, { type: 'perm' });

  await createHiredChef(server, booking);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({ status: 'filled' });
  expect(await server.listDocuments('shifts')).toEqual([]);
});

test('opens a thread between the chef and the client', async () => {
  const { client, booking } = await createPostedBooking(server);

  const { chef } = await createHiredChef(server, booking);

  expect(await server.listDocuments('threads', { kind: 'booking' })).toMatchObject([
    { participantIds: [chef.id, client.id] },
  ]);
});

test('keeps a thread that already exists', async () => {
  const { booking } = await createPostedBooking(server);
  const { chef, applicationId } = await createApplicant(server, booking);
  const thread = await server.saveDocument(
    'threads',
    buildBookingThread(booking, { chefId: chef.id, chefName: 'Amara O.' }, 1),
  );

  await hireApplication(server, booking, applicationId);

  expect(await server.getDocument('threads', thread.id)).toMatchObject({ updatedAt: 1 });
});

test('records that a hired chef was shortlisted', async () => {
  const { booking } = await createPostedBooking(server);
  const { applicationId } = await createApplicant(server, booking);
  await updateDocument(server, 'applications', applicationId, { status: 'shortlisted' });

  await hireApplication(server, booking, applicationId);

  expect(await server.getDocument('applications', applicationId)).toMatchObject({
    status: 'hired',
    wasShortlisted: true,
  });
});

test('notifies the hired chef', async () => {
  const { booking } = await createPostedBooking(server);

  const { chef } = await createHiredChef(server, booking);

  expect(await listNotificationTitles(server, chef)).toEqual(['You’re hired']);
});

test('keeps the booking open while a vacancy remains', async () => {
  const { booking } = await createPostedBooking(server, { chefsNeeded: 2 });
  await createApplicant(server, booking);

  await createHiredChef(server, booking);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({
    status: 'open',
    acceptsApplications: true,
    hiredCount: 1,
    pendingApplicantCount: 1,
  });
});

test('fills the booking with the last hire', async () => {
  const { booking } = await createPostedBooking(server);
  await createApplicant(server, booking);

  await createHiredChef(server, booking);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({
    status: 'filled',
    acceptsApplications: false,
    hiredCount: 1,
    pendingApplicantCount: 0,
  });
});

test('declines the other applicants with the last hire', async () => {
  const { booking } = await createPostedBooking(server);
  const other = await createApplicant(server, booking);
  await updateDocument(server, 'applications', other.applicationId, { status: 'shortlisted' });

  await createHiredChef(server, booking);

  expect(await server.getDocument('applications', other.applicationId)).toMatchObject({
    status: 'declined',
    closeReason: 'booking_filled',
  });
});

describe('for a chef with another pending application', () => {
  async function hireWithOtherApplication(otherTerms) {
    const { booking } = await createPostedBooking(server);
    const other = await createPostedBooking(server, otherTerms);
    const { chef, applicationId } = await createApplicant(server, other.booking);
    await hireApplication(server, booking, await submitApplication(server, booking, chef));
    return { ...other, chef, application: await server.getDocument('applications', applicationId) };
  }

  test('withdraws it if it clashes', async () => {
    const { booking, application } = await hireWithOtherApplication({
      shiftStart: '17:00',
      shiftEnd: '23:00',
    });

    expect(application).toMatchObject({ status: 'withdrawn', closeReason: 'shift_clash' });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 0 });
  });

  test('tells the chef and the other client of the clash', async () => {
    const { chef, client } = await hireWithOtherApplication({ shiftStart: '17:00', shiftEnd: '23:00' });

    expect(await listNotificationTitles(server, chef)).toContain('Application withdrawn');
    expect(await listNotificationTitles(server, client)).toContain('Amara O. is no longer available');
  });

  test('keeps it if it does not clash', async () => {
    const { application } = await hireWithOtherApplication({ shiftStart: '17:30', shiftEnd: '23:00' });

    expect(application).toMatchObject({ status: 'applied' });
  });
});

test('refuses an applicant who now holds an overlapping shift', async () => {
  const { venue, booking } = await createPostedBooking(server);
  const { chef, applicationId } = await createApplicant(server, booking);
  await createShift(server, await createBooking(server, venue), chef);

  await expectRefusal(hireApplication(server, booking, applicationId), 'applicant_shift_clash');
});

test.each([
  ['is no longer verified', 'chefProfiles', { verification: 'pending' }],
  ['has requested deletion', 'users', { deletionRequestedAt: 1 }],
])('refuses an applicant who %s', async (_, collectionName, changes) => {
  const { booking } = await createPostedBooking(server);
  const { chef, applicationId } = await createApplicant(server, booking);
  await updateDocument(server, collectionName, chef.id, changes);

  await expectRefusal(hireApplication(server, booking, applicationId), 'applicant_unavailable');
});

test('refuses an applicant who has withdrawn', async () => {
  const { booking } = await createPostedBooking(server);
  const { chef, applicationId } = await createApplicant(server, booking);
  await server.invokeCallable(withdrawApplicationContract, chef, { applicationId });

  await expectRefusal(hireApplication(server, booking, applicationId), 'application_closed');
});

test('refuses a hire once the booking has ended', async () => {
  const { booking } = await createPostedBooking(server);
  const { applicationId } = await createApplicant(server, booking);
  server.now = booking.endsAt;

  await expectRefusal(hireApplication(server, booking, applicationId), 'booking_finished');
});
