import { cancelChefHires, closeClientVacancies } from '../../../functions/src/hiring/suspension';
import {
  createApplicant,
  createHire,
  createPostedBooking,
  listShiftStatuses,
  readHiringState,
  startFirstShift,
  THREE_DAY_TERMS,
  updateDocument,
  withdrawFromHire,
  withdrawFromShift,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const getBooking = ({ booking }) => server.getDocument('bookings', booking.id);

describe('cancelChefHires', () => {
  test('cancels only the shifts that have not started', async () => {
    const { booking, chef } = await createHire(server, THREE_DAY_TERMS);
    await startFirstShift(server, booking, chef);

    await cancelChefHires(server, chef.id);

    expect(await listShiftStatuses(server, chef)).toEqual(['clocked_in', 'cancelled', 'cancelled']);
  });

  test.each([
    ['a temporary job', THREE_DAY_TERMS],
    ['a permanent role', { type: 'perm' }],
  ])('reopens %s', async (_, terms) => {
    const hire = await createHire(server, terms);

    await cancelChefHires(server, hire.chef.id);

    expect(await getBooking(hire)).toMatchObject({ hiredCount: 0, acceptsApplications: true });
  });

  test('notifies the client without giving the cause', async () => {
    const { chef, client } = await createHire(server);

    await cancelChefHires(server, chef.id);

    expect(
      await server.listDocuments('notifications', { title: 'Amara O. is no longer available' }),
    ).toMatchObject([
      {
        userId: client.id,
        body: 'Chef de partie at The Copper Larder, Tue 12 Jan. The job is open again. We’re sorry: message us if you need help finding cover.',
      },
    ]);
  });

  test('changes nothing on a second call', async () => {
    const { chef } = await createHire(server);
    await cancelChefHires(server, chef.id);
    const stateBefore = await readHiringState(server);

    await cancelChefHires(server, chef.id);

    expect(await readHiringState(server)).toEqual(stateBefore);
  });
});

describe('closeClientVacancies', () => {
  test('cancels a booking with no hire', async () => {
    const posted = await createPostedBooking(server);

    await closeClientVacancies(server, posted.client.id);

    expect(await getBooking(posted)).toMatchObject({ status: 'cancelled', closeReason: 'closed_by_staff' });
  });

  test('closes pending applications', async () => {
    const { client, booking } = await createPostedBooking(server);
    const { applicationId } = await createApplicant(server, booking);

    await closeClientVacancies(server, client.id);

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      closeReason: 'booking_closed',
    });
  });

  test('lowers the headcount of a partly filled booking to its hires', async () => {
    const hire = await createHire(server, { chefsNeeded: 3 });

    await closeClientVacancies(server, hire.client.id);

    expect(await getBooking(hire)).toMatchObject({
      status: 'filled',
      chefsNeeded: 1,
      acceptsApplications: false,
    });
  });

  test('ends a started booking whose hire has ended', async () => {
    const hire = await createHire(server, THREE_DAY_TERMS);
    await startFirstShift(server, hire.booking, hire.chef);
    server.now = Date.parse('2027-01-12T12:00Z');
    await withdrawFromHire(server, hire);

    await closeClientVacancies(server, hire.client.id);

    expect(await getBooking(hire)).toMatchObject({ endDate: '2027-01-12', acceptsApplications: false });
  });
});

describe('while the client is suspended', () => {
  async function createSuspendedHire() {
    const hire = await createHire(server, THREE_DAY_TERMS);
    await updateDocument(server, 'users', hire.client.id, {
      suspension: { reason: 'Unpaid', suspendedAt: 1 },
    });
    return hire;
  }

  test('a withdrawal does not reopen the booking', async () => {
    const hire = await createSuspendedHire();

    await withdrawFromHire(server, hire);

    expect(await getBooking(hire)).toMatchObject({ status: 'cancelled', acceptsApplications: false });
  });

  test('a cancelled shift has no offer of cover', async () => {
    const { shifts } = await createSuspendedHire();

    await withdrawFromShift(server, shifts[1]);

    expect(await server.getDocument('shifts', shifts[1].id)).toMatchObject({ coverStatus: 'withheld' });
  });

  test('the end of a hire clears its withheld cover', async () => {
    const hire = await createSuspendedHire();
    await withdrawFromShift(server, hire.shifts[1]);

    await withdrawFromHire(server, hire);

    expect(await server.getDocument('shifts', hire.shifts[1].id)).toMatchObject({ coverStatus: null });
  });
});
