import { withdrawApplicationContract } from '../../../domain/hiring/contracts';
import { createRecruiter } from '../../factories/accounts';
import { DAY_OFF } from '../../factories/alerts';
import {
  createApplicant,
  createHire,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  listNotificationTitles,
  listShifts,
  listShiftStatuses,
  releaseChef,
  startFirstShift,
  THREE_DAY_TERMS,
  updateDocument,
  withdrawFromHire,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const getBooking = ({ booking }) => server.getDocument('bookings', booking.id);
const listShiftDates = async ({ chef }) => (await listShifts(server, chef)).map(({ date }) => date);

/** Returns a hire whose chef is clocked in on the first date, at noon. */
async function createStartedHire(terms = THREE_DAY_TERMS) {
  const hire = await createHire(server, terms);
  await startFirstShift(server, hire.booking, hire.chef);
  server.now = Date.parse('2027-01-12T12:00Z');
  return hire;
}

describe.each([
  ['withdrawFromHire', withdrawFromHire],
  ['releaseChef', releaseChef],
])('%s', (_, endHire) => {
  test('reopens the vacancy', async () => {
    const hire = await createHire(server, THREE_DAY_TERMS);

    await endHire(server, hire);

    expect(await getBooking(hire)).toMatchObject({
      status: 'open',
      acceptsApplications: true,
      hiredCount: 0,
    });
  });

  test('cancels only the shifts that have not started', async () => {
    const hire = await createStartedHire();

    await endHire(server, hire);

    expect(await listShiftStatuses(server, hire.chef)).toEqual(['clocked_in', 'cancelled', 'cancelled']);
  });

  test('does not cancel an ended shift without a clock-in', async () => {
    const hire = await createHire(server, THREE_DAY_TERMS);
    server.now = Date.parse('2027-01-12T18:00Z');

    await endHire(server, hire);

    expect(await listShiftStatuses(server, hire.chef)).toEqual(['scheduled', 'cancelled', 'cancelled']);
  });

  test('records the reason and the number of shifts worked', async () => {
    const hire = await createStartedHire();

    await endHire(server, hire, 'Moving away');

    expect(await server.getDocument('applications', hire.applicationId)).toMatchObject({
      hireEnd: { reason: 'Moving away', workedShiftCount: 1 },
    });
  });

  test('gives a replacement only the dates after the clocked-in shift', async () => {
    const hire = await createStartedHire();
    await endHire(server, hire);

    const replacement = await createHiredChef(server, hire.booking);

    expect(await listShiftDates(replacement)).toEqual(['2027-01-13', '2027-01-14']);
  });

  test('refuses a blank reason', async () => {
    await expectRefusal(endHire(server, await createHire(server), '  '), 'invalid_request');
  });

  test('is refused once the last shift has a clock-in', async () => {
    await expectRefusal(endHire(server, await createStartedHire({})), 'hire_started');
  });

  test('is refused after the booking', async () => {
    const hire = await createHire(server);
    server.now = hire.booking.endsAt;

    await expectRefusal(endHire(server, hire), 'booking_finished');
  });
});

test('the feed sorts a reopened booking by the first date that a replacement gets', async () => {
  const hire = await createStartedHire();

  await withdrawFromHire(server, hire);

  expect(await getBooking(hire)).toMatchObject({
    filledDates: ['2027-01-12'],
    nextStartsAt: Date.parse('2027-01-13T09:00Z'),
  });
});

test('of two replacements, only the first gets a date on which one of two chefs is clocked in', async () => {
  const hire = await createStartedHire({ ...THREE_DAY_TERMS, chefsNeeded: 2 });
  await withdrawFromHire(server, hire);

  const first = await createHiredChef(server, hire.booking);
  const second = await createHiredChef(server, hire.booking);

  expect([(await listShiftDates(first))[0], (await listShiftDates(second))[0]]).toEqual([
    '2027-01-12',
    '2027-01-13',
  ]);
});

test('a hire counts the shifts themselves when the booking stores no filledDates', async () => {
  const hire = await createStartedHire();
  await withdrawFromHire(server, hire);
  const replacement = await createApplicant(server, hire.booking);
  await updateDocument(server, 'bookings', hire.booking.id, { filledDates: [] });

  await hireApplication(server, hire.booking, replacement.applicationId);

  expect(await listShiftDates(replacement)).toEqual(['2027-01-13', '2027-01-14']);
});

test('a withdrawal passes its reason to the client and staff', async () => {
  const recruiter = await createRecruiter(server);
  const hire = await createHire(server);

  await withdrawFromHire(server, hire);

  const body = expect.stringContaining('The job is open again. Their reason: “I’ve broken my wrist”');
  expect(await server.listDocuments('notifications', { title: 'Amara O. has pulled out' })).toMatchObject([
    { userId: hire.client.id, body },
    { userId: recruiter.id, body },
  ]);
});

test('a release passes its reason to the chef', async () => {
  const hire = await createHire(server);

  await releaseChef(server, hire);

  expect(await server.listDocuments('notifications', { title: 'You’ve been released' })).toMatchObject([
    { userId: hire.chef.id, body: expect.stringContaining('“Covers are down”') },
  ]);
});

test('a release notifies staff', async () => {
  const recruiter = await createRecruiter(server);

  await releaseChef(server, await createHire(server));

  expect(await listNotificationTitles(server, recruiter)).toEqual(['Amara O. has been released']);
});

test('a chef who withdrew cannot be released', async () => {
  const hire = await createHire(server);
  await withdrawFromHire(server, hire);

  await expectRefusal(releaseChef(server, hire), 'hire_not_active');
});

test('an application that was withdrawn before any hire cannot be withdrawn as a hire', async () => {
  const { booking } = await createPostedBooking(server);
  const applicant = await createApplicant(server, booking);
  await server.invokeCallable(withdrawApplicationContract, applicant.chef, {
    applicationId: applicant.applicationId,
  });

  await expectRefusal(withdrawFromHire(server, applicant), 'hire_not_active');
});

describe('an applicant who was declined when the booking filled', () => {
  async function createFilledBooking() {
    const { booking } = await createPostedBooking(server);
    const { chef: earlierChef } = await createApplicant(server, booking);
    return { booking, earlierChef, ...(await createHiredChef(server, booking)) };
  }

  const listReopenings = ({ earlierChef }) =>
    server.listDocuments('notifications', { userId: earlierChef.id, title: 'This job is open again' });

  test('is not notified of a reopening on their day off', async () => {
    const hire = await createFilledBooking();
    await updateDocument(server, 'chefProfiles', hire.earlierChef.id, DAY_OFF);

    await withdrawFromHire(server, hire);

    expect(await listReopenings(hire)).toEqual([]);
  });

  test('is notified when it reopens', async () => {
    const hire = await createFilledBooking();

    await withdrawFromHire(server, hire);

    expect(await listReopenings(hire)).toHaveLength(1);
  });

  test('gets a notification that expires a day after the job ends', async () => {
    const hire = await createFilledBooking();

    await withdrawFromHire(server, hire);

    const [{ retainUntil }] = await listReopenings(hire);
    expect(retainUntil.toDate().toISOString()).toBe('2027-01-13T17:30:00.000Z');
  });

  test('is notified again at a second reopening', async () => {
    const hire = await createFilledBooking();
    await withdrawFromHire(server, hire);

    await withdrawFromHire(server, await createHiredChef(server, hire.booking));

    expect(await listReopenings(hire)).toHaveLength(2);
  });

  test('is not notified after a block', async () => {
    const hire = await createFilledBooking();
    await updateDocument(server, 'chefProfiles', hire.earlierChef.id, {
      blockedClientIds: [hire.booking.clientId],
    });

    await withdrawFromHire(server, hire);

    expect(await listReopenings(hire)).toEqual([]);
  });
});
