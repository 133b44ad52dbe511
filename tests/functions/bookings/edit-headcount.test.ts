import { editBookingContract } from '../../../domain/bookings/contracts';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  updateDocument,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function editBooking({ id, clientId, duties, dressCode, notes }, changes) {
  const request = { bookingId: id, rate: '16', duties, dressCode, notes, ...changes };
  return server.invokeCallable(editBookingContract, { id: clientId }, request);
}

describe('a higher headcount on a filled booking', () => {
  let booking;
  let earlierApplicant;

  beforeEach(async () => {
    ({ booking } = await createPostedBooking(server));
    earlierApplicant = await createApplicant(server, booking);
    await createHiredChef(server, booking);
  });

  test('reopens it', async () => {
    await editBooking(booking, { chefsNeeded: 2 });

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'open',
      acceptsApplications: true,
      chefsNeeded: 2,
    });
  });

  test('tells an earlier applicant once, also when it is repeated', async () => {
    const countNotifications = async () =>
      (await server.listDocuments('notifications', { userId: earlierApplicant.chef.id })).length;
    await editBooking(booking, { chefsNeeded: 2 });

    await editBooking(booking, { chefsNeeded: 2 });

    // The other notification said that the booking had been filled.
    expect(await countNotifications()).toBe(2);
  });

  test('is refused for a suspended client', async () => {
    await updateDocument(server, 'users', booking.clientId, {
      suspension: { reason: 'Unpaid', suspendedAt: 1 },
    });

    await expectRefusal(editBooking(booking, { chefsNeeded: 2 }), 'account_suspended');
  });

  test('is refused once its last shift has ended', async () => {
    server.now = booking.endsAt;

    await expectRefusal(editBooking(booking, { chefsNeeded: 2 }), 'booking_not_editable');
  });
});

describe('a lower headcount', () => {
  let booking;
  let applicationId;

  beforeEach(async () => {
    ({ booking } = await createPostedBooking(server, { chefsNeeded: 3 }));
    await createHiredChef(server, booking);
    ({ applicationId } = await createApplicant(server, booking));
  });

  test('fills the booking when it equals the number hired', async () => {
    await editBooking(booking, { chefsNeeded: 1 });

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'filled',
      pendingApplicantCount: 0,
    });
  });

  test('closes the waiting applications when it fills the booking', async () => {
    await editBooking(booking, { chefsNeeded: 1 });

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      closeReason: 'booking_filled',
    });
  });

  test('is refused below the number hired', async () => {
    await hireApplication(server, booking, applicationId);

    await expectRefusal(editBooking(booking, { chefsNeeded: 1 }), 'headcount_below_hired');
  });
});

test('copies urgent to a waiting application, which orders the interview queue', async () => {
  const { booking } = await createPostedBooking(server);
  const { applicationId } = await createApplicant(server, booking);

  await editBooking(booking, { urgent: true });

  expect((await server.getDocument('applications', applicationId)).job.urgent).toBe(true);
});
