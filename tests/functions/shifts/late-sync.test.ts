import { keepPaidHoursContract } from '../../../domain/shifts/contracts';
import { createRecruiter } from '../../factories/accounts';
import { createClockSteps, createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const { getShift, clockIn, clockOut } = createClockSteps(server);
const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);
const NEXT_MORNING = { receivedAt: Date.parse('2027-01-13T09:00Z') };
const BOOKED_PERIOD = { clockInAt: parseTime('09:00'), clockOutAt: parseTime('17:30'), breakMins: 30 };
const CORRECTED = {
  status: 'approved',
  correction: BOOKED_PERIOD,
  hours: 8,
  grossPence: 12_800,
  approvedAt: 1,
};
const PAID = { ...CORRECTED, status: 'paid', payRunId: 'run' };

async function syncEvents(shift, clockInTime = '08:55', clockOutTime = '19:30') {
  await clockIn(shift, `2027-01-12T${clockInTime}Z`, NEXT_MORNING);
  await clockOut(shift, `2027-01-12T${clockOutTime}Z`, NEXT_MORNING);
}

describe('after staff approved the booked times', () => {
  test('other clocked times dispute the shift, which keeps both sets', async () => {
    const { shift } = await createHiredShift(server, { shift: CORRECTED });

    await syncEvents(shift);

    expect(await getShift(shift)).toMatchObject({
      status: 'disputed',
      disputeSource: 'late_sync',
      clockInAt: parseTime('08:55'),
      clockOutAt: parseTime('19:30'),
      correction: BOOKED_PERIOD,
    });
  });

  test.each([
    ['approved', CORRECTED],
    ['paid', PAID],
  ])('the chef, the client and staff are each told once about a shift that is %s', async (_, overrides) => {
    const recruiter = await createRecruiter(server);
    const { chef, client, shift } = await createHiredShift(server, { shift: overrides });

    await syncEvents(shift);

    const notifications = await server.listDocuments('notifications');
    expect(notifications.map(({ userId }) => userId).sort()).toEqual(
      [chef.id, client.id, recruiter.id].sort(),
    );
  });

  test('the dispute subtracts the shift from shiftsCompleted once', async () => {
    const { chef, shift } = await createHiredShift(server, { shift: CORRECTED });
    await server.saveDocument('chefProfiles', { ...chef, shiftsCompleted: 1 });

    await syncEvents(shift);

    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ shiftsCompleted: 0 });
  });

  test('the same clocked times keep the approval', async () => {
    const { shift } = await createHiredShift(server, { shift: CORRECTED });

    await syncEvents(shift, '09:00:20', '17:30:40');

    expect(await getShift(shift)).toMatchObject({ status: 'approved', clockInAt: parseTime('09:00:20') });
  });

  test.each(['approved', 'paid'])(
    'a pay run’s %s shift keeps its pay and awaits an adjustment',
    async (status) => {
      const { shift } = await createHiredShift(server, { shift: { ...PAID, status } });

      await syncEvents(shift);

      expect(await getShift(shift)).toMatchObject({
        status,
        hours: 8,
        isAwaitingAdjustment: true,
        clockOutAt: parseTime('19:30'),
      });
    },
  );
});

test('keepPaidHours, sent twice, ends the wait with one history entry', async () => {
  const recruiter = await createRecruiter(server);
  const { shift } = await createHiredShift(server, {
    shift: { ...PAID, isAwaitingAdjustment: true, history: [] },
  });
  const request = { shiftId: shift.id, reason: 'The chef stayed for a meal' };

  await server.invokeCallable(keepPaidHoursContract, recruiter, request);
  await server.invokeCallable(keepPaidHoursContract, recruiter, request);

  expect(await getShift(shift)).toMatchObject({
    isAwaitingAdjustment: false,
    history: [{ kind: 'hours_kept', reason: 'The chef stayed for a meal' }],
  });
});

describe('after a no-show was reported', () => {
  const NO_SHOW = { status: 'cancelled', cancellationCause: 'no_show', cancelledAt: parseTime('09:20') };

  test('a clock-in opens a dispute and tells the client its true order', async () => {
    const { client, shift } = await createHiredShift(server, { shift: NO_SHOW });

    await clockIn(shift, '2027-01-12T08:55Z', NEXT_MORNING);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed', disputeSource: 'cancelled_shift' });
    expect(await server.listDocuments('notifications', { userId: client.id })).toMatchObject([
      { body: expect.stringContaining('Clocked in at 08:55, before the shift was cancelled.') },
    ]);
  });

  test('a clock-in is only logged once the client’s deletion has started', async () => {
    const { client, shift } = await createHiredShift(server, { shift: NO_SHOW });
    await server.db.doc(`users/${client.id}`).update({ deletionStartedAt: server.now });

    await clockIn(shift, '2027-01-12T08:55Z', NEXT_MORNING);

    expect(await getShift(shift)).toEqual(shift);
    expect(await server.listDocuments('clockEvents')).toHaveLength(1);
  });
});

test('a clock-in that arrives the next morning does not say that the shift is under way', async () => {
  const { client, shift } = await createHiredShift(server);

  await clockIn(shift, undefined, NEXT_MORNING);

  expect(await server.listDocuments('notifications', { userId: client.id })).toMatchObject([
    { body: expect.stringContaining('Tue 12 Jan. The clock-in has only just reached us.') },
  ]);
});
