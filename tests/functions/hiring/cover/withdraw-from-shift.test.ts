import { cancelShiftContract } from '../../../../domain/hiring/contracts';
import { createRecruiter } from '../../../factories/accounts';
import {
  createHire,
  expectRefusal,
  listNotificationTitles,
  listShifts,
  listShiftStatuses,
  startFirstShift,
  THREE_DAY_TERMS,
  withdrawFromHire,
  withdrawFromShift,
} from '../../../factories/hiring';
import { setUpTestServer } from '../../../support/test-server';

const server = setUpTestServer();

const getShift = ({ id }) => server.getDocument('shifts', id);
const getBooking = ({ id }) => server.getDocument('bookings', id);

describe('with other shifts remaining', () => {
  test('cancels only that date', async () => {
    const { chef, shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    expect(await listShiftStatuses(server, chef)).toEqual(['scheduled', 'cancelled', 'scheduled']);
  });

  test('keeps the booking filled', async () => {
    const { booking, shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    expect(await getBooking(booking)).toMatchObject({ status: 'filled', hiredCount: 1 });
  });

  test('offers the client cover', async () => {
    const { shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    expect(await getShift(shifts[1])).toMatchObject({ coverStatus: 'offered' });
  });

  test('frees the chef’s time on that date', async () => {
    const { chef, shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    const { heldIntervals } = await server.getDocument('chefProfiles', chef.id);
    expect(
      Object.values(heldIntervals)
        .map(({ date }) => date)
        .sort(),
    ).toEqual(['2027-01-12', '2027-01-14']);
  });

  test('passes the reason to the client', async () => {
    const { client, shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    expect(
      await server.listDocuments('notifications', { title: 'Amara O. can’t make a shift' }),
    ).toMatchObject([
      {
        userId: client.id,
        body: 'The Copper Larder, Wed 13 Jan. Open the booking to find cover. Their reason: “I have flu”',
      },
    ]);
  });

  test('notifies staff', async () => {
    const recruiter = await createRecruiter(server);
    const { shifts } = await createHire(server, THREE_DAY_TERMS);

    await withdrawFromShift(server, shifts[1]);

    expect(await listNotificationTitles(server, recruiter)).toEqual(['Amara O. can’t make a shift']);
  });
});

describe('from the only remaining shift', () => {
  test('reopens the vacancy', async () => {
    const { booking, shifts } = await createHire(server);

    await withdrawFromShift(server, shifts[0]);

    expect(await getBooking(booking)).toMatchObject({
      status: 'open',
      hiredCount: 0,
      acceptsApplications: true,
    });
  });

  test('closes the application', async () => {
    const { applicationId, shifts } = await createHire(server);

    await withdrawFromShift(server, shifts[0]);

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      closeReason: 'withdrawn_by_chef',
    });
  });

  test('clears the offers of cover for the earlier dates', async () => {
    const { chef, shifts } = await createHire(server, THREE_DAY_TERMS);

    for (const shift of shifts) await withdrawFromShift(server, shift);

    expect((await listShifts(server, chef)).filter(({ coverStatus }) => coverStatus)).toEqual([]);
  });
});

test('refuses a shift that has a clock-in', async () => {
  const { booking, chef, shifts } = await createHire(server);
  await startFirstShift(server, booking, chef);

  await expectRefusal(withdrawFromShift(server, shifts[0]), 'shift_not_cancellable');
});

test('refuses a shift that has ended', async () => {
  const { shifts } = await createHire(server);
  server.now = shifts[0].endsAt;

  await expectRefusal(withdrawFromShift(server, shifts[0]), 'shift_not_cancellable');
});

test.each([
  ['24 hours', '2027-01-11T09:00Z', undefined],
  ['23 hours 59 minutes', '2027-01-11T09:01Z', 'short_notice_withdrawal'],
])('with notice of %s, at %s, sets absenceKind to %s', async (_, time, expectedKind) => {
  const { shifts } = await createHire(server);
  server.now = Date.parse(time);

  await withdrawFromShift(server, shifts[0]);

  expect((await getShift(shifts[0])).absenceKind).toBe(expectedKind);
});

test('a short-notice withdrawal from a whole hire counts once', async () => {
  const hire = await createHire(server, THREE_DAY_TERMS);
  server.now = Date.parse('2027-01-12T10:00Z');

  await withdrawFromHire(server, hire);

  expect(await server.listDocuments('shifts', { absenceKind: 'short_notice_withdrawal' })).toMatchObject([
    { date: '2027-01-12' },
  ]);
});

describe('cancelShift', () => {
  async function cancelFirstShift() {
    const recruiter = await createRecruiter(server);
    const hire = await createHire(server, THREE_DAY_TERMS);
    const [shift] = hire.shifts;
    server.now = Date.parse('2027-01-12T08:00Z');
    await server.invokeCallable(cancelShiftContract, recruiter, { shiftId: shift.id, reason: 'In hospital' });
    return { ...hire, recruiter, shift };
  }

  test('cancels the shift with an offer of cover', async () => {
    const { shift } = await cancelFirstShift();

    expect(await getShift(shift)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'cancelled_by_staff',
      coverStatus: 'offered',
    });
  });

  test('does not count against the chef', async () => {
    const { shift } = await cancelFirstShift();

    expect(await getShift(shift)).not.toHaveProperty('absenceKind');
  });

  test.each(['chef', 'client'])('passes the reason to the %s', async (role) => {
    const user = (await cancelFirstShift())[role];

    expect(
      await server.listDocuments('notifications', { userId: user.id, type: 'booking_change' }),
    ).toMatchObject([{ body: expect.stringContaining('Our reason: “In hospital”') }]);
  });

  test('writes an audit entry', async () => {
    const { recruiter, shift } = await cancelFirstShift();

    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'shift_cancelled', actorId: recruiter.id, targetId: shift.id },
    ]);
  });

  test('refuses a repeat with another reason', async () => {
    const { recruiter, shift } = await cancelFirstShift();

    await expectRefusal(
      server.invokeCallable(cancelShiftContract, recruiter, { shiftId: shift.id, reason: 'Away' }),
      'shift_already_cancelled',
    );
  });
});
